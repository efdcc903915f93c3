import { createTransition } from '../../recording/transition';
import type { Transition } from '../../recording/types';
import { estimateStartOdometerM } from '../../tracking/interpolation';
import type { Sample } from '../../tracking/tracker';
import { createTrackPoint } from '../../tracking/trackPoint';
import { advancePaceWindow } from '../forecast/forecast';
import { calculateSplits, interpolateMarkTimesMs } from '../splits';
import { MARK_INTERVAL_M } from '../types';
import { calculateTotals, finishRace } from './lifecycle';
import { isRaceActive, type RaceState } from './raceState';

function recordMarks(state: RaceState, newMarkTimesMs: number[]): Transition<RaceState> {
  if (!state.record || newMarkTimesMs.length === 0) return createTransition(state);
  const { distanceM } = state.config;
  const markTimesMs = [...state.record.markTimesMs, ...newMarkTimesMs];
  const splits = calculateSplits(markTimesMs, distanceM);
  const record = { ...state.record, ...calculateTotals(state), markTimesMs, splits };

  const finishedMs = markTimesMs[distanceM / MARK_INTERVAL_M - 1];
  return finishedMs === undefined
    ? createTransition({ ...state, record })
    : finishRace(state, record, finishedMs);
}

/** Converts an accepted sample to a track point, and records the marks that it passes. */
export function recordSample(state: RaceState, sample: Sample): Transition<RaceState> {
  const { startMs } = state;
  if (!isRaceActive(state)) return createTransition(state);
  if (startMs === null || sample.timeMs < startMs) {
    return createTransition({ ...state, sampleBeforeStart: sample });
  }

  const startOdometerM =
    state.startOdometerM ?? estimateStartOdometerM(state.sampleBeforeStart, sample, startMs);
  const point = createTrackPoint(sample, {
    t: sample.timeMs - startMs,
    pausedMs: 0,
    cumDistM: sample.odometerM - startOdometerM,
  });
  const measuredState = {
    ...state,
    startOdometerM,
    progress: point,
    paceWindow: advancePaceWindow(state, point),
    pointCount: state.pointCount + 1,
    accuracySumM: state.accuracySumM + point.accuracyM,
  };
  const newMarkTimesMs = interpolateMarkTimesMs(state.progress, point, state.config.distanceM);
  return { ...recordMarks(measuredState, newMarkTimesMs), points: [point] };
}
