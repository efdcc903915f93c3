import {
  calculateSpeedMps,
  formatSpeed,
  formatSpeedWithUnit,
  SPEED_UNIT_SYMBOLS,
  type SpeedUnits,
} from '../../../utils/speed';
import { createDistanceAxis, createSpeedAxis } from '../../chart/axes';
import type { ChartPoint, ChartSeries, TitledChart } from '../../chart/types';
import { formatDistanceRange, formatResult } from '../labels';
import { calculateSections } from '../splits';
import { MARK_INTERVAL_M, type RaceRecord } from '../types';

/** Shorter sections would show GPS noise instead of pacing. */
const MAX_SECTION_COUNT = 20;
const MIN_SECTION_COUNT = 2;

/** Returns the mean speed of each section, at the midpoint of the section. */
function listSpeedPoints(markTimesMs: number[], sectionM: number): ChartPoint[] {
  return calculateSections(markTimesMs, sectionM).map(({ atM, splitMs }) => ({
    x: atM - sectionM / 2,
    y: calculateSpeedMps(sectionM, splitMs),
  }));
}

/** Returns null if the race has too few timing marks for a line. */
export function createSpeedChart(
  race: RaceRecord,
  comparisonRace: RaceRecord | null,
  units: SpeedUnits,
): TitledChart | null {
  const markCount = race.markTimesMs.length;
  if (markCount < MIN_SECTION_COUNT) return null;

  const sectionM = Math.ceil(markCount / MAX_SECTION_COUNT) * MARK_INTERVAL_M;
  const points = listSpeedPoints(race.markTimesMs, sectionM);
  const bestSeries: ChartSeries | null = comparisonRace && {
    label: `Best ${formatResult(comparisonRace)}`,
    points: listSpeedPoints(comparisonRace.markTimesMs.slice(0, markCount), sectionM),
  };
  const referenceLine =
    race.targetMs === null
      ? undefined
      : { label: 'Target', y: calculateSpeedMps(race.distanceM, race.targetMs) };
  const speedsMps = [...points, ...(bestSeries?.points ?? [])].map((point) => point.y);
  if (referenceLine) speedsMps.push(referenceLine.y);

  return {
    title: `Speed by distance · ${SPEED_UNIT_SYMBOLS[units]}`,
    chart: {
      xAxis: createDistanceAxis(markCount * MARK_INTERVAL_M),
      yAxis: createSpeedAxis(speedsMps, units),
      series: { label: 'This race', points },
      comparisonSeries: bestSeries ?? undefined,
      referenceLine,
    },
    describePoint({ x, y }, pointIndex) {
      const section = formatDistanceRange(x - sectionM / 2, x + sectionM / 2);
      const bestPoint = bestSeries?.points[pointIndex];
      return bestPoint
        ? `${section} · ${formatSpeed(y, units)} · best ${formatSpeed(bestPoint.y, units)}`
        : `${section} · ${formatSpeedWithUnit(y, units)}`;
    },
  };
}
