import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BackupEntry,
  type BackupHeader,
  type RecordCounts,
} from '../../domain/backup/format';
import { encodePoint } from '../../domain/backup/pointRows';
import { DEFAULT_PROFILE } from '../../domain/profile/types';
import type { TextFileWriter } from '../documents/Documents';
import { iterateRows } from '../storage/iterateRows';
import type { Storage } from '../storage/Storage';
import { countRecords } from './countRecords';
import type { ProgressListener } from './ProgressListener';

/** Keeps a line under 100 kB, well below the maximum that `readLines` accepts. */
const POINTS_PER_ENTRY = 500;

async function* iteratePointEntries(
  storage: Storage,
  recordingId: string,
): AsyncGenerator<BackupEntry, void> {
  const points = await storage.tracks.listPoints(recordingId);
  for (let startIndex = 0; startIndex < points.length; startIndex += POINTS_PER_ENTRY) {
    const rows = points.slice(startIndex, startIndex + POINTS_PER_ENTRY).map(encodePoint);
    yield { type: 'points', recordingId, rows };
  }
}

async function* iterateEntries(storage: Storage): AsyncGenerator<BackupEntry, void> {
  const profile = { ...DEFAULT_PROFILE, ...(await storage.profile.getProfile()) };
  yield { type: 'profile', profile };
  for (const record of await storage.workouts.listWorkouts()) {
    if (!record.builtIn) yield { type: 'workout', record };
  }
  for await (const record of iterateRows(storage.races.listRaceRecords)) {
    yield { type: 'race', record };
    yield* iteratePointEntries(storage, record.id);
  }
  for await (const record of iterateRows(storage.sessions.listSessions)) {
    yield { type: 'session', record };
    yield* iteratePointEntries(storage, record.id);
  }
}

/** Appends a backup to `writer`, without closing it. No recording may be active. */
export async function writeBackup(
  storage: Storage,
  writer: Pick<TextFileWriter, 'appendText'>,
  createdAt: number,
  onProgress?: ProgressListener,
): Promise<RecordCounts> {
  const writeLine = (value: BackupHeader | BackupEntry): Promise<void> =>
    writer.appendText(`${JSON.stringify(value)}\n`);
  const counts = await countRecords(storage);
  const recordingCount = counts.race + counts.session;
  let startedRecordingCount = 0;
  let entryCount = 0;

  await writeLine({ format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt });
  for await (const entry of iterateEntries(storage)) {
    await onProgress?.(startedRecordingCount / (recordingCount + 1));
    await writeLine(entry);
    entryCount += 1;
    if (entry.type === 'race' || entry.type === 'session') startedRecordingCount += 1;
  }
  await writeLine({ type: 'end', entryCount });
  await onProgress?.(1);
  return counts;
}
