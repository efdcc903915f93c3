import { formatMetres, formatSpokenDistance } from '../../utils/distance';
import { formatSpeedWithUnit, type SpeedUnits } from '../../utils/speed';
import { formatClockTime, formatSpokenDuration } from '../../utils/time';
import type { BoatClass } from '../race/types';
import { STEP_TYPE_LABELS } from './labels';
import type { WorkoutStep } from './types';
import { formatRateGuide, ZONES } from './zones';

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
