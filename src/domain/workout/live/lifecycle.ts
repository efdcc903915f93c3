import { createTransition } from '../../recording/transition';
import type { Transition } from '../../recording/types';
import { toggleCounting } from './measurement';
import {
  selectCurrentStep,
  selectElapsedMs,
  selectLatestTimeMs,
  selectStepElapsedMs,
} from './selectors';
import { endExpiredSteps, endStep } from './stepEnds';
import { isWorkoutInProgress, type WorkoutState } from './workoutState';

/** A skip earlier in a step is a double tap, or was meant for the previous step. */
const MIN_SKIPPED_STEP_MS = 1000;
/** A workout can complete on a locked phone, which receives its fixes in batches. */
const COMPLETION_FIX_TIMEOUT_MS = 10_000;
const STOP_FIX_TIMEOUT_MS = 2000;

export function startWhenDue(state: WorkoutState, nowMs: number): WorkoutState {
  const isDue = state.status === 'countdown' && nowMs >= state.startMs;
  return isDue ? { ...state, status: 'running' } : state;
}

/** Applies the start and the step deadlines that have passed at `nowMs`. */
export function applyDeadlines(previousState: WorkoutState, nowMs: number): WorkoutState {
  const state = startWhenDue(previousState, nowMs);
  return endExpiredSteps(state, selectElapsedMs(state, nowMs));
}

export function completeWhenDue(state: WorkoutState, nowMs: number): Transition<WorkoutState> {
  if (!isWorkoutInProgress(state) || selectCurrentStep(state)) return createTransition(state);
  return createTransition(
    { ...state, status: 'completed', finalFixDeadlineMs: nowMs + COMPLETION_FIX_TIMEOUT_MS },
    [{ text: 'Well done. Workout complete.', priority: 'immediate', haptic: 'finish' }],
  );
}

export function pauseWorkout(state: WorkoutState, nowMs: number): Transition<WorkoutState> {
  if (state.status !== 'running') return createTransition(state);
  const pauseStartMs = selectLatestTimeMs(state, nowMs);
  const measurement = toggleCounting(state.measurement, pauseStartMs);
  return createTransition({ ...state, status: 'paused', pauseStartMs, measurement }, [
    { text: 'Workout paused', priority: 'immediate', haptic: 'warning' },
  ]);
}

export function resumeWorkout(state: WorkoutState, nowMs: number): Transition<WorkoutState> {
  if (state.status !== 'paused' || state.pauseStartMs === null) return createTransition(state);
  const pauseEndMs = selectLatestTimeMs(state, nowMs);
  return createTransition(
    {
      ...state,
      status: 'running',
      pausedMs: state.pausedMs + pauseEndMs - state.pauseStartMs,
      pauseStartMs: null,
      measurement: toggleCounting(state.measurement, pauseEndMs),
    },
    [{ text: 'Workout resumed', priority: 'immediate', haptic: 'start' }],
  );
}

function endStepEarly(state: WorkoutState, nowMs: number): WorkoutState {
  return endStep(state, { t: selectElapsedMs(state, nowMs), isComplete: false });
}

export function skipStep(state: WorkoutState, nowMs: number): Transition<WorkoutState> {
  const canSkip =
    state.status === 'running' && selectStepElapsedMs(state, nowMs) >= MIN_SKIPPED_STEP_MS;
  return createTransition(canSkip ? endStepEarly(state, nowMs) : state);
}

export function stopWorkout(state: WorkoutState, nowMs: number): Transition<WorkoutState> {
  if (state.status === 'countdown') {
    return createTransition({ ...state, status: 'cancelled' }, [
      { text: 'Workout cancelled', priority: 'immediate' },
    ]);
  }
  if (!isWorkoutInProgress(state)) return createTransition(state);
  const endedState = selectStepElapsedMs(state, nowMs) > 0 ? endStepEarly(state, nowMs) : state;
  return createTransition(
    { ...endedState, status: 'abandoned', finalFixDeadlineMs: nowMs + STOP_FIX_TIMEOUT_MS },
    [{ text: 'Workout ended', priority: 'immediate', haptic: 'warning' }],
  );
}
