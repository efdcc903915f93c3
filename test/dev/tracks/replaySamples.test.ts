import { range } from 'd3-array';

import { replayTrack } from '../../../dev/tracks/replayTrack';
import { createFix, createSteadyFixes } from '../../fixtures/fixes';

it('gives each point that a position correction releases its own predictions', () => {
  const shiftedFixes = range(41).map((second) =>
    createFix(second, 4 * second + (second < 20 ? 0 : 300)),
  );

  const { samples } = replayTrack(shiftedFixes, { distanceM: 500 });

  expect(samples).toEqual(replayTrack(createSteadyFixes(40), { distanceM: 500 }).samples);
});
