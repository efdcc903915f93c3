import { selectSpeedMps } from '../../recording/signal';
import { calculateProjectedFinishMs } from '../projection';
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
