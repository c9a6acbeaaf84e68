import { expect, test } from 'vitest';
import { seedDemo } from '../../src/demo/seed';
import { apiClient } from '../support/client';
import { startServer } from '../support/server';

test('the demo has history, a route for today and a load in transit, and is seeded once', async () => {
  const server = await startServer();
  const signIns = await seedDemo(server.context);
  expect(await seedDemo(server.context)).toEqual(signIns);
  const as = {};
  for (const { role, email, password } of signIns) {
    as[role] = apiClient(server.url, (await server.anonymous.post('/auth/login', { email, password })).accessToken);
  }

  const today = await as.driver.get('/today');
  expect(today.routes).toMatchObject([{ date: today.date, status: 'planned' }]);
  expect((await as.disposal.get('/loads?stage=in_transit')).items).toHaveLength(1);
  expect((await as.generator.get('/manifests?status=closed')).items.length).toBeGreaterThan(25);
  expect((await as.admin.get('/requests?status=requested')).items).toHaveLength(4);
  expect((await as.admin.get('/manifests?attention=variance')).items.length).toBeGreaterThan(0);
  await server.close();
}, 180_000);
