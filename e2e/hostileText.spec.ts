import type { Page } from '@playwright/test';
import { createHostileCompany, hostile, HOSTILE_SHORT } from '../server/test/support/hostileText';
import { expect, test } from './support/fixtures';

/** Each of these is on the page letter for letter, and no element was made from any. */
async function expectAsText(page: Page, where: string, ...texts: string[]) {
  for (const text of texts)
    await expect(page.getByText(text).filter({ visible: true }).first(), `${text} on ${where}`).toBeVisible();
  await expect(page.locator('#pwn'), where).toHaveCount(0);
}
const tagged = (...tags: string[]) => tags.map(hostile);

// These visit some twenty pages.
test.slow();

test('markup, formulas and quotes stay text on the website', async ({ server, openSite }) => {
  const { admin, operator, route, stop, closed, voided, load } = await createHostileCompany(server);
  async function visit(person, pages: Record<string, string[]>) {
    const page = await openSite(person);
    for (const [path, texts] of Object.entries(pages)) {
      await page.goto(path);
      await expectAsText(page, path, ...texts);
    }
  }

  await visit(admin, {
    '/': tagged('waste'),
    '/requests': tagged('site'),
    '/batches': tagged('site', 'waste'),
    [`/batches/${stop.batchId}`]: tagged('site', 'notes', 'away', 'reject', 'went', 'driver'),
    '/plan': tagged('site'),
    '/routes': [HOSTILE_SHORT],
    [`/routes/${route.id}`]: tagged('site', 'skip'),
    '/manifests': tagged('maker'),
    [`/manifests/${closed.id}`]: tagged('org', 'maker', 'plant', 'giver', 'carrier', 'taker', 'fix'),
    [`/manifests/${voided.id}`]: tagged('void'),
    [new URL(closed.verifyUrl).pathname]: [HOSTILE_SHORT],
    '/notifications': tagged('site'),
    '/settings/generators': tagged('maker'),
    '/settings/sites': tagged('site'),
    '/settings/waste-types': tagged('waste'),
    '/settings/vehicles': [HOSTILE_SHORT],
    '/settings/facilities': tagged('plant'),
    '/settings/users': tagged('driver'),
  });
  await visit(operator, { '/incoming': [HOSTILE_SHORT], [`/incoming/${load.id}`]: tagged('waste') });
});

test('markup, formulas and quotes stay text in the phone app', async ({ server, openApp }) => {
  const company = await createHostileCompany(server);
  await company.carry('planned');
  const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

  const customer = await openApp(company.customer);
  await expectAsText(customer, 'My waste', ...tagged('site', 'waste'));
  await openTab(customer, 'Manifests');
  await customer.getByText(company.closed.number).click();
  await expectAsText(customer, 'a manifest', ...tagged('maker', 'plant', 'giver', 'carrier', 'taker', 'reject'));

  await expectAsText(await openApp(company.driver), 'Today', hostile('site'));
  await expectAsText(await openApp(company.operator), 'Incoming', HOSTILE_SHORT);
});
