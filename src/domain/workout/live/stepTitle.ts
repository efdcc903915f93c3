import { STEP_TYPE_LABELS } from '../labels';
import { groupRepeats, listRepetitions, type StepBlock } from '../repeats';
import type { WorkoutStep } from '../types';

export type TitledStep = WorkoutStep & { title: string };

/** Each repetition of a repeat that contains another repeat is a set. */
function hasSets(block: StepBlock): boolean {
  return block.kind === 'repeat' && block.blocks.some(({ kind }) => kind === 'repeat');
}

function getSetNumber(block: StepBlock, step: WorkoutStep): number | undefined {
  return listRepetitions([block], step.order)[0]?.number;
}

function formatPosition(step: WorkoutStep, efforts: WorkoutStep[]): string {
  return `${efforts.indexOf(step) + 1} of ${efforts.length}`;
}

/** Titles a work step "Effort 5 of 8" or "Set 2, effort 1 of 4", and any other by its type. */
export function addStepTitles(steps: readonly WorkoutStep[]): TitledStep[] {
  const blocksWithSets = groupRepeats(steps).filter(hasSets);
  const efforts = steps.filter(({ type }) => type === 'work');

  function formatTitle(step: WorkoutStep): string {
    if (step.type !== 'work') return STEP_TYPE_LABELS[step.type];
    const block = blocksWithSets.find((candidate) => getSetNumber(candidate, step) !== undefined);
    if (!block) return `Effort ${formatPosition(step, efforts)}`;

    const setNumber = getSetNumber(block, step);
    const setEfforts = efforts.filter((effort) => getSetNumber(block, effort) === setNumber);
    return `Set ${setNumber}, effort ${formatPosition(step, setEfforts)}`;
  }

  return steps.map((step) => ({ ...step, title: formatTitle(step) }));
}
