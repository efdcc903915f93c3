import { bisectRight, range } from 'd3-array';
import { randomNormal } from 'd3-random';

import { MARK_INTERVAL_M } from '../../src/domain/race/types';
import type { Fix } from '../../src/domain/tracking/types';
import { getCoursePosition } from './course';

const FIX_INTERVAL_MS = 1000;
const ACCURACY_M = 5;
const POSITION_ERROR_RETENTION = 0.98;
const POSITION_NOISE_M = 0.3;
const SPEED_NOISE_MPS = 0.15;

/** Returns the distance paddled along the course at a time since the start, which may be negative. */
export type Motion = (elapsedMs: number) => number;

export type TrackOptions = {
  /** Duration of the track after the start. */
  durationMs: number;
  /** Track time of the start. */
  startMs?: number;
  /** Velocity of the boat until the start. */
  drift?: { alongMps: number; acrossMps: number };
  /** A uniform random source for the GPS noise. Without one, the fixes are exact. */
  random?: () => number;
  hasReportedSpeed?: boolean;
};

/** Linear between marks and beyond the last. The first section is a power curve from rest. */
export function createMotionFromMarks(markTimesMs: readonly number[]): Motion {
  const [firstMs = 0, secondMs = 0] = markTimesMs;
  const exponent = firstMs / (secondMs - firstMs);
  return (elapsedMs) => {
    if (elapsedMs < firstMs)
      return MARK_INTERVAL_M * (Math.max(0, elapsedMs) / firstMs) ** exponent;
    const markCount = Math.min(bisectRight(markTimesMs, elapsedMs), markTimesMs.length - 1);
    const [fromMs = 0, toMs = 0] = markTimesMs.slice(markCount - 1, markCount + 1);
    return MARK_INTERVAL_M * (markCount + (elapsedMs - fromMs) / (toMs - fromMs));
  };
}

/** Samples `getPaddledM` once a second, as a phone's GPS receiver would. */
export function simulateTrack(
  getPaddledM: Motion,
  {
    durationMs,
    startMs = 0,
    drift = { alongMps: 0, acrossMps: 0 },
    random,
    hasReportedSpeed = true,
  }: TrackOptions,
): Fix[] {
  const getStandardNoise = random ? randomNormal.source(random)() : () => 0;
  const errorM = { along: 0, across: 0 };

  function getOffsetM(timeMs: number): { along: number; across: number } {
    const driftSeconds = Math.min(timeMs, startMs) / 1000;
    return {
      along: getPaddledM(timeMs - startMs) + drift.alongMps * driftSeconds,
      across: drift.acrossMps * driftSeconds,
    };
  }

  return range(0, startMs + durationMs + 1, FIX_INTERVAL_MS).map((timeMs) => {
    for (const axis of ['along', 'across'] as const) {
      errorM[axis] =
        POSITION_ERROR_RETENTION * errorM[axis] + POSITION_NOISE_M * getStandardNoise();
    }
    const offsetM = getOffsetM(timeMs);
    const nextOffsetM = getOffsetM(timeMs + 1);
    const trueSpeedMps =
      1000 * Math.hypot(nextOffsetM.along - offsetM.along, nextOffsetM.across - offsetM.across);
    const speedMps = Math.max(0, trueSpeedMps + SPEED_NOISE_MPS * getStandardNoise());
    return {
      ...getCoursePosition(offsetM.along + errorM.along, offsetM.across + errorM.across),
      timeMs,
      accuracyM: ACCURACY_M,
      speedMps: hasReportedSpeed ? speedMps : null,
    };
  });
}

/** Continues past the finish line, so that position error cannot leave the race unfinished. */
export function simulateRaceTrack(
  markTimesMs: readonly number[],
  options: Omit<TrackOptions, 'durationMs'> = {},
): Fix[] {
  const durationMs = (markTimesMs.at(-1) ?? 0) + 10 * FIX_INTERVAL_MS;
  return simulateTrack(createMotionFromMarks(markTimesMs), { ...options, durationMs });
}
