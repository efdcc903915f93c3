import type { UseQueryResult } from '@tanstack/react-query';

import { loadHomeSummary, type HomeSummary } from '../stores/queries/homeSummary';
import { useStorageQuery } from './useStorageQuery';
import { useTodayEpochMs } from './useTodayEpochMs';

export function useHomeSummary(): UseQueryResult<HomeSummary> {
  const todayEpochMs = useTodayEpochMs();
  return useStorageQuery(['homeSummary', todayEpochMs], (storage) =>
    loadHomeSummary(storage, todayEpochMs),
  );
}
