import { randomUUID } from 'node:crypto';
import { manifestGroup, rulesFor } from '@waste/core';
import { v7 as newId } from 'uuid';
import { fromJson, toJson } from '../../db/tables/columns';
import type { BatchRow, LineRow, ManifestRow, RouteVersionRow, StopRow } from '../../db/tables/records';
import { findRow, findRows, getRow, insertRows, saveChanges, updateRows } from '../../models/rows';
import type { Parties } from '../history';
import { distinct } from '../lists';
import type { Tx } from '../write';
import { carryAdditions } from './additions';

type Heading = Pick<
  ManifestRow,
  | 'date'
  | 'routeId'
  | 'generatorId'
  | 'driverId'
  | 'vehicleId'
  | 'facilityId'
  | 'groupKey'
  | 'asOf'
  | 'generatorName'
  | 'plate'
  | 'facilityName'
  | 'driverName'
  | 'fields'
>;
type Signatures = Pick<LineRow, 'generatorSignatureId' | 'receiverSignatureId'>;

export const UNSIGNED = { generatorSignatureId: null, transporterSignatureId: null, receiverSignatureId: null };

/** A new draft under this heading. Settling fills in what follows from its lines. */
export async function openDraft(tx: Tx, heading: Heading, replacesId: string | null = null): Promise<ManifestRow> {
  const draft: ManifestRow = {
    ...heading,
    id: newId(),
    orgId: tx.org.id,
    status: 'draft',
    extendable: 1,
    verifyToken: randomUUID(),
    replacesId,
    createdAt: tx.now,
    number: null,
    sequence: null,
    officialNumber: null,
    contentHash: null,
    replacedById: null,
    pdfPath: null,
    issuedAt: null,
    closedAt: null,
    hazardous: 0,
    lineCount: 0,
    varianceFlag: 0,
    discrepancyFlag: 0,
    incomplete: 0,
    additionCount: 0,
    pendingCorrections: 0,
    missingFields: toJson([]),
    voided: toJson(null),
  };
  await insertRows(tx.db, 'manifests', [draft]);
  return draft;
}

/** Adds a stop to the open draft of its group, which is opened if there is none. */
export async function addLine(
  tx: Tx,
  stop: StopRow,
  version: RouteVersionRow,
  parties: Parties,
  batchId: string | null,
  signatures?: Signatures,
): Promise<LineRow> {
  const { routeId, date, driverId, vehicleId, facilityId, asOf } = version;
  const { generatorId, siteId, wasteTypeId } = stop;
  const group = manifestGroup(rulesFor(parties.organization), {
    generatorId,
    siteId,
    hazardous: parties.wasteType.hazardous,
  });
  const groupKey = [driverId, vehicleId, facilityId, group, fromJson(stop.manifestFields).officialNumber].join(' ');
  const names = {
    generatorName: parties.generator.legalName,
    plate: parties.vehicle.plate,
    facilityName: parties.facility.name,
    driverName: tx.caller.name,
  };
  const draft =
    (await findRow(tx.db, 'manifests', { routeId, groupKey, extendable: 1 })) ??
    (await openDraft(tx, {
      routeId,
      date,
      driverId,
      vehicleId,
      facilityId,
      asOf,
      generatorId,
      groupKey,
      ...names,
      fields: stop.manifestFields,
    }));

  const line: LineRow = {
    id: newId(),
    orgId: tx.org.id,
    manifestId: draft.id,
    date: draft.date,
    stopId: stop.id,
    driverId,
    siteId,
    wasteTypeId,
    batchId,
    active: 1,
    ...UNSIGNED,
    ...signatures,
  };
  await insertRows(tx.db, 'lines', [line]);
  return line;
}

/** Puts a collected batch on the manifest whose transporter has already named its stop, or else on a draft. */
export async function putOnManifest(
  tx: Tx,
  stop: StopRow,
  version: RouteVersionRow,
  parties: Parties,
  batch: BatchRow,
  signatures: Signatures,
): Promise<string> {
  const named = await findRow(tx.db, 'lines', { stopId: stop.id, driverId: tx.caller.id, active: 1 });
  const { manifestId } = named
    ? await saveChanges(tx.db, 'lines', named, { batchId: batch.id, ...signatures })
    : await addLine(tx, stop, version, parties, batch.id, signatures);
  await saveChanges(tx.db, 'batches', batch, { manifestId });
  return manifestId;
}

/** Puts a receipt's signature on its batch's line, if the batch is on a manifest yet. */
export async function attachReceiverSignature(tx: Tx, batch: BatchRow, receiverSignatureId: string): Promise<void> {
  if (batch.manifestId)
    await updateRows(tx.db, 'lines', { manifestId: batch.manifestId, batchId: batch.id }, { receiverSignatureId });
}

/** Moves the lines that a transporter's signature does not name to a draft of their own, and returns that draft's id. */
export async function keepOnly(tx: Tx, manifestId: string, named: LineRow[]): Promise<string[]> {
  const kept = new Set(named.map((line) => line.id));
  const others = (await findRows(tx.db, 'lines', { manifestId })).filter((line) => !kept.has(line.id));
  if (others.length === 0) return [];

  const from = await getRow(tx.db, 'manifests', manifestId);
  const draft = await openDraft(tx, from, from.replacesId);
  const batchIds = distinct(others.map((line) => line.batchId));
  await updateRows(tx.db, 'lines', { id: others.map((line) => line.id) }, { manifestId: draft.id });
  await updateRows(tx.db, 'batches', { id: batchIds }, { manifestId: draft.id });
  await carryAdditions(tx, from, draft, (addition) => addition.owner === 'line' && batchIds.includes(addition.ownerId));
  return [draft.id];
}
