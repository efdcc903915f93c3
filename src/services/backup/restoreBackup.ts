import {
  createRecordCounts,
  type RecordCounts,
  type RecordEntry,
} from '../../domain/backup/format';
import { decodePoint } from '../../domain/backup/pointRows';
import type { PickedFile } from '../documents/Documents';
import type { Repositories, Storage } from '../storage/Storage';
import { countRecords } from './countRecords';
import type { ProgressListener } from './ProgressListener';
import { readBackup, type DataEntry } from './readBackup';

export type BackupSummary = {
  /** Epoch milliseconds. */
  createdAt: number;
  totalCounts: RecordCounts;
  /** Counts the records whose id was not in the storage. */
  newCounts: RecordCounts;
  /** The backup's profile applies only to a storage without races, sessions or custom workouts. */
  isProfileApplied: boolean;
};

function hasRecords(counts: RecordCounts): boolean {
  return Object.values(counts).some((count) => count > 0);
}

async function isRecordStored(
  { races, sessions, workouts }: Repositories,
  { type, record }: RecordEntry,
): Promise<boolean> {
  if (type === 'workout') return (await workouts.getWorkout(record.id)) !== null;
  // Races and sessions share the id space of tracks.
  return ((await races.getRace(record.id)) ?? (await sessions.getSession(record.id))) !== null;
}

function saveEntry(repositories: Repositories, entry: DataEntry): Promise<void> {
  switch (entry.type) {
    case 'profile':
      return repositories.profile.saveProfile(entry.profile);
    case 'race':
      return repositories.races.saveRace(entry.record);
    case 'session':
      return repositories.sessions.saveSession(entry.record);
    case 'workout':
      return repositories.workouts.saveWorkout(entry.record);
    case 'points':
      return repositories.tracks.appendPoints(entry.recordingId, entry.rows.map(decodePoint));
  }
}

type ScanListeners = {
  onProgress?: ProgressListener;
  /** Receives each entry that a restore must save. */
  onNewEntry?: (entry: DataEntry) => Promise<void>;
};

async function scanBackup(
  repositories: Repositories,
  file: PickedFile,
  { onProgress, onNewEntry }: ScanListeners,
): Promise<BackupSummary> {
  const { header, entries } = await readBackup(file, onProgress);
  const { createdAt } = header;
  const isStorageEmpty = !hasRecords(await countRecords(repositories));
  const totalCounts = createRecordCounts();
  const newCounts = createRecordCounts();
  let isProfileApplied = false;
  let isRecordNew = false;

  for await (const entry of entries) {
    if (entry.type === 'profile') {
      isProfileApplied = isStorageEmpty;
      const profile = { ...entry.profile, lastBackupAt: createdAt };
      if (isProfileApplied) await onNewEntry?.({ type: 'profile', profile });
      continue;
    }
    if (entry.type !== 'points') {
      isRecordNew = !(await isRecordStored(repositories, entry));
      totalCounts[entry.type] += 1;
      if (isRecordNew) newCounts[entry.type] += 1;
    }
    if (isRecordNew) await onNewEntry?.(entry);
  }
  await onProgress?.(1);
  return { createdAt, totalCounts, newCounts, isProfileApplied };
}

/** Validates all of `file` and returns what `restoreBackup` would do. Writes nothing. */
export function inspectBackup(
  storage: Storage,
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<BackupSummary> {
  return scanBackup(storage, file, { onProgress });
}

/** Adds the records whose id is not yet stored, in one transaction. */
export function restoreBackup(
  storage: Storage,
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<BackupSummary> {
  return storage.runTransaction((repositories) =>
    scanBackup(repositories, file, {
      onProgress,
      onNewEntry: (entry) => saveEntry(repositories, entry),
    }),
  );
}

export function hasChanges({ newCounts, isProfileApplied }: BackupSummary): boolean {
  return isProfileApplied || hasRecords(newCounts);
}
