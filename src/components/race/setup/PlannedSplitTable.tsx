import type { ReactNode } from 'react';

import type { ComparedSplit } from '../../../domain/race/analysis/splitComparison';
import { SPLIT_INTERVALS_M, type RaceDistanceM, type Split } from '../../../domain/race/types';
import { calculateSpeedMps } from '../../../utils/speed';
import { SplitHeaderRow, SplitRow } from '../splits/SplitRow';

type PlannedSplitTableProps = { distanceM: RaceDistanceM; splits: Split[] };

export function PlannedSplitTable({ distanceM, splits }: PlannedSplitTableProps): ReactNode {
  const rows = splits.map((split): ComparedSplit => ({
    ...split,
    speedMps: calculateSpeedMps(SPLIT_INTERVALS_M[distanceM], split.splitMs),
    rank: null,
    bestDeltaMs: null,
    planDeltaMs: null,
  }));
  const fastestMps = Math.max(...rows.map((row) => row.speedMps));
  return (
    <>
      <SplitHeaderRow deltaColumns={[]} hasBar />
      {rows.map((row) => (
        <SplitRow key={row.index} split={row} fastestMps={fastestMps} deltaColumns={[]} hasBar />
      ))}
    </>
  );
}
