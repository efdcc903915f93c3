import { blur } from 'd3-array';

import { formatSpeedWithUnit, SPEED_UNIT_SYMBOLS, type SpeedUnits } from '../../../utils/speed';
import { formatClockTime } from '../../../utils/time';
import { createElapsedTimeAxis, createSpeedAxis } from '../../chart/axes';
import { downsamplePoints } from '../../chart/downsample';
import type { ChartPoint, TitledChart } from '../../chart/types';
import type { TrackPoint } from '../../tracking/types';
import type { WorkoutSession } from '../types';
import { listEfforts } from './efforts';

/** `blur` applies three moving averages of this radius, in place. */
const SMOOTHING_RADIUS = 1;

/** Returns smoothed speed by elapsed time, in at most `MAX_DRAWN_POINT_COUNT` points. */
export function listSpeedPoints(trackPoints: readonly TrackPoint[]): ChartPoint[] {
  const speedsMps = trackPoints.map((point) => point.speedMps);
  blur(speedsMps, SMOOTHING_RADIUS);
  return downsamplePoints(trackPoints.map(({ t }, index) => ({ x: t, y: speedsMps[index] ?? 0 })));
}

/** Returns null if `points` are too few for a line. */
export function createSessionChart(
  session: WorkoutSession,
  points: ChartPoint[],
  units: SpeedUnits,
): TitledChart | null {
  if (points.length < 2) return null;
  const speedsMps = points.map((point) => point.y);
  const ranges = listEfforts(session).map(({ startMs, durationMs }) => ({
    fromX: startMs,
    toX: startMs + durationMs,
  }));
  return {
    title: `Speed by time · ${SPEED_UNIT_SYMBOLS[units]}`,
    chart: {
      xAxis: createElapsedTimeAxis(session.totalMs),
      yAxis: createSpeedAxis(speedsMps, units),
      series: { label: 'Speed', points },
      bands: { label: 'Efforts', ranges },
    },
    describePoint({ x, y }) {
      const text = `${formatClockTime(x)} · ${formatSpeedWithUnit(y, units)}`;
      const effortIndex = ranges.findIndex(({ fromX, toX }) => x > fromX && x <= toX);
      return effortIndex < 0 ? text : `${text} · effort ${effortIndex + 1}`;
    },
  };
}
