import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Race, RaceCategory, RaceRecord } from '../domain/race/types';
import type { RaceChanges } from '../services/storage/Storage';
import { loadRaceSummary, type RaceSummary } from '../stores/queries/raceSummary';
import { loadSelectedTrend, type SelectedTrend } from '../stores/queries/trendSummary';
import { useStorageAction, type Action } from './useAction';
import { useProfile } from './useProfile';
import { useStorageQuery } from './useStorageQuery';
import { useServices, useStores } from './useStores';

/** Reads a race from memory while its write is pending, otherwise from the storage. */
export function useRaceSummary(raceId: string): UseQueryResult<RaceSummary | null> {
  const { writes } = useStores().race;
  return useStorageQuery(['raceSummary', raceId], async (storage) => {
    const pendingRace = writes.getPendingRecord(raceId);
    return pendingRace ? { race: pendingRace, bestRace: null } : loadRaceSummary(storage, raceId);
  });
}

export function useRaceUpdate(raceId: string, onSuccess: () => void): Action<RaceChanges> {
  const { writes } = useStores().race;
  return useStorageAction(
    async (storage, changes: RaceChanges) => {
      // A pending write would overwrite `changes`.
      await writes.flushRecord(raceId);
      await storage.races.updateRace(raceId, changes);
    },
    { onSuccess },
  );
}

export function useBestRace({
  distanceM,
  boatClass,
}: RaceCategory): UseQueryResult<RaceRecord | null> {
  return useStorageQuery(['bestRace', distanceM, boatClass], (storage) =>
    storage.races.getBestRace({ distanceM, boatClass }),
  );
}

export function useBestRaces(): UseQueryResult<Race[]> {
  return useStorageQuery(['bestRaces'], (storage) => storage.races.listBestRaces());
}

/** Keeps the previous trend on screen while another category loads. */
export function useSelectedTrend(selection: Partial<RaceCategory>): UseQueryResult<SelectedTrend> {
  const { raceDistanceM: distanceM, boatClass } = useProfile();
  const { storage } = useServices();
  return useQuery({
    queryKey: ['trend', selection, distanceM, boatClass],
    queryFn: () => loadSelectedTrend(storage, selection, { distanceM, boatClass }),
    placeholderData: keepPreviousData,
  });
}
