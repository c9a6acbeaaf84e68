import type { Organization } from '@waste/core';
import type { Db } from '../db/tables';
import { fromJson } from '../db/tables/columns';
import type { OrganizationRow } from '../db/tables/setup';

export function toOrganization({ auditSeq: _seq, auditHash: _hash, ...row }: OrganizationRow): Organization {
  return {
    ...row,
    requiredFields: fromJson(row.requiredFields),
    customFields: fromJson(row.customFields),
    deadlineDays: fromJson(row.deadlineDays),
    fields: fromJson(row.fields),
  };
}

export async function findOrganization(db: Db, id: string): Promise<Organization> {
  return toOrganization(
    await db.selectFrom('organizations').selectAll().where('id', '=', id).executeTakeFirstOrThrow(),
  );
}
