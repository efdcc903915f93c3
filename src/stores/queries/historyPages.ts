import type { Race, RaceDistanceM } from '../../domain/race/types';
import type { WorkoutSession } from '../../domain/workout/types';
import type { PageKey, Storage } from '../../services/storage/Storage';

const PAGE_SIZE = 30;

/** Without `distanceM`, races of all distances are listed. Without `before`, the first page. */
export function loadRacePage(
  storage: Storage,
  distanceM?: RaceDistanceM,
  before?: PageKey,
): Promise<Race[]> {
  return storage.races.listRaces({ distanceM, before, limit: PAGE_SIZE });
}

export function loadSessionPage(storage: Storage, before?: PageKey): Promise<WorkoutSession[]> {
  return storage.sessions.listSessions({ before, limit: PAGE_SIZE });
}

/** Returns undefined if `page` is the last page. */
export function getNextPageKey(page: PageKey[]): PageKey | undefined {
  const lastRecord = page[PAGE_SIZE - 1];
  return lastRecord && { startedAt: lastRecord.startedAt, id: lastRecord.id };
}
