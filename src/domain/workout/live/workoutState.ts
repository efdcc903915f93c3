import { createSignalState, type SignalState } from '../../recording/signal';
import type { RecordingEvent } from '../../recording/types';
import type { Progress } from '../../tracking/interpolation';
import type { SessionStatus, Workout, WorkoutSession } from '../types';
import { createMeasurement, type Measurement } from './measurement';
import { addStepTitles, type TitledStep } from './stepTitle';

export const START_COUNTDOWN_MS = 5000;

type WorkoutConfig = Pick<
  WorkoutSession,
  'id' | 'workoutId' | 'name' | 'focus' | 'steps' | 'boatClass'
>;

export type WorkoutEvent = RecordingEvent | { type: 'pause' | 'resume' | 'skip'; nowMs: number };

export type StepEnd = Progress & { isComplete: boolean };

/** `startMs` is a timeline time. Every `t` is relative to it and excludes pauses. */
export type WorkoutState = SignalState & {
  config: WorkoutConfig;
  steps: TitledStep[];
  /** `cancelled` means stopped during the countdown. */
  status: 'countdown' | SessionStatus | 'cancelled';
  startMs: number;
  startEpochMs: number;
  /** The total duration of the pauses that have ended. */
  pausedMs: number;
  /** Timeline time at which the current pause began. */
  pauseStartMs: number | null;
  measurement: Measurement;
  /** The end of each step whose time and distance are both known, in step order. */
  measuredEnds: StepEnd[];
  /** The ends after `measuredEnds`. No sample has reached them, so their distances are unknown. */
  pendingEnds: Omit<StepEnd, 'cumDistM'>[];
  /** Timeline time until which an ended workout waits for a fix that measures `pendingEnds`. */
  finalFixDeadlineMs: number | null;
  /** The last value announced in the countdown to the start, or to the next effort. */
  countdownSeconds: number | null;
  announcedStepIndex: number | null;
  warnedStepIndex: number | null;
  announcedResultIndex: number | null;
  /** What is stored. It is replaced only when the status or a step result changes. */
  session: WorkoutSession | null;
};

export function createWorkoutConfig(
  { id: workoutId, name, focus, steps }: Workout,
  { id, boatClass }: Pick<WorkoutSession, 'id' | 'boatClass'>,
): WorkoutConfig {
  return { id, workoutId, name, focus, steps, boatClass };
}

export function createWorkoutState(
  config: WorkoutConfig,
  nowMs: number,
  epochMs: number,
): WorkoutState {
  const startMs = nowMs + START_COUNTDOWN_MS;
  return {
    ...createSignalState(nowMs),
    config,
    steps: addStepTitles(config.steps),
    status: 'countdown',
    startMs,
    startEpochMs: epochMs + START_COUNTDOWN_MS,
    pausedMs: 0,
    pauseStartMs: null,
    measurement: createMeasurement(startMs),
    measuredEnds: [],
    pendingEnds: [],
    finalFixDeadlineMs: null,
    countdownSeconds: null,
    announcedStepIndex: null,
    warnedStepIndex: null,
    announcedResultIndex: null,
    session: null,
  };
}

export function isWorkoutInProgress({ status }: WorkoutState): boolean {
  return status === 'running' || status === 'paused';
}

/** An ended workout stays active until the distance of its last step is known. */
export function isWorkoutActive(state: WorkoutState): boolean {
  return state.status === 'countdown' || isWorkoutInProgress(state) || state.pendingEnds.length > 0;
}
