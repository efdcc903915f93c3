import { descending, greatest, group, least, sum } from 'd3-array';

import type { StoredProfile } from '../../src/domain/profile/types';
import { getResultMs } from '../../src/domain/race/result';
import type { Race, RaceRecord } from '../../src/domain/race/types';
import type { Report } from '../../src/domain/report/types';
import type { TrackPoint } from '../../src/domain/tracking/types';
import type { Workout, WorkoutSession } from '../../src/domain/workout/types';
import { createSerialQueue } from '../../src/services/serialQueue';
import type {
  PageKey,
  PageQuery,
  RaceQuery,
  Repositories,
  Storage,
} from '../../src/services/storage/Storage';

/** Tables are replaced, never mutated, so a transaction rolls back by restoring a shallow copy. */
const EMPTY_TABLES = {
  profile: null as StoredProfile | null,
  races: [] as RaceRecord[],
  workouts: [] as Workout[],
  sessions: [] as WorkoutSession[],
  tracks: {} as Record<string, TrackPoint[]>,
  reports: [] as Report[],
  exportFiles: {} as Record<string, string>,
};

function compareNewestFirst(left: PageKey, right: PageKey) {
  return right.startedAt - left.startedAt || descending(left.id, right.id);
}

function selectPage<Row extends PageKey>(rows: Row[], { before, limit }: PageQuery = {}) {
  return rows
    .filter((row) => !before || compareNewestFirst(before, row) < 0)
    .sort(compareNewestFirst)
    .slice(0, limit);
}

function findRow<Row extends { id: string }>(rows: Row[], id: string) {
  return rows.find((row) => row.id === id) ?? null;
}

function removeRow<Row extends { id: string }>(rows: Row[], id: string) {
  return rows.filter((row) => row.id !== id);
}

function upsertRow<Row extends { id: string }>(rows: Row[], row: Row) {
  return [...removeRow(rows, row.id), row];
}

function omitAnalysis({ splits, plannedSplits, markTimesMs, ...race }: RaceRecord): Race {
  return race;
}

function findBestRace(newestFirstRaces: RaceRecord[]) {
  return least([...newestFirstRaces].reverse(), getResultMs) ?? null;
}

/** Unlike SQL storage, it does not delay a single operation until an open transaction ends. */
export class InMemoryStorage implements Storage {
  /** While set, the corresponding operations reject with this error. */
  openError: Error | null = null;
  writeError: Error | null = null;

  private tables = EMPTY_TABLES;
  private enqueueTransaction = createSerialQueue();

  profile: Storage['profile'] = {
    getProfile: async () => this.tables.profile,
    saveProfile: async (profile) => this.writeTables({ profile }),
  };

  races: Storage['races'] = {
    saveRace: async (race) => this.writeTables({ races: upsertRow(this.tables.races, race) }),
    updateRace: async (raceId, changes) => {
      const race = findRow(this.tables.races, raceId);
      if (!race) return;
      const { notes = race.notes, officialMs = race.officialMs } = changes;
      this.writeTables({ races: upsertRow(this.tables.races, { ...race, notes, officialMs }) });
    },
    getRace: async (raceId) => findRow(this.tables.races, raceId),
    getBestRace: async ({ distanceM, boatClass }) =>
      findBestRace(this.selectRaces({ distanceM, boatClass, status: 'finished' })),
    listBestRaces: async () => {
      const categories = group(
        this.selectRaces({ status: 'finished' }),
        (race) => race.boatClass + race.distanceM,
      );
      return [...categories.values()]
        .flatMap((races) => findBestRace(races) ?? [])
        .map(omitAnalysis);
    },
    listRaces: async (query) => this.selectRaces(query).map(omitAnalysis),
    listRaceRecords: async (query) => this.selectRaces(query),
    countRaces: async () => this.tables.races.length,
    deleteRace: async (raceId) => this.deleteRecording(raceId),
  };

  workouts: Storage['workouts'] = {
    replaceBuiltInWorkouts: async (workouts) => {
      if (JSON.stringify(workouts) === JSON.stringify(this.selectWorkouts(true))) return;
      this.writeTables({ workouts: [...workouts, ...this.selectWorkouts(false)] });
    },
    saveWorkout: async (workout) => {
      this.assertNotBuiltIn(workout.id);
      this.writeTables({
        workouts: upsertRow(this.tables.workouts, { ...workout, builtIn: false }),
      });
    },
    getWorkout: async (workoutId) => findRow(this.tables.workouts, workoutId),
    listWorkouts: async () => [
      ...this.selectWorkouts(true),
      ...this.selectWorkouts(false).sort(
        (left, right) => right.createdAt - left.createdAt || descending(left.id, right.id),
      ),
    ],
    countCustomWorkouts: async () => this.selectWorkouts(false).length,
    deleteWorkout: async (workoutId) => {
      this.assertNotBuiltIn(workoutId);
      this.writeTables({ workouts: removeRow(this.tables.workouts, workoutId) });
    },
  };

  sessions: Storage['sessions'] = {
    saveSession: async (session) =>
      this.writeTables({ sessions: upsertRow(this.tables.sessions, session) }),
    getSession: async (sessionId) => findRow(this.tables.sessions, sessionId),
    listSessions: async (query) => selectPage(this.tables.sessions, query),
    countSessions: async () => this.tables.sessions.length,
    deleteSession: async (sessionId) => this.deleteRecording(sessionId),
  };

  tracks: Storage['tracks'] = {
    appendPoints: async (recordingId, points) => {
      const track = new Map(this.tables.tracks[recordingId]?.map((point) => [point.t, point]));
      for (const point of points) {
        if (!track.has(point.t)) track.set(point.t, point);
      }
      this.writeTables({ tracks: { ...this.tables.tracks, [recordingId]: [...track.values()] } });
    },
    listPoints: async (recordingId) =>
      [...(this.tables.tracks[recordingId] ?? [])].sort((left, right) => left.t - right.t),
  };

  reports: Storage['reports'] = {
    saveReport: async (report) => {
      const otherReports = this.tables.reports.filter(
        ({ filePath }) => filePath !== report.filePath,
      );
      this.writeTables({ reports: upsertRow(otherReports, report) });
    },
    listReports: async () => this.tables.reports,
  };

  exportFiles: Storage['exportFiles'] = {
    getFilePath: async (mimeType) => this.tables.exportFiles[mimeType] ?? null,
    saveFilePath: async (mimeType, filePath) =>
      this.writeTables({ exportFiles: { ...this.tables.exportFiles, [mimeType]: filePath } }),
  };

  async openDatabase() {
    if (this.openError) throw this.openError;
  }

  runTransaction<Result>(task: (repositories: Repositories) => Promise<Result>) {
    return this.enqueueTransaction(async () => {
      const snapshot = this.tables;
      try {
        return await task(this);
      } catch (error) {
        this.tables = snapshot;
        throw error;
      }
    });
  }

  async recoverInterruptedRecordings() {
    const getLastPoint = (recordingId: string) =>
      greatest(this.tables.tracks[recordingId] ?? [], (point) => point.t) ?? { t: 0, cumDistM: 0 };
    const abortRace = (race: RaceRecord): RaceRecord => ({
      ...race,
      status: 'aborted',
      elapsedMs: Math.max(race.elapsedMs, getLastPoint(race.id).t),
      coveredM: Math.max(race.coveredM, getLastPoint(race.id).cumDistM),
    });
    const abandonSession = (session: WorkoutSession): WorkoutSession => ({
      ...session,
      status: 'abandoned',
      totalMs: Math.max(session.totalMs, getLastPoint(session.id).t),
      totalDistM: Math.max(session.totalDistM, getLastPoint(session.id).cumDistM),
    });
    this.selectRaces({ status: 'armed' }).forEach((race) => this.deleteRecording(race.id));
    this.writeTables({
      races: this.tables.races.map((race) => (race.status === 'running' ? abortRace(race) : race)),
      sessions: this.tables.sessions.map((session) =>
        ['running', 'paused'].includes(session.status) ? abandonSession(session) : session,
      ),
    });
  }

  async getTotalDistanceM(sinceEpochMs: number) {
    const isIncluded = ({ startedAt }: PageKey) => startedAt >= sinceEpochMs;
    return (
      sum(this.tables.races.filter(isIncluded), (race) => race.coveredM) +
      sum(this.tables.sessions.filter(isIncluded), (session) => session.totalDistM)
    );
  }

  async eraseUserData() {
    this.writeTables({ ...EMPTY_TABLES, workouts: this.selectWorkouts(true) });
  }

  private writeTables(changes: Partial<typeof EMPTY_TABLES>) {
    if (this.writeError) throw this.writeError;
    this.tables = { ...this.tables, ...changes };
  }

  private selectRaces(query: RaceQuery = {}) {
    const matchesQuery = (race: Race) =>
      (['distanceM', 'boatClass', 'status'] as const).every(
        (field) => query[field] === undefined || race[field] === query[field],
      );
    return selectPage(this.tables.races.filter(matchesQuery), query);
  }

  private selectWorkouts(builtIn: boolean) {
    return this.tables.workouts.filter((workout) => workout.builtIn === builtIn);
  }

  private assertNotBuiltIn(workoutId: string) {
    if (findRow(this.selectWorkouts(true), workoutId)) {
      throw new Error(`workoutId ${workoutId} is built in and read-only`);
    }
  }

  private deleteRecording(recordingId: string) {
    const { races, sessions, tracks, reports } = this.tables;
    const deletedReports = reports.filter(
      (report) => report.sessionId === recordingId || report.raceIds.includes(recordingId),
    );
    this.writeTables({
      races: removeRow(races, recordingId),
      sessions: removeRow(sessions, recordingId),
      tracks: { ...tracks, [recordingId]: [] },
      reports: reports.filter((report) => !deletedReports.includes(report)),
    });
    return deletedReports;
  }
}
