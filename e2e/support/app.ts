import type { Page } from '@playwright/test';

export const openTab = (app: Page, name: string) => app.getByRole('tab', { name, exact: true }).click();

export const press = (app: Page, name: string | RegExp) => app.getByRole('button', { name, exact: true }).click();

/** Opens one of the phone app's selects by its label, and picks an option. */
export async function choose(app: Page, label: string, option: string) {
  await app.getByRole('button', { name: new RegExp(`^${label}: `) }).click();
  await app
    .getByRole('dialog', { name: label })
    .getByRole('radio')
    .filter({ has: app.getByText(option, { exact: true }) })
    .click();
}
