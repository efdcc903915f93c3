import type { PageKey, PageQuery } from './Storage';

const PAGE_SIZE = 50;

/** Yields every row of a paginated list, holding one page in memory at a time. */
export async function* iterateRows<Row extends PageKey>(
  listPage: (query: PageQuery) => Promise<Row[]>,
): AsyncGenerator<Row, void> {
  let rows: Row[] = [];
  do {
    rows = await listPage({ before: rows.at(-1), limit: PAGE_SIZE });
    yield* rows;
  } while (rows.length === PAGE_SIZE);
}
