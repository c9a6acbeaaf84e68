import { hasArrived, type Load } from '@waste/core';
import type { Call, Caller, Reply } from '../../context';
import type { Db } from '../../db/tables';
import { found } from '../../errors';
import { readBatches } from '../../models/pickups';
import { pageOfLoadIds } from '../../models/routes';
import { findRows, getRow } from '../../models/rows';
import { stateOf } from '../batches/settle';
import { byId, distinct, entry } from '../lists';

/** What a route brings to the operator's facility, or undefined if it brings nothing there. */
export async function readLoad(db: Db, operator: Caller, routeId: string): Promise<Load | undefined> {
  const rows = (await findRows(db, 'batches', { routeId })).filter((batch) => batch.facilityId === operator.facilityId);
  // If the truck was swapped under way, what is already on one names it.
  const lead =
    rows.find((batch) => batch.status === 'in_transit') ?? rows.find((batch) => batch.qtyCollected !== null) ?? rows[0];
  if (!lead?.vehicleId || !lead.driverId) return undefined;

  const { plate, capacityKg } = await getRow(db, 'vehicles', lead.vehicleId);
  const { date, status } = await getRow(db, 'routes', routeId);
  const stored = byId(rows);
  const manifests = byId(await findRows(db, 'manifests', { id: distinct(rows.map((batch) => batch.manifestId)) }));
  const wasteTypes = byId(await findRows(db, 'wasteTypes', { id: distinct(rows.map((batch) => batch.wasteTypeId)) }));
  const lines = (await readBatches(db, [...stored.keys()])).map((batch) => {
    const { collection } = stateOf(entry(stored, batch.id));
    const { densityKgPerM3 } = collection ?? entry(wasteTypes, batch.wasteTypeId);
    return {
      ...batch,
      densityKgPerM3,
      fields: collection?.fields ?? {},
      manifestNumber: manifests.get(batch.manifestId ?? '')?.number ?? null,
    };
  });
  return {
    id: routeId,
    date,
    status,
    plate,
    capacityKg,
    driverName: (await getRow(db, 'users', lead.driverId)).name,
    stage:
      lead.status === 'in_transit'
        ? 'in_transit'
        : rows.every((batch) => hasArrived(batch.status))
          ? 'received'
          : 'expected',
    lines,
  };
}

export async function listLoads({ context: { db }, caller, query }: Call<'listLoads'>): Reply<'listLoads'> {
  const { items, nextCursor } = await pageOfLoadIds(db, caller, query);
  const loads: (Load | undefined)[] = [];
  for (const { id } of items) loads.push(await readLoad(db, caller, id));
  return { items: distinct(loads), nextCursor };
}

export const getLoad = async ({ context, caller, id }: Call<'getLoad'>): Reply<'getLoad'> =>
  found(await readLoad(context.db, caller, id));
