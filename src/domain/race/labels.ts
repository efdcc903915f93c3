import { formatMetres } from '../../utils/distance';
import { formatExactTime, formatRaceTime, formatSeconds, roundToTenthMs } from '../../utils/time';
import {
  SPLIT_INTERVALS_M,
  type BoatClass,
  type PacingPattern,
  type Race,
  type RaceCategory,
} from './types';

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

export const SPLIT_DELTA_EXPLANATION = 'Seconds gained (−) or lost (+) in each split.';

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
export function formatTargetDelta(deltaMs: number): string {
  if (roundToTenthMs(deltaMs) === 0) return 'On target';
  return `${formatSeconds(deltaMs)} s ${deltaMs < 0 ? 'ahead' : 'behind'}`;
}

/** Names the time that `formatResult` returns. */
export function getResultLabel(race: Race): string {
  if (race.status !== 'finished') return 'Stopped after';
  return race.officialMs === null ? 'GPS time' : 'Official time';
}

/** "500–750 m" */
export function formatDistanceRange(fromM: number, toM: number): string {
  return `${fromM}–${formatMetres(toM)}`;
}

/** Explains why an aborted race has no splits. */
export function describeMissingSplits({ distanceM }: Race): string {
  return `This race stopped before the first split at ${formatMetres(SPLIT_INTERVALS_M[distanceM])}.`;
}
