import { createHash } from 'node:crypto';
import { Readable, type PassThrough } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  name: string;
  content: Buffer | string | AsyncIterable<string>;
}

/**
 * A ZIP of the entries, ending in their checksums as `sha256sum` writes them. An entry is asked for only when
 * the reader has taken the one before, so a slow reader fills no memory, and one who leaves stops the work.
 */
export function zipOf(entries: AsyncIterable<ZipEntry>, mtime: Date): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as PassThrough;
  let source: Readable | undefined;
  output.on('close', () => source?.destroy());
  zip.on('error', (error: Error) => output.destroy(error));

  async function add({ name, content }: ZipEntry): Promise<string> {
    const hash = createHash('sha256');
    async function* hashed() {
      for await (const chunk of typeof content === 'string' || Buffer.isBuffer(content) ? [content] : content) {
        hash.update(chunk);
        yield chunk;
      }
    }
    source = Readable.from(hashed(), { objectMode: false });
    zip.addReadStream(source, name, { mtime, compress: !/\.(pdf|jpg)$/.test(name) });
    await finished(source);
    return `${hash.digest('hex')}  ${name}\n`;
  }

  async function fill(): Promise<void> {
    const checksums: string[] = [];
    for await (const entry of entries) {
      if (output.destroyed) return;
      checksums.push(await add(entry));
    }
    await add({ name: 'SHA256SUMS', content: checksums.join('') });
    zip.end();
  }

  fill().catch((error: Error) => output.destroy(error));
  return output;
}
