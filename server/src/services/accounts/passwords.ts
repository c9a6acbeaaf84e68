import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

// An accent can be one code point or two, depending on the keyboard.
const normal = (password: string) => password.normalize('NFKC');

export const hashPassword = (password: string): Promise<string> => hash(normal(password));

const decoy = hashPassword(randomUUID());

/** Takes as long with no stored hash as with one, so that timing does not tell who has an account. */
export async function isPassword(stored: string | null, password: string): Promise<boolean> {
  return verify(stored ?? (await decoy), normal(password));
}
