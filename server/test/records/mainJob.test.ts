import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createCompany, photoForm, samplePhoto } from '../support/company';
import { verifiedServer } from './verifiedServer';

const server = await verifiedServer();

test('a batch goes from request to closed manifest', async () => {
  const co = await createCompany(server);
  const request = await co.request({ estQty: 120 }, co.customer);
  expect(request).toMatchObject({ status: 'requested', estQty: '120' });
  expect(await co.batchOf(request)).toMatchObject({ status: 'requested', qtyCollected: null });

  const route = await co.plan([request]);
  const [stop] = route.stops;
  expect((await co.customer.get(`/requests/${request.id}`)).status).toBe('scheduled');
  expect((await co.driver.get('/today')).routes[0].stops[0]).toMatchObject({ id: stop.id, siteName: 'Paint shop' });
  expect((await co.driver.post(`/routes/${route.id}/start`)).status).toBe('in_progress');

  const event = await co.collect(stop);
  expect(event).toMatchObject({ id: event.clientId, type: 'collected', distanceM: 0 });
  await co.driver.post(`/events/${event.id}/photos`, photoForm(await samplePhoto()));
  expect(await co.manifestOf(stop)).toMatchObject({
    status: 'draft',
    number: null,
    awaitedSigners: ['transporter', 'receiver'],
  });

  await co.sign([stop]);
  expect(await co.manifestOf(stop)).toMatchObject({ status: 'issued', number: `NH-${co.today().slice(0, 4)}-000001` });
  await co.depart(route);
  expect((await co.manifestOf(stop)).status).toBe('in_transit');
  expect((await co.operator.get('/loads')).items).toMatchObject([{ id: route.id, stage: 'in_transit' }]);

  await co.receive(route, { qtyReceived: 540 });
  const manifest = await co.manifestOf(stop);
  expect(manifest).toMatchObject({
    status: 'closed',
    varianceFlag: true,
    lines: [{ qtyCollected: '500', qtyReceived: '540', variancePercent: '8' }],
  });
  expect(manifest.signatures.map((s) => s.signerName)).toEqual(['Gwen Generator', 'Dev Driver', 'Olu Operator']);

  const batch = await co.customer.get(`/batches/${stop.batchId}`);
  expect(batch.events.map((e) => e.type)).toEqual([
    'requested',
    'scheduled',
    'collected',
    'in_transit',
    'received',
    'disposed',
  ]);
  expect(batch.events[2].photos).toHaveLength(1);
  expect((await co.admin.get(`/routes/${route.id}`)).status).toBe('completed');
  expect((await co.admin.get(`/requests/${request.id}`)).status).toBe('done');
  expect((await co.operator.get('/loads')).items).toEqual([]);
  expect((await co.driver.get('/today')).routes).toEqual([]);
});

test('check 2: a quantity of 0 is refused by name, and nothing is stored', async () => {
  const co = await createCompany(server);
  await expect(co.request({ estQty: 0 }, co.customer)).rejects.toThrow(
    /422.*"estQty":"Enter a quantity greater than 0"/,
  );
  expect((await co.admin.get('/batches')).items).toEqual([]);
});

test('check 8: void succeeds before closing; after it, void and edit answer 409', async () => {
  const co = await createCompany(server);
  const open = (await co.carry('issued')).manifest;
  expect(await co.admin.post(`/manifests/${open.id}/void`, { reason: 'Wrong site' })).toMatchObject({
    status: 'void',
    number: open.number,
  });

  const { manifest } = await co.carry('closed');
  expect((await co.admin.send('POST', `/manifests/${manifest.id}/void`, { reason: 'Too late' })).status).toBe(409);
  expect((await co.admin.send('PATCH', `/manifests/${manifest.id}`, { fields: { officialNumber: 'X1' } })).status).toBe(
    409,
  );
  expect(await co.admin.get(`/manifests/${manifest.id}`)).toEqual(manifest);
});

test("check 9: a generator sees nothing of another's, even on the same truck", async () => {
  const co = await createCompany(server);
  const other = await co.admin.post('/generators', { legalName: 'Café Müller', taxId: 'GB9' });
  const theirs = await co.request({ siteId: (await co.addSite({ generatorId: other.id })).id });
  const route = await co.plan([await co.request(), theirs]);
  for (const stop of route.stops) await co.collect(stop);
  await co.sign(route.stops);
  await co.depart(route, { lat: 53.7, lng: -1.5 });
  await co.operator.post(`/routes/${route.id}/receive`, {
    ...co.receiveBody(route.stops),
    weighbridge: { ticketNo: 'T1', netKg: 1000 },
  });

  const [own, foreign] = route.stops;
  expect((await co.customer.get('/batches')).items.map((b) => b.id)).toEqual([own.batchId]);
  expect((await co.customer.get(`/batches?generatorId=${other.id}`)).items).toEqual([]);
  expect((await co.customer.get('/manifests')).items).toHaveLength(1);
  expect((await co.customer.send('GET', `/batches/${foreign.batchId}`)).status).toBe(404);
  const { events } = await co.customer.get(`/batches/${own.batchId}`);
  expect(events.find((e) => e.type === 'in_transit').lat).toBeNull();
  expect(events.find((e) => e.type === 'received').details).toMatchObject({ allocated: true });
  expect(JSON.stringify(await co.customer.get('/events'))).not.toMatch(/ticketNo|Müller/);
  expect((await co.batchOf(own)).events.find((e) => e.type === 'in_transit').lat).toBe(53.7);
});

test('check 10: hazardous waste cannot be planned, or swapped, onto a vehicle with no permit', async () => {
  const co = await createCompany(server, { wasteType: { code: '08 01 11*', hazardous: true } });
  const van = await co.admin.post('/vehicles', { plate: 'VAN 1', capacityKg: 1000, permitNo: '  ' });
  const request = await co.request();
  const refused = await co.admin.send('POST', '/routes', co.routeBody([request], { vehicleId: van.id }));
  expect(refused.status).toBe(422);
  expect(refused.body.error).toMatchObject({
    fields: { permitNo: expect.stringContaining('VAN 1') },
    missingFields: [{ owner: 'vehicle', field: 'permitNo' }],
  });
  expect((await co.batchOf(request)).status).toBe('requested');

  const route = await co.plan([request]);
  await co.admin.patch(`/vehicles/${van.id}`, { permitNo: 'P2', permitExpiry: '2020-01-01' });
  expect(
    (await co.admin.send('PATCH', `/routes/${route.id}`, { version: route.version, vehicleId: van.id })).status,
  ).toBe(422);
});

test('a repeated clientId answers with the first result, and with other content is refused', async () => {
  const co = await createCompany(server);
  const { stop } = await co.carry('planned');
  const body = co.collectBody(stop);
  const replies = await Promise.all(
    Array.from({ length: 20 }, () => co.driver.post(`/stops/${stop.id}/collect`, body)),
  );
  expect(new Set(replies.map((reply) => JSON.stringify(reply))).size).toBe(1);
  expect((await co.driver.send('POST', `/stops/${stop.id}/collect`, { ...body, qty: 501 })).status).toBe(409);
  expect((await co.driver.send('POST', `/stops/${stop.id}/collect`, { ...body, clientId: randomUUID() })).status).toBe(
    409,
  );
  expect((await co.admin.get('/events?type=collected')).items).toHaveLength(1);
});

test('100 manifests issued at once get 100 consecutive numbers', async () => {
  const co = await createCompany(server);
  const stops = await Promise.all(Array.from({ length: 100 }, async () => (await co.carry('collected')).stop));
  await Promise.all(stops.map((stop) => co.sign([stop])));
  const numbers = (await co.admin.get('/manifests?limit=200')).items.map((m) => Number(m.number.slice(-6)));
  expect(numbers.sort((a, b) => a - b)).toEqual(stops.map((_, i) => i + 1));
});

test('lists page without gaps or repeats, and refuse a bad cursor, limit or filter', async () => {
  const co = await createCompany(server);
  for (let i = 0; i < 5; i++) await co.carry('issued');
  for (const list of ['requests', 'batches', 'routes', 'stops', 'manifests', 'events']) {
    const whole = (await co.admin.get(`/${list}?limit=200`)).items.map((item) => item.id);
    const paged = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await co.admin.get(`/${list}?limit=2${cursor && `&cursor=${cursor}`}`);
      paged.push(...page.items.map((item) => item.id));
      cursor = page.nextCursor;
    }
    expect(whole.length).toBeGreaterThanOrEqual(5);
    expect(paged).toEqual(whole);
    for (const bad of ['cursor=x', 'limit=0', 'limit=201'])
      expect((await co.admin.send('GET', `/${list}?${bad}`)).status).toBe(422);
  }
  expect((await co.admin.send('GET', '/batches?status=lost')).status).toBe(422);
});

test('manifests are found by number, its last digits, site, code and date', async () => {
  const co = await createCompany(server);
  const first = (await co.carry('closed')).manifest;
  const site = await co.addSite({ name: 'Stores' });
  const oil = await co.admin.post('/waste-types', {
    code: '13 02 05*',
    name: 'Oil',
    hazardous: true,
    defaultUnit: 'L',
  });
  const second = (await co.carry('issued', { request: { siteId: site.id, wasteTypeId: oil.id } })).manifest;
  const find = async (query) => (await co.admin.get(`/manifests?${query}`)).items.map((m) => m.id);
  expect(await find(`number=${first.number.toLowerCase()}`)).toEqual([first.id]);
  expect(await find('number=2')).toEqual([second.id]);
  expect(await find(`siteId=${site.id}`)).toEqual([second.id]);
  expect(await find('code=130205')).toEqual([second.id]);
  expect(await find(`from=${co.today()}&to=${co.today()}&status=closed`)).toEqual([first.id]);
  expect(await find(`code=130205&generatorId=${co.generator.id}`)).toEqual([second.id]);
  expect(await find('to=2020-01-01')).toEqual([]);
});
