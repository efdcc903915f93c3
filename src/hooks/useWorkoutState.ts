import { useStore } from 'zustand';

import type { WorkoutState } from '../domain/workout/live/workoutState';
import { useStores } from './useStores';

/** Selects a value of the live workout. The caller re-renders only when that value changes. */
export function useWorkoutState<Value>(
  selector: (workout: WorkoutState, nowMs: number) => Value,
): Value {
  return useStore(useStores().workout, ({ recording, nowMs }) => {
    if (!recording) throw new Error('useWorkoutState requires a workout, but recording is null');
    return selector(recording, nowMs);
  });
}
