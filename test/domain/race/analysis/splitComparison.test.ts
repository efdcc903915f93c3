import { compareSplits } from '../../../../src/domain/race/analysis/splitComparison';
import { createPacedRaceFixture } from '../../../fixtures/pacedRaces';
import { createRaceFixture } from '../../../fixtures/races';

const evenRace = createRaceFixture({ id: 'even', distanceM: 500 });
const unevenRace = createPacedRaceFixture([4, 5, 4, 2.5, 4], { distanceM: 500 });

it('returns the time gained or lost in each split against the best race', () => {
  const deltasMs = compareSplits(unevenRace, evenRace).map((split) => split.bestDeltaMs);

  expect(deltasMs).toEqual([0, -5000, 0, 15_000, 0]);
});

it('returns the time gained or lost in each split against the plan', () => {
  const splits = compareSplits({ ...evenRace, plannedSplits: unevenRace.splits }, null);

  expect(splits.map((split) => split.planDeltaMs)).toEqual([0, 5000, 0, -15_000, 0]);
});

it('subtracts the displayed splits: 25.06 s against 25.04 s is 0.1 s', () => {
  const [split] = compareSplits(
    createRaceFixture({ finishedMs: 250_600 }),
    createRaceFixture({ finishedMs: 250_400 }),
  );

  expect(split?.bestDeltaMs).toBe(100);
});

it('ranks the fastest and the slowest split', () => {
  const ranks = compareSplits(unevenRace, null).map((split) => split.rank);

  expect(ranks).toEqual([null, 'fastest', null, 'slowest', null]);
});

it('ranks no split of an evenly paced race', () => {
  expect(compareSplits(evenRace, null).filter((split) => split.rank)).toEqual([]);
});
