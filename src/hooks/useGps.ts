import { useFocusEffect } from '@react-navigation/native';
import { useStore } from 'zustand';

import type { GpsState } from '../stores/gpsStore';
import { useStores } from './useStores';

/** Keeps the GPS on while the calling screen is focused. */
export function useGpsWatch(): void {
  useFocusEffect(useStores().gps.acquireForScreen);
}

export function useGpsState<Value>(selector: (state: GpsState) => Value): Value {
  return useStore(useStores().gps, selector);
}
