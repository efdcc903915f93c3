import bundledWorkouts from '../../../assets/workouts.json';
import { expandRepeat } from './repeats';
import { workoutSchema } from './schema';
import type { Workout } from './types';

/** Has either `seconds` or `metres`. */
type BundledStep = {
  type: string;
  seconds?: number;
  metres?: number;
  zone: string;
  cue?: string;
  repeat?: undefined;
};

/** The last repetition omits a trailing rest. */
type BundledRepeat = { repeat: number; steps: (BundledStep | BundledRepeat)[] };

export type BundledWorkout = Pick<BundledRepeat, 'steps'> &
  Record<'id' | 'name' | 'focus' | 'description', string>;

function flattenSteps(entries: BundledRepeat['steps']): BundledStep[] {
  return entries.flatMap((entry) =>
    entry.repeat === undefined
      ? entry
      : expandRepeat(flattenSteps(entry.steps), {
          repetitionCount: entry.repeat,
          omitsLastRest: true,
        }),
  );
}

/** Expands the repeats. Throws a `ZodError` if the result is not a valid workout. */
export function parseBundledWorkout(workout: BundledWorkout): Workout {
  const steps = flattenSteps(workout.steps).map((step, order) => ({
    order,
    type: step.type,
    mode: step.metres === undefined ? 'time' : 'distance',
    value: step.metres ?? step.seconds,
    intensity: step.zone,
    targetRate: null,
    targetSpeedMps: null,
    cue: step.cue ?? '',
  }));
  return workoutSchema.parse({ ...workout, builtIn: true, steps, createdAt: 0 });
}

export function loadBuiltInWorkouts(): Workout[] {
  return bundledWorkouts.map(parseBundledWorkout);
}
