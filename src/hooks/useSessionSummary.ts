import type { UseQueryResult } from '@tanstack/react-query';

import type { SessionSummary } from '../domain/workout/results/sessionSummary';
import { loadSessionSummary } from '../stores/queries/sessionSummary';
import { useStorageQuery } from './useStorageQuery';
import { useStores } from './useStores';

/** Reads the session from memory while its write is pending, otherwise from the storage. */
export function useSessionSummary(sessionId: string): UseQueryResult<SessionSummary | null> {
  const { writes } = useStores().workout;
  return useStorageQuery(['sessionSummary', sessionId], (storage) =>
    loadSessionSummary(storage, sessionId, writes.getPendingRecord(sessionId)),
  );
}
