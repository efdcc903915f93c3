import { clampValue, roundToDecimals } from '../../../utils/math';
import { selectSpeedMps } from '../../recording/signal';
import { listEfforts, type Effort } from '../results/efforts';
import type { TitledStep } from './stepTitle';
import { isWorkoutInProgress, type WorkoutState } from './workoutState';

/** A speed within this fraction of the target is on target. */
const TARGET_SPEED_TOLERANCE = 0.03;

export type TargetComparison = 'above' | 'onTarget' | 'below';

export function selectStepIndex({ measuredEnds, pendingEnds }: WorkoutState): number {
  return measuredEnds.length + pendingEnds.length;
}

/** Returns undefined before the start and after the end. */
export function selectCurrentStep(state: WorkoutState): TitledStep | undefined {
  return isWorkoutInProgress(state) ? state.steps[selectStepIndex(state)] : undefined;
}

export function selectNextStep(state: WorkoutState): TitledStep | undefined {
  return state.steps[selectStepIndex(state) + 1];
}

/** Returns the elapsed time at which the current step began. */
export function selectStepStartMs({ measuredEnds, pendingEnds }: WorkoutState): number {
  return (pendingEnds.at(-1) ?? measuredEnds.at(-1))?.t ?? 0;
}

/** Returns the elapsed time at which the current step ends; `Infinity` unless it is timed. */
export function selectStepDeadlineMs(state: WorkoutState): number {
  const step = selectCurrentStep(state);
  return step?.mode === 'time' ? selectStepStartMs(state) + step.value * 1000 : Infinity;
}

/** Returns `nowMs`, or the time of the last sample, which can be slightly ahead of the clock. */
export function selectLatestTimeMs({ measurement }: WorkoutState, nowMs: number): number {
  return Math.max(nowMs, measurement.lastSample?.timeMs ?? nowMs);
}

export function selectElapsedMs(state: WorkoutState, nowMs: number): number {
  if (!isWorkoutInProgress(state)) return state.session?.totalMs ?? 0;
  return (state.pauseStartMs ?? selectLatestTimeMs(state, nowMs)) - state.startMs - state.pausedMs;
}

export function selectStepElapsedMs(state: WorkoutState, nowMs: number): number {
  return selectElapsedMs(state, nowMs) - selectStepStartMs(state);
}

function selectStepCoveredM({ measurement, measuredEnds, pendingEnds }: WorkoutState): number {
  if (pendingEnds.length > 0) return 0;
  return measurement.progress.cumDistM - (measuredEnds.at(-1)?.cumDistM ?? 0);
}

/** Returns what is left of the current step, in the unit of `WorkoutStep.value`. */
export function selectRemainingValue(state: WorkoutState, nowMs: number): number {
  const step = selectCurrentStep(state);
  if (!step) return 0;
  const coveredValue =
    step.mode === 'time' ? selectStepElapsedMs(state, nowMs) / 1000 : selectStepCoveredM(state);
  return clampValue(roundToDecimals(step.value - coveredValue, 3), 0, step.value);
}

export function selectRemainingFraction(state: WorkoutState, nowMs: number): number {
  const step = selectCurrentStep(state);
  return step ? selectRemainingValue(state, nowMs) / step.value : 0;
}

/** Estimates the end of a distance step from the current speed; `Infinity` without a speed. */
export function selectRemainingMs(state: WorkoutState, nowMs: number): number {
  const elapsedMs = selectElapsedMs(state, nowMs);
  if (selectCurrentStep(state)?.mode === 'time') return selectStepDeadlineMs(state) - elapsedMs;

  const speedMps = selectSpeedMps(state);
  if (!speedMps) return Infinity;
  const measuredMs = Math.max(state.measurement.progress.t, selectStepStartMs(state));
  return measuredMs + (1000 * selectRemainingValue(state, nowMs)) / speedMps - elapsedMs;
}

/** Returns null if the step has no target speed, or the current speed is unknown. */
export function selectTargetComparison(state: WorkoutState): TargetComparison | null {
  const targetSpeedMps = selectCurrentStep(state)?.targetSpeedMps;
  const speedMps = selectSpeedMps(state);
  if (!targetSpeedMps || speedMps === null || state.status === 'paused') return null;
  if (Math.abs(speedMps / targetSpeedMps - 1) <= TARGET_SPEED_TOLERANCE) return 'onTarget';
  return speedMps > targetSpeedMps ? 'above' : 'below';
}

/** Returns the last effort that is both complete and measured. */
export function selectLastEffort({ session, measuredEnds }: WorkoutState): Effort | undefined {
  if (!session) return undefined;
  return listEfforts(session).findLast(
    ({ stepIndex, isComplete }) => isComplete && stepIndex < measuredEnds.length,
  );
}
