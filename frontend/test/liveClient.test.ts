import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createLiveClient, touches } from '../src/live/client';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const pass = (ms) => vi.advanceTimersByTimeAsync(ms);
const changed = (resource, id) => `data: ${JSON.stringify({ resource, id })}\n\n`;
const REFRESH = { type: 'refresh' };

/** A running client. `network.answer` decides what each attempt to connect meets. */
async function setUp(answer = 'stream') {
  const network = { answer, attempts: [] };
  async function fetch(_url, { headers, signal }) {
    const attempt = { token: headers.Authorization, signal, at: Date.now() };
    network.attempts.push(attempt);
    if (network.answer === 'nothing') throw new TypeError('Failed to fetch');
    if (network.answer === 'silence') return new Promise(() => {});
    if (network.answer === 'login page') return new Response('<html>', { headers: { 'content-type': 'text/html' } });
    if (network.answer === 'expired' && attempt.token === 'Bearer old') return Response.json({}, { status: 401 });
    const body = new ReadableStream({
      start(controller) {
        attempt.send = (text) => controller.enqueue(new TextEncoder().encode(text));
        attempt.end = () => controller.close();
        if (network.answer !== 'buffering proxy') attempt.send(':\n\n');
        if (network.answer === 'drops at once') attempt.end();
      },
    });
    return new Response(body, { headers: { 'content-type': 'text/event-stream' } });
  }
  const http = { serverUrl: () => '', token: async (refused) => (refused ? 'new' : 'old') };
  const client = createLiveClient({ http, fetch });
  const events = [];
  client.onEvent((event) => events.push(event));
  client.start({ catchUp: false });
  await pass(0);
  return { client, network, events, stream: () => network.attempts.at(-1) };
}

test('catches up when the stream opens, and does not poll while heartbeats come', async () => {
  const { client, network, events, stream } = await setUp();
  for (let i = 0; i < 8; i++) {
    await pass(15_000);
    stream().send(':\n\n');
  }
  expect(client.getState().isLive).toBe(true);
  expect(events).toEqual([REFRESH]);
  expect(network.attempts).toHaveLength(1);
});

test('passes on a burst once, with no repeats, however it is cut into chunks', async () => {
  const { events, stream } = await setUp();
  const text = changed('batches', 'a') + changed('yet-unknown', 'x') + changed('routes', 'b') + changed('batches', 'a');
  for (const character of text) stream().send(character);
  await pass(100);
  const changes = [
    { resource: 'batches', id: 'a' },
    { resource: 'routes', id: 'b' },
  ];
  expect(events).toEqual([REFRESH, { type: 'changes', changes }]);
  expect([touches(events[1], 'routes'), touches(events[1], 'users'), touches(REFRESH, 'users')]).toEqual([
    true,
    false,
    true,
  ]);
});

test('a hundred messages a second refresh a few times a second, and none is lost', async () => {
  const { events, stream } = await setUp();
  for (let i = 0; i < 200; i++) {
    stream().send(changed('batches', String(i)));
    await pass(10);
  }
  await pass(1000);
  expect(events.length).toBeLessThan(9);
  expect(events.flatMap((event) => event.changes ?? [])).toHaveLength(200);
});

test('renews a refused token and connects with the new one', async () => {
  const { client, network } = await setUp('expired');
  expect(network.attempts.map(({ token }) => token)).toEqual(['Bearer old', 'Bearer new']);
  expect(client.getState().isLive).toBe(true);
});

test.each(['nothing', 'silence', 'login page', 'buffering proxy'])(
  'polls every 30 s when it meets %s, and goes live when it can',
  async (answer) => {
    const { client, network, events } = await setUp(answer);
    await pass(29_999);
    expect(events).toEqual([]);
    await pass(60_001);
    expect(events).toEqual([REFRESH, REFRESH, REFRESH]);
    expect(client.getState().isLive).toBe(false);
    expect(network.attempts.slice(0, -1).every(({ signal }) => signal.aborted)).toBe(true);

    network.answer = 'stream';
    await vi.waitUntil(async () => (await pass(1000)) && client.getState().isLive, { interval: 1, timeout: 10_000 });
  },
);

test.each(['nothing', 'drops at once'])('backs off to between 15 and 30 s when it meets %s', async (answer) => {
  const { network } = await setUp(answer);
  await pass(300_000);
  const waits = network.attempts.slice(1).map(({ at }, i) => at - network.attempts[i].at);
  expect(waits[0]).toBeLessThanOrEqual(500);
  expect(waits.slice(6).every((wait) => wait >= 15_000 && wait <= 30_000)).toBe(true);
});

test('gives up a stream that has gone silent, says when it was last heard, and catches up on the next', async () => {
  const { client, network, events } = await setUp();
  const heardAt = Date.now();
  await pass(37_500);
  expect(client.getState()).toEqual({ isLive: false, heardAt });
  await pass(500);
  expect(network.attempts.map(({ signal }) => signal.aborted)).toEqual([true, false]);
  expect(events).toEqual([REFRESH, REFRESH]);
});

test('rests when stopped, and reads at once on waking even with no stream', async () => {
  const { client, network, events, stream } = await setUp();
  client.stop();
  client.reconnect();
  await pass(600_000);
  expect(stream().signal.aborted).toBe(true);
  expect([network.attempts.length, events.length, vi.getTimerCount()]).toEqual([1, 1, 0]);

  network.answer = 'nothing';
  client.start({ catchUp: true });
  expect(events).toEqual([REFRESH, REFRESH]);
});

test('does not wait out its backoff when the network returns', async () => {
  const { client, network } = await setUp('nothing');
  await pass(120_000);
  network.answer = 'stream';
  client.reconnect();
  await pass(0);
  expect(client.getState().isLive).toBe(true);
});
