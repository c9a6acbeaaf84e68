import { v7 as newId } from 'uuid';
import { addFacts, type Tx } from './write';

/** Keeps a revision of each new or edited Setup record or organisation. Call it after writing the rows. */
export async function recordSetupChanges(
  tx: Tx,
  records: { id: string }[],
  _kind: 'created' | 'edited',
): Promise<void> {
  const stamp = { orgId: tx.org.id, seq: tx.seq, actorName: tx.caller.name, at: tx.now };
  await addFacts(
    tx,
    'revisions',
    records.map((record) => ({ ...stamp, id: newId(), recordId: record.id, record: JSON.stringify(record) })),
  );
}
