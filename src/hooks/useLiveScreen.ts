import { usePreventRemove } from '@react-navigation/native';

import { useKeepAwake } from './useKeepAwake';
import { useServices } from './useStores';

/** Keeps the display on, and blocks every back action while `isRecording`. */
export function useLiveScreen(isRecording: boolean): void {
  const { device } = useServices();
  usePreventRemove(isRecording, () => device.playHaptic('warning'));
  useKeepAwake();
}
