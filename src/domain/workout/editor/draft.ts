import type { SpeedUnits } from '../../../utils/speed';
import { formatStepValue } from '../stepFormat';
import type { StepMode, StepType, Workout, WorkoutStep } from '../types';
import { formatSpeedEntry } from './numberEntry';

/** A step as the editor holds it, with its numbers as typed. */
export type StepDraft = Pick<WorkoutStep, 'type' | 'mode' | 'intensity' | 'cue'> & {
  value: string;
  targetRate: string;
  /** `storedMps` is saved again while `text` is its rounded form, so the speed cannot drift. */
  targetSpeed: { text: string; storedMps: number | null };
};

export type WorkoutDraft = Pick<Workout, 'name' | 'focus' | 'description'> & { steps: StepDraft[] };

export const STEP_DEFAULTS: Record<StepType, Pick<StepDraft, 'mode' | 'value' | 'intensity'>> = {
  warmup: { mode: 'time', value: '10:00', intensity: 'aerobic' },
  work: { mode: 'distance', value: '250', intensity: 'pace1000' },
  rest: { mode: 'time', value: '2:00', intensity: 'recovery' },
  cooldown: { mode: 'time', value: '8:00', intensity: 'recovery' },
};

/** The value that a step takes when it is first switched to a mode. */
export const MODE_DEFAULT_VALUES: Record<StepMode, string> = { time: '1:00', distance: '250' };

function createDefaultStep(type: StepType): StepDraft {
  const targetSpeed = { text: '', storedMps: null };
  return { type, ...STEP_DEFAULTS[type], targetRate: '', targetSpeed, cue: '' };
}

function createStepDraft(step: WorkoutStep, units: SpeedUnits): StepDraft {
  const storedMps = step.targetSpeedMps;
  return {
    type: step.type,
    mode: step.mode,
    value: step.mode === 'time' ? formatStepValue(step) : String(step.value),
    intensity: step.intensity,
    targetRate: String(step.targetRate ?? ''),
    targetSpeed: { text: formatSpeedEntry(storedMps, units), storedMps },
    cue: step.cue,
  };
}

/** Without a `workout`, the draft has a warm-up, one effort and a cool-down. */
export function createWorkoutDraft(workout: Workout | undefined, units: SpeedUnits): WorkoutDraft {
  if (!workout) {
    const steps = (['warmup', 'work', 'cooldown'] as const).map(createDefaultStep);
    return { name: '', focus: 'raceFitness', description: '', steps };
  }
  const { name, focus, description, steps } = workout;
  return { name, focus, description, steps: steps.map((step) => createStepDraft(step, units)) };
}

/** A new step inherits the values of the last step of its type. */
export function createInheritedStep(steps: readonly StepDraft[], type: StepType): StepDraft {
  return steps.findLast((step) => step.type === type) ?? createDefaultStep(type);
}

/** A warm-up follows the other warm-ups, a cool-down is last, and the others precede it. */
export function findInsertionIndex(steps: readonly StepDraft[], type: StepType): number {
  if (type === 'warmup') return steps.findLastIndex((step) => step.type === 'warmup') + 1;
  if (type === 'cooldown') return steps.length;
  return steps.findLastIndex((step) => step.type !== 'cooldown') + 1;
}

export function areStepDraftsEqual(left: StepDraft, right: StepDraft): boolean {
  const fields = ['type', 'mode', 'value', 'intensity', 'targetRate', 'cue'] as const;
  return (
    fields.every((field) => left[field] === right[field]) &&
    left.targetSpeed.text === right.targetSpeed.text
  );
}
