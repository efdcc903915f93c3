import { sum } from 'd3-array';
import * as fc from 'fast-check';

import { createDefaultPacingProfile } from '../../../../src/domain/race/forecast/defaultProfiles';
import {
  calculatePlannedSplits,
  createPacingProfile,
  interpolateTimeFraction,
} from '../../../../src/domain/race/forecast/pacingProfile';
import { RACE_DISTANCES_M } from '../../../../src/domain/race/types';

it.each([
  [0, 0],
  [12.5, 0.375],
  [25, 0.75],
  [50, 1],
  [80, 1],
])('interpolates the time fraction at %d m as %d', (cumDistM, expectedFraction) => {
  expect(interpolateTimeFraction(createPacingProfile([3, 1]), cumDistM)).toBe(expectedFraction);
});

it('plans splits that sum to the target', () => {
  const targetsMs = fc.integer({ min: 300, max: 35_999 }).map((tenths) => tenths * 100);
  fc.assert(
    fc.property(fc.constantFrom(...RACE_DISTANCES_M), targetsMs, (distanceM, targetMs) => {
      const splits = calculatePlannedSplits(
        createDefaultPacingProfile(distanceM),
        distanceM,
        targetMs,
      );

      expect(sum(splits, (split) => split.splitMs)).toBe(targetMs);
    }),
  );
});
