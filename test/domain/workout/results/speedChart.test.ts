import { max, range } from 'd3-array';

import {
  createSessionChart,
  listSpeedPoints,
} from '../../../../src/domain/workout/results/speedChart';
import { createPointFixture } from '../../../fixtures/trackPoints';
import { createSessionFixture } from '../../../fixtures/workouts';

const POINTS = [
  { x: 30_000, y: 2 },
  { x: 160_000, y: 4 },
];

/** Two hours at 2 m/s, with one 10 s sprint at 5 m/s. */
const LONG_TRACK = range(7200).map((second) =>
  createPointFixture({
    t: second * 1000,
    speedMps: second >= 3000 && second < 3010 ? 5 : 2,
    cumDistM: 2 * second,
  }),
);

it('reduces a two-hour track to at most 240 points', () => {
  expect(listSpeedPoints(LONG_TRACK).length).toBeLessThanOrEqual(240);
});

it('keeps the peak of a 10 s sprint in a two-hour track', () => {
  expect(max(listSpeedPoints(LONG_TRACK), (point) => point.y)).toBe(5);
});

it('shades each effort', () => {
  expect(createSessionChart(createSessionFixture(), POINTS, 'kmh')?.chart.bands?.ranges).toEqual([
    { fromX: 60_000, toX: 122_500 },
    { fromX: 152_500, toX: 215_000 },
  ]);
});

it('names the effort that contains a touched point', () => {
  const { describePoint } = createSessionChart(createSessionFixture(), POINTS, 'kmh')!;

  expect(POINTS.map(describePoint)).toEqual(['0:30 · 7.2 km/h', '2:40 · 14.4 km/h · effort 2']);
});

it('returns no chart for a session without a track', () => {
  expect(createSessionChart(createSessionFixture(), [], 'kmh')).toBeNull();
});
