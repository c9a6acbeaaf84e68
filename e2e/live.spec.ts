import type { Page } from '@playwright/test';
import { press } from './support/app';
import { expect, PHONE, signIn, test } from './support/fixtures';

const liveStatus = (page: Page) =>
  page
    .getByRole('status')
    .filter({ hasText: /^(Live|Updated \d|Connecting)/ })
    .last();

/** The generator's timeline of a new request, open on the website and in the app, and what the others then do to it. */
async function watchBatch(company, newPage, prepare: (page: Page) => Promise<unknown> = async () => {}) {
  const request = await company.request({}, company.customer);
  const [site, app] = [await newPage(), await newPage(PHONE)];
  let loads = 0;
  for (const [page, path] of [
    [site, `/batches/${request.batchId}`],
    [app, '/app/'],
  ]) {
    await prepare(page);
    await page.goto(path);
    await signIn(page, company.customer.user.email);
    page.on('load', () => (loads += 1));
  }
  await press(app, /Cardboard packaging/);

  const pages: Page[] = [site, app];
  const onBoth = (check: (page: Page) => Promise<unknown>) => Promise.all(pages.map(check));
  const entry = (page: Page, title: string) =>
    page.getByLabel('Timeline', { exact: true }).getByRole('listitem').filter({ hasText: title });
  const shows = (title: string) => onBoth((page) => expect(entry(page, title)).toBeVisible());
  await shows('Pickup requested');

  let route;
  const steps: [string, () => Promise<unknown>][] = [
    ['Pickup scheduled', async () => (route = await company.plan([request]))],
    ['Collected at the site', () => company.collect(route.stops[0])],
    ['Left for the facility', () => company.sign(route.stops).then(() => company.depart(route))],
    ['Received at the facility', () => company.receive(route, { treatment: undefined })],
    [
      'Treatment recorded',
      () => company.operator.post(`/batches/${request.batchId}/dispose`, { treatment: 'recycling' }),
    ],
  ];
  return {
    steps,
    onBoth,
    shows,
    lacks: (title: string) => onBoth((page) => expect(entry(page, title)).toHaveCount(0)),
    says: (status: string | RegExp) =>
      onBoth((page) => expect(liveStatus(page)).toHaveText(status, { timeout: 45_000 })),
    reloads: () => loads,
  };
}

test('the generator sees each step on the website and in the app as it happens', async ({ company, newPage }) => {
  const { steps, shows, says, reloads } = await watchBatch(company, newPage);
  await says('Live');
  for (const [title, act] of steps) {
    await act();
    await shows(title);
  }
  expect(reloads()).toBe(0);
});

test('with the stream blocked, each step shows at the next 30 s poll', async ({ company, newPage }) => {
  const { steps, onBoth, shows, lacks, says, reloads } = await watchBatch(company, newPage, async (page) => {
    await page.context().route('**/api/stream', (stream) => stream.abort());
    await page.clock.install();
  });
  await says(/^Updated \d\d:\d\d$/);
  for (const [title, act] of steps) {
    await act();
    // The first poll's time depends on how long signing in took. Each later one is 30 s after the last.
    if (title !== 'Pickup scheduled') await lacks(title);
    await onBoth((page) => page.clock.fastForward(30_000));
    await shows(title);
  }
  expect(reloads()).toBe(0);
});

test('across a server restart, both catch up on what they missed and are live again', async ({
  server,
  company,
  newPage,
}) => {
  let isReachable = true;
  const { steps, shows, lacks, says, reloads } = await watchBatch(company, newPage, (page) =>
    page.context().route('**/api/**', (call) => (isReachable ? call.continue() : call.abort())),
  );
  const [[scheduled, schedule], [collected, collect], ...rest] = steps;
  await says('Live');
  await schedule();
  await shows(scheduled);

  isReachable = false;
  await server.stop();
  await says(/^Updated/);
  await shows(scheduled);
  await server.resume();
  await collect();
  await lacks(collected);

  isReachable = true;
  await says('Live');
  await shows(collected);
  for (const [title, act] of rest) {
    await act();
    await shows(title);
  }
  expect(reloads()).toBe(0);
});
