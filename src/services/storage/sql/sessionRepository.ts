import type { WorkoutSession } from '../../../domain/workout/types';
import type { SessionRepository } from '../Storage';
import { deleteReports } from './reportRepository';
import type { SqlConnection } from './SqlConnection';
import { countRows, selectPage, upsertRow } from './statements';
import { deleteTrack } from './trackRepository';

type SessionRow = Omit<WorkoutSession, 'steps' | 'stepResults'> & {
  steps: string;
  stepResults: string;
};

const SESSION_COLUMNS = [
  'id',
  'workoutId',
  'name',
  'focus',
  'boatClass',
  'startedAt',
  'status',
  'totalMs',
  'totalDistM',
  'steps',
  'stepResults',
] as const;

function parseSessionRow(row: SessionRow): WorkoutSession {
  return { ...row, steps: JSON.parse(row.steps), stepResults: JSON.parse(row.stepResults) };
}

export function createSessionRepository({
  runQuery,
  runTransaction,
}: SqlConnection): SessionRepository {
  return {
    saveSession: (session) =>
      runQuery((database) =>
        upsertRow(database, 'sessions', SESSION_COLUMNS, {
          ...session,
          steps: JSON.stringify(session.steps),
          stepResults: JSON.stringify(session.stepResults),
        }),
      ),

    getSession: (sessionId) =>
      runQuery(async (database) => {
        const [row] = await database.getAllAsync<SessionRow>(
          'SELECT * FROM sessions WHERE id = ?',
          [sessionId],
        );
        return row ? parseSessionRow(row) : null;
      }),

    listSessions: (query = {}) =>
      runQuery(async (database) => {
        const rows = await selectPage<SessionRow>(database, 'SELECT * FROM sessions', query);
        return rows.map(parseSessionRow);
      }),

    countSessions: () => runQuery((database) => countRows(database, 'sessions')),

    deleteSession: (sessionId) =>
      runTransaction(async (database) => {
        await database.runAsync('DELETE FROM sessions WHERE id = ?', [sessionId]);
        await deleteTrack(database, sessionId);
        return deleteReports(database, sessionId);
      }),
  };
}
