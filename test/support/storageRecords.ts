import { openNodeDatabase } from '../../dev/node/openNodeDatabase';
import type { StoredProfile } from '../../src/domain/profile/types';
import type { RaceRecord } from '../../src/domain/race/types';
import type { TrackPoint } from '../../src/domain/tracking/types';
import type { Workout, WorkoutSession } from '../../src/domain/workout/types';
import { writeBackup } from '../../src/services/backup/writeBackup';
import { createSqlStorage } from '../../src/services/storage/sql/createSqlStorage';
import type { Storage } from '../../src/services/storage/Storage';
import { InMemoryStorage } from '../fakes/InMemoryStorage';

export type StorageRecords = {
  profile: StoredProfile | null;
  races: RaceRecord[];
  workouts: Workout[];
  sessions: WorkoutSession[];
  /** Keyed by recording id. Recordings without points are omitted. */
  tracks: Record<string, TrackPoint[]>;
};

export const EMPTY_RECORDS: StorageRecords = {
  profile: null,
  races: [],
  workouts: [],
  sessions: [],
  tracks: {},
};

export const BACKUP_CREATED_AT = new Date(2027, 0, 3, 18, 30).getTime();

export async function openSqlStorage(database = openNodeDatabase()) {
  const storage = createSqlStorage(async () => database);
  await storage.openDatabase();
  return storage;
}

export async function saveRecords(storage: Storage, records: Partial<StorageRecords>) {
  const { profile, races, workouts, sessions, tracks } = { ...EMPTY_RECORDS, ...records };
  if (profile) await storage.profile.saveProfile(profile);
  for (const race of races) await storage.races.saveRace(race);
  for (const workout of workouts) await storage.workouts.saveWorkout(workout);
  for (const session of sessions) await storage.sessions.saveSession(session);
  for (const [id, points] of Object.entries(tracks)) await storage.tracks.appendPoints(id, points);
}

/** Reads everything that a backup contains. */
export async function readRecords(storage: Storage): Promise<StorageRecords> {
  const races = await storage.races.listRaceRecords();
  const sessions = await storage.sessions.listSessions();
  const tracks: StorageRecords['tracks'] = {};
  for (const { id } of [...races, ...sessions]) {
    const points = await storage.tracks.listPoints(id);
    if (points.length > 0) tracks[id] = points;
  }
  const workouts = (await storage.workouts.listWorkouts()).filter((workout) => !workout.builtIn);
  return { profile: await storage.profile.getProfile(), races, workouts, sessions, tracks };
}

export async function writeBackupText(storage: Storage) {
  const chunks: string[] = [];
  await writeBackup(
    storage,
    { appendText: async (text) => void chunks.push(text) },
    BACKUP_CREATED_AT,
  );
  return chunks.join('');
}

export async function createBackupText(records: Partial<StorageRecords>) {
  const storage = new InMemoryStorage();
  await saveRecords(storage, records);
  return writeBackupText(storage);
}

/** Runs `defineTests` once for each implementation of `Storage`. */
export function describeStorageContract(
  defineTests: (createStorage: (records?: Partial<StorageRecords>) => Promise<Storage>) => void,
) {
  describe.each([
    { name: 'InMemoryStorage', openStorage: async () => new InMemoryStorage() },
    { name: 'SQL storage', openStorage: () => openSqlStorage() },
  ])('$name', ({ openStorage }) => {
    defineTests(async (records = {}) => {
      const storage = await openStorage();
      await saveRecords(storage, records);
      return storage;
    });
  });
}
