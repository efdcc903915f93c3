import { roundToDecimals } from '../../../utils/math';
import { calculateCountdownSeconds, createCountdownAnnouncements } from '../../recording/countdown';
import { createTransition } from '../../recording/transition';
import type { Transition } from '../../recording/types';
import { calculatePlannedSplits } from '../forecast/pacingProfile';
import { calculateQuarterTimesMs, classifyPacingPattern } from '../pacingPattern';
import type { RaceRecord } from '../types';
import type { RaceState } from './raceState';
import { selectCoveredM, selectElapsedMs } from './selectors';
import { formatSpokenFinish } from './speech';

/** Returns the fields of the record that change with every point. */
export function calculateTotals(
  state: RaceState,
): Pick<RaceRecord, 'elapsedMs' | 'coveredM' | 'avgAccuracyM'> {
  return {
    elapsedMs: state.progress.t,
    coveredM: selectCoveredM(state),
    avgAccuracyM: roundToDecimals(state.accuracySumM / Math.max(1, state.pointCount), 2),
  };
}

export function startRace(state: RaceState, startMs: number): Transition<RaceState> {
  if (state.status !== 'armed') return createTransition(state);
  const { id, distanceM, boatClass, targetMs, pacingProfile } = state.config;
  const record: RaceRecord = {
    id,
    distanceM,
    boatClass,
    targetMs,
    startedAt: Math.round(state.createdEpochMs + startMs - state.createdMs),
    status: 'running',
    finishedMs: null,
    officialMs: null,
    pacingPattern: null,
    notes: '',
    splits: [],
    plannedSplits:
      targetMs === null ? [] : calculatePlannedSplits(pacingProfile, distanceM, targetMs),
    markTimesMs: [],
    ...calculateTotals(state),
  };
  return createTransition(
    { ...state, status: 'running', startMs, countdownSeconds: null, record },
    [{ text: 'Go', priority: 'immediate', haptic: 'start' }],
  );
}

/** Starts the race at the countdown's deadline, however late `nowMs` is. */
export function advanceCountdown(state: RaceState, nowMs: number): Transition<RaceState> {
  if (state.status !== 'armed' || state.startMs === null) return createTransition(state);
  if (nowMs >= state.startMs) return startRace(state, state.startMs);

  const countdownSeconds = calculateCountdownSeconds(
    state.startMs,
    Math.max(nowMs, state.createdMs),
  );
  if (countdownSeconds >= (state.countdownSeconds ?? Infinity)) return createTransition(state);
  return createTransition(
    { ...state, countdownSeconds },
    createCountdownAnnouncements(countdownSeconds, state.countdownSeconds),
  );
}

export function finishRace(
  state: RaceState,
  runningRecord: RaceRecord,
  finishedMs: number,
): Transition<RaceState> {
  const { markTimesMs, distanceM, targetMs } = runningRecord;
  const record: RaceRecord = {
    ...runningRecord,
    status: 'finished',
    finishedMs,
    elapsedMs: finishedMs,
    pacingPattern: classifyPacingPattern(calculateQuarterTimesMs(markTimesMs, distanceM)),
  };
  return createTransition({ ...state, status: 'finished', record }, [
    { text: formatSpokenFinish(finishedMs, targetMs), priority: 'immediate', haptic: 'finish' },
  ]);
}

export function stopRace(state: RaceState, nowMs: number): Transition<RaceState> {
  if (!state.record) {
    return createTransition({ ...state, status: 'cancelled' }, [
      { text: 'Start cancelled', priority: 'immediate' },
    ]);
  }
  const record: RaceRecord = {
    ...state.record,
    ...calculateTotals(state),
    status: 'aborted',
    elapsedMs: selectElapsedMs(state, nowMs),
  };
  return createTransition({ ...state, status: 'aborted', record }, [
    { text: 'Race stopped', priority: 'immediate', haptic: 'warning' },
  ]);
}
