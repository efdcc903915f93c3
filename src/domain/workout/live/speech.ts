import { formatSpokenDistance } from '../../../utils/distance';
import { formatSpokenDuration } from '../../../utils/time';
import { formatSpokenStepValue } from '../stepFormat';
import type { IntensityZone, StepResult, WorkoutStep } from '../types';
import type { TitledStep } from './stepTitle';

// Bluetooth headsets clip the start of an utterance, so every cue begins with nonessential words.

const SPOKEN_ZONES: Record<IntensityZone, string> = {
  recovery: 'very easy',
  aerobic: 'aerobic',
  threshold: 'threshold',
  aerobicPower: 'aerobic power',
  pace1000: 'at 1000 metre pace',
  pace500: 'at 500 metre pace',
  sprint: 'sprint',
};

/** "effort 5 of 8, 250 metres" */
function formatSpokenStep(step: TitledStep): string {
  return `${step.title.toLowerCase()}, ${formatSpokenStepValue(step)}`;
}

export function formatSpokenStepStart(step: TitledStep): string {
  const phrases = [step.type === 'work' ? 'And go' : 'And now', formatSpokenStep(step)];
  if (step.type === 'work') phrases.push(SPOKEN_ZONES[step.intensity]);
  if (step.targetRate !== null) phrases.push(`rate ${step.targetRate}`);
  return `${phrases.join(', ')}. ${step.cue}`.trim();
}

/** `nextStep` is undefined during the last step. */
export function formatSpokenWarning(remainingMs: number, nextStep?: TitledStep): string {
  const remainingTime = formatSpokenDuration(remainingMs);
  return nextStep
    ? `Coming up in ${remainingTime}, ${formatSpokenStep(nextStep)}.`
    : `Nearly there, ${remainingTime} to go.`;
}

/** States `durationMs` for a distance step, and `distanceM` for a time step. */
export function formatSpokenResult(step: WorkoutStep, result: StepResult): string {
  return step.mode === 'distance'
    ? `That effort took ${formatSpokenDuration(result.durationMs)}.`
    : `That effort covered ${formatSpokenDistance(result.distanceM)}.`;
}
