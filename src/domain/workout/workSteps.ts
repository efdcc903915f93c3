import type { WorkoutStep } from './types';

export function listWorkSteps(steps: readonly WorkoutStep[]): WorkoutStep[] {
  return steps.filter((step) => step.type === 'work');
}
