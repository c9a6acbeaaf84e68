import * as z from 'zod';
import { LIMITS } from '../vocabulary';
import * as c from './common';
import { endpoint } from './endpoint';
import { site, wasteType } from './setup';

const NOT_IMPORTED = { id: true, orgId: true, version: true, createdAt: true } as const;

const importedSite = site.omit({ ...NOT_IMPORTED, generatorId: true }).extend({ generator: z.string() });
export type ImportedSite = z.infer<typeof importedSite>;
const importedWasteType = wasteType.omit(NOT_IMPORTED);
export type ImportedWasteType = z.infer<typeof importedWasteType>;

const importError = z
  .object({
    /** As a spreadsheet numbers it. */
    row: z.int(),
    column: z.string(),
    value: z.string(),
    cause: z.string(),
    phrase: c.phraseShape,
  })
  .meta({ id: 'ImportError' });
export type ImportError = z.infer<typeof importError>;

const IMPORT_ACTIONS = ['create', 'update', 'keep'] as const;
export type ImportAction = (typeof IMPORT_ACTIONS)[number];

const outcome = z.object({
  /** What happens to each of `rows`. */
  actions: z.array(z.enum(IMPORT_ACTIONS)),
  /** The first 1,000. */
  errors: z.array(importError),
  errorCount: z.int(),
  newGenerators: z.array(z.string()),
  ignoredColumns: z.array(z.string()),
});
export type ImportResult<Row> = z.infer<typeof outcome> & { rows: Row[] };

const upload = {
  method: 'post',
  access: ['admin'],
  upload: { raw: true, maxBytes: LIMITS.importBytes },
  query: c.write.extend({ dryRun: c.flag.optional() }),
  // A refusal holds the errors by row beside `error`, so the controller writes the reply.
  produces: 'application/json',
} as const;
const template = { method: 'get', access: ['admin'], produces: 'text/csv', resources: ['organization'] } as const;

export const importEndpoints = {
  importSites: endpoint({
    ...upload,
    path: '/imports/sites',
    summary: 'Import sites from a CSV or xlsx file: all rows, or none and a 422',
    reply: outcome.extend({ rows: z.array(importedSite) }),
    resources: ['sites', 'generators'],
  }),
  importWasteTypes: endpoint({
    ...upload,
    path: '/imports/waste-types',
    summary: 'Import waste types from a CSV or xlsx file: all rows, or none and a 422',
    reply: outcome.extend({ rows: z.array(importedWasteType) }),
    resources: ['waste-types'],
  }),
  getSitesTemplate: endpoint({ ...template, path: '/imports/sites/template', summary: 'The columns of a site import' }),
  getWasteTypesTemplate: endpoint({
    ...template,
    path: '/imports/waste-types/template',
    summary: 'The columns of a waste type import',
  }),
};
