import { formatMetres, formatSpokenDistance } from '../../utils/distance';
import { formatSpeedWithUnit, type SpeedUnits } from '../../utils/speed';
import { formatClockTime, formatSpokenDuration } from '../../utils/time';
import type { BoatClass } from '../race/types';
import { STEP_TYPE_LABELS } from './labels';
import type { WorkoutStep } from './types';
import { getRateRange, ZONES } from './zones';

type StepValue = Pick<WorkoutStep, 'mode' | 'value'>;

/** "2:00" or "250 m" */
export function formatStepValue({ mode, value }: StepValue): string {
  return mode === 'time' ? formatClockTime(value * 1000) : formatMetres(value);
}

/** "Work · 250 m" */
export function formatStepLabel(step: StepValue & Pick<WorkoutStep, 'type'>): string {
  return `${STEP_TYPE_LABELS[step.type]} · ${formatStepValue(step)}`;
}

/** "2 minutes" or "250 metres" */
export function formatSpokenStepValue({ mode, value }: StepValue): string {
  return mode === 'time' ? formatSpokenDuration(value * 1000) : formatSpokenDistance(value);
}

/** The step's own rate, "80 spm", otherwise the range of its zone and boat class, "95–115 spm". */
export function formatRateGuide(
  step: Pick<WorkoutStep, 'intensity' | 'targetRate'>,
  boatClass: BoatClass,
): string {
  if (step.targetRate !== null) return `${step.targetRate} spm`;
  const [minRate, maxRate] = getRateRange(step.intensity, boatClass);
  return `${minRate}–${maxRate} spm`;
}

/** "1000 m pace · 95–115 spm", followed by the target speed if the step has one. */
export function formatStepTargets(
  step: Pick<WorkoutStep, 'intensity' | 'targetRate' | 'targetSpeedMps'>,
  boatClass: BoatClass,
  units: SpeedUnits,
): string {
  const targets = [ZONES[step.intensity].label, formatRateGuide(step, boatClass)];
  if (step.targetSpeedMps !== null) targets.push(formatSpeedWithUnit(step.targetSpeedMps, units));
  return targets.join(' · ');
}
