import { expect } from 'vitest';
import type { Fault, StandIn } from '../../../../server/test/support/standIn';
import type { Command } from '../../../src/services/outbox/item';
import { nextStep, pendingStops } from '../../../src/services/today/progress';
import { newDriver } from './phone';

/** Mulberry32. */
export function seeded(seed: number) {
  const next = () => {
    seed = (seed + 0x6d2b79f5) | 0;
    let t = Math.imul(seed ^ (seed >>> 15), seed | 1);
    t ^= t + Math.imul(t ^ (t >>> 7), t | 61);
    return ((t ^ (t >>> 14)) >>> 0) / 2 ** 32;
  };
  return { chance: (p: number) => next() < p, pick: <T>(list: readonly T[]) => list[Math.floor(next() * list.length)] };
}

/** For each stop, which of the two generators it belongs to and whether it is collected. */
export type Plan = { site: number; collect: boolean }[];

export interface Schedule {
  seed: number;
  faults: boolean;
  admin: boolean;
}

const FAULTS: Fault[] = ['drop', 'lose_reply', 'lose_reply', 'fail', 'html', { delay: 3 }];
const MAX_TURNS = 300;

export async function createWorld(standIn: StandIn) {
  const { admin, site, addSite, vehicle, facility } = standIn.company;
  const second = await admin.post('/generators', { legalName: 'Second Ltd', taxId: 'GB2' });
  return {
    standIn,
    sites: [site, await addSite({ generatorId: second.id, name: 'Yard', lat: 53.9 })],
    vehicles: [vehicle, await admin.post('/vehicles', { plate: 'SPARE 1', capacityKg: 5000 })],
    facilities: [
      facility,
      await admin.post('/facilities', { name: 'East', licenseNo: 'E1', address: 'East Road', lat: 53, lng: -1 }),
    ],
    /** All that was met, to show that the schedules do reach it. */
    met: new Set<string>(),
    /** What has happened in this schedule, for the report of a failure. */
    story: [] as string[],
  };
}
type World = Awaited<ReturnType<typeof createWorld>>;

/** One change by the office. The server may refuse it, as it would on the website. */
async function interfere(
  { standIn, sites, vehicles, facilities }: World,
  { id: routeId, driverId },
  random: ReturnType<typeof seeded>,
) {
  const { admin, request, routeBody } = standIn.company;
  const route = await admin.get(`/routes/${routeId}`);
  const edit = (changes: object) => admin.send('PATCH', `/routes/${routeId}`, { version: route.version, ...changes });
  const ids = route.stops.map((stop) => stop.requestId);
  const target = random.pick(ids) ?? '';
  const remove = () => edit({ requestIds: ids.filter((id) => id !== target) });
  const changes = {
    remove,
    reorder: () => edit({ requestIds: ids.toReversed() }),
    add: async () => edit({ requestIds: [...ids, (await request({ siteId: random.pick(sites).id })).id] }),
    vehicle: () => edit({ vehicleId: random.pick(vehicles).id }),
    facility: () => edit({ facilityId: random.pick(facilities).id }),
    reassign: () => edit({ driverId: standIn.company.driver.user.id }),
    cancelRoute: () => admin.send('POST', `/routes/${routeId}/cancel`, {}),
    cancelRequest: () => admin.send('POST', `/requests/${target}/cancel`, { reason: 'Not needed' }),
    removeAndAddAgain: async () => {
      const { body } = await remove();
      return edit({ version: body.version ?? route.version, requestIds: ids });
    },
    handBack: () => edit({ driverId }),
    replan: () => remove().then(() => admin.send('POST', '/routes', routeBody([{ id: target }]))),
  };
  const name = random.pick(Object.keys(changes));
  const { status } = await changes[name]();
  expect(status, `the office's ${name}`).toBeLessThan(500);
  return status < 300 ? name : 'refused change';
}

/** Drives one route through one schedule of faults, checks the server against the phone, and gives the statuses. */
export async function runSchedule(world: World, plan: Plan, { seed, faults, admin }: Schedule) {
  const { standIn } = world;
  const { company } = standIn;
  // A stream for each source of chance, so that one's draws do not shift another's.
  const [turns, network, kills, office] = [1, 2, 3, 4].map((stream) => seeded(seed * 4 + stream));
  world.story = [];
  function meet(what: string) {
    world.met.add(what);
    world.story.push(what);
  }

  const { user, phone } = await newDriver(standIn);
  const requests: object[] = [];
  for (const { site } of plan) requests.push(await company.request({ siteId: world.sites[site].id }));
  const route = await company.plan(requests, { driverId: user.id });
  await phone.app.refresh();
  const skipped = new Set(route.stops.filter((_, i) => !plan[i].collect).map((stop) => stop.id));

  let troubled = faults;
  let dead = false;
  let onDeath = () => {};
  phone.atAwait = () => {
    if (!troubled || !kills.chance(0.02)) return;
    meet('kill');
    phone.kill();
    dead = true;
    onDeath();
  };
  standIn.fault = (_call, req) => {
    if (!troubled || !req.headers['user-agent']?.startsWith('axios') || !network.chance(0.25)) return undefined;
    const fault = network.pick(FAULTS);
    meet(typeof fault === 'string' ? fault : 'delay');
    return fault;
  };
  const unlessKilled = <T>(work: () => Promise<T>) =>
    new Promise<T | undefined>((resolve, reject) => {
      onDeath = () => resolve(undefined);
      if (dead) onDeath();
      else work().then(resolve, reject);
    });

  function nextAction() {
    const shown = phone.route(route.id);
    const [stop] = shown ? pendingStops(shown) : [];
    const actions = {
      start: () => phone.begin(route.id),
      collect: () =>
        skipped.has(stop.id) ? phone.skip(stop.id) : phone.collect(stop.id, { photos: turns.pick([1, 1, 2]) }),
      sign: () => phone.sign(route.id),
      depart: () => phone.depart(route.id),
    };
    return shown && actions[nextStep(shown, phone.rules())];
  }

  const confirmed: Command[] = [];
  for (let turn = 0; ; turn++) {
    expect(turn, 'the day never ends').toBeLessThan(MAX_TURNS);
    while (dead) {
      dead = false;
      await unlessKilled(() => phone.start());
      if (!dead) void phone.app.sendNow();
    }
    for (const { kind, payload } of confirmed)
      if (kind === 'collectStop') expect(phone.stop(payload.id!)?.status, 'a collection was undone').toBe('collected');

    // The faults go on while the outbox drains, and end only for the last of it.
    if (!nextAction() && (phone.unsent().length === 0 || turns.chance(0.03))) {
      troubled = false;
      await phone.sync();
      // A request that left before the faults ended may still have failed.
      if (phone.unsent().length > 0) await phone.sync();
      if (nextAction()) continue;
      break;
    }
    if (admin && turn < 20 && office.chance(0.3)) meet(await interfere(world, route, office));
    if (troubled && turns.chance(0.25)) phone.online = !phone.online;
    if (troubled && turns.chance(0.1)) {
      standIn.passTime(16 * 60_000);
      meet('token expiry');
    }
    // A refresh may have changed the route meanwhile, so the driver looks again.
    const saved = (await unlessKilled<Command[]>(async () => nextAction()?.() ?? [])) ?? [];
    confirmed.push(...saved);
    if (saved[0]) meet(`${saved[0].kind} v${saved[0].payload['routeVersion']}`);
    if (turns.chance(0.4)) void phone.app.refresh();
    if (turns.chance(0.4)) phone.clock.pass(turns.pick([5_000, 30_000, 600_000]));
    if (turns.chance(0.5)) await unlessKilled(() => phone.app.sendNow());
  }
  standIn.fault = () => undefined;

  expect(phone.unsent().map(({ kind, state, lastError }) => ({ kind, state, lastError }))).toEqual([]);
  expect(phone.sessionEnded).toBe(false);
  const statuses = await checkServer(standIn, route.id, user.id, confirmed);
  phone.kill();
  return statuses;
}

async function checkServer(
  { company, context: { db } }: StandIn,
  routeId: string,
  userId: string,
  confirmed: Command[],
) {
  const stored = await db.selectFrom('replies').select('clientId').where('userId', '=', userId).execute();
  expect(stored.map((row) => row.clientId)).toEqual(
    expect.arrayContaining(confirmed.map(({ payload }) => payload.clientId)),
  );

  // What a kill left stored but unconfirmed is the driver's work too, so every collection of theirs is checked.
  const events = await db
    .selectFrom('events')
    .select(['id', 'batchId', 'type'])
    .where('actorId', '=', userId)
    .execute();
  const collections = events.filter(({ type }) => type === 'collected');
  for (const { kind, payload } of confirmed)
    if (kind === 'collectStop') expect(collections.filter(({ id }) => id === payload.clientId)).toHaveLength(1);
  for (const { id, batchId } of collections) {
    const batch = await company.admin.get(`/batches/${batchId}`);
    const ofType = (type: string) => batch.events.filter((event) => event.type === type);
    expect(ofType('collected')).toMatchObject([{ id, photos: { length: ofType('collected')[0].photoCount } }]);
    expect(ofType('in_transit')).toHaveLength(1);
    const { status, signatures } = await company.admin.get(`/manifests/${batch.manifestId}`);
    const signers = signatures.filter(({ batchIds }) => batchIds.includes(batchId)).map(({ role }) => role);
    expect([status, ...signers.sort()]).toEqual(['in_transit', 'generator', 'transporter']);
  }

  const { status, stops } = await company.admin.get(`/routes/${routeId}`);
  const lines = stops.map((stop) => [stop.status, stop.batchStatus, stop.manifestStatus]);
  return { status, lines, events: events.map(({ type }) => type).sort() };
}
