import { expect, test } from 'vitest';
import { apiClient } from '../../test/support/client';
import { createCompany } from '../../test/support/company';
import { serveForTest } from '../../test/support/scratch';
import { expectOnlyJobs, startTraffic } from '../../test/support/traffic';
import { DATABASES, expectSuccess, withPostgres } from './support';

const KILLS = 50;
const databases = withPostgres();

test.each(DATABASES)(`${KILLS} kills under load lose and double nothing on %s`, async (database) => {
  const settings = await databases.install(database);
  let server = await serveForTest(settings);
  const company = await createCompany(server);
  let urls = [server.url];
  const traffic = startTraffic(company, () => urls);

  for (let kill = 0; kill < KILLS; kill += 1) {
    // The trucks are never idle, so a varying count lands the kill in a different write each time.
    await traffic.untilAcknowledged(1 + ((kill * 7) % 19));
    const dying = server.stop('SIGKILL');
    urls = [];
    await dying;
    server = await serveForTest(settings);
    urls = [server.url];
  }
  await traffic.finish();

  expect(traffic.seen.resent, 'writes that a kill interrupted').toBeGreaterThan(KILLS / 2);
  await expectOnlyJobs(apiClient(server.url, company.admin.token), traffic.jobs);
  await expectSuccess(['verify'], settings);
});
