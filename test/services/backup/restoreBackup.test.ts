import { range } from 'd3-array';

import { openNodeDatabase } from '../../../dev/node/openNodeDatabase';
import { saveSampleSeason } from '../../../dev/simulator/sampleSeason';
import { DEFAULT_PROFILE } from '../../../src/domain/profile/types';
import { inspectBackup, restoreBackup } from '../../../src/services/backup/restoreBackup';
import { createPickedFile } from '../../fakes/FakeDocuments';
import { createAbortedRaceFixture, createRaceFixture } from '../../fixtures/races';
import { createTrackFixture } from '../../fixtures/trackPoints';
import { createSessionFixture, createWorkoutFixture } from '../../fixtures/workouts';
import {
  BACKUP_CREATED_AT,
  createBackupText,
  EMPTY_RECORDS,
  openSqlStorage,
  readRecords,
  saveRecords,
  type StorageRecords,
} from '../../support/storageRecords';

const RACE_A = createRaceFixture({ id: 'a', startedAt: 2000 });
const RACE_B = createAbortedRaceFixture({ id: 'b', startedAt: 1000 });
const RECORDS: StorageRecords = {
  profile: { ...DEFAULT_PROFILE, athleteName: 'Zsófia', lastBackupAt: BACKUP_CREATED_AT },
  races: [RACE_A, RACE_B],
  workouts: [createWorkoutFixture()],
  sessions: [createSessionFixture()],
  tracks: { a: createTrackFixture(251), 'session-1': createTrackFixture(600) },
};

async function arrangeRestore(
  storedRecords: Partial<StorageRecords> = {},
  backupRecords: Partial<StorageRecords> = RECORDS,
) {
  const database = openNodeDatabase();
  const storage = await openSqlStorage(database);
  await saveRecords(storage, storedRecords);
  return { database, storage, file: createPickedFile(await createBackupText(backupRecords)) };
}

describe('inspectBackup', () => {
  it('counts all records and those that are not stored', async () => {
    const { storage, file } = await arrangeRestore({ races: [RACE_A] });

    expect(await inspectBackup(storage, file)).toEqual({
      createdAt: BACKUP_CREATED_AT,
      totalCounts: { race: 2, session: 1, workout: 1 },
      newCounts: { race: 1, session: 1, workout: 1 },
      isProfileApplied: false,
    });
  });

  it('writes nothing', async () => {
    const { storage, file } = await arrangeRestore();

    await inspectBackup(storage, file);

    expect(await readRecords(storage)).toEqual(EMPTY_RECORDS);
  });
});

describe('merging', () => {
  it('restores identical records into an empty storage', async () => {
    const { storage, file } = await arrangeRestore();

    await restoreBackup(storage, file);

    expect(await readRecords(storage)).toEqual(RECORDS);
  });

  it('restores a season produced by the recording rules', async () => {
    const sourceStorage = await openSqlStorage();
    await saveSampleSeason(sourceStorage, Date.now());
    const season = { ...(await readRecords(sourceStorage)), profile: RECORDS.profile };
    const { storage, file } = await arrangeRestore({}, season);

    await restoreBackup(storage, file);

    expect(await readRecords(storage)).toEqual(season);
  });

  it('restores more races than one page holds, with equal startedAt', async () => {
    const races = range(120).map((index) => createRaceFixture({ id: `race-${index}` }));
    const { storage, file } = await arrangeRestore({}, { races });

    await restoreBackup(storage, file);

    expect(await storage.races.countRaces()).toBe(120);
  });

  it('leaves races A and B once each when the backup holds only A', async () => {
    const { storage, file } = await arrangeRestore(
      { races: [RACE_A, RACE_B] },
      { races: [RACE_A] },
    );

    await restoreBackup(storage, file);

    expect(await storage.races.listRaceRecords()).toEqual([RACE_A, RACE_B]);
  });

  it('overwrites no stored record, track or setting', async () => {
    const editedRecords: StorageRecords = {
      profile: { ...DEFAULT_PROFILE, athleteName: 'Edited' },
      races: [{ ...RACE_A, notes: 'Edited' }, RACE_B],
      workouts: [createWorkoutFixture({ name: 'Edited' })],
      sessions: [createSessionFixture({ name: 'Edited' })],
      tracks: { a: createTrackFixture(1) },
    };
    const { storage, file } = await arrangeRestore(editedRecords);

    await restoreBackup(storage, file);

    expect(await readRecords(storage)).toEqual(editedRecords);
  });

  it('skips a custom workout whose id belongs to a built-in workout', async () => {
    const { storage, file } = await arrangeRestore();
    const builtInWorkout = createWorkoutFixture({ builtIn: true, name: 'Guided' });
    await storage.workouts.replaceBuiltInWorkouts([builtInWorkout]);

    await restoreBackup(storage, file);

    expect(await storage.workouts.listWorkouts()).toEqual([builtInWorkout]);
  });

  it('adds no points to a stored race whose id matches a session in the backup', async () => {
    const { storage, file } = await arrangeRestore({
      races: [createRaceFixture({ id: 'session-1' })],
    });

    await restoreBackup(storage, file);

    expect(await storage.tracks.listPoints('session-1')).toEqual([]);
  });

  it('executes no write in a second restore', async () => {
    const { database, storage, file } = await arrangeRestore();
    await restoreBackup(storage, file);
    const writeSpy = jest.spyOn(database, 'runAsync');

    await restoreBackup(storage, file);

    expect(writeSpy).not.toHaveBeenCalled();
  });

  it('sets lastBackupAt to the time of the restored backup', async () => {
    const { storage, file } = await arrangeRestore({}, { profile: DEFAULT_PROFILE });

    await restoreBackup(storage, file);

    expect(await storage.profile.getProfile()).toMatchObject({ lastBackupAt: BACKUP_CREATED_AT });
  });
});

describe.each([
  { name: 'an empty database', storedRecords: { ...EMPTY_RECORDS, profile: DEFAULT_PROFILE } },
  { name: 'a database with a race', storedRecords: { ...EMPTY_RECORDS, races: [RACE_B] } },
])('rollback of $name', ({ storedRecords }) => {
  async function countRestoreWrites() {
    const { database, storage, file } = await arrangeRestore(storedRecords);
    const writeSpy = jest.spyOn(database, 'runAsync');
    await restoreBackup(storage, file);
    return writeSpy.mock.calls.length;
  }

  it('changes nothing when any one write fails', async () => {
    const writeCount = await countRestoreWrites();
    expect(writeCount).toBeGreaterThan(10);
    const { database, storage, file } = await arrangeRestore(storedRecords);
    const { runAsync } = database;

    for (const failingWriteIndex of range(writeCount)) {
      let writeIndex = 0;
      database.runAsync = (sql, parameters) =>
        writeIndex++ === failingWriteIndex
          ? Promise.reject(new Error('SQLITE_IOERR'))
          : runAsync(sql, parameters);

      await expect(restoreBackup(storage, file)).rejects.toThrow('SQLITE_IOERR');
      expect(await readRecords(storage)).toEqual(storedRecords);
    }
  });

  it.each([
    {
      failure: 'the database is full',
      sql: 'PRAGMA max_page_count = 1',
      expectedError: 'database or disk is full',
    },
    {
      failure: 'the commit fails',
      sql: `CREATE TABLE orphans (raceId REFERENCES races DEFERRABLE INITIALLY DEFERRED);
        CREATE TRIGGER add_orphan AFTER INSERT ON sessions BEGIN INSERT INTO orphans VALUES ('missing'); END;`,
      expectedError: 'FOREIGN KEY constraint failed',
    },
  ])('changes nothing when $failure', async ({ sql, expectedError }) => {
    const { database, storage, file } = await arrangeRestore(storedRecords);
    await database.execAsync(sql);

    await expect(restoreBackup(storage, file)).rejects.toThrow(expectedError);

    expect(await readRecords(storage)).toEqual(storedRecords);
  });

  it('changes nothing when onProgress throws after the last write', async () => {
    const { storage, file } = await arrangeRestore(storedRecords);

    const restore = restoreBackup(storage, file, (fraction) => {
      if (fraction === 1) throw new Error('Cancelled');
    });

    await expect(restore).rejects.toThrow('Cancelled');
    expect(await readRecords(storage)).toEqual(storedRecords);
  });
});
