import type { Db } from '../db/tables';
import type { LinkKind, LinkRow } from '../db/tables/accounts';

export async function insertLinks(db: Db, rows: LinkRow[]): Promise<void> {
  await db.insertInto('links').values(rows).execute();
}

export function findLink(db: Db, kind: LinkKind, tokenHash: string, now: string) {
  return db
    .selectFrom('links')
    .selectAll()
    .where('tokenHash', '=', tokenHash)
    .where('kind', '=', kind)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

export function findInvite(db: Db, userId: string, now: string) {
  return db
    .selectFrom('links')
    .selectAll()
    .where('userId', '=', userId)
    .where('kind', '=', 'invite')
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

/** False if somebody else was first. */
export async function deleteLink(db: Db, id: string): Promise<boolean> {
  return (await db.deleteFrom('links').where('id', '=', id).returning('id').execute()).length > 0;
}

export async function deleteLinksOf(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('links').where('userId', '=', userId).execute();
}

export function findDueMail(db: Db, now: string, userIds?: string[]) {
  return db
    .selectFrom('links')
    .innerJoin('users', 'users.id', 'links.userId')
    .innerJoin('organizations', 'organizations.id', 'users.orgId')
    .select(['links.id', 'kind', 'mailAttempts', 'email', 'users.name', 'regulatoryProfile'])
    .select('organizations.name as organization')
    .where('mailDueAt', '<=', now)
    .where('expiresAt', '>', now)
    .$if(userIds !== undefined, (query) => query.where('userId', 'in', userIds ?? []))
    .orderBy('mailDueAt')
    .limit(100)
    .execute();
}
export type DueMail = Awaited<ReturnType<typeof findDueMail>>[number];

/** Books the next attempt before this one is made, so that one server sends it and a crash loses nothing. */
export async function claimMail(db: Db, { id, mailAttempts }: DueMail, retryAt: string): Promise<boolean> {
  const claimed = await db
    .updateTable('links')
    .set({ mailDueAt: retryAt, mailAttempts: mailAttempts + 1 })
    .where('id', '=', id)
    .where('mailAttempts', '=', mailAttempts)
    .returning('id')
    .execute();
  return claimed.length > 0;
}

export async function markMailed(db: Db, id: string): Promise<void> {
  await db.updateTable('links').set({ mailDueAt: null }).where('id', '=', id).execute();
}
