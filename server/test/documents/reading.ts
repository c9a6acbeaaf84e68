import Papa from 'papaparse';
import { extractText } from 'unpdf';
import yauzl from 'yauzl';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';

/** The words of each page, with all white space made one space. */
export async function pdfPages(pdf: Buffer): Promise<string[]> {
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((page) => page.replace(/\s+/g, ' '));
}
export const pdfText = async (pdf: Buffer) => (await pdfPages(pdf)).join(' ');

export const csvRows = (csv: Buffer) =>
  Papa.parse<Record<string, string>>(csv.toString(), { header: true, skipEmptyLines: true }).data;

export async function unzip(zip: Buffer): Promise<Map<string, Buffer>> {
  const archive = await promisify<Buffer, yauzl.Options, yauzl.ZipFile>(yauzl.fromBuffer)(zip, { lazyEntries: false });
  const entries: yauzl.Entry[] = [];
  await new Promise((resolve) => archive.on('entry', (entry) => entries.push(entry)).on('end', resolve));
  const open = promisify(archive.openReadStream.bind(archive));
  return new Map(
    await Promise.all(entries.map(async (entry) => [entry.fileName, await buffer(await open(entry))] as const)),
  );
}
