import sharp from 'sharp';
import { createCompany, photoForm, samplePhoto } from '../support/company';
import { expect, test } from 'vitest';
import { verifiedServer } from './verifiedServer';

const server = await verifiedServer();

const KM_NORTH = 1 / 111.195;

test('check 4: 1 km from the site a reason is needed, and the event states the distance', async () => {
  const co = await createCompany(server);
  const { stop } = await co.carry('planned');
  const far = { lat: stop.lat + KM_NORTH };
  for (const position of [far, { lat: null, lng: null }, { lat: 0, lng: 0 }, { accuracyM: 900 }]) {
    await expect(co.collect(stop, position)).rejects.toThrow(/422.*locationReason/);
  }
  expect(await co.collect(stop, { ...far, locationReason: 'Road shut' })).toMatchObject({
    distanceM: 1000,
    note: '1000 m from the site: Road shut',
  });
});

test('a site that was moved after planning is flagged, not refused', async () => {
  const co = await createCompany(server);
  const { stop } = await co.carry('planned');
  await co.admin.patch(`/sites/${co.site.id}`, { lat: stop.lat + KM_NORTH });
  expect((await co.collect(stop)).flags).toEqual(['site_moved']);
});

test.each([
  ['2099-01-01T00:00:00.000Z', 'clock_ahead'],
  ['2001-01-01T00:00:00.000Z', 'clock_behind'],
])('a clock at %s is kept and flagged', async (at, flag) => {
  const co = await createCompany(server);
  const { stop } = await co.carry('closed', { collect: { at } });
  const { events } = await co.batchOf(stop);
  expect(events[2]).toMatchObject({ type: 'collected', at, flags: [flag] });
});

test('hazardous waste needs a photo, and a signature needs real strokes', async () => {
  const co = await createCompany(server, { wasteType: { code: '08 01 11*', hazardous: true } });
  const { stop } = await co.carry('planned');
  await expect(co.collect(stop, { photoCount: 0 })).rejects.toThrow(/422.*photoCount/);
  await expect(co.collect(stop, { signature: { signerName: 'A', svgPath: 'M5 5L5 5' } })).rejects.toThrow(
    /422.*signature.svgPath/,
  );
  expect((await co.batchOf(stop)).status).toBe('scheduled');
});

test('photos lose their metadata, get thumbnails, come once each and stop at three, even after closing', async () => {
  const co = await createCompany(server);
  const { stop } = await co.carry('closed', { collect: { photoCount: 2 } });
  const path = `/events/${(await co.batchOf(stop)).events[2].id}/photos`;
  const tagged = await sharp(await samplePhoto())
    .resize(1600)
    .withExif({ IFD0: { Make: 'SecretCam' } })
    .jpeg()
    .toBuffer();
  const form = photoForm(tagged);
  const photo = await co.driver.post(path, form);
  expect(await co.driver.post(path, form)).toEqual(photo);

  expect((await co.customer.get(`/photos/${photo.id}`)).includes('SecretCam')).toBe(false);
  expect((await sharp(await co.customer.get(`/photos/${photo.id}?size=thumb`)).metadata()).width).toBe(320);
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  for (const file of [Buffer.from('text'), svg, tagged.subarray(0, 900)])
    expect((await co.driver.send('POST', path, photoForm(file))).status).toBe(422);
  expect((await co.driver.send('POST', path, photoForm(Buffer.alloc(16 * 1024 * 1024)))).status).toBe(413);

  for (const status of [201, 201, 409])
    expect((await co.driver.send('POST', path, photoForm(tagged))).status).toBe(status);
  expect((await co.batchOf(stop)).events[2].photos).toHaveLength(3);
});

test('not collected reopens the request, tells both sides, and ends a route that carries nothing', async () => {
  const co = await createCompany(server);
  const { route, stop } = await co.carry('planned');
  expect(await co.driver.post(`/stops/${stop.id}/skip`, { reason: 'Gate locked' })).toMatchObject({
    status: 'skipped',
    skipReason: 'Gate locked',
  });
  const batch = await co.batchOf(stop);
  expect(batch.status).toBe('requested');
  expect(batch.events.at(-1)).toMatchObject({ type: 'skipped', note: 'Gate locked' });
  expect((await co.admin.get(`/routes/${route.id}`)).status).toBe('completed');
  for (const user of [co.admin, co.customer])
    expect((await user.get('/notifications')).items[0].kind).toBe('not_collected');
  expect((await co.plan([{ id: stop.requestId }])).stops).toHaveLength(1);
});
