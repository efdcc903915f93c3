import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import type { Storage } from '../services/storage/Storage';
import { useServices } from './useStores';

/** Reads from the storage. `queryKey` must contain every value that `loadData` depends on. */
export function useStorageQuery<Data>(
  queryKey: QueryKey,
  loadData: (storage: Storage) => Promise<Data>,
): UseQueryResult<Data> {
  const { storage } = useServices();
  return useQuery({ queryKey, queryFn: () => loadData(storage) });
}
