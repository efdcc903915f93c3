import bundledWorkouts from '../../../assets/workouts.json';
import { expandRepeat } from './repeats';
import type { IntensityZone, Workout, WorkoutStep } from './types';

type BundledStep = Pick<WorkoutStep, 'type' | 'cue'> & { zone: IntensityZone } & (
    { seconds: number } | { metres: number }
  );

/** The last repetition omits a trailing rest. */
type BundledRepeat = { repeat: number; steps: BundledEntry[] };

type BundledEntry = BundledStep | BundledRepeat;

type BundledWorkout = Pick<Workout, 'id' | 'name' | 'focus' | 'description'> & {
  steps: BundledEntry[];
};

export const BUILT_IN_WORKOUT_COUNT = bundledWorkouts.length;

function flattenEntry(entry: BundledEntry): BundledStep[] {
  if (!('repeat' in entry)) return [entry];
  const steps = entry.steps.flatMap(flattenEntry);
  return expandRepeat(steps, { repetitionCount: entry.repeat, omitsLastRest: true });
}

function createStep(step: BundledStep, order: number): WorkoutStep {
  return {
    order,
    type: step.type,
    mode: 'metres' in step ? 'distance' : 'time',
    value: 'metres' in step ? step.metres : step.seconds,
    intensity: step.zone,
    targetRate: null,
    targetSpeedMps: null,
    cue: step.cue,
  };
}

/** Runs at every launch, so the result is validated against `workoutSchema` by a test instead. */
export function loadBuiltInWorkouts(): Workout[] {
  return (bundledWorkouts as BundledWorkout[]).map((workout) => ({
    ...workout,
    builtIn: true,
    steps: workout.steps.flatMap(flattenEntry).map(createStep),
    createdAt: 0,
  }));
}
