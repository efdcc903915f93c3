import {
  useInfiniteQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { Race, RaceDistanceM } from '../domain/race/types';
import type { WorkoutSession } from '../domain/workout/types';
import type { Storage } from '../services/storage/Storage';
import {
  getNextCursor,
  loadRacePage,
  loadSessionPage,
  type PageCursor,
} from '../stores/queries/historyPages';
import { useServices } from './useStores';

/** `data` is the concatenation of the loaded pages. */
function usePagedQuery<Item extends PageCursor>(
  queryKey: QueryKey,
  loadPage: (storage: Storage, before?: PageCursor) => Promise<Item[]>,
): UseInfiniteQueryResult<Item[]> {
  const { storage } = useServices();
  return useInfiniteQuery<Item[], Error, Item[], QueryKey, PageCursor | undefined>({
    queryKey,
    queryFn: ({ pageParam }) => loadPage(storage, pageParam),
    initialPageParam: undefined,
    getNextPageParam: getNextCursor,
    select: ({ pages }) => pages.flat(),
  });
}

export function useRaceHistory(distanceM?: RaceDistanceM): UseInfiniteQueryResult<Race[]> {
  return usePagedQuery(['raceHistory', distanceM], (storage, before) =>
    loadRacePage(storage, distanceM, before),
  );
}

export function useSessionHistory(): UseInfiniteQueryResult<WorkoutSession[]> {
  return usePagedQuery(['sessionHistory'], loadSessionPage);
}
