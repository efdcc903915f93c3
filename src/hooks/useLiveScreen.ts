import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from './useStores';

/** Keeps the display on, and blocks every back action while `isRecording`. */
export function useLiveScreen(isRecording: boolean): void {
  const { device } = useServices();
  usePreventRemove(isRecording, () => device.playHaptic('warning'));
  useEffect(() => {
    device.setKeepAwake(true);
    return () => device.setKeepAwake(false);
  }, [device]);
}
