import type { StepType, WorkoutFocus } from './types';

export const FOCUS_LABELS: Record<WorkoutFocus, string> = {
  speed: 'Speed',
  endurance: 'Endurance',
  power: 'Power',
  raceFitness: 'Race fitness',
};

export const STEP_TYPE_LABELS: Record<StepType, string> = {
  warmup: 'Warm-up',
  work: 'Work',
  rest: 'Rest',
  cooldown: 'Cool-down',
};
