import { calculateTrend, RECENT_RACE_COUNT, type Trend } from '../../domain/race/analysis/trend';
import type { RaceCategory, RaceRecord } from '../../domain/race/types';
import type { RaceQuery, Storage } from '../../services/storage/Storage';

/** `recentRaces` are the last `RECENT_RACE_COUNT` races of `trend`, newest first. */
export type TrendSummary = { trend: Trend; recentRaces: RaceRecord[] };

/** Returns null if the category has no finished race. */
export async function loadTrendSummary(
  storage: Storage,
  { distanceM, boatClass }: RaceCategory,
): Promise<TrendSummary | null> {
  const query: RaceQuery = { distanceM, boatClass, status: 'finished' };
  const trend = calculateTrend(await storage.races.listRaces(query));
  if (!trend) return null;
  const recentRaces = await storage.races.listRaceRecords({ ...query, limit: RECENT_RACE_COUNT });
  return { trend, recentRaces };
}

/** Returns the category of the latest finished race, followed by every category that has one. */
export async function loadRacedCategories(storage: Storage): Promise<RaceCategory[]> {
  const latestRaces = await storage.races.listRaces({ status: 'finished', limit: 1 });
  const races = [...latestRaces, ...(await storage.races.listBestRaces())];
  return races.map(({ distanceM, boatClass }) => ({ distanceM, boatClass }));
}
