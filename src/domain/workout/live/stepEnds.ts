import { roundToDecimals } from '../../../utils/math';
import { interpolateTimeMs } from '../../tracking/interpolation';
import type { Segment } from './measurement';
import { selectCurrentStep, selectStepDeadlineMs } from './selectors';
import type { StepEnd, WorkoutState } from './workoutState';

function interpolateDistanceM({ from, to, speedMps }: Segment, elapsedMs: number): number {
  if (elapsedMs === to.t) return to.cumDistM;
  const distanceM = from.cumDistM + (speedMps * (elapsedMs - from.t)) / 1000;
  return Math.min(to.cumDistM, roundToDecimals(distanceM, 2));
}

/** Returns the first unmeasured step end, if it lies within `segment`. */
function findStepEnd(state: WorkoutState, segment: Segment): StepEnd | null {
  const { from, to } = segment;
  const [pendingEnd] = state.pendingEnds;
  const step = selectCurrentStep(state);

  if (!pendingEnd && step?.mode === 'distance') {
    const startM = state.measuredEnds.at(-1)?.cumDistM ?? 0;
    const cumDistM = roundToDecimals(startM + step.value, 2);
    if (cumDistM > to.cumDistM) return null;
    return { t: interpolateTimeMs(from, to, cumDistM), cumDistM, isComplete: true };
  }

  const { t, isComplete } = pendingEnd ?? { t: selectStepDeadlineMs(state), isComplete: true };
  return t > to.t ? null : { t, cumDistM: interpolateDistanceM(segment, t), isComplete };
}

/** Measures every step end within `segment`. */
export function measureStepEnds(state: WorkoutState, segment: Segment): WorkoutState {
  const end = findStepEnd(state, segment);
  if (!end) return state;
  const measuredEnds = [...state.measuredEnds, end];
  const pendingEnds = state.pendingEnds.slice(1);
  return measureStepEnds({ ...state, measuredEnds, pendingEnds }, { ...segment, from: end });
}

/** Returns the end of every ended step. Pending ends take the last measured distance. */
export function listStepEnds({ measuredEnds, pendingEnds, measurement }: WorkoutState): StepEnd[] {
  const { cumDistM } = measurement.progress;
  return [...measuredEnds, ...pendingEnds.map((end) => ({ ...end, cumDistM }))];
}

/** Accepts the last measured distance as final for every pending end. */
export function finalizePendingEnds(state: WorkoutState): WorkoutState {
  return { ...state, measuredEnds: listStepEnds(state), pendingEnds: [] };
}

/** Ends the current step at `end.t`. Its distance stays pending until a sample reaches that time. */
export function endStep(state: WorkoutState, end: Omit<StepEnd, 'cumDistM'>): WorkoutState {
  const endedState = { ...state, pendingEnds: [...state.pendingEnds, end] };
  return end.t > state.measurement.progress.t ? endedState : finalizePendingEnds(endedState);
}

/** Ends each timed step at its deadline, however late `elapsedMs` is. */
export function endExpiredSteps(state: WorkoutState, elapsedMs: number): WorkoutState {
  const deadlineMs = selectStepDeadlineMs(state);
  if (deadlineMs > elapsedMs) return state;
  return endExpiredSteps(endStep(state, { t: deadlineMs, isComplete: true }), elapsedMs);
}
