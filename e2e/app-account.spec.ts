import AxeBuilder from '@axe-core/playwright';
import { readFileSync } from 'node:fs';
import { PASSWORD, tokenOf } from '../server/test/support/company';
import { openTab, press } from './support/app';
import { expect, signIn, test } from './support/fixtures';

const TABS = {
  customer: ['My waste', 'Request pickup', 'Manifests', 'Profile'],
  driver: ['Today', 'Map', 'History', 'Profile'],
  operator: ['Incoming', 'Received', 'Profile'],
  admin: ['Plan', 'Manifests', 'Setup', 'Profile'],
};

for (const [person, tabs] of Object.entries(TABS)) {
  test(`the ${person}'s tabs open on a small phone, with nothing serious for axe`, async ({ company, openApp }) => {
    await company.carry('closed');
    await company.carry('in_transit');
    await company.carry('planned');
    await company.request();
    const app = await openApp(company[person], { viewport: { width: 360, height: 640 } });
    await expect(app.getByRole('tab')).toHaveText(tabs.map((name) => new RegExp(`${name}$`)));
    for (const name of tabs) {
      await openTab(app, name);
      await expect(app.getByRole('heading', { level: 1 })).toHaveText(name);
      await expect(app.getByRole('progressbar', { name: 'Loading' })).toBeHidden();
      const { violations } = await new AxeBuilder({ page: app }).analyze();
      const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
      expect(serious.map(({ id, nodes }) => `${name}: ${id}: ${nodes[0].html}`)).toEqual([]);
    }
  });
}

test('an invite link opens the browser build, and the session survives a reload', async ({ company, openApp }) => {
  const { inviteUrl } = await company.admin.post('/users', {
    role: 'driver',
    name: 'Nia New',
    email: 'nia@example.com',
  });
  const app = await openApp(null);
  await app.goto(`/app/invite?token=${tokenOf(inviteUrl)}`);
  await app.getByLabel('Password', { exact: true }).fill('short');
  await press(app, 'Set password');
  await expect(app.getByRole('alert')).toHaveText('Use at least 8 characters');
  await app.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await press(app, 'Set password');
  await expect(app.getByRole('tab', { name: 'Today' })).toBeVisible();
  await expect(app).toHaveURL(/\/app\/$/);
  await app.reload();
  await openTab(app, 'Profile');
  await expect(app.getByText('Nia New')).toBeVisible();
});

test('Profile changes contact details, password and language, and gives a copy of the data', async ({
  company,
  openApp,
}) => {
  const { email } = company.customer.user;
  const app = await openApp(company.customer);
  await openTab(app, 'Profile');
  await press(app, 'Contact details');
  await app.getByLabel('Phone').fill('0113 496 0123');
  await press(app, 'Save');
  await expect(app.getByText('0113 496 0123')).toBeVisible();

  await press(app, 'Privacy and your data');
  const downloading = app.waitForEvent('download');
  await press(app, 'Download my data');
  expect(readFileSync(await (await downloading).path(), 'utf8')).toContain('0113 496 0123');
  await press(app, 'Your usage records');
  await expect(app.getByText('Signed in')).toBeVisible();
  await press(app, 'Back');
  await expect(app.getByRole('heading', { level: 1 })).toHaveText('Privacy and your data');
  await press(app, 'Back');

  await press(app, 'Change password');
  await app.getByLabel('Current password').fill(PASSWORD);
  await app.getByLabel('New password').fill('another long password');
  await press(app, 'Save');
  await press(app, 'Sign out');
  await signIn(app, email, 'another long password');

  await openTab(app, 'Profile');
  await app.getByRole('radio', { name: 'Português' }).click();
  await expect(app.getByRole('tab', { name: 'Meus resíduos' })).toBeVisible();
  await app.reload();
  await expect(app.getByRole('tab', { name: 'Meus resíduos' })).toBeVisible();
});

test("a second browser tab follows a change of user, and never acts with the other's token", async ({
  company,
  openApp,
}) => {
  const app = await openApp(company.driver);
  const second = await app.context().newPage();
  await second.goto('/app/');
  await openTab(second, 'Profile');
  await press(second, 'Sign out');
  await signIn(second, company.customer.user.email);
  await expect(app.getByRole('tab', { name: 'My waste' })).toBeVisible();
});
