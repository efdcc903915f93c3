import { sum } from 'd3-array';

import { formatDistance } from '../../utils/distance';
import { roundToDecimals } from '../../utils/math';
import { formatClockTime } from '../../utils/time';
import type { BoatClass } from '../race/types';
import { STEP_MODES, type WorkoutStep } from './types';
import { ZONES } from './zones';

/** Assumed 1000 m race speed of a club crew. Used only to estimate the time of distance steps. */
const REFERENCE_SPEEDS_MPS: Record<BoatClass, number> = {
  K1: 4,
  K2: 4.4,
  K4: 4.9,
  C1: 3.5,
  C2: 3.9,
  C4: 4.2,
};

/** Exact for a time step. A distance step uses its target speed, or else its zone's speed. */
export function estimateStepDurationMs(step: WorkoutStep, boatClass: BoatClass): number {
  if (step.mode === 'time') return step.value * 1000;
  const zoneSpeedMps = REFERENCE_SPEEDS_MPS[boatClass] * ZONES[step.intensity].speedFraction;
  return (step.value / (step.targetSpeedMps ?? zoneSpeedMps)) * 1000;
}

/** "45 s", "38 min" or "2.1 h". With any distance step the total is an estimate: "~41 min". */
export function formatTotalDuration(steps: readonly WorkoutStep[], boatClass: BoatClass): string {
  const seconds = Math.round(sum(steps, (step) => estimateStepDurationMs(step, boatClass)) / 1000);
  const prefix = steps.some((step) => step.mode === 'distance') ? '~' : '';
  const minutes = Math.round(seconds / 60);
  if (seconds < 60) return `${prefix}${seconds} s`;
  if (minutes < 100) return `${prefix}${minutes} min`;
  return `${prefix}${roundToDecimals(minutes / 60, 1)} h`;
}

/** "2.0 km" if every step is a distance, "1:20" if every step is a time, otherwise "~9 min". */
export function formatTotalValue(steps: readonly WorkoutStep[], boatClass: BoatClass): string {
  const mode = STEP_MODES.find((candidate) => steps.every((step) => step.mode === candidate));
  if (!mode) return formatTotalDuration(steps, boatClass);
  const total = sum(steps, (step) => step.value);
  return mode === 'time' ? formatClockTime(total * 1000) : formatDistance(total);
}
