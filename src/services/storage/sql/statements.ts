import type { PageQuery } from '../Storage';
import type { SqlDatabase, SqlValue } from './SqlConnection';

type SqlRow<Column extends string> = Record<Column, SqlValue>;

const ROWS_PER_INSERT = 200;
const NO_LIMIT = -1;

function buildInsert(table: string, columns: readonly string[], rowCount: number): string {
  const columnList = columns.map((column) => `"${column}"`).join();
  const placeholders = `(${columns.map(() => '?').join()})`;
  return `INSERT INTO ${table} (${columnList}) VALUES ${Array(rowCount).fill(placeholders).join()}`;
}

/** Inserts `rows`, skipping those whose key already exists. */
export async function insertNewRows<Column extends string>(
  database: SqlDatabase,
  table: string,
  columns: readonly Column[],
  rows: readonly SqlRow<NoInfer<Column>>[],
): Promise<void> {
  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_INSERT) {
    const batch = rows.slice(startIndex, startIndex + ROWS_PER_INSERT);
    const parameters: SqlValue[] = [];
    for (const row of batch) {
      for (const column of columns) parameters.push(row[column]);
    }
    await database.runAsync(
      `${buildInsert(table, columns, batch.length)} ON CONFLICT DO NOTHING`,
      parameters,
    );
  }
}

/** Inserts `row`, or updates the row with its `id`. Unlike REPLACE, it keeps dependent rows. */
export async function upsertRow<Column extends string>(
  database: SqlDatabase,
  table: string,
  columns: readonly Column[],
  row: SqlRow<NoInfer<Column>>,
): Promise<void> {
  const assignments = columns.map((column) => `${column} = excluded.${column}`).join();
  await database.runAsync(
    `${buildInsert(table, columns, 1)} ON CONFLICT (id) DO UPDATE SET ${assignments}`,
    columns.map((column) => row[column]),
  );
}

export async function countRows(
  database: SqlDatabase,
  table: string,
  condition = 'TRUE',
): Promise<number> {
  const [row] = await database.getAllAsync<{ rowCount: number }>(
    `SELECT COUNT(*) AS rowCount FROM ${table} WHERE ${condition}`,
    [],
  );
  return row?.rowCount ?? 0;
}

/** Selects one page, newest first. `filters` maps columns to values; undefined matches all. */
export function selectPage<Row>(
  database: SqlDatabase,
  selectClause: string,
  { before, limit = NO_LIMIT }: PageQuery,
  filters: Record<string, SqlValue | undefined> = {},
): Promise<Row[]> {
  const conditions = ['TRUE'];
  const parameters: SqlValue[] = [];
  for (const [column, value] of Object.entries(filters)) {
    if (value === undefined) continue;
    conditions.push(`${column} = ?`);
    parameters.push(value);
  }
  if (before) {
    conditions.push('(startedAt, id) < (?, ?)');
    parameters.push(before.startedAt, before.id);
  }
  return database.getAllAsync<Row>(
    `${selectClause} WHERE ${conditions.join(' AND ')} ORDER BY startedAt DESC, id DESC LIMIT ?`,
    [...parameters, limit],
  );
}
