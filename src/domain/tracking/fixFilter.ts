import {
  calculateImpliedSpeedMps,
  FIX_TIMEOUT_MS,
  getReportedSpeedMps,
  isValidFix,
  MAX_ACCURACY_M,
  MAX_SPEED_MPS,
  MIN_MOVING_SPEED_MPS,
  type ValidFix,
} from './fixQuality';
import { calculateDistanceM } from './geometry';
import type { Fix, TimedPosition } from './types';

/** Mutually consistent fixes required to confirm the first position, or one after a gap. */
const CONFIRMATION_FIX_COUNT = 2;
/** Mutually consistent fixes required to overrule the last accepted position. */
const RELOCATION_FIX_COUNT = 5;
/** Below `FIX_TIMEOUT_MS`, so that a boat that has stopped does not count as a loss of signal. */
const MAX_REPEAT_DURATION_MS = 2500;
const GAP_TOLERANCE_M = 5;

export type FixFilter = {
  lastAcceptedFix: ValidFix | null;
  /** Consecutive fixes that agree with each other, but are too few to be accepted. */
  candidateFixes: ValidFix[];
};

type FilterResult = { filter: FixFilter; acceptedFixes: ValidFix[] };

export const INITIAL_FIX_FILTER: FixFilter = { lastAcceptedFix: null, candidateFixes: [] };

export function isReachable(from: TimedPosition, to: TimedPosition): boolean {
  return calculateImpliedSpeedMps(from, to) <= MAX_SPEED_MPS;
}

/** Detects a provider that repeats its previous position under a new timestamp. */
function isStaleRepeat(previousFix: Fix, fix: Fix, lastSpeedMps: number): boolean {
  if (fix.lat !== previousFix.lat || fix.lon !== previousFix.lon) return false;
  const reportedSpeedMps = getReportedSpeedMps(fix);
  if (reportedSpeedMps !== null) return reportedSpeedMps >= MIN_MOVING_SPEED_MPS;
  return (
    lastSpeedMps >= MIN_MOVING_SPEED_MPS &&
    fix.timeMs - previousFix.timeMs <= MAX_REPEAT_DURATION_MS
  );
}

/** The first fix after a gap is often wrong, and the length of the gap makes it reachable. */
function isUnexpectedAfterGap(lastAcceptedFix: Fix, fix: Fix, lastSpeedMps: number): boolean {
  const gapMs = fix.timeMs - lastAcceptedFix.timeMs;
  if (gapMs <= FIX_TIMEOUT_MS) return false;
  const speedsMps = [lastSpeedMps, getReportedSpeedMps(fix) ?? lastSpeedMps];
  const expectedDistancesM = speedsMps.map((speedMps) => (speedMps * gapMs) / 1000);
  const distanceM = calculateDistanceM(lastAcceptedFix, fix);
  return (
    distanceM < Math.min(...expectedDistancesM) - GAP_TOLERANCE_M ||
    distanceM > Math.max(...expectedDistancesM) + GAP_TOLERANCE_M
  );
}

/** `fix` is the last of `candidateFixes`. */
function selectAcceptedFixes(
  { lastAcceptedFix, candidateFixes }: FixFilter,
  fix: ValidFix,
  lastSpeedMps: number,
): ValidFix[] {
  const isConfirmed = candidateFixes.length >= CONFIRMATION_FIX_COUNT;
  if (!lastAcceptedFix) return isConfirmed ? candidateFixes : [];
  if (!isReachable(lastAcceptedFix, fix)) {
    return candidateFixes.length >= RELOCATION_FIX_COUNT ? candidateFixes : [];
  }
  if (!isConfirmed && isUnexpectedAfterGap(lastAcceptedFix, fix, lastSpeedMps)) return [];
  return candidateFixes.filter((candidateFix) => isReachable(lastAcceptedFix, candidateFix));
}

/** Rejects inaccurate, out-of-order, repeated and unreachable fixes. */
export function filterFix(filter: FixFilter, fix: Fix, lastSpeedMps: number): FilterResult {
  const { lastAcceptedFix } = filter;
  const lastCandidateFix = filter.candidateFixes.at(-1);
  const previousFix = lastCandidateFix ?? lastAcceptedFix;
  const rejection = { filter, acceptedFixes: [] };
  if (!isValidFix(fix) || fix.accuracyM > MAX_ACCURACY_M) return rejection;
  if (previousFix && fix.timeMs <= previousFix.timeMs) return rejection;
  if (previousFix && isStaleRepeat(previousFix, fix, lastSpeedMps)) return rejection;

  const extendsCandidates = lastCandidateFix && isReachable(lastCandidateFix, fix);
  const candidateFixes = extendsCandidates ? [...filter.candidateFixes, fix] : [fix];
  const acceptedFixes = selectAcceptedFixes({ lastAcceptedFix, candidateFixes }, fix, lastSpeedMps);
  return acceptedFixes.length > 0
    ? { filter: { lastAcceptedFix: fix, candidateFixes: [] }, acceptedFixes }
    : { filter: { lastAcceptedFix, candidateFixes }, acceptedFixes };
}
