import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { pino } from 'pino';
import { createApp } from './app';
import type { Config } from './config';
import type { Context } from './context';
import { migrate } from './db/migrate';
import { openPostgres, openSqlite } from './db/open';
import { diskFiles } from './gateways/files';
import { localBus } from './gateways/live';
import { createMailer } from './gateways/mail';
import { loadSigningKey } from './gateways/signingKey';

export async function openContext(config: Config, overrides: Partial<Context> = {}): Promise<Context> {
  mkdirSync(config.dataDir, { recursive: true, mode: 0o700 });
  const log = overrides.log ?? pino();
  const db =
    overrides.db ??
    (config.databaseUrl
      ? openPostgres(config.databaseUrl, log)
      : openSqlite(path.join(config.dataDir, 'waste.sqlite')));
  await migrate(db);
  return {
    config,
    db,
    log,
    clock: () => new Date(),
    files: diskFiles(path.join(config.dataDir, 'files')),
    mailer: createMailer(config),
    live: localBus(),
    signingKey: loadSigningKey(config.dataDir),
    ...overrides,
  };
}

export async function closeContext({ live, db }: Context): Promise<void> {
  await live.close();
  await db.destroy();
}

export interface Listening {
  port: number;
  close(): Promise<void>;
}

export async function listen(context: Context, builtDir: string): Promise<Listening> {
  const server = createApp(context, builtDir).listen(context.config.port, context.config.host);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
