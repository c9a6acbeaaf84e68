import { buffer } from 'node:stream/consumers';
import readExcelFile from 'read-excel-file/node';
import yauzl from 'yauzl';
import yazl from 'yazl';
import { ApiError } from '../../errors';
import type { Cell } from './cells';
import { badFile, bigFile } from './refusals';

const MAX = { parts: 1000, unpackedBytes: 50 * 1024 * 1024, cells: 3_000_000, row: 1_048_576 };

const tooBig = () => bigFile('The workbook is too large once unpacked. Save the one sheet as CSV UTF-8');

const ADDRESS = /(?<!xmlns:)\br\s*=\s*["']([^"']{0,20})["']?((?:\s[\w:]{1,40}="[\w.:]{0,40}"){0,20}\s?\/>)?/g;

/** The reader fills the whole rectangle up to the furthest value, however few cells the sheet holds. */
function areaOf(sheet: string): number {
  let [rows, columns] = [sheet.match(/[<:]row\b/g)?.length ?? 0, 1];
  for (const [, address = '', empty] of sheet.matchAll(ADDRESS)) {
    const [, letters = '', row] = /^([A-Z]{0,3})(\d+)$/.exec(address) ?? [];
    if (!(Number(row) <= MAX.row)) return Infinity;
    if (empty) continue;
    rows = Math.max(rows, Number(row));
    columns = Math.max(
      columns,
      [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0),
    );
  }
  return rows * columns;
}

/** Checks the limits, and packs what it checked again, since two zip readers can see different files in one archive. */
async function withinLimits(file: Buffer): Promise<Buffer> {
  const [archive, checked] = [await yauzl.fromBufferPromise(file), new yazl.ZipFile()];
  if (archive.entryCount > MAX.parts) throw tooBig();
  let [bytes, cells] = [0, 0];
  for await (const entry of archive.eachEntry()) {
    if (!/\.(xml|rels)$/.test(entry.fileName)) continue;
    // yauzl fails an entry that outgrows its stated size.
    bytes += entry.uncompressedSize;
    if (bytes > MAX.unpackedBytes) throw tooBig();
    const part = await buffer(await archive.openReadStreamPromise(entry));
    if (part.includes('sheetData')) cells += areaOf(part.toString());
    if (cells > MAX.cells) throw tooBig();
    checked.addBuffer(part, entry.fileName, { compress: false });
  }
  checked.end();
  return buffer(checked.outputStream);
}

export async function readWorkbook(file: Buffer): Promise<{ name: string; rows: Cell[][] }[]> {
  try {
    const sheets = await readExcelFile(await withinLimits(file));
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data as Cell[][] }));
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw badFile('This is not a readable xlsx workbook. Save it again as xlsx or CSV UTF-8');
  }
}
