import { STEP_TYPE_LABELS } from '../labels';
import { getRepetitionNumber, groupRepeats, hasSets } from '../repeats';
import type { WorkoutStep } from '../types';
import { listWorkSteps } from '../workSteps';

export type TitledStep = WorkoutStep & { title: string };

function formatPosition(step: WorkoutStep, efforts: WorkoutStep[]): string {
  return `${efforts.indexOf(step) + 1} of ${efforts.length}`;
}

/** Titles a work step "Effort 5 of 8" or "Set 2, effort 1 of 4", and any other by its type. */
export function addStepTitles(steps: readonly WorkoutStep[]): TitledStep[] {
  const blocksWithSets = groupRepeats(steps).filter(hasSets);
  const efforts = listWorkSteps(steps);

  function formatTitle(step: WorkoutStep): string {
    if (step.type !== 'work') return STEP_TYPE_LABELS[step.type];
    const block = blocksWithSets.find(
      (candidate) => getRepetitionNumber(candidate, step.order) !== undefined,
    );
    if (!block) return `Effort ${formatPosition(step, efforts)}`;

    const setNumber = getRepetitionNumber(block, step.order);
    const setEfforts = efforts.filter(
      (effort) => getRepetitionNumber(block, effort.order) === setNumber,
    );
    return `Set ${setNumber}, effort ${formatPosition(step, setEfforts)}`;
  }

  return steps.map((step) => ({ ...step, title: formatTitle(step) }));
}
