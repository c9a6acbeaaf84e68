import type { Kysely } from 'kysely';
import { createIndex, createTable } from './schema';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'links', 'id kind userId?>users tokenHash expiresAt mailDueAt? mailAttempts:int');
  await createIndex(db, 'links', 'tokenHash', { unique: true });
  await createIndex(db, 'links', 'userId');
  await createIndex(db, 'links', 'mailDueAt', { where: '"mailDueAt" is not null' });

  await createTable(db, 'sessions', 'id userId>users turn:int magicLinkAt? createdAt expiresAt');
  await createIndex(db, 'sessions', 'userId');

  await createTable(db, 'attempts', 'id count:int expiresAt');

  await createTable(db, 'usage', 'id userId>users kind name at installId appVersion platform');
  await createIndex(db, 'usage', 'userId id');
  await createIndex(db, 'usage', 'userId at kind name installId', { unique: true });
}
