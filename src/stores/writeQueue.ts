import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TrackPoint } from '../domain/tracking/types';
import type { Services } from '../services/Services';
import type { Repositories } from '../services/storage/Storage';
import { ignoreRejection } from '../utils/promise';

const RETRY_DELAY_MS = 2000;

export type StoredRecord = { id: string };

/** Writes records and their points in order, and keeps them in memory until a write succeeds. */
export type WriteQueue<Entity extends StoredRecord> = StoreApi<{ isFailing: boolean }> & {
  enqueueWrite(record: Entity, points: readonly TrackPoint[]): void;
  /** Returns the newest version of a record whose write has not yet succeeded. */
  getPendingRecord(recordId: string): Entity | undefined;
  /** Writes everything that is pending, and rejects if that fails. */
  flushWrites(): Promise<void>;
  /** Flushes only if `recordId` is pending, so that a full disk does not block other records. */
  flushRecord(recordId: string): Promise<void>;
  discardRecord(recordId: string): void;
  discardWrites(): void;
};

type WriteQueueOptions<Entity> = {
  saveRecord(repositories: Repositories, record: Entity): Promise<void>;
  /** Called for the first failed write of each recording. */
  onFirstFailure(): void;
};

export function createWriteQueue<Entity extends StoredRecord>(
  { storage, clock }: Services,
  { saveRecord, onFirstFailure }: WriteQueueOptions<Entity>,
): WriteQueue<Entity> {
  type PendingWrite = { record: Entity; points: TrackPoint[] };

  const store = createStore(() => ({ isFailing: false }));
  const pendingWrites = new Map<string, PendingWrite>();
  const failedRecordIds = new Set<string>();
  let lastSavedRecord: Entity | null = null;
  let activeFlush: Promise<void> | null = null;
  let retryDeadlineMs = -Infinity;
  let cancelRetry: (() => void) | undefined;

  async function commitWrite(write: PendingWrite): Promise<void> {
    const { record } = write;
    const pointCount = write.points.length;
    await storage.runTransaction(async (repositories) => {
      if (record !== lastSavedRecord) await saveRecord(repositories, record);
      await repositories.tracks.appendPoints(record.id, write.points.slice(0, pointCount));
    });
    lastSavedRecord = record;
    write.points.splice(0, pointCount);
    if (write.record === record && write.points.length === 0) pendingWrites.delete(record.id);
  }

  function handleFailure(): void {
    const recordIds = [...pendingWrites.keys()];
    if (recordIds.some((recordId) => !failedRecordIds.has(recordId))) onFirstFailure();
    recordIds.forEach((recordId) => failedRecordIds.add(recordId));
    retryDeadlineMs = clock.getMonotonicMs() + RETRY_DELAY_MS;
    cancelRetry = clock.scheduleTimeout(flushInBackground, RETRY_DELAY_MS);
  }

  async function commitPendingWrites(): Promise<void> {
    cancelRetry?.();
    try {
      while (pendingWrites.size > 0) {
        for (const write of pendingWrites.values()) await commitWrite(write);
      }
    } catch (error) {
      handleFailure();
      throw error;
    } finally {
      activeFlush = null;
      store.setState({ isFailing: pendingWrites.size > 0 });
    }
  }

  async function flushWrites(): Promise<void> {
    if (pendingWrites.size > 0) activeFlush ??= commitPendingWrites();
    await activeFlush;
  }

  function flushInBackground(): void {
    // `handleFailure` has already reported a rejection and scheduled the retry.
    void ignoreRejection(flushWrites());
  }

  function discardRecord(recordId: string): void {
    pendingWrites.delete(recordId);
    if (pendingWrites.size === 0) store.setState({ isFailing: false });
  }

  return {
    ...store,
    flushWrites,
    discardRecord,

    enqueueWrite(record, points) {
      const write = pendingWrites.get(record.id) ?? { record, points: [] };
      write.record = record;
      write.points.push(...points);
      pendingWrites.set(record.id, write);
      if (clock.getMonotonicMs() >= retryDeadlineMs) flushInBackground();
    },

    getPendingRecord: (recordId) => pendingWrites.get(recordId)?.record,

    async flushRecord(recordId) {
      if (pendingWrites.has(recordId)) await flushWrites();
    },

    discardWrites: () => [...pendingWrites.keys()].forEach(discardRecord),
  };
}
