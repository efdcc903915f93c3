import { calculateTrend, describeTrendChange } from '../../../../src/domain/race/analysis/trend';
import { createTrendChart } from '../../../../src/domain/race/analysis/trendChart';
import { createRaceSeriesFixture } from '../../../fixtures/pacedRaces';
import { createAbortedRaceFixture, createRaceFixture } from '../../../fixtures/races';

it('averages only the last five races', () => {
  expect(calculateTrend(createRaceSeriesFixture(8))?.recentAverageMs).toBe(252_000);
});

it('ranks a race by its official time', () => {
  const races = [
    createRaceFixture({ id: 'official', finishedMs: 240_000, officialMs: 255_000 }),
    createRaceFixture({ id: 'gps', finishedMs: 250_000 }),
  ];

  expect(calculateTrend(races)?.best.race.id).toBe('gps');
});

it('gives a tie for the best time to the earlier race', () => {
  const races = [createRaceFixture({ id: 'later' }), createRaceFixture({ id: 'earlier' })];

  expect(calculateTrend(races)?.best.race.id).toBe('earlier');
});

it('returns null if every race was aborted', () => {
  expect(calculateTrend([createAbortedRaceFixture()])).toBeNull();
});

it('positions the chart points by start time', () => {
  const races = [9000, 2000, 1000].map((startedAt) => createRaceFixture({ startedAt }));

  const { series } = createTrendChart(calculateTrend(races)!);

  expect(series.points.map((point) => point.x)).toEqual([1000, 2000, 9000]);
});

it.each([
  [3, '2.0 s faster since 24 Dec'],
  [60, '59.0 s faster since Nov 2025'],
])('describes the change over %i weekly races as "%s"', (raceCount, expectedText) => {
  const trend = calculateTrend(createRaceSeriesFixture(raceCount))!;

  expect(describeTrendChange(trend, Date.now())).toBe(expectedText);
});
