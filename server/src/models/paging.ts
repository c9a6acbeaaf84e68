import type { Page } from '@waste/core';
import { sql, type SelectQueryBuilder } from 'kysely';

export interface PageQuery {
  limit: number;
  cursor?: string | undefined;
}

/** Cuts rows that were fetched with `limit + 1` down to a page. */
export function toPage<Row>(rows: Row[], limit: number, cursorOf: (row: Row) => string): Page<Row> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return { items, nextCursor: rows.length > limit && last ? cursorOf(last) : null };
}

/** Newest first. Ids are UUIDv7, which rise with time, so `column` is an id. */
export async function fetchPage<DB, TB extends keyof DB, Row extends { id: string }>(
  query: SelectQueryBuilder<DB, TB, Row>,
  column: string,
  { limit, cursor }: PageQuery,
): Promise<Page<Row>> {
  const after = cursor ? query.where(sql.ref(column), '<', cursor) : query;
  const rows = await after
    .orderBy(sql.ref(column), 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => row.id);
}

export const mapPage = <A, B>(page: Page<A>, convert: (item: A) => B): Page<B> => ({
  items: page.items.map(convert),
  nextCursor: page.nextCursor,
});

/** Adds `column = value`, or `column in (…)` for a list, for each filter that is set. */
export function matching<DB, TB extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, TB, Row>,
  table: string,
  filters: Record<string, string | number | boolean | string[] | undefined>,
): SelectQueryBuilder<DB, TB, Row> {
  let filtered = query;
  for (const [name, value] of Object.entries(filters)) {
    if (value === undefined) continue;
    const column = sql.ref(`${table}.${name}`);
    // A literal lets the planner use a partial index.
    if (typeof value === 'boolean') filtered = filtered.where(column, '=', sql.lit(Number(value)));
    else filtered = filtered.where(column, Array.isArray(value) ? 'in' : '=', value);
  }
  return filtered;
}
