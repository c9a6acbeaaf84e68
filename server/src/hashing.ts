import { createHash } from 'node:crypto';

export const sha256 = (data: string | Buffer): string => createHash('sha256').update(data).digest('hex');

/** The same for a row as written and as read back from either database, whatever the order of its columns. */
export function hashRow(row: object): string {
  return sha256(JSON.stringify(row, Object.keys(row).sort()));
}
