import { cumsum, pairs, sum } from 'd3-array';

import { interpolateLinear } from '../../../utils/math';
import { roundToTenthMs } from '../../../utils/time';
import { calculateSplits } from '../splits';
import { MARK_INTERVAL_M, type RaceDistanceM, type Split } from '../types';

/** The shape of a race, independent of its speed. */
export type PacingProfile = {
  /** Fraction of the finish time used at 0 m, 25 m, 50 m and so on. It rises from 0 to 1. */
  timeFractions: readonly number[];
  /** Number of the paddler's own races that shaped the profile. */
  learnedRaceCount: number;
};

/** `sectionTimes` holds the time of each 25 m section, in any unit. */
export function createPacingProfile(
  sectionTimes: readonly number[],
  learnedRaceCount = 0,
): PacingProfile {
  const totalTime = sum(sectionTimes);
  const timeFractions = [0, ...cumsum(sectionTimes)].map((time) => time / totalTime);
  return { timeFractions, learnedRaceCount };
}

/** Returns the time of each 25 m section of a finished race, relative to its mean section. */
export function calculateRelativeSectionTimes(markTimesMs: readonly number[]): number[] {
  const sectionTimesMs = pairs([0, ...markTimesMs], (fromMs, toMs) => toMs - fromMs);
  const meanMs = sum(sectionTimesMs) / sectionTimesMs.length;
  return sectionTimesMs.map((timeMs) => timeMs / meanMs);
}

/** Returns the fraction of the finish time used at `cumDistM`; 1 from the finish line on. */
export function interpolateTimeFraction(
  { timeFractions }: PacingProfile,
  cumDistM: number,
): number {
  const position = cumDistM / MARK_INTERVAL_M;
  const index = Math.floor(position);
  return interpolateLinear(
    timeFractions[index] ?? 1,
    timeFractions[index + 1] ?? 1,
    position - index,
  );
}

/** Distributes `targetMs` over the splits, in tenths so that the displayed splits add up. */
export function calculatePlannedSplits(
  { timeFractions }: PacingProfile,
  distanceM: RaceDistanceM,
  targetMs: number,
): Split[] {
  const markTimesMs = timeFractions.slice(1).map((fraction) => roundToTenthMs(fraction * targetMs));
  return calculateSplits(markTimesMs, distanceM);
}
