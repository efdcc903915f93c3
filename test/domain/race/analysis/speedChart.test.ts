import { createSpeedChart } from '../../../../src/domain/race/analysis/speedChart';
import { RACE_DISTANCES_M } from '../../../../src/domain/race/types';
import { createAbortedRaceFixture, createRaceFixture } from '../../../fixtures/races';

it.each(RACE_DISTANCES_M)('divides %i m into 20 sections', (distanceM) => {
  const speedChart = createSpeedChart(createRaceFixture({ distanceM }), null, 'kmh');

  expect(speedChart?.chart.series.points).toHaveLength(20);
});

it('extends the speed axis to a distant target', () => {
  const { chart } = createSpeedChart(createRaceFixture({ targetMs: 200_000 }), null, 'mps')!;

  expect(chart).toMatchObject({ referenceLine: { y: 5 }, yAxis: { min: 4, max: 5 } });
});

it('draws the best race only as far as an aborted race went', () => {
  const { chart } = createSpeedChart(createAbortedRaceFixture(), createRaceFixture(), 'kmh')!;

  expect(chart.comparisonSeries?.points.at(-1)).toEqual({ x: 287.5, y: 4 });
});

it('returns null for a race aborted before 50 m', () => {
  expect(createSpeedChart(createAbortedRaceFixture({ coveredM: 49 }), null, 'kmh')).toBeNull();
});
