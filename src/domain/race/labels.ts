import { formatExactTime, formatRaceTime, formatSeconds, roundToTenthMs } from '../../utils/time';
import type { BoatClass, PacingPattern, Race, RaceCategory } from './types';

export const BOAT_CLASS_NAMES: Record<BoatClass, string> = {
  K1: 'Single kayak',
  K2: 'Double kayak',
  K4: 'Kayak four',
  C1: 'Single canoe',
  C2: 'Double canoe',
  C4: 'Canoe four',
};

export const PACING_PATTERN_LABELS: Record<PacingPattern, string> = {
  even: 'Even pace',
  positive: 'Positive split',
  negative: 'Negative split',
  fade: 'Fade',
};

/** "1000 m · K1" */
export function formatCategory({ distanceM, boatClass }: RaceCategory): string {
  return `${distanceM} m · ${boatClass}`;
}

/** The official time with its decimals, otherwise the GPS time. */
export function formatResult(race: Race): string {
  return race.officialMs === null
    ? formatRaceTime(race.finishedMs ?? race.elapsedMs)
    : formatExactTime(race.officialMs);
}

/** "3.2 s ahead", "1.4 s behind" or "On target". */
export function formatGoalDelta(deltaMs: number): string {
  if (roundToTenthMs(deltaMs) === 0) return 'On target';
  return `${formatSeconds(deltaMs)} s ${deltaMs < 0 ? 'ahead' : 'behind'}`;
}
