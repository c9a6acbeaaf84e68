import type { Facility, Generator, Site, User, Vehicle, WasteType } from '@waste/core';
import type { Db } from '../db/tables';

export interface SetupRecords {
  generators: Generator;
  sites: Site;
  wasteTypes: WasteType;
  vehicles: Vehicle;
  facilities: Facility;
  users: User;
}
export type SetupList = keyof SetupRecords;

const HIDDEN = new Set(['search', 'passwordHash', 'notificationsEnabled', 'lastSeenAt']);
const BITS = new Set(['archived', 'hazardous', 'active', 'invited']);
const JSON_TEXT = new Set(['fields', 'acceptedWasteTypeIds']);

export function toSetupRecord<List extends SetupList>(row: object): SetupRecords[List] {
  const record: Record<string, unknown> = {};
  for (const [column, value] of Object.entries(row)) {
    if (!HIDDEN.has(column))
      record[column] = BITS.has(column) ? value === 1 : JSON_TEXT.has(column) ? JSON.parse(value) : value;
  }
  return record as SetupRecords[List];
}

/** An organisation's records by id, archived ones included. */
export async function findSetupRecords<List extends SetupList>(
  db: Db,
  list: List,
  orgId: string,
  ids: string[],
): Promise<Map<string, SetupRecords[List]>> {
  if (ids.length === 0) return new Map();
  const rows = await db
    .selectFrom<SetupList>(list)
    .selectAll()
    .where('orgId', '=', orgId)
    .where('id', 'in', [...new Set(ids)])
    .execute();
  return new Map(rows.map((row) => [row.id, toSetupRecord<List>(row)]));
}

export async function findSetupRecord<List extends SetupList>(
  db: Db,
  list: List,
  orgId: string,
  id: string,
): Promise<SetupRecords[List] | undefined> {
  return (await findSetupRecords(db, list, orgId, [id])).get(id);
}
