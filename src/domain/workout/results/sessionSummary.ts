import { calculateSpeedMps } from '../../../utils/speed';
import type { ChartPoint } from '../../chart/types';
import type { TrackPoint } from '../../tracking/types';
import type { WorkoutSession } from '../types';
import { compareEfforts, listEfforts, type Effort, type EffortComparison } from './efforts';
import { listSpeedPoints } from './speedChart';

/** Everything that the summary screen and the report show of a session. */
export type SessionSummary = {
  session: WorkoutSession;
  meanSpeedMps: number;
  efforts: Effort[];
  comparison: EffortComparison | null;
  speedPoints: ChartPoint[];
};

export function summarizeSession(
  session: WorkoutSession,
  trackPoints: readonly TrackPoint[],
): SessionSummary {
  const efforts = listEfforts(session);
  return {
    session,
    meanSpeedMps: calculateSpeedMps(session.totalDistM, session.totalMs),
    efforts,
    comparison: compareEfforts(efforts),
    speedPoints: listSpeedPoints(trackPoints),
  };
}
