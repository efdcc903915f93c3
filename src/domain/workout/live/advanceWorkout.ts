import { advanceSignal } from '../../recording/signal';
import { chainTransition, createTransition } from '../../recording/transition';
import type { Transition } from '../../recording/types';
import {
  announceCountdown,
  announceEffortResult,
  announceStepStart,
  announceWarning,
} from './cues';
import {
  applyDeadlines,
  completeWhenDue,
  pauseWorkout,
  resumeWorkout,
  skipStep,
  stopWorkout,
} from './lifecycle';
import { recordFix } from './recordFix';
import { updateSession } from './session';
import { finalizePendingEnds } from './stepEnds';
import { isWorkoutActive, type WorkoutEvent, type WorkoutState } from './workoutState';

type Rule = (state: WorkoutState, nowMs: number) => Transition<WorkoutState>;

const COMMAND_RULES = {
  pause: pauseWorkout,
  resume: resumeWorkout,
  skip: skipStep,
  stop: stopWorkout,
};

/** These describe the present, so the fixes of a late batch must not trigger them. */
const TICK_RULES: Rule[] = [announceWarning, announceCountdown, advanceSignal];

/** Closes an ended workout whose last step no fix has reached in time. */
function applyFinalFixTimeout(state: WorkoutState, remainingMs: number): Transition<WorkoutState> {
  return createTransition(
    remainingMs > 0 ? state : updateSession(state, finalizePendingEnds(state)),
  );
}

function applyEvent(previousState: WorkoutState, event: WorkoutEvent): Transition<WorkoutState> {
  if (event.type === 'fix') return recordFix(previousState, event.fix);
  const { type, nowMs } = event;
  const transition = completeWhenDue(applyDeadlines(previousState, nowMs), nowMs);
  if (type === 'tick') return transition;
  return chainTransition(transition, (state) => COMMAND_RULES[type](state, nowMs));
}

/** Applies one event. A tick that changes nothing returns the same state object. */
export function advanceWorkout(
  previousState: WorkoutState,
  event: WorkoutEvent,
): Transition<WorkoutState> {
  if (!isWorkoutActive(previousState)) return createTransition(previousState);
  if (event.type !== 'fix' && previousState.finalFixDeadlineMs !== null) {
    return applyFinalFixTimeout(previousState, previousState.finalFixDeadlineMs - event.nowMs);
  }

  const eventMs = event.type === 'fix' ? event.fix.timeMs : event.nowMs;
  const rules: Rule[] = [
    completeWhenDue,
    (state) => createTransition(updateSession(previousState, state)),
    announceStepStart,
    announceEffortResult,
    ...(event.type === 'tick' ? TICK_RULES : []),
  ];
  return rules.reduce(
    (transition, applyRule) => chainTransition(transition, (state) => applyRule(state, eventMs)),
    applyEvent(previousState, event),
  );
}
