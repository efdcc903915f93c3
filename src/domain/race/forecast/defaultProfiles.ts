import { range } from 'd3-array';

import { interpolateLinear } from '../../../utils/math';
import { MARK_INTERVAL_M, type RaceDistanceM } from '../types';
import { createPacingProfile, type PacingProfile } from './pacingProfile';
import regattaSectionTimes from './regattaSectionTimes.json';

/** Time of the first section from a standing start, relative to the mean section. */
const STANDING_START_TIME_RATIO = 1.4;
/** Increase in section time from the start to the finish of a long race. */
const LONG_RACE_FADE_FRACTION = 0.04;

function createNearEvenSectionTimes(distanceM: RaceDistanceM): number[] {
  const laterTimes = range(MARK_INTERVAL_M, distanceM, MARK_INTERVAL_M).map((fromM) =>
    interpolateLinear(
      1 - LONG_RACE_FADE_FRACTION / 2,
      1 + LONG_RACE_FADE_FRACTION / 2,
      fromM / distanceM,
    ),
  );
  return [STANDING_START_TIME_RATIO, ...laterTimes];
}

/**
 * The time of each 25 m section, relative to the mean section. The JSON table is the output of
 * `dev/scripts/fitDefaultProfiles.ts`. No kayak splits are available for 2000 m and 5000 m.
 */
export const DEFAULT_SECTION_TIMES: Record<RaceDistanceM, readonly number[]> = {
  500: regattaSectionTimes[500],
  1000: regattaSectionTimes[1000],
  2000: createNearEvenSectionTimes(2000),
  5000: createNearEvenSectionTimes(5000),
};

export function createDefaultPacingProfile(distanceM: RaceDistanceM): PacingProfile {
  return createPacingProfile(DEFAULT_SECTION_TIMES[distanceM]);
}
