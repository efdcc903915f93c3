import { clampValue, interpolateLinear } from '../../../utils/math';
import type { Progress } from '../../tracking/interpolation';
import type { TrackPoint } from '../../tracking/types';
import { MARK_INTERVAL_M, type RaceDistanceM } from '../types';
import { interpolateTimeFraction, type PacingProfile } from './pacingProfile';

/** `wholeRaceWeight` applies at the start, and falls to 0 at the finish. */
const FORECAST_PARAMETERS_BY_DISTANCE: Record<
  RaceDistanceM,
  { timeConstantMs: number; wholeRaceWeight: number }
> = {
  500: { timeConstantMs: 5500, wholeRaceWeight: 0.2 },
  1000: { timeConstantMs: 8000, wholeRaceWeight: 0.65 },
  2000: { timeConstantMs: 25_000, wholeRaceWeight: 0.65 },
  5000: { timeConstantMs: 50_000, wholeRaceWeight: 0.65 },
};
/** Reported speed corrects position noise up to this distance. A larger difference is its own error. */
const MAX_POSITION_NOISE_M = 1.5;
/** Limits the effect of an earlier stop on the pace expected for the rest of the race. */
const MAX_WHOLE_TO_RECENT_SCALE = 1.05;

/** Exponentially weighted sums over the latest points. */
export type PaceWindow = {
  durationMs: number;
  /** Distance between the positions. */
  trackedM: number;
  /** Distance according to the point speeds. */
  reportedM: number;
  /** Fraction of the finish time that the profile assigns to `trackedM`. */
  timeFraction: number;
};

export const EMPTY_PACE_WINDOW: PaceWindow = {
  durationMs: 0,
  trackedM: 0,
  reportedM: 0,
  timeFraction: 0,
};

type ForecastInput = {
  config: { distanceM: RaceDistanceM; pacingProfile: PacingProfile };
  progress: Progress;
  paceWindow: PaceWindow;
};

/** Adds the interval from `progress` to `point`, unless it is part of the standing start. */
export function advancePaceWindow(
  { config: { distanceM, pacingProfile }, progress, paceWindow }: ForecastInput,
  point: TrackPoint,
): PaceWindow {
  if (progress.cumDistM < MARK_INTERVAL_M) return paceWindow;
  const intervalMs = point.t - progress.t;
  const intervalFraction =
    interpolateTimeFraction(pacingProfile, point.cumDistM) -
    interpolateTimeFraction(pacingProfile, progress.cumDistM);
  const decay = Math.exp(-intervalMs / FORECAST_PARAMETERS_BY_DISTANCE[distanceM].timeConstantMs);
  return {
    durationMs: paceWindow.durationMs * decay + intervalMs,
    trackedM: paceWindow.trackedM * decay + (point.cumDistM - progress.cumDistM),
    reportedM: paceWindow.reportedM * decay + (point.speedMps * intervalMs) / 1000,
    timeFraction: paceWindow.timeFraction * decay + intervalFraction,
  };
}

/** Returns null if the window holds too little movement to measure a pace. */
function calculateRecentScaleMs({
  durationMs,
  trackedM,
  reportedM,
  timeFraction,
}: PaceWindow): number | null {
  if (trackedM <= MAX_POSITION_NOISE_M) return null;
  const correctedM = clampValue(
    reportedM,
    trackedM - MAX_POSITION_NOISE_M,
    trackedM + MAX_POSITION_NOISE_M,
  );
  return (durationMs / timeFraction) * (trackedM / correctedM);
}

/**
 * Returns the elapsed time plus the rest of the profile at the paddler's scale. A scale is the
 * duration of a whole race that follows the profile. `progress.cumDistM` must be positive.
 */
export function calculateForecastFinishMs({ config, progress, paceWindow }: ForecastInput): number {
  const usedFraction = interpolateTimeFraction(config.pacingProfile, progress.cumDistM);
  const remainingFraction = 1 - usedFraction;
  const wholeRaceScaleMs = progress.t / usedFraction;
  const recentScaleMs = calculateRecentScaleMs(paceWindow) ?? wholeRaceScaleMs;

  const scaleMs = interpolateLinear(
    recentScaleMs,
    Math.min(wholeRaceScaleMs, recentScaleMs * MAX_WHOLE_TO_RECENT_SCALE),
    FORECAST_PARAMETERS_BY_DISTANCE[config.distanceM].wholeRaceWeight * remainingFraction,
  );
  return Math.round(progress.t + remainingFraction * scaleMs);
}
