import { greatest, group, sum } from 'd3-array';

import { calculateSpeedMps } from '../../../utils/speed';
import type { StepResult, WorkoutSession, WorkoutStep } from '../types';

/** The result of a work step. `number` starts at 1, and `startMs` is an elapsed time. */
export type Effort = StepResult & {
  number: number;
  step: WorkoutStep;
  startMs: number;
  meanSpeedMps: number;
};

export type EffortComparison = {
  /** At least two, in order. */
  efforts: Effort[];
  bestEffort: Effort;
  /** How much lower the mean speed of the last effort is than that of the best. */
  dropOffFraction: number;
};

export function listEfforts({ steps, stepResults }: WorkoutSession): Effort[] {
  const efforts: Effort[] = [];
  let startMs = 0;
  for (const result of stepResults) {
    const step = steps[result.stepIndex];
    if (step?.type === 'work') {
      const meanSpeedMps = calculateSpeedMps(result.distanceM, result.durationMs);
      efforts.push({ ...result, number: efforts.length + 1, step, startMs, meanSpeedMps });
    }
    startMs += result.durationMs;
  }
  return efforts;
}

function getComparisonKey({ step }: Effort): string {
  return [step.mode, step.value, step.intensity, step.targetRate, step.targetSpeedMps].join();
}

/**
 * Compares complete efforts that share a length, a zone and targets. Of several such groups, it
 * uses the one with the longest total time. Returns null if no two efforts are alike.
 */
export function compareEfforts(allEfforts: readonly Effort[]): EffortComparison | null {
  const measuredEfforts = allEfforts.filter((effort) => effort.isComplete && effort.distanceM > 0);
  const groups = [...group(measuredEfforts, getComparisonKey).values()];
  const efforts =
    greatest(
      groups.filter(({ length }) => length >= 2),
      (likeEfforts) => sum(likeEfforts, (effort) => effort.durationMs),
    ) ?? [];
  const bestEffort = greatest(efforts, (effort) => effort.meanSpeedMps);
  const lastEffort = efforts.at(-1);
  if (!bestEffort || !lastEffort) return null;
  const dropOffFraction = 1 - lastEffort.meanSpeedMps / bestEffort.meanSpeedMps;
  return { efforts, bestEffort, dropOffFraction };
}
