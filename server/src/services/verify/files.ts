import { isFileKey, type FileStore } from '../../gateways/files';
import { sha256 } from '../../hashing';
import { codeOf } from '../../operatorError';

/** A stored file, or null if it is gone or is not what its name says. */
export async function readIntact(files: FileStore, key: string): Promise<Buffer | null> {
  if (!isFileKey(key)) return null;
  const content = await files.read(key).catch((error: unknown) => {
    if (codeOf(error) !== 'ENOENT') throw error;
    return null;
  });
  return content && key.includes(`/${sha256(content)}.`) ? content : null;
}
