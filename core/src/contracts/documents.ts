import * as z from 'zod';
import { MANIFEST_STATUSES, ROLES } from '../vocabulary';
import * as c from './common';
import { endpoint } from './endpoint';
import { manifestFilters } from './manifests';

/** All that a stranger with the QR code may learn. */
export const verification = z.object({
  number: z.string().nullable(),
  status: z.enum(MANIFEST_STATUSES),
  issuedAt: z.string().nullable(),
  closedAt: z.string().nullable(),
  timeZone: z.string(),
  plate: z.string(),
  wasteCodes: z.array(z.string()),
  contentHash: z.string().nullable(),
  /** Whether the stored record still matches its hashes. */
  intact: z.boolean(),
});
export type Verification = z.infer<typeof verification>;

const reading = { method: 'get', access: ROLES, resources: ['manifests'] } as const;

export const documentEndpoints = {
  getManifestPdf: endpoint({
    ...reading,
    path: '/manifests/:id/pdf',
    summary: "A manifest's PDF",
    produces: 'application/pdf',
  }),
  exportManifest: endpoint({
    ...reading,
    path: '/manifests/:id/export',
    summary: "A manifest in the shape of a regulator's schema",
    access: ['admin', 'disposal', 'generator'],
    query: z.object({ format: z.enum(['epa-emanifest', 'defra-receipt']) }),
    produces: 'application/json',
  }),
  getRegister: endpoint({
    ...reading,
    path: '/register.csv',
    summary: 'The register: a row for each line of each manifest',
    query: manifestFilters,
    produces: 'text/csv',
  }),
  getAuditPack: endpoint({
    ...reading,
    path: '/audit-pack.zip',
    summary: 'The PDFs, photos, events and hashes of a period',
    access: ['admin', 'generator'],
    query: z.object({ from: c.date, to: c.date }),
    produces: 'application/zip',
  }),
  verifyManifest: endpoint({
    ...reading,
    path: '/verify/:id',
    summary: "Check a manifest by its QR code's token",
    access: 'public',
    reply: verification,
    resources: [],
  }),
};
