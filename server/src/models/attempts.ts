import type { Db } from '../db/tables';

export function findAttempts(db: Db, ids: string[], now: string) {
  return db.selectFrom('attempts').selectAll().where('id', 'in', ids).where('expiresAt', '>', now).execute();
}

/** Adds one to a count. One whose time is up starts again, to last until `expiresAt`. */
export function countAttempt(db: Db, id: string, now: string, expiresAt: string) {
  return db
    .insertInto('attempts')
    .values({ id, count: 1, expiresAt })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet((row) => {
        const running = row.case().when('attempts.expiresAt', '>', now);
        return {
          count: running
            .then(row('attempts.count', '+', 1))
            .else(1)
            .end(),
          expiresAt: running.then(row.ref('attempts.expiresAt')).else(expiresAt).end(),
        };
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function deleteAttempts(db: Db, id: string): Promise<void> {
  await db.deleteFrom('attempts').where('id', '=', id).execute();
}
