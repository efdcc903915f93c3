import type { Workout } from '../../../domain/workout/types';
import type { WorkoutRepository } from '../Storage';
import type { SqlConnection, SqlDatabase } from './SqlConnection';
import { countRows, insertNewRows, upsertRow } from './statements';

type WorkoutRow = Omit<Workout, 'builtIn' | 'steps'> & {
  builtIn: number;
  steps: string;
  /** Index in the bundled list; null for a custom workout. */
  seedIndex: number | null;
};

const WORKOUT_COLUMNS = [
  'id',
  'builtIn',
  'name',
  'focus',
  'description',
  'steps',
  'createdAt',
  'seedIndex',
] as const;

function createWorkoutRow(workout: Workout, seedIndex: number | null): WorkoutRow {
  const builtIn = Number(seedIndex !== null);
  return { ...workout, builtIn, steps: JSON.stringify(workout.steps), seedIndex };
}

function parseWorkoutRow({ seedIndex, ...row }: WorkoutRow): Workout {
  return { ...row, builtIn: row.builtIn === 1, steps: JSON.parse(row.steps) };
}

function areRowListsEqual(leftRows: WorkoutRow[], rightRows: WorkoutRow[]): boolean {
  return (
    leftRows.length === rightRows.length &&
    leftRows.every((row, index) =>
      WORKOUT_COLUMNS.every((column) => row[column] === rightRows[index]?.[column]),
    )
  );
}

async function assertNotBuiltIn(database: SqlDatabase, workoutId: string): Promise<void> {
  const rows = await database.getAllAsync('SELECT id FROM workouts WHERE id = ? AND builtIn', [
    workoutId,
  ]);
  if (rows.length > 0) throw new Error(`workoutId ${workoutId} is built in and read-only`);
}

export function createWorkoutRepository({
  runQuery,
  runTransaction,
}: SqlConnection): WorkoutRepository {
  return {
    replaceBuiltInWorkouts: (workouts) =>
      runTransaction(async (database) => {
        const rows = workouts.map(createWorkoutRow);
        const storedRows = await database.getAllAsync<WorkoutRow>(
          'SELECT * FROM workouts WHERE builtIn ORDER BY seedIndex',
          [],
        );
        // A launch with unchanged content writes nothing, so it also succeeds on a full disk.
        if (areRowListsEqual(rows, storedRows)) return;
        await database.runAsync('DELETE FROM workouts WHERE builtIn', []);
        await insertNewRows(database, 'workouts', WORKOUT_COLUMNS, rows);
      }),

    saveWorkout: (workout) =>
      runQuery(async (database) => {
        await assertNotBuiltIn(database, workout.id);
        await upsertRow(database, 'workouts', WORKOUT_COLUMNS, createWorkoutRow(workout, null));
      }),

    getWorkout: (workoutId) =>
      runQuery(async (database) => {
        const [row] = await database.getAllAsync<WorkoutRow>(
          'SELECT * FROM workouts WHERE id = ?',
          [workoutId],
        );
        return row ? parseWorkoutRow(row) : null;
      }),

    listWorkouts: () =>
      runQuery(async (database) => {
        const rows = await database.getAllAsync<WorkoutRow>(
          'SELECT * FROM workouts ORDER BY seedIndex NULLS LAST, createdAt DESC, id DESC',
          [],
        );
        return rows.map(parseWorkoutRow);
      }),

    countCustomWorkouts: () =>
      runQuery((database) => countRows(database, 'workouts', 'NOT builtIn')),

    deleteWorkout: (workoutId) =>
      runQuery(async (database) => {
        await assertNotBuiltIn(database, workoutId);
        await database.runAsync('DELETE FROM workouts WHERE id = ?', [workoutId]);
      }),
  };
}
