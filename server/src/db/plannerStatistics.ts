import { sql } from 'kysely';
import type { Db } from './tables';

const ROWS = 1_000_000;

/**
 * About how many different values a column holds in a large organisation; any other column is taken as unique.
 * A status is asked for by index only when it is a rare one (see `byStatus`).
 */
const DISTINCT_VALUES: Record<string, number> = {
  orgId: 1,
  facilityId: 3,
  role: 4,
  driverId: 20,
  vehicleId: 20,
  wasteTypeId: 20,
  userId: 100,
  generatorId: 200,
  siteId: 400,
  date: 1000,
  status: 5000,
  type: 5000,
  routeId: 50_000,
};

/**
 * Tells SQLite the shape of the data. Without this it takes an organisation for as narrow a filter as a site,
 * and may read a million rows for one page. Fixed figures give every installation the plans that were measured.
 * See "Fixed Results of ANALYZE" at sqlite.org/lang_analyze.html.
 */
export async function writePlannerStatistics(db: Db): Promise<void> {
  await sql`analyze sqlite_master`.execute(db);
  await sql`delete from sqlite_stat1`.execute(db);
  const { rows } = await sql<{ table: string; index: string; partial: number; columns: string }>`
    select t.name as "table", i.name as "index", i.partial, group_concat(c.name order by c.seqno) as columns
    from sqlite_master t, pragma_index_list(t.name) i, pragma_index_info(i.name) c
    where t.type = 'table' group by i.name`.execute(db);

  for (const { table, index, partial, columns } of rows) {
    let matching = partial ? ROWS / 1000 : ROWS;
    const figures = [
      matching,
      ...columns.split(',').map((name) => (matching = Math.ceil(matching / (DISTINCT_VALUES[name] ?? ROWS)))),
    ];
    await sql`insert into sqlite_stat1 values (${table}, ${index}, ${figures.join(' ')})`.execute(db);
  }
  await sql`analyze sqlite_master`.execute(db);
}
