import { fieldsOf, fieldValue, isFinal, phrase, rulesFor, type Addition } from '@waste/core';
import { v7 as newId } from 'uuid';
import type { Call, Reply } from '../../context';
import { toJson } from '../../db/tables/columns';
import type { ManifestRow } from '../../db/tables/records';
import { found, invalid, wrongState } from '../../errors';
import { findManifest } from '../../models/manifests';
import { getRow, insertRows, saveChanges, updateRows } from '../../models/rows';
import { readersOf } from '../batches/settle';
import { distinct } from '../lists';
import { notify, type Audience, type Notice } from '../notify';
import { announce, write, type Tx } from '../write';
import { carryAdditions, recordAdditions } from './additions';
import { loadManifest, type LoadedManifest } from './content';
import { manifestDetail } from './detail';
import { checkFields } from './fields';
import { openDraft, UNSIGNED } from './lines';
import { seal } from './seal';
import { isUnsigned, settleManifests } from './settle';

async function loadOpen(tx: Tx, id: string): Promise<LoadedManifest> {
  const row = found(await findManifest(tx.db, tx.caller, id));
  if (isFinal(row.status))
    throw wrongState(
      'manifest_final',
      row.status === 'closed' ? 'A closed manifest cannot be changed' : 'This manifest is void',
    );
  return loadManifest(tx.db, tx.org, row);
}

const detailOf = async (tx: Tx, id: string) =>
  manifestDetail(tx.context, await getRow(tx.db, 'manifests', id), tx.caller, tx.db);

export const fillManifest = (call: Call<'fillManifest'>): Reply<'fillManifest'> =>
  write(call, async (tx) => {
    const { batchId } = call.body;
    const { row, lines, content } = await loadOpen(tx, call.id);
    const holder = batchId ? content.lines.find((line) => line.batchId === batchId) : { fields: content.fields };
    if (!holder) throw invalid({ batchId: 'This batch is not on the manifest' });
    const owner = batchId ? 'line' : 'manifest';
    const rules = rulesFor(content.organization, content.profileVersion);
    const given = checkFields(rules, owner, call.body.fields, 'fields.');
    if (Object.keys(given).length === 0) throw invalid({ fields: 'Fill in at least one field' });

    const additions = fieldsOf(rules, owner).flatMap(({ key, label }): Addition[] => {
      const value = given[key];
      if (value === undefined || value === fieldValue(holder, key)) return [];
      // Nobody has signed a fresh replacement, so that is where a wrong value is mended.
      if (fieldValue(holder, key) !== '' && !isUnsigned(lines))
        throw wrongState(
          'already_filled',
          phrase('{{field}} is already filled in. To change it, void the manifest', { field: label }),
        );
      return [{ owner, ownerId: batchId ?? row.id, field: key, label, value, at: tx.now, actorName: tx.caller.name }];
    });
    await recordAdditions(tx, row, additions);
    await settleManifests(tx, [row.id]);
    return detailOf(tx, row.id);
  });

/** A draft with the same batches and no signatures. Collections that are still to come will join it. */
async function replace(tx: Tx, { row, lines }: LoadedManifest): Promise<ManifestRow> {
  const replacement = await openDraft(tx, row, row.id);
  const collected = lines.filter((line) => line.batchId);
  await insertRows(
    tx.db,
    'lines',
    collected.map((line) => ({ ...line, ...UNSIGNED, id: newId(), manifestId: replacement.id })),
  );
  await updateRows(
    tx.db,
    'batches',
    { id: distinct(collected.map((line) => line.batchId)) },
    { manifestId: replacement.id },
  );
  await carryAdditions(tx, row, replacement, ({ owner }) => owner === 'line' || owner === 'manifest');
  await settleManifests(tx, [replacement.id]);

  const words = phrase('The manifest {{manifest}} is void. Sign its replacement', {
    manifest: row.number ?? row.generatorName,
  });
  const signers: Audience[] = [{ id: row.driverId }, { generatorId: row.generatorId }];
  if (lines.some((line) => line.receiverSignatureId)) signers.push({ facilityId: row.facilityId });
  await notify(
    tx,
    ...signers.map((to): Notice => ({ to, kind: 'sign_again', words, about: ['manifests', replacement.id] })),
  );
  return replacement;
}

export const voidManifest = (call: Call<'voidManifest'>): Reply<'voidManifest'> =>
  write(call, async (tx) => {
    const loaded = await loadOpen(tx, call.id);
    const { row, lines, content } = loaded;
    const voided = { reason: call.body.reason, actorName: tx.caller.name, at: tx.now };
    await seal(tx, 'void', { ...content, voided }, lines);
    await updateRows(tx.db, 'lines', { manifestId: row.id }, { active: 0 });
    const replacement = content.lines.length > 0 ? await replace(tx, loaded) : null;
    const ended = { status: 'void', extendable: 0, incomplete: 0, missingFields: toJson([]) } as const;
    await saveChanges(tx.db, 'manifests', row, {
      ...ended,
      voided: toJson(voided),
      replacedById: replacement?.id ?? null,
    });
    announce(tx, 'manifests', row.id, readersOf(row));
    return detailOf(tx, row.id);
  });
