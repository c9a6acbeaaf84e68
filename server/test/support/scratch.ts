import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pino } from 'pino';
import { onTestFinished } from 'vitest';
import { readConfig } from '../../src/config';
import { openDatabase } from '../../src/db/open';
import { sha256 } from '../../src/hashing';
import { listTables, readTable } from '../../src/models/wholeDatabase';
import { createDatabase } from './postgres';
import { serveProgram } from './program';

/** A folder that lasts as long as the test. */
export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'waste-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** The settings of a new, empty installation: on that PostgreSQL, or with null on SQLite. */
export async function emptyInstallation(postgresUrl = process.env.TEST_POSTGRES_URL ?? null) {
  return {
    DATA_DIR: path.join(scratchFolder(), 'data'),
    ...(postgresUrl && { DATABASE_URL: await createDatabase(postgresUrl) }),
  };
}

/** A server process that lasts no longer than the test. */
export async function serveForTest(settings, options = {}) {
  const server = await serveProgram(settings, options);
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

export async function withDatabase(settings, work) {
  const db = openDatabase(readConfig(settings), pino({ level: 'silent' }));
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}

/** For each table, its size and a digest that is the same on both databases. `ignored` names tables and columns. */
export function digestTables(db, ignored: string[] = []) {
  return db.transaction().execute(async (tx) => {
    const digests = {};
    for (const table of await listTables(tx)) {
      if (ignored.includes(table)) continue;
      const rows = [];
      for await (const row of readTable(tx, table))
        rows.push(JSON.stringify(Object.entries(row).filter(([column]) => !ignored.includes(column))));
      digests[table] = `${rows.length} rows ${sha256(rows.sort().join())}`;
    }
    return digests;
  });
}
