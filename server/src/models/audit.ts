import type { Db } from '../db/tables';
import type { AuditRow, FactTables, RecordTables } from '../db/tables/records';
import type { OrganizationRow, RevisionRow } from '../db/tables/setup';
import { hashRow } from '../hashing';

export type FactRows = FactTables & { revisions: RevisionRow };

/** Both databases cap a statement's parameters; no table has more than 40 columns. */
const ROWS_PER_INSERT = 500;

export async function insertRows<Table extends keyof (RecordTables & FactRows)>(
  db: Db,
  table: Table,
  rows: (RecordTables & FactRows)[Table][],
): Promise<void> {
  for (let i = 0; i < rows.length; i += ROWS_PER_INSERT) {
    await db
      .insertInto(table)
      .values(rows.slice(i, i + ROWS_PER_INSERT) as never)
      .execute();
  }
}

/** Updating the row locks it, so an organisation's writes run one at a time across all servers. */
export function lockOrganization(db: Db, id: string): Promise<OrganizationRow> {
  return db
    .updateTable('organizations')
    .set((row) => ({ auditSeq: row.ref('auditSeq') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function appendAudit(db: Db, entry: Omit<AuditRow, 'hash'>): Promise<void> {
  const hash = hashRow(entry);
  await db
    .insertInto('audit')
    .values({ ...entry, hash })
    .execute();
  await db
    .updateTable('organizations')
    .set({ auditSeq: entry.seq, auditHash: hash })
    .where('id', '=', entry.orgId)
    .execute();
}

export function findReply(db: Db, userId: string, clientId: string) {
  return db
    .selectFrom('replies')
    .select(['digest', 'reply'])
    .where('userId', '=', userId)
    .where('clientId', '=', clientId)
    .executeTakeFirst();
}

/** The next value of a gapless counter. It is given back if the transaction fails. */
export async function nextCount(db: Db, orgId: string, name: string): Promise<number> {
  const { value } = await db
    .insertInto('counters')
    .values({ orgId, name, value: 1 })
    .onConflict((conflict) =>
      conflict.columns(['orgId', 'name']).doUpdateSet((row) => ({ value: row('counters.value', '+', 1) })),
    )
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}
