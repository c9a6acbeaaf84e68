import * as z from 'zod';

/** The entries of a backup, in order. Rows are gzipped JSON, about a megabyte of one table to an entry. */
export const ENTRY = {
  header: 'backup.json',
  rows: (table: string, part: number) => `tables/${table}/${part}.json.gz`,
  file: (key: string) => `files/${key}`,
  signingKey: 'signing.key',
};
export const tableOf = (name: string) => /^tables\/(\w+)\/\d+\.json\.gz$/.exec(name)?.[1];
export const fileKeyOf = (name: string) => /^files\/(.+)$/.exec(name)?.[1];

export const header = z.object({
  program: z.literal('waste-tracking'),
  version: z.string(),
  schema: z.int().min(1),
  createdAt: z.string(),
});
export type Header = z.infer<typeof header>;

export interface Totals {
  rows: number;
  files: number;
  bytes: number;
}
export type Progress = (doing: string, totals: Totals) => void;
