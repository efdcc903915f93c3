import { roundToDecimals } from './math';
import { MISSING_VALUE } from './text';
import { formatRaceTime } from './time';

export const SPEED_UNITS = ['mps', 'kmh', 'per500'] as const;
export type SpeedUnits = (typeof SPEED_UNITS)[number];

export const SPEED_UNIT_SYMBOLS: Record<SpeedUnits, string> = {
  mps: 'm/s',
  kmh: 'km/h',
  per500: '/500 m',
};

export const SPEED_UNIT_NAMES: Record<SpeedUnits, string> = {
  mps: 'Metres per second',
  kmh: 'Kilometres per hour',
  per500: 'Time per 500 m',
};

export const UNITS_PER_MPS = { mps: 1, kmh: 3.6 } as const;
export const PACE_DISTANCE_M = 500;

/** Time per 500 m diverges as speed approaches 0, so it is not displayed below this speed. */
export const MIN_PACE_SPEED_MPS = 0.5;

/** Illustrates the units in hints and error messages. */
export const EXAMPLE_SPEED_MPS = 4;

/** Returns the mean speed, or 0 if `durationMs` is 0. */
export function calculateSpeedMps(distanceM: number, durationMs: number): number {
  return durationMs > 0 ? (distanceM * 1000) / durationMs : 0;
}

/** Returns the time per 500 m, with `speedMps` raised to at least `MIN_PACE_SPEED_MPS`. */
export function calculatePaceMs(speedMps: number): number {
  return (PACE_DISTANCE_M / Math.max(speedMps, MIN_PACE_SPEED_MPS)) * 1000;
}

/** The value without its unit: "4.0", "14.4" or "2:05.0". */
export function formatSpeed(speedMps: number | null, units: SpeedUnits): string {
  if (speedMps === null) return MISSING_VALUE;
  if (units !== 'per500') return roundToDecimals(speedMps * UNITS_PER_MPS[units], 1).toFixed(1);
  return speedMps < MIN_PACE_SPEED_MPS ? MISSING_VALUE : formatRaceTime(calculatePaceMs(speedMps));
}

/** "14.4 km/h" */
export function formatSpeedWithUnit(speedMps: number, units: SpeedUnits): string {
  return `${formatSpeed(speedMps, units)} ${SPEED_UNIT_SYMBOLS[units]}`;
}
