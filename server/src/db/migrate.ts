import { Migrator } from 'kysely';
import * as setup from './migrations/001-setup';
import * as accounts from './migrations/002-accounts';
import * as records from './migrations/003-records';
import * as dashboard from './migrations/004-dashboard';
import type { Db } from './tables';

const MIGRATIONS = { '001-setup': setup, '002-accounts': accounts, '003-records': records, '004-dashboard': dashboard };

export async function migrate(db: Db): Promise<void> {
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } }).migrateToLatest();
  if (error) throw error;
}
