import { range } from 'd3-array';

import { interpolateTimeMs, type Progress } from '../tracking/interpolation';
import { MARK_INTERVAL_M, SPLIT_INTERVALS_M, type RaceDistanceM, type Split } from './types';

/** Returns the times of the marks passed after `from`, up to `to` or the finish line. */
export function interpolateMarkTimesMs(from: Progress, to: Progress, distanceM: number): number[] {
  const passedMarkCount = Math.floor(from.cumDistM / MARK_INTERVAL_M);
  const reachedMarkCount = Math.floor(Math.min(to.cumDistM, distanceM) / MARK_INTERVAL_M);
  return range(passedMarkCount, reachedMarkCount).map((markIndex) =>
    interpolateTimeMs(from, to, (markIndex + 1) * MARK_INTERVAL_M),
  );
}

/** Returns each completed section of `intervalM`, which must be a multiple of the mark interval. */
export function calculateSections(markTimesMs: readonly number[], intervalM: number): Split[] {
  return markTimesMs
    .filter((_, markIndex) => ((markIndex + 1) * MARK_INTERVAL_M) % intervalM === 0)
    .map((cumMs, index, cumTimesMs) => ({
      index,
      atM: (index + 1) * intervalM,
      cumMs,
      splitMs: cumMs - (cumTimesMs[index - 1] ?? 0),
    }));
}

export function calculateSplits(markTimesMs: readonly number[], distanceM: RaceDistanceM): Split[] {
  return calculateSections(markTimesMs, SPLIT_INTERVALS_M[distanceM]);
}
