import { interpolateLinear, roundToDecimals } from '../../../utils/math';
import { FIX_TIMEOUT_MS } from '../../tracking/fixQuality';
import { interpolateTimeMs } from '../../tracking/interpolation';
import type { Segment } from './measurement';
import { selectCurrentStep, selectStepDeadlineMs } from './selectors';
import type { StepEnd, WorkoutState } from './workoutState';

/**
 * Speed changes at a step end, so the speed before `elapsedMs` applies until then. Across a loss
 * of signal only the mean speed is known.
 */
function interpolateDistanceM({ from, to, speedMps }: Segment, elapsedMs: number): number {
  if (elapsedMs === to.t) return to.cumDistM;
  const offsetMs = elapsedMs - from.t;
  const distanceM =
    to.t - from.t > FIX_TIMEOUT_MS
      ? interpolateLinear(from.cumDistM, to.cumDistM, offsetMs / (to.t - from.t))
      : Math.min(to.cumDistM, from.cumDistM + (speedMps * offsetMs) / 1000);
  return roundToDecimals(distanceM, 2);
}

/** Returns the first unmeasured step end, if it lies within `segment`. */
function findStepEnd(state: WorkoutState, segment: Segment): StepEnd | null {
  const { from, to } = segment;
  const startM = state.measuredEnds.at(-1)?.cumDistM ?? 0;
  const [pendingEnd] = state.pendingEnds;
  const step = selectCurrentStep(state);

  if (!pendingEnd && step?.mode === 'distance') {
    const cumDistM = roundToDecimals(startM + step.value, 2);
    if (cumDistM > to.cumDistM) return null;
    return { t: interpolateTimeMs(from, to, cumDistM), cumDistM, isComplete: true };
  }

  const { t, isComplete } = pendingEnd ?? { t: selectStepDeadlineMs(state), isComplete: true };
  if (t > to.t) return null;
  return { t, cumDistM: Math.max(startM, interpolateDistanceM(segment, t)), isComplete };
}

/** Measures every step end within `segment`. */
export function measureStepEnds(state: WorkoutState, segment: Segment): WorkoutState {
  const end = findStepEnd(state, segment);
  if (!end) return state;
  const measuredEnds = [...state.measuredEnds, end];
  const pendingEnds = state.pendingEnds.slice(1);
  return measureStepEnds({ ...state, measuredEnds, pendingEnds }, segment);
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
