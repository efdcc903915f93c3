import type { StepType, WorkoutFocus } from '../domain/workout/types';
import type { Accent } from './colors';
import type { IconName } from './icons';

export const FOCUS_STYLES: Record<WorkoutFocus, { accent: Accent; icon: IconName }> = {
  speed: { accent: 'amber', icon: 'flash-outline' },
  endurance: { accent: 'sky', icon: 'water-outline' },
  power: { accent: 'violet', icon: 'barbell-outline' },
  raceFitness: { accent: 'blue', icon: 'flag-outline' },
};

export const STEP_ACCENTS: Record<StepType, Accent> = {
  warmup: 'slate',
  work: 'blue',
  rest: 'green',
  cooldown: 'slate',
};
