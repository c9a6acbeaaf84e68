import fc from 'fast-check';
import { createCompany } from '../support/company';
import { expect, test } from 'vitest';
import { verifiedServer } from './verifiedServer';

const server = await verifiedServer();

test('any order of arrival of the same facts ends in the same statuses and the same lines', async () => {
  const co = await createCompany(server);
  const other = await co.admin.post('/generators', { legalName: 'Café Müller', taxId: 'GB9' });
  const otherSite = await co.addSite({ generatorId: other.id });

  const holds = async (order) => {
    const requests = [
      await co.request(),
      await co.request(),
      await co.request({ siteId: otherSite.id }),
      await co.request(),
      await co.request(),
    ];
    const route = await co.plan(requests);
    const [a, b, c, unsigned, skipped] = route.stops;
    const facts = [
      ...[a, b, c, unsigned].map((stop) => () => co.collect(stop)),
      () => co.driver.post(`/stops/${skipped.id}/skip`, { reason: 'Gate locked' }),
      () => co.driver.post(`/routes/${route.id}/start`),
      () => co.sign([a, b, c, skipped]),
      () => co.depart(route),
      () => co.receive(route, { qtyReceived: 540 }, [a]),
      () => co.receive(route, { rejectReason: 'Wet' }, [b]),
      () => co.receive(route, { treatment: undefined }, [c, unsigned]),
    ];
    for (const i of order) await facts[i]();

    const { stops, status } = await co.admin.get(`/routes/${route.id}`);
    expect(status).toBe('completed');
    expect(stops.map((stop) => [stop.batchStatus, stop.manifestStatus])).toEqual([
      ['disposed', 'closed'],
      ['rejected', 'closed'],
      ['received', 'in_transit'],
      ['received', 'draft'],
      ['requested', null],
    ]);
    expect((await co.manifestOf(a)).lines.map((line) => line.batchId).sort()).toEqual([a.batchId, b.batchId].sort());
    expect((await co.admin.get(`/manifests?routeId=${route.id}`)).items).toHaveLength(3);
    expect((await co.batchOf(a)).events.map((e) => e.type)).toEqual([
      'requested',
      'scheduled',
      'collected',
      'in_transit',
      'received',
      'disposed',
    ]);
  };
  const everyFact = Array.from({ length: 11 }, (_, i) => i);
  await fc.assert(fc.asyncProperty(fc.shuffledSubarray(everyFact, { minLength: 11 }), holds), {
    seed: 20270106,
    numRuns: 40,
  });
  expect((await co.admin.get('/conflicts')).items).toEqual([]);
}, 180_000);
