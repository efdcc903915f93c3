import { extent, nice, range, ticks } from 'd3-array';

import { formatMetres } from '../../utils/distance';
import {
  calculatePaceMs,
  calculateSpeedMps,
  MIN_PACE_SPEED_MPS,
  PACE_DISTANCE_M,
  UNITS_PER_MPS,
  type SpeedUnits,
} from '../../utils/speed';
import { formatClockTime } from '../../utils/time';
import type { Axis, AxisTick } from './types';

type Extent = [min: number, max: number];

const MAX_INTERVAL_COUNT = 4;
const DURATION_STEPS_MS = [1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 900, 1800, 3600].map(
  (seconds) => seconds * 1000,
);
const DISTANCE_STEPS_M = [25, 50, 100, 125, 250, 500, 1000, 1250];

// Minimum spans keep measurement noise from filling the height of a chart.
const MIN_SPEED_SPAN_MPS = 0.5;
const MIN_DURATION_SPAN_MS = 2000;
const MIN_PACE_AXIS_MAX_MPS = MIN_PACE_SPEED_MPS + MIN_SPEED_SPAN_MPS;

/** Returns the first step of at least `minStep`, or else a multiple of the largest step. */
function selectStep(steps: number[], minStep: number): number {
  const largestStep = Math.max(...steps);
  return steps.find((step) => step >= minStep) ?? Math.ceil(minStep / largestStep) * largestStep;
}

function listMultiples(step: number, [min, max]: Extent): number[] {
  return range(Math.ceil(min / step), Math.floor(max / step) + 1).map((index) => index * step);
}

/** Returns a non-negative extent that contains `values` and is at least `minSpan` wide. */
function calculateExtent(values: readonly number[], minSpan: number): Extent {
  const [min = 0, max = 0] = extent(values);
  if (max - min >= minSpan) return [min, max];
  const paddedMin = Math.max(0, (min + max - minSpan) / 2);
  return [paddedMin, paddedMin + minSpan];
}

function listDurationTicks(stepMs: number, extentMs: Extent): AxisTick[] {
  return listMultiples(stepMs, extentMs).map((value) => ({ value, label: formatClockTime(value) }));
}

/** An axis in metres, from 0 to a positive `distanceM`. The last label carries the unit. */
export function createDistanceAxis(distanceM: number): Axis {
  const stepM = selectStep(DISTANCE_STEPS_M, distanceM / MAX_INTERVAL_COUNT);
  const distanceTicks = listMultiples(stepM, [0, distanceM]).map((value) => ({
    value,
    label: value + stepM > distanceM ? formatMetres(value) : String(value),
  }));
  return { min: 0, max: distanceM, ticks: distanceTicks };
}

/** An axis in milliseconds, from 0 to `durationMs`. */
export function createElapsedTimeAxis(durationMs: number): Axis {
  const max = Math.max(durationMs, MIN_DURATION_SPAN_MS);
  const stepMs = selectStep(DURATION_STEPS_MS, max / MAX_INTERVAL_COUNT);
  return { min: 0, max, ticks: listDurationTicks(stepMs, [0, max]) };
}

/** An axis in milliseconds that contains `durationsMs`, and starts and ends on a tick. */
export function createDurationAxis(durationsMs: readonly number[]): Axis {
  const [shortestMs, longestMs] = calculateExtent(durationsMs, MIN_DURATION_SPAN_MS);
  const stepMs = selectStep(DURATION_STEPS_MS, (longestMs - shortestMs) / MAX_INTERVAL_COUNT);
  const min = Math.floor(shortestMs / stepMs) * stepMs;
  const max = Math.ceil(longestMs / stepMs) * stepMs;
  return { min, max, ticks: listDurationTicks(stepMs, [min, max]) };
}

/** Round paces converge as speed falls, so a tick too close to the previous one is omitted. */
function createPaceAxis([slowestMps, fastestMps]: Extent): Axis {
  const intervalMps = (fastestMps - slowestMps) / (MAX_INTERVAL_COUNT + 1);
  const min = Math.max(0, slowestMps - intervalMps / 2);
  const max = fastestMps + intervalMps / 2;
  const minStepMs = calculatePaceMs(max - intervalMps) - calculatePaceMs(max);
  const stepMs = selectStep(DURATION_STEPS_MS, minStepMs);
  const minGapMps = (2 * intervalMps) / 3;

  const paceTicks: AxisTick[] = [];
  for (const paceMs of listMultiples(stepMs, [calculatePaceMs(max), calculatePaceMs(min)])) {
    const value = calculateSpeedMps(PACE_DISTANCE_M, paceMs);
    const gapMps = (paceTicks[0]?.value ?? Infinity) - value;
    if (gapMps >= minGapMps) paceTicks.unshift({ value, label: formatClockTime(paceMs) });
  }
  return { min, max, ticks: paceTicks };
}

/** An axis in metres per second with round ticks in `units`. Faster is higher in every unit. */
export function createSpeedAxis(speedsMps: readonly number[], units: SpeedUnits): Axis {
  const [slowestMps, fastestMps] = calculateExtent(speedsMps, MIN_SPEED_SPAN_MPS);
  if (units === 'per500') {
    return createPaceAxis([slowestMps, Math.max(fastestMps, MIN_PACE_AXIS_MAX_MPS)]);
  }

  const unitsPerMps = UNITS_PER_MPS[units];
  const intervalCount = MAX_INTERVAL_COUNT - 1;
  const [min, max] = nice(slowestMps * unitsPerMps, fastestMps * unitsPerMps, intervalCount);
  const tickValues = ticks(min, max, intervalCount);
  const decimalCount = tickValues.every(Number.isInteger) ? 0 : 1;
  return {
    min: min / unitsPerMps,
    max: max / unitsPerMps,
    ticks: tickValues.map((value) => ({
      value: value / unitsPerMps,
      label: value.toFixed(decimalCount),
    })),
  };
}
