import { sum } from 'd3-array';

import type { BoatClass } from '../race/types';
import { formatStepValue } from './stepFormat';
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

/** "45 s" or "38 min". With any distance step the total is an estimate: "~41 min". */
export function formatTotalDuration(steps: readonly WorkoutStep[], boatClass: BoatClass): string {
  const seconds = Math.round(sum(steps, (step) => estimateStepDurationMs(step, boatClass)) / 1000);
  const prefix = steps.some((step) => step.mode === 'distance') ? '~' : '';
  return seconds < 60 ? `${prefix}${seconds} s` : `${prefix}${Math.round(seconds / 60)} min`;
}

/** "2000 m" if every step is a distance, "1:20" if every step is a time, otherwise "~9 min". */
export function formatTotalValue(steps: readonly WorkoutStep[], boatClass: BoatClass): string {
  const mode = STEP_MODES.find((candidate) => steps.every((step) => step.mode === candidate));
  if (!mode) return formatTotalDuration(steps, boatClass);
  return formatStepValue({ mode, value: sum(steps, (step) => step.value) });
}
