import { useEffect } from 'react';

import { useServices } from './useStores';

/** Keeps the display on while the calling component is mounted. */
export function useKeepAwake(): void {
  const { device } = useServices();
  useEffect(() => {
    device.setKeepAwake(true);
    return () => device.setKeepAwake(false);
  }, [device]);
}
