import { selectSpeedMps } from '../../recording/signal';
import { calculateForecastFinishMs } from '../forecast/forecast';
import { calculateProjectedFinishMs } from '../projection';
import type { PaceSource } from '../types';
import type { RaceState } from './raceState';

export function selectElapsedMs(state: RaceState, nowMs: number): number {
  if (state.status !== 'running' || state.startMs === null) return state.record?.elapsedMs ?? 0;
  return Math.max(nowMs - state.startMs, state.progress.t);
}

export function selectCoveredM({ progress, config }: RaceState): number {
  return Math.min(progress.cumDistM, config.distanceM);
}

export function selectProjectedMs(state: RaceState): number | null {
  return (
    state.record?.finishedMs ??
    calculateProjectedFinishMs({
      distanceM: state.config.distanceM,
      cumDistM: state.progress.cumDistM,
      elapsedMs: state.progress.t,
      speedMps: selectSpeedMps(state),
    })
  );
}

/** The forecast is available exactly when the projection is. */
export function selectForecastMs(state: RaceState): number | null {
  if (selectProjectedMs(state) === null) return null;
  return state.record?.finishedMs ?? calculateForecastFinishMs(state);
}

export function selectPredictedMs(state: RaceState, paceSource: PaceSource): number | null {
  return paceSource === 'forecast' ? selectForecastMs(state) : selectProjectedMs(state);
}
