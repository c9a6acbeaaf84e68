import { expect, type Locator, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

// The website and the phone app use the same words, and differ in a few controls. A test is written once for both.

/** Screens that the phone's navigator keeps under the current one are hidden, and are not what a user sees. */
export const shown = (within: Page | Locator, text: string | RegExp) =>
  within.getByText(text, { exact: true }).filter({ visible: true }).first();
export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });
export const textbox = (within: Page | Locator, name: string) => within.getByRole('textbox', { name, exact: true });
export const heading = (page: Page, name: string | RegExp) =>
  page.getByRole('heading', { level: 1, name, exact: true });
/** One of a manifest line's large figures, such as `Received: 540 kg`. */
export const figure = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

export async function downloadedBy(page: Page, control: Locator): Promise<Buffer> {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return readFile(await download.path());
}

/** Presses a dialog's button, and waits for the dialog to close. */
export async function confirmDialog(page: Page, name: string) {
  await button(page.getByRole('dialog'), name).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export const site = {
  name: 'website',
  pdfButton: 'Download PDF',
  open: (fixtures, person) => fixtures.openSite(person),
  goTo: (page: Page, name: string) => page.getByRole('navigation').getByRole('link', { name }).click(),
  /** A row or a card of a list. */
  item: (page: Page, text: string) => page.getByRole('row').filter({ hasText: text }).getByRole('link').first(),
  link: (within: Page | Locator, name: string) => within.getByRole('link', { name, exact: true }),
  segment: (within: Page | Locator, name: string) => button(within, name),
  async select(_page: Page, within: Page | Locator, label: string, option: string) {
    await within.getByRole('combobox', { name: label, exact: true }).selectOption({ label: option });
  },
};

export const phone: typeof site = {
  name: 'phone',
  pdfButton: 'Share PDF',
  open: (fixtures, person) => fixtures.openApp(person),
  async goTo(page, name) {
    while (await button(page, 'Back').isVisible()) await button(page, 'Back').click();
    await page.getByRole('tab', { name }).click();
  },
  item: (page, text) => page.getByRole('button').filter({ hasText: text }),
  link: (within, name) => button(within, name),
  segment: (within, name) => within.getByRole('radio', { name, exact: true }),
  async select(page, within, label, option) {
    await button(within, new RegExp(`^${label}: `)).click();
    await page
      .getByRole('dialog', { name: label, exact: true })
      .getByRole('radio', { name: option, exact: true })
      .click();
  },
};

export const FRONT_ENDS = [site, phone];
