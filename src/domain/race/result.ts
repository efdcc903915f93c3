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
