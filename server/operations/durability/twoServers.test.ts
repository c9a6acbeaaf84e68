import { expect, onTestFinished, test, vi } from 'vitest';
import { apiClient } from '../../test/support/client';
import { createCompany, PASSWORD } from '../../test/support/company';
import { serveForTest } from '../../test/support/scratch';
import { expectOnlyJobs, startTraffic } from '../../test/support/traffic';
import { expectSuccess, withPostgres } from './support';

const databases = withPostgres();

async function startPair() {
  const settings = await databases.install('PostgreSQL');
  const servers = await Promise.all([serveForTest(settings), serveForTest(settings)]);
  return { settings, servers, company: await createCompany(servers[0]) };
}

const on = (server, user) => apiClient(server.url, user.token);
const health = async (server) => (await server.anonymous.send('GET', '/health')).status;

async function expectLiveBetween(writer, reader, { admin }) {
  const stop = new AbortController();
  onTestFinished(() => stop.abort());
  const options = { headers: { authorization: `Bearer ${admin.token}` }, signal: stop.signal };
  // A server refuses streams until it can hear the others again.
  const stream = await vi.waitFor(
    async () => {
      const reply = await fetch(`${reader.url}/api/stream`, options);
      expect(reply.status).toBe(200);
      return reply;
    },
    { timeout: 60_000 },
  );
  const { id } = await on(writer, admin).post('/generators', { legalName: 'Heard Elsewhere Ltd' });
  let heard = '';
  for await (const text of stream.body.pipeThrough(new TextDecoderStream())) if ((heard += text).includes(id)) break;
  expect(heard).toContain(JSON.stringify({ resource: 'generators', id }));
}

test('a write on one server reaches a stream on the other', async () => {
  const { servers, company } = await startPair();
  await expectLiveBetween(servers[0], servers[1], company);
  await expectLiveBetween(servers[1], servers[0], company);
});

test('sessions, repeats and the sign-in throttle hold across servers', async () => {
  const { servers, company } = await startPair();
  const { accessToken } = await servers[1].anonymous.post('/auth/refresh', {
    refreshToken: company.admin.refreshToken,
  });
  expect((await apiClient(servers[0].url, accessToken).get('/me')).id).toBe(company.admin.user.id);

  const { stop } = await company.carry('planned');
  const body = company.collectBody(stop);
  const sendTo = (server) => on(server, company.driver).post(`/stops/${stop.id}/collect`, body);
  const replies = await Promise.all([...servers, ...servers].map(sendTo));
  for (const reply of replies) expect(reply).toEqual(replies[0]);
  expect((await company.batchOf(stop)).events.filter(({ type }) => type === 'collected')).toHaveLength(1);

  const signIn = (server, password) =>
    server.anonymous.send('POST', '/auth/login', { email: company.customer.user.email, password });
  for (let i = 0; i < 12; i += 1) await signIn(servers[0], 'a wrong guess');
  expect((await signIn(servers[1], PASSWORD)).status).toBe(429);
});

test('when one server is killed, clients carry on with the other', async () => {
  const { settings, servers, company } = await startPair();
  let urls = servers.map(({ url }) => url);
  const traffic = startTraffic(company, () => urls);
  await traffic.untilAcknowledged(60);
  await servers[0].stop('SIGKILL');
  urls = [servers[1].url];
  await traffic.untilAcknowledged(60);
  await traffic.finish();

  await expectOnlyJobs(on(servers[1], company.admin), traffic.jobs);
  await expectSuccess(['verify'], settings);
});

test('when PostgreSQL restarts, both answer 503 and then recover', async () => {
  const { settings, servers, company } = await startPair();
  const traffic = startTraffic(company, () => servers.map(({ url }) => url));
  for (let restart = 0; restart < 3; restart += 1) {
    await traffic.untilAcknowledged(30);
    await databases.postgres.stop();
    for (const server of servers) {
      expect(await health(server)).toBe(503);
      expect((await on(server, company.admin).send('GET', '/batches')).body.error.code).toBe('unavailable');
    }
    await databases.postgres.start();
    for (const server of servers) await expect.poll(() => health(server)).toBe(200);
  }
  await traffic.finish();

  expect([...traffic.seen.statuses].sort()).toEqual([200, 201, 503]);
  await expectOnlyJobs(company.admin, traffic.jobs);
  // The writer may be the later of the two to reconnect, and then has the reader start afresh.
  await vi.waitFor(() => expectLiveBetween(servers[0], servers[1], company), { timeout: 60_000 });
  await expectSuccess(['verify'], settings);
});
