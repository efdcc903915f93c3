import { clampValue, interpolateLinear } from '../../utils/math';
import { FIX_TIMEOUT_MS } from './fixQuality';
import type { Sample } from './tracker';
import type { TrackPoint } from './types';

export type Progress = Pick<TrackPoint, 't' | 'cumDistM'>;

/** Returns the integer time at which `distanceM` was passed between two points. */
export function interpolateTimeMs(from: Progress, to: Progress, distanceM: number): number {
  const fraction = (distanceM - from.cumDistM) / (to.cumDistM - from.cumDistM);
  return Math.round(interpolateLinear(from.t, to.t, fraction));
}

/**
 * Estimates the odometer at `startMs` from the samples on either side of it. It extrapolates
 * speed, because linear interpolation would assign part of a standing start to the time before it.
 */
export function estimateStartOdometerM(
  before: Sample | null,
  after: Sample,
  startMs: number,
): number {
  const source = before && startMs - before.timeMs <= FIX_TIMEOUT_MS ? before : after;
  const odometerM = source.odometerM + (source.speedMps * (startMs - source.timeMs)) / 1000;
  return clampValue(odometerM, before?.odometerM ?? -Infinity, after.odometerM);
}
