import type { Kysely } from 'kysely';
import { createIndex, createTable } from './schema';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createTable(
    db,
    'organizations',
    `id name taxId manifestPrefix authorityCode timeZone regulatoryProfile requiredFields customFields deadlineDays
     depotLat?:real depotLng?:real logoPath? fields version:int createdAt auditSeq:big auditHash`,
  );

  const lists = {
    generators: 'legalName taxId registrationNo fields',
    sites:
      'generatorId>generators name address lat:real lng:real contactName contactPhone openingHours accessNotes fields',
    wasteTypes: 'code name hazardous:int defaultUnit densityKgPerM3? fields',
    vehicles: 'plate capacityKg permitNo permitExpiry? fields',
    facilities: 'name licenseNo address lat:real lng:real acceptedWasteTypeIds fields',
    users: `role name email phone generatorId?>generators facilityId?>facilities active:int invited:int
            notificationsEnabled:int passwordHash? lastSeenAt?`,
  };
  for (const [table, columns] of Object.entries(lists)) {
    await createTable(db, table, `id orgId>organizations archived:int version:int search createdAt ${columns}`);
    await createIndex(db, table, 'orgId id');
  }
  await createIndex(db, 'sites', 'generatorId id');
  await createIndex(db, 'users', 'email orgId', { unique: true });
  await createIndex(db, 'users', 'orgId role');
  await createIndex(db, 'users', 'generatorId');
  await createIndex(db, 'users', 'facilityId');

  await createTable(db, 'revisions', 'id orgId recordId seq:big record actorName at');
  await createIndex(db, 'revisions', 'recordId seq');
}
