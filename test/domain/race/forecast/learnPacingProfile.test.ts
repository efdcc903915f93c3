import { learnPacingProfile } from '../../../../src/domain/race/forecast/learnPacingProfile';
import {
  calculatePlannedSplits,
  interpolateTimeFraction,
} from '../../../../src/domain/race/forecast/pacingProfile';
import { createMarkTimesMs } from '../../../fixtures/markTimes';

function createRaces(raceCount: number, getSpeedMps: (fromM: number) => number = () => 4) {
  return Array.from({ length: raceCount }, () => ({
    markTimesMs: createMarkTimesMs(500, getSpeedMps),
  }));
}

/** Returns the time at 250 m that the learned profile gives a 500 m race of 120 s. */
function calculateHalfwaySeconds(races: { markTimesMs: number[] }[]) {
  return 120 * interpolateTimeFraction(learnPacingProfile(500, races), 250);
}

it('plans a faster first half without any race', () => {
  expect(calculateHalfwaySeconds([])).toBeCloseTo(57.9, 1);
});

it('moves further towards an even pace with each of five even races', () => {
  const halfwaySeconds = [1, 2, 3, 4, 5].map((raceCount) =>
    calculateHalfwaySeconds(createRaces(raceCount)).toFixed(1),
  );

  expect(halfwaySeconds).toEqual(['58.2', '58.8', '59.3', '59.6', '60.0']);
});

it('plans even splits after five even races at different speeds', () => {
  const races = [3, 3.5, 4, 4.5, 5].flatMap((speedMps) => createRaces(1, () => speedMps));

  const splits = calculatePlannedSplits(learnPacingProfile(500, races), 500, 120_000);

  expect(splits.map((split) => split.splitMs)).toEqual([24_000, 24_000, 24_000, 24_000, 24_000]);
});

describe.each([
  ['a capsize', (fromM: number) => (fromM === 300 ? 0.2 : 4)],
  ['a late start', (fromM: number) => (fromM === 0 ? 0.5 : 4)],
  ['an abandoned effort', (fromM: number) => (fromM < 250 ? 4.5 : 2)],
])('a race with %s', (_, getSpeedMps) => {
  const outliers = createRaces(1, getSpeedMps);

  it('shifts the halfway time by under 1 s as the only race', () => {
    expect(Math.abs(calculateHalfwaySeconds(outliers) - 57.9)).toBeLessThan(1);
  });

  it('has no effect among four even races', () => {
    expect(calculateHalfwaySeconds([...outliers, ...createRaces(4)])).toBeCloseTo(60, 1);
  });
});

it('ignores a race whose marks do not reach the finish', () => {
  expect(learnPacingProfile(500, [{ markTimesMs: [7000, 12_000] }]).learnedRaceCount).toBe(0);
});
