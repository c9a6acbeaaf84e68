import type { Organization } from '@waste/core';
import type { Db } from '../db/tables';
import { fromJson, toJson } from '../db/tables/columns';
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

const toRow = (organization: Organization) => ({
  ...organization,
  requiredFields: toJson(organization.requiredFields),
  customFields: toJson(organization.customFields),
  deadlineDays: toJson(organization.deadlineDays),
  fields: toJson(organization.fields),
});

export async function insertOrganization(db: Db, organization: Organization): Promise<void> {
  await db
    .insertInto('organizations')
    .values({ ...toRow(organization), auditSeq: 0, auditHash: '' })
    .execute();
}

export async function saveOrganization(db: Db, organization: Organization): Promise<void> {
  const { id, ...row } = toRow(organization);
  await db.updateTable('organizations').set(row).where('id', '=', id).execute();
}
