import { calculateSpeedMps } from '../../utils/speed';
import { calculateDistanceM } from './geometry';
import type { Fix, GpsStatus, TimedPosition } from './types';

export const GOOD_ACCURACY_M = 15;
export const MAX_ACCURACY_M = 20;
export const MIN_MOVING_SPEED_MPS = 1;
export const MAX_SPEED_MPS = 8;
export const FIX_TIMEOUT_MS = 5000;

export type ValidFix = Fix & { accuracyM: number };

/** iOS reports unknown accuracy as a negative number, and Android as 0. */
export function isValidFix(fix: Fix): fix is ValidFix {
  return (
    fix.accuracyM !== null &&
    fix.accuracyM > 0 &&
    Math.abs(fix.lat) <= 90 &&
    Math.abs(fix.lon) <= 180 &&
    Number.isFinite(fix.timeMs)
  );
}

/** Returns null for an unknown speed (negative on iOS, 0 on Android) or an impossible one. */
export function getReportedSpeedMps({ speedMps }: Pick<Fix, 'speedMps'>): number | null {
  return speedMps !== null && speedMps > 0 && speedMps <= MAX_SPEED_MPS ? speedMps : null;
}

export function calculateImpliedSpeedMps(from: TimedPosition, to: TimedPosition): number {
  return calculateSpeedMps(calculateDistanceM(from, to), to.timeMs - from.timeMs);
}

/** `currentFix` is the newest fix that is younger than `FIX_TIMEOUT_MS`. */
export function classifyGpsStatus(currentFix: ValidFix | undefined): GpsStatus {
  if (!currentFix) return 'noFix';
  return currentFix.accuracyM <= GOOD_ACCURACY_M ? 'good' : 'weak';
}
