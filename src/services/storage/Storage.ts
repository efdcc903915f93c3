import type { StoredProfile } from '../../domain/profile/types';
import type { Race, RaceCategory, RaceRecord } from '../../domain/race/types';
import type { Report } from '../../domain/report/types';
import type { TrackPoint } from '../../domain/tracking/types';
import type { Workout, WorkoutSession } from '../../domain/workout/types';

export type PageKey = { startedAt: number; id: string };

/** Keyset pagination of a list ordered by `startedAt`, then `id`, descending. */
export type PageQuery = { before?: PageKey; limit?: number };

export type RaceQuery = PageQuery & Partial<RaceCategory & Pick<Race, 'status'>>;

export type RaceChanges = Partial<Pick<Race, 'notes' | 'officialMs'>>;

export interface ProfileRepository {
  getProfile(): Promise<StoredProfile | null>;
  saveProfile(profile: StoredProfile): Promise<void>;
}

export interface RaceRepository {
  /** Inserts or updates the race and its splits. Its track points and reports are kept. */
  saveRace(race: RaceRecord): Promise<void>;
  updateRace(raceId: string, changes: RaceChanges): Promise<void>;
  getRace(raceId: string): Promise<RaceRecord | null>;
  /** Returns the finished race with the lowest result. The earlier race wins a tie. */
  getBestRace(category: RaceCategory): Promise<RaceRecord | null>;
  /** Returns the best race of every category that has a finished race. */
  listBestRaces(): Promise<Race[]>;
  /** Newest first. */
  listRaces(query?: RaceQuery): Promise<Race[]>;
  /** Newest first. */
  listRaceRecords(query?: RaceQuery): Promise<RaceRecord[]>;
  countRaces(): Promise<number>;
  /** Deletes the race with its splits, track points and reports. Returns the deleted reports. */
  deleteRace(raceId: string): Promise<Report[]>;
}

export interface WorkoutRepository {
  /** Makes the built-in workouts equal to `workouts`. Custom workouts are kept. */
  replaceBuiltInWorkouts(workouts: readonly Workout[]): Promise<void>;
  /** Inserts or updates a custom workout. Rejects the id of a built-in workout. */
  saveWorkout(workout: Workout): Promise<void>;
  getWorkout(workoutId: string): Promise<Workout | null>;
  /** Built-in workouts in their seeded order, then custom workouts, newest first. */
  listWorkouts(): Promise<Workout[]>;
  countCustomWorkouts(): Promise<number>;
  /** Deletes a custom workout and keeps its sessions. Rejects the id of a built-in workout. */
  deleteWorkout(workoutId: string): Promise<void>;
}

export interface SessionRepository {
  /** Inserts or updates the session. Its track points and reports are kept. */
  saveSession(session: WorkoutSession): Promise<void>;
  getSession(sessionId: string): Promise<WorkoutSession | null>;
  /** Newest first. */
  listSessions(query?: PageQuery): Promise<WorkoutSession[]>;
  countSessions(): Promise<number>;
  /** Deletes the session with its track points and reports. Returns the deleted reports. */
  deleteSession(sessionId: string): Promise<Report[]>;
}

/** `recordingId` is the id of a saved race or workout session. */
export interface TrackRepository {
  /** Idempotent: a point whose `t` is already stored for the recording is ignored. */
  appendPoints(recordingId: string, points: readonly TrackPoint[]): Promise<void>;
  /** Ordered by `t`. */
  listPoints(recordingId: string): Promise<TrackPoint[]>;
}

export interface ReportRepository {
  /** Inserts the report, replacing any report with the same `filePath`. */
  saveReport(report: Report): Promise<void>;
  listReports(): Promise<Report[]>;
}

/** Stores the path of the latest exported file of each MIME type. */
export interface ExportFileRepository {
  getFilePath(mimeType: string): Promise<string | null>;
  saveFilePath(mimeType: string, filePath: string): Promise<void>;
}

export interface Repositories {
  profile: ProfileRepository;
  races: RaceRepository;
  workouts: WorkoutRepository;
  sessions: SessionRepository;
  tracks: TrackRepository;
  reports: ReportRepository;
  exportFiles: ExportFileRepository;
}

/** Every operation is atomic, and operations run in call order. */
export interface Storage extends Repositories {
  /** Opens and migrates the database. May be called again after a failure; never resets data. */
  openDatabase(): Promise<void>;
  /** Commits all writes of `task` or none. `task` must use only the repositories passed to it. */
  runTransaction<Result>(task: (repositories: Repositories) => Promise<Result>): Promise<Result>;
  /**
   * Closes the recordings of a killed process: `armed` races are deleted, `running` races become
   * `aborted`, and open sessions become `abandoned`. Totals extend to the last track point.
   */
  recoverInterruptedRecordings(): Promise<void>;
  /** Sums the distance of the races and sessions with `startedAt >= sinceEpochMs`. */
  getTotalDistanceM(sinceEpochMs: number): Promise<number>;
  /** Deletes everything except the built-in workouts, including the contents of the WAL. */
  eraseUserData(): Promise<void>;
}
