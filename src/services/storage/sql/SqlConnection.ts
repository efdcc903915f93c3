import { createSerialQueue } from '../../serialQueue';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the repositories use. */
export interface SqlDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

type SqlTask<Result> = (database: SqlDatabase) => Promise<Result>;

/** Gives a task exclusive use of the database. */
export interface SqlConnection {
  runQuery<Result>(task: SqlTask<Result>): Promise<Result>;
  runTransaction<Result>(task: SqlTask<Result>): Promise<Result>;
}

/**
 * Runs tasks one at a time. expo-sqlite includes every concurrent statement in an open
 * transaction, and a second transaction rolls back the first.
 */
export function createSerializedConnection(getDatabase: () => Promise<SqlDatabase>): SqlConnection {
  const enqueueTask = createSerialQueue();

  function runQuery<Result>(task: SqlTask<Result>): Promise<Result> {
    return enqueueTask(() => getDatabase().then(task));
  }

  function runTransaction<Result>(task: SqlTask<Result>): Promise<Result> {
    return runQuery(async (database) => {
      let result!: Result;
      await database.withTransactionAsync(async () => {
        result = await task(database);
      });
      return result;
    });
  }

  return { runQuery, runTransaction };
}

/** Runs tasks inside the transaction that is already open on `database`. */
export function createTransactionConnection(database: SqlDatabase): SqlConnection {
  return { runQuery: (task) => task(database), runTransaction: (task) => task(database) };
}
