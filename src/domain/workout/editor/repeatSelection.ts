import { expandRepeat, groupRepeats, type RepeatBlock } from '../repeats';
import { MAX_STEP_COUNT } from '../schema';
import type { WorkoutStep } from '../types';

/** The steps from `firstIndex` to `lastIndex`, inclusive, and how to repeat them. */
export type RepeatSelection = Pick<RepeatBlock, 'repetitionCount' | 'omitsLastRest'> & {
  firstIndex: number;
  lastIndex: number;
};

export const MIN_REPETITION_COUNT = 2;
const DEFAULT_REPETITION_COUNT = 4;

/** Returns the start of the repeat that ends just before the rest, or else of the previous step. */
function findEffortStartIndex(steps: readonly WorkoutStep[], restIndex: number): number {
  const precedingRepeat = groupRepeats(steps)
    .filter((block) => block.kind === 'repeat')
    .find((block) => block.startIndex + block.stepCount === restIndex);
  return precedingRepeat?.startIndex ?? Math.max(0, restIndex - 1);
}

/**
 * Selects the step at `stepIndex` with its rest, or a rest with the effort or set before it. The
 * last rest is kept only if another effort follows.
 */
export function suggestRepeat(steps: readonly WorkoutStep[], stepIndex: number): RepeatSelection {
  const isRest = steps[stepIndex]?.type === 'rest';
  const lastIndex = !isRest && steps[stepIndex + 1]?.type === 'rest' ? stepIndex + 1 : stepIndex;
  return {
    firstIndex: isRest ? findEffortStartIndex(steps, stepIndex) : stepIndex,
    lastIndex,
    repetitionCount: DEFAULT_REPETITION_COUNT,
    omitsLastRest: steps[lastIndex + 1]?.type !== 'work',
  };
}

export function canOmitLastRest(
  steps: readonly Pick<WorkoutStep, 'type'>[],
  { firstIndex, lastIndex }: RepeatSelection,
): boolean {
  return lastIndex > firstIndex && steps[lastIndex]?.type === 'rest';
}

/** The highest `repetitionCount` that keeps the workout within `MAX_STEP_COUNT`. */
export function calculateMaxRepetitionCount(
  steps: readonly WorkoutStep[],
  selection: RepeatSelection,
): number {
  const omittedCount = selection.omitsLastRest && canOmitLastRest(steps, selection) ? 1 : 0;
  const availableCount = MAX_STEP_COUNT - steps.length + omittedCount;
  return 1 + Math.floor(availableCount / (selection.lastIndex - selection.firstIndex + 1));
}

/** Returns the steps to insert after `lastIndex`: every repetition except the first. */
export function listAddedSteps<Step extends Pick<WorkoutStep, 'type'>>(
  steps: readonly Step[],
  selection: RepeatSelection,
): Step[] {
  const selectedSteps = steps.slice(selection.firstIndex, selection.lastIndex + 1);
  const omitsLastRest = selection.omitsLastRest && canOmitLastRest(steps, selection);
  return expandRepeat(selectedSteps, { ...selection, omitsLastRest }).slice(selectedSteps.length);
}
