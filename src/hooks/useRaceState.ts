import { useStore } from 'zustand';

import type { RaceState } from '../domain/race/live/raceState';
import { useStores } from './useStores';

/** Selects a value of the live race. The caller re-renders only when that value changes. */
export function useRaceState<Value>(selector: (race: RaceState, nowMs: number) => Value): Value {
  return useStore(useStores().race, ({ recording, nowMs }) => {
    if (!recording) throw new Error('useRaceState requires a race, but recording is null');
    return selector(recording, nowMs);
  });
}
