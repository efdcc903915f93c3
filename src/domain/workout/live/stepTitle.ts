import { STEP_TYPE_LABELS } from '../labels';
import type { WorkoutStep } from '../types';

/** "Effort 5 of 8" for a work step, otherwise the name of its type. `step` is one of `steps`. */
export function formatStepTitle(step: WorkoutStep, steps: readonly WorkoutStep[]): string {
  if (step.type !== 'work') return STEP_TYPE_LABELS[step.type];
  const workSteps = steps.filter(({ type }) => type === 'work');
  return `Effort ${workSteps.indexOf(step) + 1} of ${workSteps.length}`;
}
