import type { SqlDatabase } from './SqlConnection';

const CREATE_INITIAL_SCHEMA = `
  CREATE TABLE profile (id TEXT PRIMARY KEY, settings TEXT NOT NULL);

  CREATE TABLE races (
    id TEXT PRIMARY KEY,
    distanceM INTEGER NOT NULL,
    boatClass TEXT NOT NULL,
    targetMs INTEGER,
    startedAt INTEGER NOT NULL,
    status TEXT NOT NULL,
    finishedMs INTEGER,
    officialMs INTEGER,
    elapsedMs INTEGER NOT NULL,
    coveredM REAL NOT NULL,
    pacingPattern TEXT,
    notes TEXT NOT NULL,
    avgAccuracyM REAL NOT NULL,
    plannedSplits TEXT NOT NULL,
    markTimesMs TEXT NOT NULL
  );
  CREATE INDEX races_by_date ON races (startedAt, id);
  CREATE INDEX races_by_distance ON races (distanceM, startedAt, id);
  CREATE INDEX races_by_category ON races (status, distanceM, boatClass, startedAt, id);
  CREATE INDEX races_by_result
    ON races (status, distanceM, boatClass, COALESCE(officialMs, finishedMs), startedAt);

  CREATE TABLE splits (
    raceId TEXT NOT NULL REFERENCES races ON DELETE CASCADE,
    "index" INTEGER NOT NULL,
    atM INTEGER NOT NULL,
    cumMs INTEGER NOT NULL,
    splitMs INTEGER NOT NULL,
    PRIMARY KEY (raceId, "index")
  ) WITHOUT ROWID;

  CREATE TABLE workouts (
    id TEXT PRIMARY KEY,
    builtIn INTEGER NOT NULL,
    name TEXT NOT NULL,
    focus TEXT NOT NULL,
    description TEXT NOT NULL,
    steps TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    seedIndex INTEGER
  );

  CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    workoutId TEXT NOT NULL,
    name TEXT NOT NULL,
    focus TEXT NOT NULL,
    boatClass TEXT NOT NULL,
    startedAt INTEGER NOT NULL,
    status TEXT NOT NULL,
    totalMs INTEGER NOT NULL,
    totalDistM REAL NOT NULL,
    steps TEXT NOT NULL,
    stepResults TEXT NOT NULL
  );
  CREATE INDEX sessions_by_date ON sessions (startedAt, id);
  CREATE INDEX sessions_by_status ON sessions (status);

  -- An integer key keeps the 36-character recordingId out of every track point.
  CREATE TABLE tracks (id INTEGER PRIMARY KEY, recordingId TEXT NOT NULL UNIQUE);

  CREATE TABLE track_points (
    trackId INTEGER NOT NULL REFERENCES tracks ON DELETE CASCADE,
    t INTEGER NOT NULL,
    pausedMs INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    accuracyM REAL NOT NULL,
    speedMps REAL NOT NULL,
    cumDistM REAL NOT NULL,
    PRIMARY KEY (trackId, t)
  ) WITHOUT ROWID;

  CREATE TABLE reports (
    id TEXT PRIMARY KEY,
    raceIds TEXT NOT NULL,
    sessionId TEXT,
    createdAt INTEGER NOT NULL,
    filePath TEXT NOT NULL UNIQUE
  );

  CREATE TABLE export_files (mimeType TEXT PRIMARY KEY, filePath TEXT NOT NULL);
`;

/** Entry N upgrades schema version N to N + 1. Released entries must not change. */
export const MIGRATIONS: readonly string[] = [CREATE_INITIAL_SCHEMA];

/** Applies each pending migration in its own transaction. */
export async function migrateDatabase(
  database: SqlDatabase,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > migrations.length) {
    throw new RangeError(
      `user_version must be at most ${migrations.length}, received ${schemaVersion}`,
    );
  }
  for (const [offset, migration] of migrations.slice(schemaVersion).entries()) {
    await database.withTransactionAsync(async () => {
      await database.execAsync(migration);
      await database.execAsync(`PRAGMA user_version = ${schemaVersion + offset + 1}`);
    });
  }
}
