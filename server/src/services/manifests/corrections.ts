import {
  compareQuantities,
  phrase,
  qtyRejected,
  quantity,
  rulesFor,
  treatment,
  type CorrectableField,
} from '@waste/core';
import { v7 as newId } from 'uuid';
import * as z from 'zod';
import type { Call, Reply } from '../../context';
import type { BatchRow, CorrectionRow, ManifestRow } from '../../db/tables/records';
import { alreadyDecided, forbidden, found, invalid, parse, wrongState } from '../../errors';
import { findManifest } from '../../models/manifests';
import { findRow, getRow, insertRows, saveChanges } from '../../models/rows';
import { findInScope } from '../../models/scope';
import { readersOf, recordEvents, stateOf } from '../batches/settle';
import { notify } from '../notify';
import { treatmentCodeError } from '../receiving/outcome';
import { announce, write, type Tx } from '../write';
import { loadManifest } from './content';
import { correctableBy } from './correctors';
import { toCorrection } from './detail';

const FORMATS: Record<CorrectableField, z.ZodType<string>> = {
  qtyCollected: quantity,
  qtyReceived: quantity,
  qtyRejected,
  treatment,
  treatmentCode: z.string().toUpperCase(),
};

/**
 * A corrected line must pass the checks that its receipt passed, under its manifest's rules.
 * Returns the value that the correction would replace: the manifest's, or that of an earlier correction.
 */
async function checkCorrection(
  tx: Tx,
  manifest: ManifestRow,
  batch: BatchRow,
  { field, newValue }: Pick<CorrectionRow, 'field' | 'newValue'>,
): Promise<string> {
  const { content } = await loadManifest(tx.db, tx.org, manifest);
  const line = found(content.lines.find(({ batchId }) => batchId === batch.id));
  const standing = {
    qtyCollected: line.qtyCollected,
    qtyReceived: line.qtyReceived ?? '',
    qtyRejected: line.qtyRejected ?? '0',
    treatment: line.treatment ?? '',
    treatmentCode: line.treatmentCode ?? '',
    ...stateOf(batch).corrected,
  };
  const corrected = { ...standing, [field]: newValue };
  if (compareQuantities(corrected.qtyRejected, corrected.qtyReceived) > 0)
    throw invalid({ newValue: 'More cannot be rejected than was received' });
  const rules = rulesFor(content.organization, content.profileVersion);
  const problem = field === 'treatmentCode' && treatmentCodeError(rules, corrected.treatment, newValue);
  if (problem) throw invalid({ newValue: problem });
  return standing[field];
}

async function countPending(tx: Tx, manifest: ManifestRow, change: 1 | -1): Promise<void> {
  await saveChanges(tx.db, 'manifests', manifest, { pendingCorrections: manifest.pendingCorrections + change });
  announce(tx, 'manifests', manifest.id, readersOf(manifest));
}

export async function addCorrection(
  tx: Tx,
  manifest: ManifestRow,
  batch: BatchRow,
  given: Pick<CorrectionRow, 'field' | 'newValue' | 'reason' | 'authorId' | 'authorName'>,
): Promise<CorrectionRow> {
  const oldValue = await checkCorrection(tx, manifest, batch, given);
  if (oldValue === given.newValue) throw invalid({ newValue: 'This is the value that it has now' });
  const correction: CorrectionRow = {
    id: newId(),
    orgId: tx.org.id,
    manifestId: manifest.id,
    batchId: batch.id,
    ...given,
    oldValue,
    createdAt: tx.now,
    status: 'pending',
    deciderName: null,
    decidedAt: null,
  };
  await insertRows(tx.db, 'corrections', [correction]);
  await countPending(tx, manifest, 1);
  tx.detail.correction = correction;
  return correction;
}

export async function decide(tx: Tx, correction: CorrectionRow, accept: boolean): Promise<CorrectionRow> {
  const manifest = await getRow(tx.db, 'manifests', correction.manifestId);
  if (accept) {
    const { field, oldValue, newValue, reason } = correction;
    const batch = await getRow(tx.db, 'batches', correction.batchId);
    // Another correction of this line may have been accepted since.
    await checkCorrection(tx, manifest, batch, correction);
    const unit = field === 'qtyCollected' ? batch.unit : (batch.unitReceived ?? batch.unit);
    await recordEvents(tx, [
      { batch, type: 'corrected', note: reason, details: { correction: { field, oldValue, newValue }, unit } },
    ]);
  }
  await countPending(tx, manifest, -1);
  tx.detail.accepted = accept;
  return saveChanges(tx.db, 'corrections', correction, {
    status: accept ? 'accepted' : 'declined',
    deciderName: tx.caller.name,
    decidedAt: tx.now,
  });
}

export const raiseCorrection = (call: Call<'raiseCorrection'>): Reply<'raiseCorrection'> =>
  write(call, async (tx) => {
    const { batchId, field, reason } = call.body;
    const manifest = found(await findManifest(tx.db, tx.caller, call.id));
    if (manifest.status !== 'closed') throw wrongState('not_closed', 'Only a closed manifest takes corrections');
    if (!(await correctableBy(tx.db, tx.caller, manifest)).includes(field))
      throw forbidden('Only the party who entered this can correct it');
    const batch = await findRow(tx.db, 'batches', { id: batchId, manifestId: manifest.id });
    if (!batch) throw invalid({ batchId: 'This batch is not on the manifest' });
    if (await findRow(tx.db, 'corrections', { manifestId: manifest.id, batchId, field, status: 'pending' }))
      throw wrongState('correction_pending', 'A correction of this is already waiting for a decision');

    const { newValue } = parse(z.object({ newValue: FORMATS[field] }), call.body);
    const correction = await addCorrection(tx, manifest, batch, {
      field,
      newValue,
      reason,
      authorId: tx.caller.id,
      authorName: tx.caller.name,
    });
    const words = phrase('{{name}} asks to correct the manifest {{manifest}}', {
      name: tx.caller.name,
      manifest: manifest.number ?? '',
    });
    await notify(tx, { to: 'admins', kind: 'correction', words, about: ['manifests', manifest.id] });
    return toCorrection(correction);
  });

export const decideCorrection = (call: Call<'decideCorrection'>): Reply<'decideCorrection'> =>
  write(call, async (tx) => {
    const correction = found(await findInScope(tx.db, 'corrections', tx.caller, call.id));
    if (correction.status !== 'pending') throw alreadyDecided();
    return toCorrection(await decide(tx, correction, call.body.accept));
  });
