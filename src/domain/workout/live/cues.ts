import { calculateCountdownSeconds, createCountdownAnnouncements } from '../../recording/countdown';
import { createTransition } from '../../recording/transition';
import type { Transition } from '../../recording/types';
import {
  selectCurrentStep,
  selectElapsedMs,
  selectNextStep,
  selectRemainingMs,
  selectStepDeadlineMs,
  selectStepElapsedMs,
  selectStepIndex,
} from './selectors';
import { formatSpokenResult, formatSpokenStepStart, formatSpokenWarning } from './speech';
import type { WorkoutState } from './workoutState';

const WARNING_LEAD_MS = 10_000;
/** With less time left, for example after suspended timers, the warning would be misleading. */
const MIN_WARNING_LEAD_MS = 5000;
const EFFORT_COUNTDOWN_SECONDS = 3;

/** Announces the current step once. Steps that ended within the same event are not announced. */
export function announceStepStart(state: WorkoutState): Transition<WorkoutState> {
  const step = selectCurrentStep(state);
  const stepIndex = selectStepIndex(state);
  if (state.status !== 'running' || !step || stepIndex === state.announcedStepIndex) {
    return createTransition(state);
  }
  return createTransition({ ...state, announcedStepIndex: stepIndex, countdownSeconds: null }, [
    {
      text: formatSpokenStepStart(step),
      priority: 'immediate',
      haptic: step.type === 'work' ? 'start' : 'countdown',
    },
  ]);
}

/** Announces the previous step's result once it is measured, unless another effort follows it. */
export function announceEffortResult(state: WorkoutState): Transition<WorkoutState> {
  const resultIndex = state.measuredEnds.length - 1;
  const step = state.steps[resultIndex];
  const result = state.session?.stepResults[resultIndex];
  const isDue =
    (state.status === 'running' || state.status === 'completed') &&
    resultIndex !== state.announcedResultIndex &&
    state.pendingEnds.length === 0 &&
    selectCurrentStep(state)?.type !== 'work';
  if (!isDue || step?.type !== 'work' || !result?.isComplete) return createTransition(state);
  return createTransition({ ...state, announcedResultIndex: resultIndex }, [
    { text: formatSpokenResult(step, result), priority: 'queued' },
  ]);
}

/** Warns once before the end of a step that lasts longer than `WARNING_LEAD_MS`. */
export function announceWarning(state: WorkoutState, nowMs: number): Transition<WorkoutState> {
  const stepIndex = selectStepIndex(state);
  if (state.status !== 'running' || stepIndex === state.warnedStepIndex) {
    return createTransition(state);
  }
  const remainingMs = Math.round(selectRemainingMs(state, nowMs));
  const isDue =
    remainingMs <= WARNING_LEAD_MS &&
    remainingMs >= MIN_WARNING_LEAD_MS &&
    selectStepElapsedMs(state, nowMs) + remainingMs > WARNING_LEAD_MS;
  if (!isDue) return createTransition(state);
  const text = formatSpokenWarning(WARNING_LEAD_MS, selectNextStep(state));
  return createTransition({ ...state, warnedStepIndex: stepIndex }, [{ text, priority: 'queued' }]);
}

/** Returns the seconds until the start, or until an effort that follows a timed step. */
function selectCountdownSeconds(state: WorkoutState, nowMs: number): number | null {
  if (state.status === 'countdown') return calculateCountdownSeconds(state.startMs, nowMs);
  if (state.status !== 'running' || selectNextStep(state)?.type !== 'work') return null;
  const elapsedMs = selectElapsedMs(state, nowMs);
  const seconds = calculateCountdownSeconds(selectStepDeadlineMs(state), elapsedMs);
  return seconds <= EFFORT_COUNTDOWN_SECONDS ? seconds : null;
}

export function announceCountdown(state: WorkoutState, nowMs: number): Transition<WorkoutState> {
  const seconds = selectCountdownSeconds(state, nowMs);
  if (seconds === null || seconds === state.countdownSeconds) return createTransition(state);
  const announcements = createCountdownAnnouncements(seconds, state.countdownSeconds);
  return createTransition({ ...state, countdownSeconds: seconds }, announcements);
}
