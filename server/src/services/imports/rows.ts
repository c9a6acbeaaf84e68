import { inEnglish, phrase, type ImportError, type Phrase } from '@waste/core';
import { Problem, textOf } from './cells';
import type { Table } from './table';

/** One row's filled cells, read into the shape of a record. */
export interface Row {
  number: number;
  values: Record<string, unknown>;
  /** Reports a fault in the cell of this path. Each cell reports its first. */
  fault(path: string, words: string | Phrase): void;
  isSound(): boolean;
}

export function readRows({ wanted, columns, headings, rows }: Table, report: (error: ImportError) => void): Row[] {
  const width = headings.findLastIndex(Boolean) + 1;
  return rows.map(({ number, cells }) => {
    const faulty = new Set<string>();
    function fault(path: string, words: string | Phrase, at = columns.findIndex((column) => column?.path === path)) {
      if (faulty.has(path)) return;
      faulty.add(path);
      const cause = typeof words === 'string' ? phrase(words) : words;
      const value = textOf(cells[at]).slice(0, 100);
      report({
        row: number,
        column: wanted.find((column) => column.path === path)?.heading ?? path,
        value,
        cause: inEnglish(cause),
        phrase: cause,
      });
    }

    const stray = cells.findIndex((cell, i) => i >= width && textOf(cell) !== '');
    if (stray >= 0)
      fault(
        String(stray + 1),
        'This value has no heading. In a CSV file, put quotes around text that holds the separator',
        stray,
      );

    const values: Record<string, unknown> = {};
    const fields: Record<string, unknown> = {};
    columns.forEach((column, i) => {
      if (!column) return;
      const text = textOf(cells[i]);
      if (text === '') return column.required && fault(column.path, 'This is required');
      const value = column.read(text, cells[i]);
      if (value instanceof Problem) fault(column.path, value.words);
      else if (column.path.startsWith('fields.')) fields[column.path.slice('fields.'.length)] = value;
      else values[column.path] = value;
    });
    return { number, values: { ...values, fields }, fault, isSound: () => faulty.size === 0 };
  });
}
