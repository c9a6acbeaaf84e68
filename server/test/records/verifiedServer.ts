import { afterAll, expect } from 'vitest';
import { verifyRecords } from '../../src/services/verify';
import { startServer } from '../support/server';

/** A server for one test file. Whatever its tests did, every stored status must still follow from the audited facts. */
export async function verifiedServer() {
  const server = await startServer();
  afterAll(async () => {
    const damage = [];
    await verifyRecords(server.context, (found) => damage.push(found));
    await server.close();
    expect(damage).toEqual([]);
  });
  return server;
}
