import type { CompiledQuery } from 'kysely';
import type { Db } from '../db/tables';
import type { SessionRow } from '../db/tables/accounts';

export async function insertSession(db: Db, row: SessionRow): Promise<void> {
  await db.insertInto('sessions').values(row).execute();
}

const sessionUserQuery = (db: Db) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'orgId', 'role', 'name', 'generatorId', 'facilityId', 'lastSeenAt'])
    .where('sessions.id', '=', '')
    .where((row) => row.and([row('active', '=', row.lit(1)), row('archived', '=', row.lit(0))]))
    .compile();
const compiled = new WeakMap<Db, ReturnType<typeof sessionUserQuery>>();
type SessionUser = ReturnType<typeof sessionUserQuery> extends CompiledQuery<infer Row> ? Row : never;

/** The session's user, if they may still sign in. Every request runs this, so it is compiled once. */
export async function findSessionUser(db: Db, sessionId: string): Promise<SessionUser | undefined> {
  const query = compiled.get(db) ?? sessionUserQuery(db);
  compiled.set(db, query);
  return (await db.executeQuery<SessionUser>({ ...query, parameters: [sessionId] })).rows[0];
}

export function findSession(db: Db, id: string) {
  return db.selectFrom('sessions').selectAll().where('id', '=', id).executeTakeFirst();
}

/** Undefined if the session has ended, or a later turn has been used. */
export function advanceSession(db: Db, id: string, turn: number, expiresAt: string) {
  return db
    .updateTable('sessions')
    .set({ turn, expiresAt })
    .where('id', '=', id)
    .where('turn', '<=', turn)
    .returning('userId')
    .executeTakeFirst();
}

export async function deleteSession(db: Db, id: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', id).execute();
}

export async function deleteSessionsOf(db: Db, userId: string, except = ''): Promise<void> {
  await db.deleteFrom('sessions').where('userId', '=', userId).where('id', '!=', except).execute();
}

export async function forgetMagicLink(db: Db, id: string): Promise<void> {
  await db.updateTable('sessions').set({ magicLinkAt: null }).where('id', '=', id).execute();
}

export async function deleteExpired(db: Db, now: string): Promise<void> {
  for (const table of ['sessions', 'links', 'attempts'] as const)
    await db.deleteFrom(table).where('expiresAt', '<', now).execute();
}
