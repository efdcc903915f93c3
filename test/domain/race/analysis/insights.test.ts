import { explainPacing, explainTimeLoss } from '../../../../src/domain/race/analysis/insights';
import { createPacedRaceFixture } from '../../../fixtures/pacedRaces';
import { createAbortedRaceFixture, createRaceFixture } from '../../../fixtures/races';

describe('explainPacing', () => {
  it.each([
    [[4, 4, 4, 4], 'Even pace', 'The second half was within 2%'],
    [[5, 5, 4, 4], 'Positive split', 'The second half took 25.0 s longer than the first.'],
    [[4, 4, 5, 5], 'Negative split', 'The second half was 25.0 s quicker than the first.'],
    [[5, 5, 5, 4], 'Fade', 'The last quarter took 9.4 s longer than the average quarter.'],
  ])('explains quarter speeds %j as %s', (speedsMps, title, expectedText) => {
    expect(explainPacing(createPacedRaceFixture(speedsMps))).toEqual({
      title,
      text: expect.stringContaining(expectedText),
    });
  });

  it('returns null for an aborted race', () => {
    expect(explainPacing(createAbortedRaceFixture())).toBeNull();
  });
});

describe('explainTimeLoss', () => {
  it('names the quarter with the longest mean time', () => {
    const races = [createPacedRaceFixture([5, 5, 4, 5]), createPacedRaceFixture([5, 5, 5, 5])];

    expect(explainTimeLoss(races)).toEqual({
      title: 'Your third quarter is the slowest',
      text: 'Across your last 2 races, 500–750 m took 4.7 s longer than your average quarter.',
    });
  });

  it('mentions the start if the first quarter is the slowest', () => {
    const race = createPacedRaceFixture([4, 5, 5, 5]);

    expect(explainTimeLoss([race, race])?.text).toMatch(/start included\.$/);
  });

  it('names no quarter for evenly paced races', () => {
    expect(explainTimeLoss([createRaceFixture(), createRaceFixture()])?.title).toBe(
      'Your pace is even',
    );
  });

  it('returns null for a single race', () => {
    expect(explainTimeLoss([createRaceFixture()])).toBeNull();
  });
});
