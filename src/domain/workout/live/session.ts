import { pairs } from 'd3-array';

import { roundToDecimals } from '../../../utils/math';
import type { WorkoutSession } from '../types';
import { ZERO_PROGRESS } from './measurement';
import { listStepEnds } from './stepEnds';
import type { StepEnd, WorkoutState } from './workoutState';

const WORKOUT_START: StepEnd = { ...ZERO_PROGRESS, isComplete: true };

function buildSession(state: WorkoutState): WorkoutSession | null {
  const { config, status } = state;
  if (status === 'countdown' || status === 'cancelled') return null;
  const ends = listStepEnds(state);
  const lastEnd = ends.at(-1) ?? WORKOUT_START;
  return {
    ...config,
    startedAt: state.startEpochMs,
    status,
    totalMs: lastEnd.t,
    totalDistM: lastEnd.cumDistM,
    stepResults: pairs([WORKOUT_START, ...ends]).map(([start, end], stepIndex) => ({
      stepIndex,
      durationMs: end.t - start.t,
      distanceM: roundToDecimals(end.cumDistM - start.cumDistM, 2),
      isComplete: end.isComplete,
    })),
  };
}

/** Rebuilds `state.session` if the status or a step end differs from `previous`. */
export function updateSession(previous: WorkoutState, state: WorkoutState): WorkoutState {
  const isUnchanged =
    state.status === previous.status &&
    state.measuredEnds === previous.measuredEnds &&
    state.pendingEnds === previous.pendingEnds;
  return isUnchanged ? state : { ...state, session: buildSession(state) };
}
