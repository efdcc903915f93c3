import { learnPacingProfile } from '../../domain/race/forecast/learnPacingProfile';
import type { PacingProfile } from '../../domain/race/forecast/pacingProfile';
import type { RaceCategory } from '../../domain/race/types';
import type { Storage } from '../../services/storage/Storage';

/** Older races are left out, so that the profile follows a change in the paddler's tactics. */
const MAX_LEARNED_RACE_COUNT = 10;

export async function loadPacingProfile(
  storage: Storage,
  { distanceM, boatClass }: RaceCategory,
): Promise<PacingProfile> {
  const races = await storage.races.listRaceRecords({
    distanceM,
    boatClass,
    status: 'finished',
    limit: MAX_LEARNED_RACE_COUNT,
  });
  return learnPacingProfile(distanceM, races);
}
