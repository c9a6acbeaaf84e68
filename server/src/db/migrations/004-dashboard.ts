import type { Kysely } from 'kysely';
import { createTable } from './schema';

const TREATED = 'month wasteTypeId outcome grams:big millilitres:big';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'openCounts', 'scopeId status batches:int', ['scopeId', 'status']);
  await createTable(db, 'treatedTotals', `scopeId ${TREATED}`, ['scopeId', 'month', 'wasteTypeId', 'outcome']);
  await createTable(db, 'treatedShares', `batchId generatorId ${TREATED}`, ['batchId']);
}
