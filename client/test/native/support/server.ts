import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const PASSWORD = 'a long test password';

/**
 * The real server, as a child process, since its native modules cannot load inside React Native's Jest.
 * It has what `server/test/support` gives (`url`, `stop`, `resume`, `passTime`), and `createCompany()`.
 * Every function, such as `company.carry` or `company.admin.get`, runs over there and returns a promise.
 */
export async function startServer() {
  const child = fork(path.join(__dirname, 'serverProcess.mts'), { execArgv: ['--import', 'tsx'] });
  const waiting = new Map();
  let lastId = 0;

  const reply = (id) => new Promise((resolve, reject) => waiting.set(id, { resolve, reject }));
  const pack = (args) =>
    JSON.stringify(args, (_key, part) => (typeof part === 'function' ? { lent: part.lent } : part));
  const borrow = (lent) =>
    Object.assign(
      (...args) => {
        child.send({ id: ++lastId, target: lent, args: pack(args) });
        return reply(lastId);
      },
      { lent },
    );
  const unpack = (text) => JSON.parse(text, (_key, part) => (part?.lent === undefined ? part : borrow(part.lent)));

  child.on('message', ({ id, result, error }) =>
    error ? waiting.get(id).reject(new Error(error)) : waiting.get(id).resolve(unpack(result)),
  );
  child.on('exit', () => waiting.forEach(({ reject }) => reject(new Error('The test server has exited'))));

  return {
    ...(await reply(0)),
    async close() {
      child.disconnect();
      await once(child, 'exit');
    },
  };
}
