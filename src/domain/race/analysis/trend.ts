import { least, sum } from 'd3-array';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { format } from 'date-fns/format';

import { formatSeconds, roundToTenthMs } from '../../../utils/time';
import { getResultMs } from '../result';
import type { Race } from '../types';

export const RECENT_RACE_COUNT = 5;
const MIN_TREND_RACE_COUNT = 2;

export type RaceResult = { race: Race; resultMs: number };

export type Trend = {
  /** Oldest first. */
  results: RaceResult[];
  first: RaceResult;
  latest: RaceResult;
  /** The earlier race wins a tie. */
  best: RaceResult;
  /** Mean of the last `RECENT_RACE_COUNT` results, or of all results if there are fewer. */
  recentAverageMs: number;
  /** The latest result minus the first, to a tenth of a second. */
  changeMs: number;
};

/** `races` are of one category, newest first. Returns null if none of them finished. */
export function calculateTrend(races: Race[]): Trend | null {
  const results = races
    .flatMap((race) => {
      const resultMs = getResultMs(race);
      return resultMs === null ? [] : [{ race, resultMs }];
    })
    .reverse();
  const first = results.at(0);
  const latest = results.at(-1);
  const best = least(results, (result) => result.resultMs);
  if (!first || !latest || !best) return null;

  const recentResults = results.slice(-RECENT_RACE_COUNT);
  return {
    results,
    first,
    latest,
    best,
    recentAverageMs: sum(recentResults, (result) => result.resultMs) / recentResults.length,
    changeMs: roundToTenthMs(latest.resultMs) - roundToTenthMs(first.resultMs),
  };
}

export function canDrawTrend({ results }: Trend): boolean {
  return results.length >= MIN_TREND_RACE_COUNT;
}

/** "14.4 s faster since 3 Oct", or "since Oct 2025" if the day and month could be ambiguous. */
export function describeTrendChange({ first, changeMs }: Trend, nowEpochMs: number): string {
  const { startedAt } = first.race;
  const isWithinYear = differenceInCalendarMonths(nowEpochMs, startedAt) < 12;
  const date = format(startedAt, isWithinYear ? 'd MMM' : 'MMM yyyy');
  if (changeMs === 0) return `No change since ${date}`;
  return `${formatSeconds(changeMs)} s ${changeMs < 0 ? 'faster' : 'slower'} since ${date}`;
}
