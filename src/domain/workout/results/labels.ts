import { formatMetres } from '../../../utils/distance';
import { MISSING_VALUE } from '../../../utils/text';
import { formatRaceTime } from '../../../utils/time';
import { formatStepValue } from '../stepFormat';
import type { WorkoutSession } from '../types';
import { listWorkSteps } from '../workSteps';
import { ZONES } from '../zones';
import type { Effort, EffortComparison } from './efforts';
import type { SessionSummary } from './sessionSummary';

export const INCOMPLETE_EFFORT_LABEL = 'Cut short';

function countPlannedEfforts({ steps }: WorkoutSession): number {
  return listWorkSteps(steps).length;
}

export function getOutcomeLabel({ status }: WorkoutSession): string {
  return status === 'completed' ? 'Completed' : 'Ended early';
}

/** The complete efforts out of those planned: "5 of 8". */
export function formatEffortCount({ session, efforts }: SessionSummary): string {
  const plannedCount = countPlannedEfforts(session);
  const completeCount = efforts.filter((effort) => effort.isComplete).length;
  return plannedCount === 0 ? MISSING_VALUE : `${completeCount} of ${plannedCount}`;
}

/** Formats `durationMs` for a distance step, and `distanceM` for a time step. */
export function formatEffortResult({ step, durationMs, distanceM }: Effort): string {
  return step.mode === 'distance' ? formatRaceTime(durationMs) : formatMetres(distanceM);
}

/** "3.2%" */
export function formatDropOff({ dropOffFraction }: EffortComparison): string {
  return `${(100 * dropOffFraction).toFixed(1)}%`;
}

/** Names the efforts that were compared, and explains the drop-off. */
export function describeComparison(comparison: EffortComparison): string {
  const { efforts, bestEffort } = comparison;
  const { step } = bestEffort;
  const subject = `Of ${efforts.length} × ${formatStepValue(step)} (${ZONES[step.intensity].label})`;
  if (bestEffort === efforts.at(-1)) return `${subject}, the last effort was the fastest.`;
  const dropOff = formatDropOff(comparison);
  const lastEffortText = dropOff === '0.0%' ? 'matched it' : `was ${dropOff} slower`;
  return `${subject}, effort ${bestEffort.number} was the fastest and the last ${lastEffortText}.`;
}

/** Explains why `session` has no effort results. */
export function describeMissingEfforts(session: WorkoutSession): string {
  return countPlannedEfforts(session) === 0
    ? 'This workout has no work steps, so there are no efforts to list.'
    : 'This workout ended before an effort was recorded.';
}
