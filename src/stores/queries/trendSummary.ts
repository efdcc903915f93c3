import { calculateTrend, RECENT_RACE_COUNT, type Trend } from '../../domain/race/analysis/trend';
import { resolveTrendCategory, type TrendCategory } from '../../domain/race/analysis/trendCategory';
import type { RaceCategory, RaceRecord } from '../../domain/race/types';
import type { RaceQuery, Storage } from '../../services/storage/Storage';

/** `recentRaces` are the last `RECENT_RACE_COUNT` races of `trend`, newest first. */
export type TrendSummary = { trend: Trend; recentRaces: RaceRecord[] };

export type SelectedTrend = TrendCategory & { summary: TrendSummary | null };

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

/** Completes `selection` from the latest finished race, or else from `defaultCategory`. */
export async function loadSelectedTrend(
  storage: Storage,
  selection: Partial<RaceCategory>,
  defaultCategory: RaceCategory,
): Promise<SelectedTrend> {
  const latestRaces = await storage.races.listRaces({ status: 'finished', limit: 1 });
  const racedCategories = [...latestRaces, ...(await storage.races.listBestRaces())];
  const { category, boatClasses } = resolveTrendCategory(
    selection,
    racedCategories,
    defaultCategory,
  );
  return { category, boatClasses, summary: await loadTrendSummary(storage, category) };
}
