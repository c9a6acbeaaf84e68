import { expect, type Locator, type Page } from '@playwright/test';
import { PASSWORD } from '../../server/test/support/company';

/** Fills the sign-in form of the website or of the phone app, and waits until it is gone. */
export async function signIn(page: Page, email: string, password = PASSWORD) {
  const field = page.getByLabel('Password', { exact: true });
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await field.fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(field).toBeHidden();
}

/** Chooses a record in one of the website's searchable pickers. */
export async function pick(page: Page, label: string, name: string, within: Page | Locator = page) {
  const box = within.getByRole('combobox', { name: label, exact: true });
  await box.click();
  await box.fill(name);
  await page.getByRole('listbox').getByRole('option', { name }).first().click();
}
