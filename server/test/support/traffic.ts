import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { expect, onTestFinished, vi } from 'vitest';
import { apiClient } from './client';
import { photoForm, samplePhoto, signedBy } from './company';

const NORMAL_PATH = ['requested', 'scheduled', 'collected', 'in_transit', 'received', 'disposed'];

/**
 * Three trucks that each take batch after batch from request to closed manifest. Like a phone, they send a write
 * again until it is acknowledged. They take turns among `urls()`, which may be empty while every server is down.
 */
export function startTraffic(company, urls: () => string[]) {
  const { admin, driver, operator, site, wasteType } = company;
  const jobs = [];
  const seen = { acknowledged: 0, resent: 0, statuses: new Set() };
  let [turn, finishing, abandoned, failure] = [0, false, false, null];
  onTestFinished(() => void (abandoned = true));

  async function deliver(user, path, content) {
    const body = content instanceof FormData ? content : { ...content, clientId: randomUUID() };
    while (!abandoned) {
      const url = urls()[(turn += 1) % urls().length];
      const sent = url && apiClient(url, user.token).send('POST', path, body);
      const reply = await sent?.catch(() => null);
      if (reply) seen.statuses.add(reply.status);
      if (reply?.status < 300) {
        seen.acknowledged += 1;
        return reply.body;
      }
      if (reply && reply.status !== 503) throw new Error(`${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
      if (url) seen.resent += 1;
      await pause(20);
    }
    throw new Error('The test is over');
  }

  async function oneJob() {
    const request = await deliver(admin, '/requests', {
      siteId: site.id,
      wasteTypeId: wasteType.id,
      estQty: 500,
      unit: 'kg',
      windowStart: company.today(),
      windowEnd: company.today(),
    });
    const route = await deliver(admin, '/routes', company.routeBody([request]));
    const [stop] = route.stops;
    const event = await deliver(driver, `/stops/${stop.id}/collect`, company.collectBody(stop, { photoCount: 2 }));
    const upload = async (shade) => deliver(driver, `/events/${event.id}/photos`, photoForm(await samplePhoto(shade)));
    const photos = await Promise.all([upload(turn % 256), upload((turn + 128) % 256)]);
    await deliver(driver, '/signatures', { ...signedBy('Dev Driver'), stopIds: [stop.id] });
    await deliver(driver, `/routes/${route.id}/depart`, {});
    await deliver(operator, `/routes/${route.id}/receive`, company.receiveBody([stop]));
    jobs.push({ batchId: stop.batchId, eventId: event.id, photoIds: photos.map(({ id }) => id).sort() });
  }

  async function truck() {
    while (!finishing) await oneJob();
  }
  const running = Promise.all([truck(), truck(), truck()]).catch((error) => (failure = error));

  return {
    seen,
    /** The jobs whose every write has been acknowledged. */
    jobs,
    async untilAcknowledged(more: number) {
      const target = seen.acknowledged + more;
      await vi.waitUntil(() => failure || seen.acknowledged >= target, { timeout: 120_000, interval: 2 });
      if (failure) throw failure;
    },
    /** Lets each truck end its job. */
    async finish() {
      finishing = true;
      await running;
      if (failure) throw failure;
    },
  };
}

export async function listAll(client, path) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await client.get(`${path}?limit=200${cursor && `&cursor=${cursor}`}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

/** Every write of these jobs is there, and once. */
export async function expectJobsWhole(admin, jobs) {
  for (const { batchId, eventId, photoIds } of jobs) {
    const batch = await admin.get(`/batches/${batchId}`);
    expect(batch.events.map(({ type }) => type)).toEqual(NORMAL_PATH);
    const { photos } = batch.events.find(({ id }) => id === eventId);
    expect(photos.map(({ id }) => id).sort()).toEqual(photoIds);
    for (const id of photoIds) expect((await admin.get(`/photos/${id}`)).toString('hex', 0, 2)).toBe('ffd8');
    const manifest = await admin.get(`/manifests/${batch.manifestId}`);
    expect(manifest.status).toBe('closed');
    expect(manifest.signatures.map(({ role }) => role).sort()).toEqual(['generator', 'receiver', 'transporter']);
  }
}

/** There is nothing but these jobs, and their manifests are numbered with no gap. */
export async function expectOnlyJobs(admin, jobs) {
  await expectJobsWhole(admin, jobs);
  for (const list of ['/requests', '/routes', '/batches']) expect(await listAll(admin, list)).toHaveLength(jobs.length);
  const numbers = (await listAll(admin, '/manifests')).map(({ number }) => number).sort();
  // The count begins again at New Year.
  const series = numbers.map((number) => number.slice(0, -6));
  const gapless = series.map((start, i) => start + String(i - series.indexOf(start) + 1).padStart(6, '0'));
  expect(numbers).toEqual(gapless);
  expect(numbers).toHaveLength(jobs.length);
}
