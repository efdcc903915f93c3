import type { RaceRecord } from '../../domain/race/types';
import type { Storage } from '../../services/storage/Storage';

/** `bestRace` is the best race of the category, which may be `race` itself. */
export type RaceSummary = { race: RaceRecord; bestRace: RaceRecord | null };

/** Returns null if `raceId` does not exist. */
export async function loadRaceSummary(
  storage: Storage,
  raceId: string,
): Promise<RaceSummary | null> {
  const race = await storage.races.getRace(raceId);
  if (!race) return null;
  const { distanceM, boatClass } = race;
  return { race, bestRace: await storage.races.getBestRace({ distanceM, boatClass }) };
}
