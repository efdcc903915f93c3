import { maxIndex, minIndex } from 'd3-array';

import { calculateSpeedMps } from '../../../utils/speed';
import { roundToTenthMs } from '../../../utils/time';
import { SPLIT_INTERVALS_M, type RaceRecord, type Split } from '../types';

export type SplitRank = 'fastest' | 'slowest';

/** A delta is negative where time was gained, and null without a split to compare with. */
export type ComparedSplit = Split & {
  speedMps: number;
  /** Null for all splits if their displayed times are equal. */
  rank: SplitRank | null;
  bestDeltaMs: number | null;
  planDeltaMs: number | null;
};

export type DeltaColumn = {
  heading: string;
  key: 'bestDeltaMs' | 'planDeltaMs';
  referenceSplits: Split[];
};

/** Returns `bestRace`, unless it is `race` itself. */
export function selectComparisonRace(
  race: RaceRecord,
  bestRace: RaceRecord | null,
): RaceRecord | null {
  return bestRace?.id === race.id ? null : bestRace;
}

/** Subtracts rounded times, so that the result agrees with the two displayed splits. */
function calculateSplitDeltaMs(split: Split, reference: Split | undefined): number | null {
  return reference ? roundToTenthMs(split.splitMs) - roundToTenthMs(reference.splitMs) : null;
}

export function compareSplits(
  race: RaceRecord,
  comparisonRace: RaceRecord | null,
): ComparedSplit[] {
  const displayedTimesMs = race.splits.map((split) => roundToTenthMs(split.splitMs));
  const fastestIndex = minIndex(displayedTimesMs);
  const slowestIndex = maxIndex(displayedTimesMs);
  const ranksByIndex: Record<number, SplitRank> =
    fastestIndex === slowestIndex ? {} : { [fastestIndex]: 'fastest', [slowestIndex]: 'slowest' };

  return race.splits.map((split, index) => ({
    ...split,
    speedMps: calculateSpeedMps(SPLIT_INTERVALS_M[race.distanceM], split.splitMs),
    rank: ranksByIndex[index] ?? null,
    bestDeltaMs: calculateSplitDeltaMs(split, comparisonRace?.splits[index]),
    planDeltaMs: calculateSplitDeltaMs(split, race.plannedSplits[index]),
  }));
}

/** Omits a column that has no splits to compare with. */
export function listDeltaColumns(
  race: RaceRecord,
  comparisonRace: RaceRecord | null,
): DeltaColumn[] {
  const columns: DeltaColumn[] = [
    { heading: 'Best', key: 'bestDeltaMs', referenceSplits: comparisonRace?.splits ?? [] },
    { heading: 'Plan', key: 'planDeltaMs', referenceSplits: race.plannedSplits },
  ];
  return columns.filter(({ referenceSplits }) => referenceSplits.length > 0);
}
