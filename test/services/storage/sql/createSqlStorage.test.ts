import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { openNodeDatabase } from '../../../../dev/node/openNodeDatabase';
import { DEFAULT_PROFILE } from '../../../../src/domain/profile/types';
import { createSqlStorage } from '../../../../src/services/storage/sql/createSqlStorage';
import type { SqlDatabase } from '../../../../src/services/storage/sql/SqlConnection';
import { countRows } from '../../../../src/services/storage/sql/statements';
import type { Storage } from '../../../../src/services/storage/Storage';
import { createRaceFixture } from '../../../fixtures/races';
import { createReportFixture } from '../../../fixtures/reports';
import { createTrackFixture } from '../../../fixtures/trackPoints';
import { createSessionFixture, createWorkoutFixture } from '../../../fixtures/workouts';
import { openSqlStorage, saveRecords } from '../../../support/storageRecords';

const MARKER_TEXT = 'PRIVATE-MARKER';
/** The fixture's longitude, 20.08, as SQLite stores it: a big-endian IEEE 754 double. */
const LONGITUDE_BYTES = Buffer.from(Float64Array.of(20.08).buffer).swap64();

let directoryPath: string;
let databasePath: string;

beforeEach(() => {
  directoryPath = mkdtempSync(join(tmpdir(), 'splitwater-'));
  databasePath = join(directoryPath, 'test.db');
});

afterEach(() => rmSync(directoryPath, { recursive: true }));

/** Reads the database file, its WAL and its shared-memory file. */
function readDatabaseFiles() {
  return Buffer.concat(
    readdirSync(directoryPath).map((name) => readFileSync(join(directoryPath, name))),
  );
}

function searchDatabaseFiles() {
  const bytes = readDatabaseFiles();
  return { hasText: bytes.includes(MARKER_TEXT), hasPosition: bytes.includes(LONGITUDE_BYTES) };
}

async function populateEveryTable(storage: Storage) {
  await saveRecords(storage, {
    profile: { ...DEFAULT_PROFILE, athleteName: MARKER_TEXT },
    races: [createRaceFixture({ notes: MARKER_TEXT })],
    workouts: [createWorkoutFixture({ name: MARKER_TEXT })],
    sessions: [createSessionFixture({ name: MARKER_TEXT })],
    tracks: { 'race-1': createTrackFixture(25_000) },
  });
  await storage.reports.saveReport(createReportFixture('report-1', { filePath: MARKER_TEXT }));
  await storage.exportFiles.saveFilePath('text/csv', MARKER_TEXT);
}

async function openPopulatedStorage() {
  const database = openNodeDatabase(databasePath);
  const storage = await openSqlStorage(database);
  await populateEveryTable(storage);
  return { database, storage };
}

async function countRowsPerTable(database: SqlDatabase) {
  const tables = await database.getAllAsync<{ name: string }>(
    `SELECT name FROM sqlite_schema WHERE type = 'table'`,
    [],
  );
  return Promise.all(tables.map(({ name }) => countRows(database, name)));
}

describe('openDatabase', () => {
  it('rejects a database of a newer version without changing its file', async () => {
    const database = openNodeDatabase(databasePath);
    await database.execAsync('CREATE TABLE future (id); PRAGMA user_version = 99;');
    const expectedBytes = readDatabaseFiles();

    await expect(openSqlStorage(database)).rejects.toThrow('received 99');

    expect(readDatabaseFiles().equals(expectedBytes)).toBe(true);
  });

  it('connects again after a failed connection', async () => {
    const storage = createSqlStorage(
      jest
        .fn()
        .mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'))
        .mockResolvedValue(openNodeDatabase()),
    );
    await expect(storage.openDatabase()).rejects.toThrow('SQLITE_CANTOPEN');

    await storage.openDatabase();

    expect(await storage.races.countRaces()).toBe(0);
  });
});

describe('eraseUserData', () => {
  it('empties every table', async () => {
    const { database, storage } = await openPopulatedStorage();
    expect(await countRowsPerTable(database)).not.toContain(0);

    await storage.eraseUserData();

    expect(new Set(await countRowsPerTable(database))).toEqual(new Set([0]));
  });

  it('leaves no text or position in the database file or the WAL', async () => {
    const { database, storage } = await openPopulatedStorage();
    await database.execAsync('PRAGMA wal_checkpoint(PASSIVE)');
    expect(searchDatabaseFiles()).toEqual({ hasText: true, hasPosition: true });

    await storage.eraseUserData();

    expect(searchDatabaseFiles()).toEqual({ hasText: false, hasPosition: false });
  });

  it('needs under 300 kB of free space for a database of over 1 MB', async () => {
    const { database, storage } = await openPopulatedStorage();
    const { execAsync } = database;
    await execAsync('PRAGMA wal_checkpoint(TRUNCATE)');
    expect(statSync(databasePath).size).toBeGreaterThan(1e6);
    const walSizesBytes: number[] = [];
    database.execAsync = (sql) => {
      walSizesBytes.push(statSync(`${databasePath}-wal`).size);
      return execAsync(sql);
    };

    await storage.eraseUserData();

    expect(Math.max(...walSizesBytes)).toBeLessThan(300_000);
  });

  it('leaves cascading deletes enabled', async () => {
    const { database, storage } = await openPopulatedStorage();
    await storage.eraseUserData();
    await populateEveryTable(storage);

    await storage.races.deleteRace('race-1');

    expect(await countRows(database, 'track_points')).toBe(0);
  });
});

it('keeps a write that is issued while a failing transaction is open', async () => {
  const storage = await openSqlStorage();
  let concurrentWrite: Promise<void> | undefined;

  const transaction = storage.runTransaction(async ({ races }) => {
    concurrentWrite = storage.profile.saveProfile(DEFAULT_PROFILE);
    await races.saveRace(createRaceFixture());
    throw new Error('Injected failure');
  });

  await expect(transaction).rejects.toThrow('Injected failure');
  await concurrentWrite;
  expect(await storage.profile.getProfile()).toEqual(DEFAULT_PROFILE);
});

it('writes nothing during a launch with unchanged data', async () => {
  const storage = await openSqlStorage(openNodeDatabase(databasePath));
  const builtInWorkouts = [createWorkoutFixture({ builtIn: true })];
  await storage.workouts.replaceBuiltInWorkouts(builtInWorkouts);
  const expectedWalSizeBytes = statSync(`${databasePath}-wal`).size;

  await storage.openDatabase();
  await storage.recoverInterruptedRecordings();
  await storage.workouts.replaceBuiltInWorkouts(builtInWorkouts);

  expect(statSync(`${databasePath}-wal`).size).toBe(expectedWalSizeBytes);
});
