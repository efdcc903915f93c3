import type { Repositories, Storage } from '../Storage';
import { createExportFileRepository } from './exportFileRepository';
import { migrateDatabase } from './migrations';
import { createProfileRepository } from './profileRepository';
import { createRaceRepository } from './raceRepository';
import { createReportRepository } from './reportRepository';
import { createSessionRepository } from './sessionRepository';
import {
  createSerializedConnection,
  createTransactionConnection,
  type SqlConnection,
  type SqlDatabase,
} from './SqlConnection';
import { createTrackRepository } from './trackRepository';
import { createWorkoutRepository } from './workoutRepository';

// Without a limit, the WAL keeps the size of its largest transaction, such as a restore.
const WAL_SIZE_LIMIT_BYTES = 4 * 1024 * 1024;

// These pragmas are off by default and have no effect inside a transaction.
const CONFIGURE_CONNECTION = `
  PRAGMA journal_mode = WAL;
  PRAGMA journal_size_limit = ${WAL_SIZE_LIMIT_BYTES};
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;`;

/** Builds an expression for a column of the last track point of the current row of `table`. */
function buildLastPointQuery(table: string, column: string): string {
  return `COALESCE((
    SELECT ${column} FROM track_points
    WHERE trackId = (SELECT tracks.id FROM tracks WHERE recordingId = ${table}.id)
    ORDER BY t DESC LIMIT 1
  ), 0)`;
}

const RECOVER_RECORDINGS = `
  DELETE FROM tracks WHERE recordingId IN (SELECT id FROM races WHERE status = 'armed');
  DELETE FROM races WHERE status = 'armed';
  UPDATE races SET
    status = 'aborted',
    elapsedMs = MAX(elapsedMs, ${buildLastPointQuery('races', 't')}),
    coveredM = MAX(coveredM, ${buildLastPointQuery('races', 'cumDistM')})
  WHERE status = 'running';
  UPDATE sessions SET
    status = 'abandoned',
    totalMs = MAX(totalMs, ${buildLastPointQuery('sessions', 't')}),
    totalDistM = MAX(totalDistM, ${buildLastPointQuery('sessions', 'cumDistM')})
  WHERE status IN ('running', 'paused');`;

const SELECT_TOTAL_DISTANCE = `
  SELECT (SELECT TOTAL(coveredM) FROM races WHERE startedAt >= ?)
    + (SELECT TOTAL(totalDistM) FROM sessions WHERE startedAt >= ?) AS distanceM`;

// Cascading and overwriting would copy the whole database into the WAL, and fail on a full disk.
const CONFIGURE_BULK_DELETE = `
  PRAGMA foreign_keys = OFF;
  PRAGMA secure_delete = OFF;`;

const DELETE_USER_DATA = `
  DELETE FROM profile;
  DELETE FROM splits;
  DELETE FROM races;
  DELETE FROM sessions;
  DELETE FROM track_points;
  DELETE FROM tracks;
  DELETE FROM reports;
  DELETE FROM export_files;
  DELETE FROM workouts WHERE NOT builtIn;`;

async function eraseUserData(database: SqlDatabase): Promise<void> {
  try {
    await database.execAsync(CONFIGURE_BULK_DELETE);
    await database.withTransactionAsync(() => database.execAsync(DELETE_USER_DATA));
  } finally {
    await database.execAsync(CONFIGURE_CONNECTION);
  }
  // Deleted rows remain readable until the file is rebuilt and the WAL is truncated.
  await database.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');
}

function createRepositories(connection: SqlConnection): Repositories {
  return {
    profile: createProfileRepository(connection),
    races: createRaceRepository(connection),
    workouts: createWorkoutRepository(connection),
    sessions: createSessionRepository(connection),
    tracks: createTrackRepository(connection),
    reports: createReportRepository(connection),
    exportFiles: createExportFileRepository(connection),
  };
}

export function createSqlStorage(connectDatabase: () => Promise<SqlDatabase>): Storage {
  let connectedDatabase: SqlDatabase | null = null;
  const connection = createSerializedConnection(async () => {
    connectedDatabase ??= await connectDatabase();
    return connectedDatabase;
  });

  return {
    ...createRepositories(connection),

    openDatabase: () =>
      connection.runQuery(async (database) => {
        // Migrating first leaves a newer database untouched, and lets a migration rebuild a table
        // without cascading deletes.
        await migrateDatabase(database);
        await database.execAsync(CONFIGURE_CONNECTION);
      }),

    runTransaction: (task) =>
      connection.runTransaction((database) =>
        task(createRepositories(createTransactionConnection(database))),
      ),

    recoverInterruptedRecordings: () =>
      connection.runTransaction((database) => database.execAsync(RECOVER_RECORDINGS)),

    getTotalDistanceM: (sinceEpochMs) =>
      connection.runQuery(async (database) => {
        const [row] = await database.getAllAsync<{ distanceM: number }>(SELECT_TOTAL_DISTANCE, [
          sinceEpochMs,
          sinceEpochMs,
        ]);
        return row?.distanceM ?? 0;
      }),

    eraseUserData: () => connection.runQuery(eraseUserData),
  };
}
