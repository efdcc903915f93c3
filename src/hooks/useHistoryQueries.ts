import {
  useInfiniteQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { Race, RaceDistanceM } from '../domain/race/types';
import type { WorkoutSession } from '../domain/workout/types';
import type { PageKey, Storage } from '../services/storage/Storage';
import { getNextPageKey, loadRacePage, loadSessionPage } from '../stores/queries/historyPages';
import { useServices } from './useStores';

/** `data` is the concatenation of the loaded pages. */
function usePagedQuery<Item extends PageKey>(
  queryKey: QueryKey,
  loadPage: (storage: Storage, before?: PageKey) => Promise<Item[]>,
): UseInfiniteQueryResult<Item[]> {
  const { storage } = useServices();
  return useInfiniteQuery<Item[], Error, Item[], QueryKey, PageKey | undefined>({
    queryKey,
    queryFn: ({ pageParam }) => loadPage(storage, pageParam),
    initialPageParam: undefined,
    getNextPageParam: getNextPageKey,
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
