import { createSecretKey, randomBytes, type KeyObject } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { codeOf, OperatorError } from '../operatorError';
import { writeDurably } from './files';

const KEY_BYTES = 32;

/** Of several servers that start at once on one folder, the first to finish its key wins, and all read that one. */
export async function loadSigningKey(file: string): Promise<KeyObject> {
  if (!existsSync(file)) {
    await writeDurably(file, randomBytes(KEY_BYTES), { replace: false }).catch((error: unknown) => {
      if (codeOf(error) !== 'EEXIST') throw error;
    });
  }
  const key = await readFile(file);
  if (key.length < KEY_BYTES)
    throw new OperatorError(`${file} is damaged. Delete it to have a new one made; people may have to sign in again.`);
  return createSecretKey(key);
}
