import { calculateSpeedMps } from '../../utils/speed';
import { roundToTenthMs } from '../../utils/time';
import type { Race } from './types';

/** Returns `officialMs` if entered, otherwise `finishedMs`; null unless the race is finished. */
export function getResultMs(race: Race): number | null {
  return race.status === 'finished' ? (race.officialMs ?? race.finishedMs) : null;
}

/** Returns the displayed `timeMs` minus `targetMs`: negative when ahead, null if either is null. */
export function calculateDeltaMs(timeMs: number | null, targetMs: number | null): number | null {
  return timeMs === null || targetMs === null ? null : roundToTenthMs(timeMs) - targetMs;
}

/** Returns the result minus the target; null unless the race is finished and has a target. */
export function calculateTargetDeltaMs(race: Race): number | null {
  return calculateDeltaMs(getResultMs(race), race.targetMs);
}

export function calculateAverageSpeedMps({ coveredM, elapsedMs }: Race): number {
  return calculateSpeedMps(coveredM, elapsedMs);
}
