import type { WorkoutStep } from './types';

export type RepeatBlock = {
  kind: 'repeat';
  /** `order` of the first step. */
  startIndex: number;
  /** Steps in all repetitions together. */
  stepCount: number;
  stepsPerRepetition: number;
  repetitionCount: number;
  /** True if the last repetition lacks the rest that ends the others. */
  omitsLastRest: boolean;
  /** The first repetition. It contains further repeats in a set such as 3 × (4 × 250 m). */
  blocks: StepBlock[];
};

export type StepBlock = { kind: 'step'; step: WorkoutStep } | RepeatBlock;

const CONTENT_FIELDS = [
  'type',
  'mode',
  'value',
  'intensity',
  'targetRate',
  'targetSpeedMps',
  'cue',
] as const;

function haveEqualContent(left?: WorkoutStep, right?: WorkoutStep): boolean {
  return !!left && !!right && CONTENT_FIELDS.every((field) => left[field] === right[field]);
}

/** Counts the leading steps that form repetitions of the first `period` steps. */
function countRepeatedSteps(steps: readonly WorkoutStep[], period: number): number {
  let matchCount = period;
  while (haveEqualContent(steps[matchCount], steps[matchCount - period])) matchCount += 1;
  const remainder = matchCount % period;
  const lacksOnlyRest = remainder === period - 1 && steps[period - 1]?.type === 'rest';
  return lacksOnlyRest ? matchCount : matchCount - remainder;
}

/** Returns the repeat that covers the most leading steps. The shortest period wins a tie. */
function findLeadingRepeat(steps: readonly WorkoutStep[]): RepeatBlock | null {
  const [firstStep] = steps;
  if (!firstStep || firstStep.type === 'rest') return null;

  let best = { period: 0, stepCount: 0 };
  for (let period = 1; period <= Math.ceil(steps.length / 2); period += 1) {
    const stepCount = countRepeatedSteps(steps, period);
    if (stepCount > period && stepCount > best.stepCount) best = { period, stepCount };
  }
  if (best.stepCount === 0) return null;

  return {
    kind: 'repeat',
    startIndex: firstStep.order,
    stepCount: best.stepCount,
    stepsPerRepetition: best.period,
    repetitionCount: Math.ceil(best.stepCount / best.period),
    omitsLastRest: best.stepCount % best.period !== 0,
    blocks: groupRepeats(steps.slice(0, best.period)),
  };
}

/** Groups consecutive repetitions of equal steps. A repeat never starts with a rest. */
export function groupRepeats(steps: readonly WorkoutStep[]): StepBlock[] {
  const [step] = steps;
  if (!step) return [];
  const repeat = findLeadingRepeat(steps);
  return [repeat ?? { kind: 'step', step }, ...groupRepeats(steps.slice(repeat?.stepCount ?? 1))];
}

/** Each repetition of a repeat that contains another repeat is a set. */
export function hasSets(block: StepBlock): boolean {
  return block.kind === 'repeat' && block.blocks.some(({ kind }) => kind === 'repeat');
}

/** Numbers the repetitions of `block` from 1. Returns undefined if `stepIndex` is in none. */
export function getRepetitionNumber(block: StepBlock, stepIndex: number): number | undefined {
  if (block.kind === 'step') return undefined;
  const offset = stepIndex - block.startIndex;
  if (offset < 0 || offset >= block.stepCount) return undefined;
  return Math.floor(offset / block.stepsPerRepetition) + 1;
}

/** Concatenates `repetitionCount` copies of `steps`. */
export function expandRepeat<Step extends Pick<WorkoutStep, 'type'>>(
  steps: readonly Step[],
  { repetitionCount, omitsLastRest }: Pick<RepeatBlock, 'repetitionCount' | 'omitsLastRest'>,
): Step[] {
  const expandedSteps = Array.from({ length: repetitionCount }, () => steps).flat();
  return omitsLastRest && steps.at(-1)?.type === 'rest'
    ? expandedSteps.slice(0, -1)
    : expandedSteps;
}
