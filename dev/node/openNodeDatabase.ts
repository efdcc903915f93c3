import Database from 'better-sqlite3';

import type { SqlDatabase, SqlValue } from '../../src/services/storage/sql/SqlConnection';

/** Jest does not recognize errors created by a native module as instances of `Error`. */
async function runWithPlainErrors<Result>(operation: () => Result): Promise<Result> {
  try {
    return operation();
  } catch (error) {
    throw new Error(String(error));
  }
}

/** Adapts better-sqlite3 to `SqlDatabase`, for tests and benchmarks on real SQLite. */
export function openNodeDatabase(filePath = ':memory:'): SqlDatabase {
  const database = new Database(filePath);
  return {
    async execAsync(sql) {
      await runWithPlainErrors(() => database.exec(sql));
    },
    runAsync: (sql, parameters) => runWithPlainErrors(() => database.prepare(sql).run(parameters)),
    getAllAsync: <Row>(sql: string, parameters: SqlValue[]) =>
      runWithPlainErrors(() => database.prepare<[SqlValue[]], Row>(sql).all(parameters)),
    async withTransactionAsync(task) {
      database.exec('BEGIN');
      try {
        await task();
        await runWithPlainErrors(() => database.exec('COMMIT'));
      } catch (error) {
        if (database.inTransaction) database.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
