import { applyFixToTracker } from '../../recording/signal';
import { chainTransition, createTransition } from '../../recording/transition';
import type { Transition } from '../../recording/types';
import type { Sample } from '../../tracking/tracker';
import { createTrackPoint } from '../../tracking/trackPoint';
import type { Fix } from '../../tracking/types';
import { startWhenDue } from './lifecycle';
import { advanceMeasurement } from './measurement';
import { selectCurrentStep, selectStepDeadlineMs, selectStepStartMs } from './selectors';
import { measureStepEnds } from './stepEnds';
import type { WorkoutState } from './workoutState';

/** Tests whether a step or a pause begins or ends between the last sample and `fix`. */
function crossesBoundary(state: WorkoutState, fix: Fix): boolean {
  const { origin, toggleTimesMs } = state.measurement;
  if (toggleTimesMs.some((timeMs) => timeMs <= fix.timeMs)) return true;
  const stepEndMs = state.pendingEnds[0]?.t ?? selectStepDeadlineMs(state);
  return origin !== null && origin.timeMs + stepEndMs <= fix.timeMs;
}

function recordSample(previousState: WorkoutState, sample: Sample): Transition<WorkoutState> {
  const { measurement, segments } = advanceMeasurement(previousState.measurement, sample);
  const startedState = startWhenDue({ ...previousState, measurement }, sample.timeMs);
  const state = segments.reduce(measureStepEnds, startedState);

  const { origin, progress } = measurement;
  const hasAdvanced = progress.t > previousState.measurement.progress.t;
  const isAfterLastStep = !selectCurrentStep(state) && progress.t > selectStepStartMs(state);
  if (!origin || !hasAdvanced || isAfterLastStep) return createTransition(state);
  const pausedMs = origin.timeMs - state.startMs;
  return createTransition(state, [], [createTrackPoint(sample, { ...progress, pausedMs })]);
}

/** Converts `fix` to track points, and measures the step ends that they pass. */
export function recordFix(previousState: WorkoutState, fix: Fix): Transition<WorkoutState> {
  const { state: trackedState, samples } = applyFixToTracker(
    previousState,
    fix,
    crossesBoundary(previousState, fix),
  );

  let transition = createTransition<WorkoutState>(trackedState);
  for (const sample of samples) {
    transition = chainTransition(transition, (state) => recordSample(state, sample));
  }
  return transition;
}
