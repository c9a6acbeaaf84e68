import { LIMITS, phrase } from '@waste/core';
import Papa from 'papaparse';
import { bare, textOf, type Cell, type Reader } from './cells';
import { badFile, tooManyRows } from './refusals';
import { readWorkbook } from './workbook';

export interface Column {
  /** Where its value goes: `name`, or `fields.sicCode`. */
  path: string;
  heading: string;
  /** Other headings that mean the same. */
  also?: string[];
  read: Reader;
  required?: boolean;
}

export interface Table {
  wanted: Column[];
  /** By position, with gaps where a heading is not known. */
  columns: (Column | undefined)[];
  headings: string[];
  rows: { number: number; cells: Cell[] }[];
}

const HEADINGS_WITHIN = 50;
const MAX_COLUMNS = 500;
/** Empty rows are no records, but they are not endless either. */
const MAX_LINES = LIMITS.importRows * 10;

/** The row near the top that names the most columns. Rows above it are titles. */
function findHeadings(rows: Cell[][], wanted: Column[]) {
  const byHeading = new Map(wanted.toReversed().map((column) => [bare(column.heading), column]));
  const byOther = new Map(
    wanted.flatMap((column) => column.also?.map((other) => [bare(other), column] as const) ?? []),
  );

  let best = { index: 0, found: 0, columns: [] as Table['columns'] };
  rows.slice(0, HEADINGS_WITHIN).forEach((cells, index) => {
    const words = cells.slice(0, MAX_COLUMNS).map((cell) => bare(textOf(cell)));
    const exact = words.map((word) => byHeading.get(word));
    // Beside "Name", "Description" is some other column.
    const columns = words.map(
      (word, i) => exact[i] ?? (exact.includes(byOther.get(word)) ? undefined : byOther.get(word)),
    );
    const found = new Set(columns.filter(Boolean)).size;
    if (found > best.found) best = { index, found, columns };
  });
  return { ...best, missing: wanted.filter((column) => column.required && !best.columns.includes(column)) };
}

function decode(file: Buffer): string {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(file);
    if (!text.includes('\0')) return text;
  } catch {
    // Refused below.
  }
  throw badFile('This file is not UTF-8 text. In your spreadsheet, choose Save As, then CSV UTF-8 or xlsx');
}

function readCsv(file: Buffer, wanted: Column[]): Cell[][] {
  const text = decode(file).replace(/\r+\n?/g, '\n');
  const parse = (delimiter: string, preview: number) =>
    Papa.parse<string[]>(text, { delimiter, newline: '\n', preview });
  // Title rows and decimal commas mislead a guess by counting, so the separator is the one that yields the headings.
  const { delimiter } = [',', ';', '\t', '|']
    .map((delimiter) => ({ delimiter, ...findHeadings(parse(delimiter, HEADINGS_WITHIN).data, wanted) }))
    .reduce((best, next) => (next.found > best.found ? next : best));
  const { data, errors, meta } = parse(delimiter, MAX_LINES);
  if (meta.truncated) throw tooManyRows();
  const [broken] = errors;
  if (broken)
    throw badFile(phrase('Row {{row}} has a quotation mark that is not closed', { row: (broken.row ?? 0) + 1 }));
  return data;
}

async function readSheet(file: Buffer, wanted: Column[]): Promise<Cell[][]> {
  const sheets = await readWorkbook(file);
  const fitting = sheets.filter(({ rows }) => findHeadings(rows, wanted).missing.length === 0);
  if (fitting.length > 1) {
    const names = fitting.map(({ name }) => name).join(', ');
    throw badFile(phrase('Several sheets have these columns: {{names}}. Import them one file at a time', { names }));
  }
  return (fitting[0] ?? sheets[0])?.rows ?? [];
}

const isZip = (file: Buffer) => file.subarray(0, 4).toString('latin1') === 'PK\x03\x04';

/** The rows of a CSV file or a workbook, under the headings that it was found to have. */
export async function readTable(file: Buffer | undefined, wanted: Column[]): Promise<Table> {
  if (!file?.length) throw badFile('The file is empty');
  const all = isZip(file) ? await readSheet(file, wanted) : readCsv(file, wanted);
  const { index, columns, missing } = findHeadings(all, wanted);
  if (missing.length > 0)
    throw badFile(
      phrase('These columns were not found: {{columns}}. Use the headings of the template', {
        columns: missing.map(({ heading }) => heading).join(', '),
      }),
    );
  const twice = columns.find((column, i) => column && columns.indexOf(column) < i);
  if (twice) throw badFile(phrase('Two columns both mean {{column}}. Remove or rename one', { column: twice.heading }));

  const headings = (all[index] ?? []).slice(0, MAX_COLUMNS).map(textOf);
  const repeatsHeadings = (cells: Cell[]) => headings.every((heading, i) => textOf(cells[i]) === heading);
  const rows = all
    .map((cells, i) => ({ number: i + 1, cells }))
    .slice(index + 1)
    .filter(
      ({ cells }) =>
        cells.some((cell) => cell !== null && cell !== '' && textOf(cell) !== '') && !repeatsHeadings(cells),
    );
  if (rows.length === 0) throw badFile('The file has headings, but no rows under them');
  if (rows.length > LIMITS.importRows) throw tooManyRows();
  return { wanted, columns, headings, rows };
}
