import { afterAll, beforeAll, expect } from 'vitest';
import { startPostgres } from '../../test/support/postgres';
import { runProgram } from '../../test/support/program';
import { emptyInstallation } from '../../test/support/scratch';

export const DATABASES = ['SQLite', 'PostgreSQL'];

/** One PostgreSQL for the test file, and empty installations on either database. */
export function withPostgres() {
  const databases = {
    postgres: null,
    install: (database) => emptyInstallation(database === 'SQLite' ? null : databases.postgres.url),
  };
  beforeAll(async () => {
    databases.postgres = await startPostgres();
  });
  afterAll(() => databases.postgres.remove());
  return databases;
}

export async function expectSuccess(args, settings) {
  const { status, output } = await runProgram(args, settings);
  expect(status, output).toBe(0);
  return output;
}
