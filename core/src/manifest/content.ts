import type { ManifestDetail } from '../contracts/manifests';

/** The part of a manifest that is frozen and hashed when it is issued, closed or made void. */
export type ManifestContent = Pick<
  ManifestDetail,
  | 'id'
  | 'number'
  | 'issuedAt'
  | 'closedAt'
  | 'voided'
  | 'profileVersion'
  | 'organization'
  | 'generator'
  | 'vehicle'
  | 'facility'
  | 'driverName'
  | 'fields'
  | 'lines'
  | 'additions'
> & { signatures: { id: string; hash: string; batchIds: string[] }[] };
