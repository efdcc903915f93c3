import type { UseQueryResult } from '@tanstack/react-query';

import type { Race, RaceCategory, RaceRecord } from '../domain/race/types';
import { useStorageQuery } from './useStorageQuery';
import { useStores } from './useStores';

/** Reads a race from memory while its write is pending, otherwise from the storage. */
export function useRace(raceId: string): UseQueryResult<RaceRecord | null> {
  const { writes } = useStores().race;
  return useStorageQuery(
    ['race', raceId],
    async (storage) => writes.getPendingRecord(raceId) ?? storage.races.getRace(raceId),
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
