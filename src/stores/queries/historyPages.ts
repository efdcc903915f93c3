import type { Race, RaceDistanceM } from '../../domain/race/types';
import type { WorkoutSession } from '../../domain/workout/types';
import type { PageQuery, Storage } from '../../services/storage/Storage';

const PAGE_SIZE = 30;

export type PageCursor = NonNullable<PageQuery['before']>;

/** Without `distanceM`, races of all distances are listed. Without `before`, the first page. */
export function loadRacePage(
  storage: Storage,
  distanceM?: RaceDistanceM,
  before?: PageCursor,
): Promise<Race[]> {
  return storage.races.listRaces({ distanceM, before, limit: PAGE_SIZE });
}

export function loadSessionPage(storage: Storage, before?: PageCursor): Promise<WorkoutSession[]> {
  return storage.sessions.listSessions({ before, limit: PAGE_SIZE });
}

/** Returns undefined if `page` is the last page. */
export function getNextCursor(page: PageCursor[]): PageCursor | undefined {
  const lastRecord = page[PAGE_SIZE - 1];
  return lastRecord && { startedAt: lastRecord.startedAt, id: lastRecord.id };
}
