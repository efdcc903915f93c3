import { startOfDay } from 'date-fns/startOfDay';
import { useSyncExternalStore } from 'react';

import { useServices } from './useStores';

/** Returns the start of the local day, updated when the app returns to the foreground. */
export function useTodayEpochMs(): number {
  const { clock, device } = useServices();
  return useSyncExternalStore(device.addForegroundListener, () =>
    startOfDay(clock.getEpochMs()).getTime(),
  );
}
