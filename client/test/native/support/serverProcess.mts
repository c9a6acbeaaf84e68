// Runs outside Jest, and lends the real server and its test helpers to `server.ts` over IPC.
import { nextMailTo, tokenIn } from '../../../../server/test/mailbox';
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

/** Call it before the mail is sent. The function that it returns gives the link's token. */
function awaitLink(email, kind) {
  const mail = nextMailTo(server, email, kind);
  return async () => tokenIn(await mail());
}

const { context, close, ...rest } = server;
process.send({
  id: 0,
  result: pack({ ...rest, awaitLink, createCompany: (given) => createCompany(server, given ?? {}) }),
});
