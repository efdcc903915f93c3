import { extent, greatest, mean, median, pairs, range, sum } from 'd3-array';

import { calculateSpeedMps } from '../../../utils/speed';
import { calculateDistanceM, type Position } from '../../tracking/geometry';
import type { Sample } from '../../tracking/tracker';

/** From a standing start, distance grows with about this power of time. */
const START_CURVE_EXPONENT = 1.5;
const RESOLUTION_MS = 50;
/** A sample speed this far below the speed between positions is lagging or missing. */
const MAX_SPEED_SHORTFALL_MPS = 1;

/** A mean speed between two times. */
type SpeedReading = { fromMs: number; toMs: number; speedMps: number };

/** Returns the mean speed of the start curve during a reading, in arbitrary units. */
function calculateCurveSpeed({ fromMs, toMs }: SpeedReading, startMs: number): number {
  const calculateDistance = (timeMs: number): number =>
    Math.max(0, timeMs - startMs) ** START_CURVE_EXPONENT;
  return (calculateDistance(toMs) - calculateDistance(fromMs)) / (toMs - fromMs);
}

/**
 * Returns the sum of squares that a linear regression of `readings` on the start curve explains.
 * Its intercept absorbs a steady drift, and its slope the strength of the paddler.
 */
function scoreStart(readings: readonly SpeedReading[], startMs: number): number {
  const meanCurveSpeed = mean(readings, (reading) => calculateCurveSpeed(reading, startMs));
  if (meanCurveSpeed === undefined) return 0;
  const calculateDeviation = (reading: SpeedReading): number =>
    calculateCurveSpeed(reading, startMs) - meanCurveSpeed;
  return (
    sum(readings, (reading) => calculateDeviation(reading) * reading.speedMps) ** 2 /
    sum(readings, (reading) => calculateDeviation(reading) ** 2)
  );
}

/** A running median of three removes a jump in position, and preserves an acceleration. */
function removeSpikes(speedsMps: readonly number[]): number[] {
  return speedsMps.map((speedMps, index) => {
    const firstIndex = Math.max(0, index - 1);
    const windowMps = speedsMps.slice(firstIndex, firstIndex + 3);
    return windowMps.length < 3 ? speedMps : (median(windowMps) ?? speedMps);
  });
}

/** Returns the start time that best fits `samples`, which lead from rest towards `destination`. */
export function estimateStartMs(samples: readonly Sample[], destination: Position): number {
  const speedsMps = removeSpikes(
    pairs(samples, (from, to) => {
      const advanceM = calculateDistanceM(from, destination) - calculateDistanceM(to, destination);
      return calculateSpeedMps(advanceM, to.timeMs - from.timeMs);
    }),
  );
  const positionReadings = pairs(samples).map(([from, to], index) => {
    const speedMps = speedsMps[index] ?? 0;
    return { fromMs: from.timeMs, toMs: to.timeMs, speedMps, shortfallMps: speedMps - to.speedMps };
  });
  const isSpeedReliable = positionReadings.every(
    ({ shortfallMps }) => shortfallMps < MAX_SPEED_SHORTFALL_MPS,
  );
  const reportedReadings = isSpeedReliable
    ? samples.map(({ timeMs, speedMps }) => ({
        fromMs: timeMs - RESOLUTION_MS,
        toMs: timeMs,
        speedMps,
      }))
    : [];

  const [firstMs = 0, lastMs = 0] = extent(positionReadings, (reading) => reading.fromMs);
  const bestMs = greatest(
    range(firstMs, lastMs, RESOLUTION_MS),
    (startMs) => scoreStart(positionReadings, startMs) + scoreStart(reportedReadings, startMs),
  );
  return bestMs ?? firstMs;
}
