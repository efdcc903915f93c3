import { median, sum } from 'd3-array';

import { clampValue, interpolateLinear } from '../../../utils/math';
import type { RaceDistanceM, RaceRecord } from '../types';
import { DEFAULT_SECTION_TIMES } from './defaultProfiles';
import {
  calculateRelativeSectionTimes,
  createPacingProfile,
  type PacingProfile,
} from './pacingProfile';

/** With this many races, the paddler's own shape has replaced the default. */
const FULL_WEIGHT_RACE_COUNT = 5;
/** Each race widens the range in which a section may differ from the default by this fraction. */
const MAX_DEVIATION_PER_RACE = 0.06;
/** Sections are averaged over this fraction of the race on either side, to remove GPS noise. */
const SMOOTHING_RADIUS_FRACTION = 0.1;

/** A centred moving average that narrows at both ends and excludes the standing start. */
function smoothSectionTimes(sectionTimes: readonly number[]): number[] {
  const laterTimes = sectionTimes.slice(1);
  const maxRadius = Math.round(sectionTimes.length * SMOOTHING_RADIUS_FRACTION);
  const smoothedTimes = laterTimes.map((_, index) => {
    const radius = Math.min(maxRadius, index, laterTimes.length - 1 - index);
    return sum(laterTimes.slice(index - radius, index + radius + 1)) / (2 * radius + 1);
  });
  return [...sectionTimes.slice(0, 1), ...smoothedTimes];
}

/** Moves the default profile towards the shape of `races`. Incomplete races are ignored. */
export function learnPacingProfile(
  distanceM: RaceDistanceM,
  races: readonly Pick<RaceRecord, 'markTimesMs'>[],
): PacingProfile {
  const defaultTimes = DEFAULT_SECTION_TIMES[distanceM];
  const timesByRace = races
    .map(({ markTimesMs }) => calculateRelativeSectionTimes(markTimesMs))
    .filter((times) => times.length === defaultTimes.length);
  const raceCount = timesByRace.length;

  // The default counts as one more race, so that the median discards an outlier among two races.
  const ownTimes = smoothSectionTimes(
    defaultTimes.map(
      (defaultTime, index) =>
        median([defaultTimes, ...timesByRace], (times) => times[index]) ?? defaultTime,
    ),
  );
  const ownWeight = Math.min(1, raceCount / FULL_WEIGHT_RACE_COUNT);
  const maxDeviation = raceCount * MAX_DEVIATION_PER_RACE;
  const sectionTimes = defaultTimes.map((defaultTime, index) => {
    const ratio = (ownTimes[index] ?? defaultTime) / defaultTime;
    const limitedRatio = clampValue(ratio, 1 - maxDeviation, 1 + maxDeviation);
    return defaultTime * interpolateLinear(1, limitedRatio, ownWeight);
  });
  return createPacingProfile(sectionTimes, raceCount);
}
