import { createDurationAxis } from '../../chart/axes';
import { createDateAxis } from '../../chart/dateAxis';
import type { Chart, ChartPoint } from '../../chart/types';
import type { RaceResult, Trend } from './trend';

function convertToPoint({ race, resultMs }: RaceResult): ChartPoint {
  return { x: race.startedAt, y: resultMs };
}

/** The points have the indexes of `trend.results`. */
export function createTrendChart({ results, first, latest, best }: Trend): Chart {
  return {
    xAxis: createDateAxis(first.race.startedAt, latest.race.startedAt),
    yAxis: createDurationAxis(results.map((result) => result.resultMs)),
    series: { label: 'Lower is faster', points: results.map(convertToPoint) },
    hasMarkers: true,
    highlight: { label: 'Best', point: convertToPoint(best) },
  };
}
