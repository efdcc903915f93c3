import { advancePaceWindow } from '../../src/domain/race/forecast/forecast';
import type { RaceState } from '../../src/domain/race/live/raceState';
import { selectForecastMs, selectProjectedMs } from '../../src/domain/race/live/selectors';
import type { Transition } from '../../src/domain/recording/types';
import { SPEED_WINDOW_MS, type Sample } from '../../src/domain/tracking/tracker';
import type { TrackPoint } from '../../src/domain/tracking/types';

export type ReplaySample = {
  elapsedMs: number;
  cumDistM: number;
  projectedMs: number | null;
  forecastMs: number | null;
};

function selectReplaySample(state: RaceState): ReplaySample {
  return {
    elapsedMs: state.progress.t,
    cumDistM: state.progress.cumDistM,
    projectedMs: selectProjectedMs(state),
    forecastMs: selectForecastMs(state),
  };
}

/** Advances the fields that the predictions read, as if `point` were the newest point. */
function advancePredictionInputs(state: RaceState, point: TrackPoint, startMs: number): RaceState {
  const sample: Sample = {
    ...point,
    timeMs: startMs + point.t,
    odometerM: point.cumDistM,
    restPosition: null,
  };
  const recentSamples = [...state.tracker.recentSamples, sample].filter(
    ({ timeMs }) => sample.timeMs - timeMs < SPEED_WINDOW_MS,
  );
  return {
    ...state,
    signal: 'available',
    tracker: { ...state.tracker, recentSamples },
    progress: point,
    paceWindow: advancePaceWindow(state, point),
  };
}

/**
 * Returns one sample for each point of a transition. A confirmed start or a corrected position
 * releases several points at once, and the resulting state describes only the last of them.
 */
export function createReplaySamples(
  previousState: RaceState,
  { state, points }: Transition<RaceState>,
): ReplaySample[] {
  let pointState = previousState;
  return points.map((point, index) => {
    const isLast = index === points.length - 1;
    pointState = isLast ? state : advancePredictionInputs(pointState, point, state.startMs ?? 0);
    return selectReplaySample(pointState);
  });
}
