import type { BoatClass } from '../race/types';

export const WORKOUT_FOCUSES = ['speed', 'endurance', 'power', 'raceFitness'] as const;
export type WorkoutFocus = (typeof WORKOUT_FOCUSES)[number];

export const STEP_TYPES = ['warmup', 'work', 'rest', 'cooldown'] as const;
export type StepType = (typeof STEP_TYPES)[number];

export const STEP_MODES = ['time', 'distance'] as const;
export type StepMode = (typeof STEP_MODES)[number];

/** Ordered from the lowest intensity to the highest. */
export const INTENSITY_ZONES = [
  'recovery',
  'aerobic',
  'threshold',
  'aerobicPower',
  'pace1000',
  'pace500',
  'sprint',
] as const;
export type IntensityZone = (typeof INTENSITY_ZONES)[number];

export type SessionStatus = 'running' | 'paused' | 'completed' | 'abandoned';

export type WorkoutStep = {
  /** Index in `Workout.steps`. */
  order: number;
  type: StepType;
  mode: StepMode;
  /** Seconds in `time` mode, metres in `distance` mode. */
  value: number;
  intensity: IntensityZone;
  /** Strokes per minute. */
  targetRate: number | null;
  targetSpeedMps: number | null;
  cue: string;
};

export type Workout = {
  id: string;
  builtIn: boolean;
  name: string;
  focus: WorkoutFocus;
  description: string;
  steps: WorkoutStep[];
  /** Epoch milliseconds. */
  createdAt: number;
};

export type StepResult = {
  stepIndex: number;
  durationMs: number;
  distanceM: number;
  /** False if the step was skipped, or the session ended during it. */
  isComplete: boolean;
};

/** `name`, `focus` and `steps` are a snapshot, so the session outlives its workout. */
export type WorkoutSession = Pick<Workout, 'name' | 'focus' | 'steps'> & {
  id: string;
  workoutId: string;
  boatClass: BoatClass;
  /** Epoch milliseconds. */
  startedAt: number;
  status: SessionStatus;
  totalMs: number;
  totalDistM: number;
  /** One result per ended step, in step order. */
  stepResults: StepResult[];
};
