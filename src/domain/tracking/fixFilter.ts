import {
  calculateImpliedSpeedMps,
  getReportedSpeedMps,
  isValidFix,
  MAX_ACCURACY_M,
  MAX_SPEED_MPS,
  type ValidFix,
} from './fixQuality';
import type { Fix } from './types';

/** Mutually consistent fixes required to establish the first position. */
const INITIAL_FIX_COUNT = 2;
/** Mutually consistent fixes required to overrule the last accepted position. */
const RELOCATION_FIX_COUNT = 5;
const MIN_MOVING_SPEED_MPS = 1;
const MAX_REPEAT_DURATION_MS = 2500;

export type FixFilter = {
  lastAcceptedFix: ValidFix | null;
  /** Consecutive fixes that agree with each other but not with `lastAcceptedFix`. */
  candidateFixes: ValidFix[];
};

type FilterResult = { filter: FixFilter; acceptedFixes: ValidFix[] };

export const INITIAL_FIX_FILTER: FixFilter = { lastAcceptedFix: null, candidateFixes: [] };

export function isReachable(from: Fix, to: Fix): boolean {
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

/** Rejects inaccurate, out-of-order, repeated and unreachable fixes. */
export function filterFix(filter: FixFilter, fix: Fix, lastSpeedMps: number): FilterResult {
  const { lastAcceptedFix } = filter;
  const lastCandidateFix = filter.candidateFixes.at(-1);
  const previousFix = lastCandidateFix ?? lastAcceptedFix;
  const rejection = { filter, acceptedFixes: [] };
  if (!isValidFix(fix) || fix.accuracyM > MAX_ACCURACY_M) return rejection;
  if (previousFix && fix.timeMs <= previousFix.timeMs) return rejection;
  if (previousFix && isStaleRepeat(previousFix, fix, lastSpeedMps)) return rejection;

  const acceptingFilter = { lastAcceptedFix: fix, candidateFixes: [] };
  if (lastAcceptedFix && isReachable(lastAcceptedFix, fix)) {
    return { filter: acceptingFilter, acceptedFixes: [fix] };
  }

  const extendsCandidates = lastCandidateFix && isReachable(lastCandidateFix, fix);
  const candidateFixes = extendsCandidates ? [...filter.candidateFixes, fix] : [fix];
  const requiredCount = lastAcceptedFix ? RELOCATION_FIX_COUNT : INITIAL_FIX_COUNT;
  return candidateFixes.length >= requiredCount
    ? { filter: acceptingFilter, acceptedFixes: candidateFixes }
    : { filter: { lastAcceptedFix, candidateFixes }, acceptedFixes: [] };
}
