// Runs outside Jest, and lends the real server and its test helpers to `server.ts` over IPC.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createCompany } from '../../../../server/test/support/company';
import { startServer } from '../../../../server/test/support/server';

const server = await startServer();
const lent = [];
const pack = (value) =>
  JSON.stringify(value, (_key, part) => (typeof part === 'function' ? { lent: lent.push(part) - 1 } : part));
const unpack = (text) => JSON.parse(text, (_key, part) => lent[part?.lent] ?? part);

process.on('message', async ({ id, target, args }) => {
  try {
    process.send({ id, result: pack((await lent[target](...unpack(args))) ?? null) });
  } catch (error) {
    process.send({ id, error: error.stack });
  }
});
process.on('disconnect', () => server.close().finally(() => process.exit()));

/** The text of every mail that the server has written. */
function mails() {
  const folder = path.join(server.context.config.dataDir, 'mail');
  return readdirSync(folder).map((name) => readFileSync(path.join(folder, name), 'utf8'));
}

const { context, close, ...rest } = server;
process.send({
  id: 0,
  result: pack({ ...rest, mails, createCompany: (given) => createCompany(server, given ?? {}) }),
});
