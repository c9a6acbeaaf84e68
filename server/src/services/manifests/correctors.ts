import { CORRECTABLE_FIELDS, correctingRole, type CorrectableField, type Role } from '@waste/core';
import type { Caller } from '../../context';
import type { Db } from '../../db/tables';
import type { ManifestRow } from '../../db/tables/records';
import { findRow } from '../../models/rows';

/** The party who entered a figure raises its correction. An admin stands in for a party with nobody left to sign in. */
export async function correctableBy(db: Db, caller: Caller, manifest: ManifestRow): Promise<CorrectableField[]> {
  if (manifest.status !== 'closed') return [];
  const roles: Role[] = [caller.role];
  if (caller.role === 'admin') {
    const parties = [
      { id: manifest.driverId, role: 'driver' },
      { facilityId: manifest.facilityId, role: 'disposal' },
    ] as const;
    for (const party of parties)
      if (!(await findRow(db, 'users', { ...party, active: 1, archived: 0 }))) roles.push(party.role);
  }
  return CORRECTABLE_FIELDS.filter((field) => roles.includes(correctingRole(field)));
}
