import { mean } from 'd3-array';

import { filterFix, INITIAL_FIX_FILTER, isReachable, type FixFilter } from './fixFilter';
import {
  calculateImpliedSpeedMps,
  getReportedSpeedMps,
  MIN_MOVING_SPEED_MPS,
  type ValidFix,
} from './fixQuality';
import { calculateDistanceM } from './geometry';
import type { Fix, TimedPosition } from './types';

export const SPEED_WINDOW_MS = 5000;
const MAX_REST_SPEED_MPS = 0.5;
/** Without a reported speed, a smaller displacement over `SPEED_WINDOW_MS` means rest. */
const MAX_REST_DISPLACEMENT_M = 5;
/** Reported accuracy is a 68% radius, so drift regularly exceeds a small one. */
const MIN_REST_RADIUS_M = 12;
/** Smaller, because without a reported speed only the radius detects that the boat moves again. */
const MIN_REST_RADIUS_WITHOUT_SPEED_M = 8;

/** An accepted fix with its measurements. */
export type Sample = ValidFix & {
  speedMps: number;
  /** Distance since the tracker's first sample, which may precede the start of a recording. */
  odometerM: number;
  /** While the boat is at rest, the position from which distance is measured next. */
  restPosition: TimedPosition | null;
};

export type Tracker = {
  filter: FixFilter;
  /** The samples within `SPEED_WINDOW_MS` of the newest, oldest first. */
  recentSamples: Sample[];
};

export const INITIAL_TRACKER: Tracker = { filter: INITIAL_FIX_FILTER, recentSamples: [] };

function isAtRest(oldestSample: Sample, lastSample: Sample, fix: ValidFix): boolean {
  const minRadiusM = fix.speedMps === null ? MIN_REST_RADIUS_WITHOUT_SPEED_M : MIN_REST_RADIUS_M;
  const restRadiusM = Math.max(fix.accuracyM, minRadiusM);
  if (calculateDistanceM(lastSample.restPosition ?? lastSample, fix) > restRadiusM) return false;

  const reportedSpeedMps = getReportedSpeedMps(fix);
  if (reportedSpeedMps !== null) return reportedSpeedMps < MAX_REST_SPEED_MPS;

  const impliedSpeedMps = calculateImpliedSpeedMps(lastSample, fix);
  // Android reports speedMps = 0 both at rest and when speed is unavailable.
  const hasStopped =
    impliedSpeedMps === 0 || (fix.speedMps === 0 && impliedSpeedMps < lastSample.speedMps / 2);
  if (hasStopped || lastSample.restPosition !== null) return true;

  // After a gap, the samples span too little time for a moving boat to reach the displacement.
  const isMoving =
    lastSample.odometerM > 0 && calculateImpliedSpeedMps(oldestSample, fix) >= MIN_MOVING_SPEED_MPS;
  return !isMoving && calculateDistanceM(oldestSample, fix) < MAX_REST_DISPLACEMENT_M;
}

/** A provider can repeat a position while the boat moves on, so its first time is the true one. */
function getFirstOccurrence(sample: Sample): TimedPosition {
  const { restPosition } = sample;
  return restPosition?.lat === sample.lat && restPosition.lon === sample.lon
    ? restPosition
    : sample;
}

function measureSample(recentSamples: Sample[], fix: ValidFix, nextFix?: ValidFix): Sample {
  const oldestSample = recentSamples[0];
  const lastSample = recentSamples.at(-1);
  const reportedSpeedMps = getReportedSpeedMps(fix);

  if (!oldestSample || !lastSample || !isReachable(getFirstOccurrence(lastSample), fix)) {
    // The first position, or a corrected one. A correction adds speed × time, not its length.
    const speedMps = reportedSpeedMps ?? calculateImpliedSpeedMps(fix, nextFix ?? fix);
    const odometerM = lastSample
      ? lastSample.odometerM + (speedMps * (fix.timeMs - lastSample.timeMs)) / 1000
      : 0;
    return { ...fix, speedMps, odometerM, restPosition: fix.speedMps === 0 ? fix : null };
  }

  const { lat, lon, timeMs } = lastSample;
  const origin = lastSample.restPosition ?? { lat, lon, timeMs };
  if (isAtRest(oldestSample, lastSample, fix)) {
    const speedMps = reportedSpeedMps ?? 0;
    return { ...fix, speedMps, odometerM: lastSample.odometerM, restPosition: origin };
  }
  const speedOrigin = isReachable(lastSample, fix) ? lastSample : origin;
  return {
    ...fix,
    speedMps: reportedSpeedMps ?? calculateImpliedSpeedMps(speedOrigin, fix),
    odometerM: lastSample.odometerM + calculateDistanceM(origin, fix),
    restPosition: null,
  };
}

/** Returns no sample for a rejected fix, and several when `fix` confirms earlier candidates. */
export function advanceTracker(
  tracker: Tracker,
  fix: Fix,
): { tracker: Tracker; samples: Sample[] } {
  let { recentSamples } = tracker;
  const lastSpeedMps = recentSamples.at(-1)?.speedMps ?? 0;
  const { filter, acceptedFixes } = filterFix(tracker.filter, fix, lastSpeedMps);

  const samples: Sample[] = [];
  for (const [index, acceptedFix] of acceptedFixes.entries()) {
    const sample = measureSample(recentSamples, acceptedFix, acceptedFixes[index + 1]);
    samples.push(sample);
    recentSamples = [...recentSamples, sample].filter(
      ({ timeMs }) => sample.timeMs - timeMs < SPEED_WINDOW_MS,
    );
  }
  return { tracker: { filter, recentSamples }, samples };
}

/** Returns the rolling five-second mean of the sample speeds. */
export function calculateCurrentSpeedMps(tracker: Tracker): number | null {
  return mean(tracker.recentSamples, (sample) => sample.speedMps) ?? null;
}
