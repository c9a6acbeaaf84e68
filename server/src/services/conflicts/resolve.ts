import { inEnglish, type Conflict, type ConflictKind } from '@waste/core';
import type { Call, Reply } from '../../context';
import { fromJson, toJson } from '../../db/tables/columns';
import type { BatchRow, ConflictRow } from '../../db/tables/records';
import { found, invalid, wrongState } from '../../errors';
import { pageOfConflicts } from '../../models/conflicts';
import { mapPage } from '../../models/paging';
import { findRows, getRow, saveChanges, updateRows } from '../../models/rows';
import { findInScope } from '../../models/scope';
import type { NewEvent } from '../batches/events';
import { stateOf } from '../batches/settle';
import { addCorrection, decide, standingValues } from '../manifests/corrections';
import { recordOutcome } from '../receiving/outcome';
import { withdrawPendingStop } from '../routes/stops';
import { announce, write, type Tx } from '../write';

const KEEP_COLLECTION: Conflict['choices'] = [{ value: 'keep', label: 'Keep the collection' }];

const CHOICES: Record<ConflictKind, Conflict['choices']> = {
  stop_removed: KEEP_COLLECTION,
  route_changed: KEEP_COLLECTION,
  imported: KEEP_COLLECTION,
  collected_twice: [{ value: 'keep', label: 'Keep both batches' }],
  stop_unseen: [{ value: 'keep', label: 'Mark as seen' }],
  receipt_differs: [
    { value: 'keep', label: 'The first weight stands' },
    { value: 'replace', label: 'The second weight stands' },
  ],
  receipt_not_collected: [
    { value: 'keep', label: 'The receipt stands' },
    { value: 'replace', label: 'It was not collected: set the receipt aside' },
  ],
};

function toConflict({ id, kind, routeId, stopId, batchId, status, createdAt, ...row }: ConflictRow): Conflict {
  const phrase = fromJson(row.phrase);
  return {
    id,
    kind,
    message: inEnglish(phrase),
    phrase,
    routeId,
    stopId,
    batchId,
    choices: CHOICES[kind],
    status,
    createdAt,
    resolution: fromJson(row.resolution),
  };
}

export async function listConflicts({ context, caller, query }: Call<'listConflicts'>): Reply<'listConflicts'> {
  return mapPage(await pageOfConflicts(context.db, caller, query), toConflict);
}

const setAside = (batch: BatchRow, receiptId: string, note: string): NewEvent => ({
  batch,
  type: 'set_aside',
  note,
  details: { receiptId },
});

/** A closed manifest is never edited, so there the second weight stands as an accepted correction. */
async function chooseReceipt(tx: Tx, batch: BatchRow, secondId: string, replace: boolean, note: string): Promise<void> {
  const manifest = batch.manifestId ? await getRow(tx.db, 'manifests', batch.manifestId) : null;
  const second = await getRow(tx.db, 'events', secondId);
  const { qty = '', unit, signatureId = null } = fromJson(second.details);
  const events = await findRows(tx.db, 'events', { batchId: batch.id }, 'position');
  if (events.some((event) => event.type === 'set_aside' && fromJson(event.details).receiptId === secondId)) {
    if (replace) throw wrongState('already_set_aside', 'Another weight has already been chosen for this batch');
    return;
  }

  if (replace && manifest?.status !== 'closed') {
    const earlier = events.filter((event) => event.type === 'received' && event.position < second.position);
    await updateRows(
      tx.db,
      'lines',
      { stopId: found(batch.stopId), batchId: batch.id, active: 1 },
      { receiverSignatureId: signatureId },
    );
    return recordOutcome(
      tx,
      earlier.map((event) => setAside(batch, event.id, note)),
    );
  }
  if (replace && manifest && standingValues(stateOf(batch)).qtyReceived !== qty) {
    if (unit !== batch.unitReceived)
      throw wrongState(
        'units_differ',
        'The two weights have different units. Keep the first, and ask the facility for a correction',
      );
    const given = {
      field: 'qtyReceived',
      newValue: qty,
      reason: note || 'A second weighing stands',
      authorId: second.actorId,
      authorName: second.actorName,
    } as const;
    await decide(tx, await addCorrection(tx, manifest, batch, given), true);
  }
  await recordOutcome(tx, [setAside(await getRow(tx.db, 'batches', batch.id), secondId, note)]);
}

async function apply(tx: Tx, conflict: ConflictRow, replace: boolean, note: string): Promise<void> {
  const batch = await getRow(tx.db, 'batches', found(conflict.batchId));
  if (conflict.kind === 'receipt_differs') return chooseReceipt(tx, batch, found(conflict.eventId), replace, note);
  if (replace) {
    if (batch.qtyCollected !== null)
      throw wrongState('since_collected', "The driver's collection has arrived since, so the receipt stands");
    const receipts = (await findRows(tx.db, 'events', { batchId: batch.id })).filter(
      (event) => event.type === 'received',
    );
    return recordOutcome(
      tx,
      receipts.map((event) => setAside(batch, event.id, note)),
    );
  }
  // The waste has gone, so no other truck should call for it.
  if (conflict.kind !== 'stop_unseen' && (batch.qtyCollected ?? batch.qtyReceived) !== null)
    await withdrawPendingStop(tx, batch.requestId);
}

export const resolveConflict = (call: Call<'resolveConflict'>): Reply<'resolveConflict'> =>
  write(call, async (tx) => {
    const conflict = found(await findInScope(tx.db, 'conflicts', tx.caller, call.id));
    if (conflict.status === 'resolved') throw wrongState('already_decided', 'This has already been decided');
    const choices = CHOICES[conflict.kind];
    const { choice = choices.length === 1 ? 'keep' : undefined, note = '' } = call.body;
    if (!choice || !choices.some(({ value }) => value === choice))
      throw invalid({ choice: 'Choose the record that stands' });

    await apply(tx, conflict, choice === 'replace', note);
    const resolution = { choice, note, actorName: tx.caller.name, at: tx.now };
    tx.detail.resolution = resolution;
    announce(tx, 'conflicts', conflict.id);
    return toConflict(
      await saveChanges(tx.db, 'conflicts', conflict, { status: 'resolved', resolution: toJson(resolution) }),
    );
  });
