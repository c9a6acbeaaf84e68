import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';

// These scripts run before anything is installed, so they are JavaScript and start with no package.

export const ROOT = path.resolve(import.meta.dirname, '../..');
export const inRoot = (...parts) => path.join(ROOT, ...parts);
export const readJson = (file) => JSON.parse(readFileSync(inRoot(file), 'utf8'));

/** To stderr, because `npm pack` prints its result on stdout while this runs under it. */
export const say = (text) => console.error(`» ${text}`);

/** Keeps Expo's tools from calling its servers or asking questions. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_NEW_ARCH_COMPAT_CHECK: '1', CI: '1' };

/** Runs a command line with the installed tools on the PATH, and rejects if it fails. */
export async function run(command, { cwd = '.', env = {}, output = 2 } = {}) {
  const PATH = inRoot('node_modules/.bin') + path.delimiter + process.env.PATH;
  const options = { cwd: inRoot(cwd), env: { ...process.env, PATH, ...env }, shell: true };
  const [status] = await once(spawn(command, { ...options, stdio: ['ignore', output, output] }), 'close');
  if (status !== 0) throw new Error(`"${command}" failed.`);
}

/** Runs a script's work, and reports a failure in a line, since the failed tool has already said the rest. */
export async function main(work) {
  try {
    await work();
  } catch (error) {
    say(error.message);
    process.exit(1);
  }
}
