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

export const KMH_PER_MPS = 3.6;
export const PACE_DISTANCE_M = 500;

/** Time per 500 m diverges as speed approaches 0, so it is not displayed below this speed. */
export const MIN_PACE_SPEED_MPS = 0.5;

/** Returns the mean speed, or 0 if `durationMs` is 0. */
export function calculateSpeedMps(distanceM: number, durationMs: number): number {
  return durationMs > 0 ? (distanceM * 1000) / durationMs : 0;
}

/** The value without its unit: "4.0", "14.4" or "2:05.0". */
export function formatSpeed(speedMps: number | null, units: SpeedUnits): string {
  if (speedMps === null) return MISSING_VALUE;
  switch (units) {
    case 'mps':
      return roundToDecimals(speedMps, 1).toFixed(1);
    case 'kmh':
      return roundToDecimals(speedMps * KMH_PER_MPS, 1).toFixed(1);
    case 'per500':
      return speedMps < MIN_PACE_SPEED_MPS
        ? MISSING_VALUE
        : formatRaceTime((PACE_DISTANCE_M / speedMps) * 1000);
  }
}

/** "14.4 km/h" */
export function formatSpeedWithUnit(speedMps: number, units: SpeedUnits): string {
  return `${formatSpeed(speedMps, units)} ${SPEED_UNIT_SYMBOLS[units]}`;
}
