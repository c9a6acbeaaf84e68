import {
  fieldsOf,
  fieldValue,
  isFinal,
  isFinished,
  phrase,
  rulesFor,
  type Addition,
  type ManifestLine,
  type Profile,
} from '@waste/core';
import { v7 as newId } from 'uuid';
import type { Call, Reply } from '../../context';
import { toJson } from '../../db/tables/columns';
import type { ManifestRow } from '../../db/tables/records';
import { found, invalid, wrongState } from '../../errors';
import { findManifest } from '../../models/manifests';
import { findRows, getRow, insertRows, saveChanges, updateRows } from '../../models/rows';
import { readersOf } from '../batches/settle';
import { distinct } from '../lists';
import { notify, type Audience, type Notice } from '../notify';
import { treatmentCodeError } from '../receiving/outcome';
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

/** An addition covers what the operator enters, so it waits until they have finished, and is checked as theirs is. */
function checkFacilityFields(rules: Profile, line: ManifestLine, given: Record<string, string>): void {
  const theirs = fieldsOf(rules, 'line').find(({ key, enteredBy }) => enteredBy === 'disposal' && key in given);
  if (theirs && !isFinished(line.status))
    throw wrongState('not_finished', phrase('{{field}} is for the facility to enter first', { field: theirs.label }));
  const problem = given.treatmentCode && treatmentCodeError(rules, line.treatment ?? '', given.treatmentCode);
  if (problem) throw invalid({ 'fields.treatmentCode': problem });
}

export const fillManifest = (call: Call<'fillManifest'>): Reply<'fillManifest'> =>
  write(call, async (tx) => {
    const { batchId } = call.body;
    const { row, lines, content } = await loadOpen(tx, call.id);
    const line = content.lines.find((candidate) => candidate.batchId === batchId);
    if (batchId && !line) throw invalid({ batchId: 'This batch is not on the manifest' });
    const holder = line ?? { fields: content.fields };
    const owner = batchId ? 'line' : 'manifest';
    const rules = rulesFor(content.organization, content.profileVersion);
    const given = checkFields(rules, owner, call.body.fields, 'fields.');
    if (Object.keys(given).length === 0) throw invalid({ fields: 'Fill in at least one field' });
    if (line) checkFacilityFields(rules, line, given);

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

/** If all its batches were received at another facility, it names that one, and so takes no further collections. */
async function openReplacement(tx: Tx, row: ManifestRow, batchIds: string[]): Promise<ManifestRow> {
  const draft = await openDraft(tx, row, row.id);
  const batches = await findRows(tx.db, 'batches', { id: batchIds });
  const [facilityId, another] = distinct(batches.map((batch) => batch.facilityId));
  if (another || facilityId === row.facilityId) return draft;
  return saveChanges(tx.db, 'manifests', draft, { facilityId, extendable: 0 });
}

/** A draft with the same batches and no signatures. Collections that are still to come will join it. */
async function replace(tx: Tx, { row, lines, content }: LoadedManifest): Promise<ManifestRow> {
  const batchIds = content.lines.map((line) => line.batchId);
  const replacement = await openReplacement(tx, row, batchIds);
  const collected = lines.filter((line) => line.batchId);
  await insertRows(
    tx.db,
    'lines',
    collected.map((line) => ({ ...line, ...UNSIGNED, id: newId(), manifestId: replacement.id })),
  );
  await updateRows(tx.db, 'batches', { id: batchIds }, { manifestId: replacement.id });
  await carryAdditions(tx, row, replacement, ({ owner }) => owner === 'line' || owner === 'manifest');
  await settleManifests(tx, [replacement.id]);

  const words = phrase('The manifest {{manifest}} is void. Sign its replacement', {
    manifest: row.number ?? row.generatorName,
  });
  const signers: Audience[] = [{ id: row.driverId }, { generatorId: row.generatorId }];
  if (content.lines.some((line) => line.qtyReceived !== null)) signers.push({ facilityId: replacement.facilityId });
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
