import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { SETTING_HELP } from '../../src/config';
import { apiClient } from './client';

/** Made by `npm run build server`, which `npm test` and `npm run bench` run first. */
export const BUILT_PROGRAM = path.resolve(import.meta.dirname, '../../../dist/cli.js');

/** A developer's own DATABASE_URL or SMTP_URL must never reach a program under test. */
export function environmentWith(settings) {
  const cleared = Object.fromEntries(SETTING_HELP.map(({ name }) => [name, undefined]));
  return { ...process.env, ...cleared, ...settings };
}

/** Runs a command of the program to its end. */
export function runProgram(args: string[], settings = {}, program = BUILT_PROGRAM) {
  return new Promise<{ status: unknown; output: string }>((resolve) => {
    execFile(process.execPath, [program, ...args], { env: environmentWith(settings) }, (error, stdout, stderr) =>
      resolve({ status: error ? error.code : 0, output: stdout + stderr }),
    );
  });
}

/** The server as a process of its own, as an operator runs it. `createCompany` takes it like any test server. */
export async function serveProgram(settings, { program = BUILT_PROGRAM, command = 'serve' } = {}) {
  const env = environmentWith({ PORT: '0', RATE_LIMIT_PER_MINUTE: '100000000', ...settings });
  const child = spawn(process.execPath, [program, command], { env, stdio: ['ignore', 'pipe', 'pipe'] });
  const exited = once(child, 'close');
  let output = '';
  const port = await new Promise<string>((resolve, reject) => {
    child.stderr.on('data', (text) => (output += text));
    child.stdout.on('data', (text) => {
      output += text;
      const found = /Listening on \S+ port (\d+)/.exec(output)?.[1];
      if (found) resolve(found);
    });
    void exited.then(() => reject(new Error(`The server did not start:\n${output}`)));
  });
  const url = `http://127.0.0.1:${port}`;
  return {
    url,
    pid: child.pid,
    anonymous: apiClient(url),
    output: () => output,
    setupLink: async () => /http\S+/.exec((await runProgram(['new-org'], env, program)).output)?.[0],
    /** Resolves with the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
