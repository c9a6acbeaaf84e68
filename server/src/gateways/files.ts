import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { sha256 } from '../hashing';

/** Files named by their own SHA-256, so that a stored name also proves the content. */
export interface FileStore {
  /** Resolves once the file is on disk. */
  put(content: Buffer, extension: string): Promise<string>;
  read(key: string): Promise<Buffer>;
  pathOf(key: string): string;
}

async function syncFolder(folder: string): Promise<void> {
  // Windows cannot open a folder, and needs no such step.
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

export function diskFiles(root: string): FileStore {
  const pathOf = (key: string) => path.join(root, key);
  return {
    pathOf,
    read: (key) => readFile(pathOf(key)),
    async put(content, extension) {
      const hash = sha256(content);
      const key = `${hash.slice(0, 2)}/${hash}.${extension}`;
      const folder = path.dirname(pathOf(key));
      const partial = path.join(folder, `${randomUUID()}.partial`);
      if (await mkdir(folder, { recursive: true, mode: 0o700 })) await syncFolder(root);
      try {
        await writeFile(partial, content, { mode: 0o600, flush: true });
        await rename(partial, pathOf(key));
      } catch (error) {
        await rm(partial, { force: true });
        throw error;
      }
      await syncFolder(folder);
      return key;
    },
  };
}
