import { PAGE_SIZE, type Cursor } from '@stepjam/core/api/paging';
import { sql, type SelectQueryBuilder, type StringReference } from 'kysely';

interface Page<Row> {
  rows: Row[];
  nextCursor: string | null;
}

/** The newest rows after a cursor: one more than a page, which tells `toPage` if another follows. */
export function paged<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  columns: Record<keyof Cursor, StringReference<Tables, Table>>,
  cursor: Cursor | undefined,
): SelectQueryBuilder<Tables, Table, Row> {
  const time = sql.ref(columns.time);
  const id = sql.ref(columns.id);

  const newest = query
    .orderBy(time, 'desc')
    .orderBy(id, 'desc')
    .limit(PAGE_SIZE + 1);
  return cursor
    ? newest.where(sql<boolean>`(${time}, ${id}) < (${cursor.time}, ${cursor.id})`)
    : newest;
}

export function toPage<Row>(rows: Row[], cursorOf: (row: Row) => Cursor): Page<Row> {
  const lastRow = rows[PAGE_SIZE - 1];
  const cursor = lastRow && rows.length > PAGE_SIZE ? cursorOf(lastRow) : null;

  return { rows: rows.slice(0, PAGE_SIZE), nextCursor: cursor && `${cursor.time}_${cursor.id}` };
}
