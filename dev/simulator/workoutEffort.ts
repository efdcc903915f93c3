import { selectCurrentStep } from '../../src/domain/workout/live/selectors';
import type { WorkoutState } from '../../src/domain/workout/live/workoutState';
import { ZONES } from '../../src/domain/workout/zones';

/** The fraction of speed lost between the first step and the last. */
const FATIGUE_FRACTION = 0.04;

/** Returns speed as a fraction of cruising speed: that of the step's zone, reduced by fatigue. */
export function calculateWorkoutEffort(workout: WorkoutState): number {
  const step = selectCurrentStep(workout);
  if (!step || workout.status === 'paused') return 0;
  const fatigue = (FATIGUE_FRACTION * step.order) / workout.steps.length;
  return ZONES[step.intensity].speedFraction * (1 - fatigue);
}
