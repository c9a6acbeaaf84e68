import { expect, type BrowserContextOptions, type Locator, type Page } from '@playwright/test';
import { samplePhoto } from '../../server/test/support/company';
import { drawSignature } from './signature';

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

/** Browser options that put the phone this many metres north of a place. */
export const standingAt = ({ lat, lng }, metresNorth = 0) =>
  ({
    permissions: ['geolocation'],
    geolocation: { latitude: lat + metresNorth / 111_195, longitude: lng, accuracy: 10 },
  }) satisfies BrowserContextOptions;

export const unsentBanner = (page: Page) => page.getByText(/^\d+ unsent$/);

/** Waits until the server has everything. */
export const allSent = (page: Page) => expect(unsentBanner(page)).toBeHidden();

/** Waits until the browser holds the app's code, and so can reload it with no network. */
export const readyForOffline = (page: Page) =>
  expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');

export async function startRoute(page: Page) {
  await button(page, 'Start route').click();
  await expect(button(page, 'Next stop')).toBeVisible();
}

export async function openNextStop(page: Page) {
  await button(page, 'Next stop').click();
  await expect(button(page, 'Confirm')).toBeVisible();
}

/** `within` is one waste's card, when a visit has several. */
export async function takePhoto(page: Page, within: Page | Locator = page, image?: Buffer) {
  const photos = button(within, /^Photo \d$/);
  const taken = await photos.count();
  const camera = page.waitForEvent('filechooser');
  await button(within, 'Take photo').click();
  const buffer = image ?? (await samplePhoto(60 + taken * 70));
  await (await camera).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await expect(photos).toHaveCount(taken + 1);
}

export const quantityField = (within: Page | Locator) => within.getByRole('textbox', { name: 'Quantity', exact: true });

export async function signAsGenerator(page: Page, signerName = 'Gwen Generator') {
  await page.getByLabel("Signer's name").fill(signerName);
  await drawSignature(page, "Generator's signature");
}

/** Fills the open stop's form, and does not confirm it. */
export async function fillCollection(page: Page, { qty = '500', photos = 1, signerName = 'Gwen Generator' } = {}) {
  await quantityField(page).fill(qty);
  for (let i = 0; i < photos; i++) await takePhoto(page);
  await signAsGenerator(page, signerName);
}

/** Confirms a collection or a signature, and waits for Today. */
export async function confirm(page: Page) {
  await button(page, 'Confirm').click();
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await expect(button(page, 'Back')).toBeHidden();
}

/** From Today, on a started route, with the phone at the site. */
export async function collectNextStop(page: Page, entries: Parameters<typeof fillCollection>[1] = {}) {
  await openNextStop(page);
  await fillCollection(page, entries);
  await confirm(page);
}

export async function skipNextStop(page: Page, reason: string) {
  await openNextStop(page);
  await button(page, 'Not collected').click();
  await page.getByRole('dialog').getByLabel('Reason').fill(reason);
  await button(page, 'Mark as not collected').click();
  await expect(button(page, 'Back')).toBeHidden();
}

export async function signAsTransporter(page: Page) {
  await button(page, 'Sign as transporter').click();
  await drawSignature(page, 'Your signature');
  await confirm(page);
}

export async function headToFacility(page: Page) {
  await button(page, 'Head to facility').click();
  await expect(button(page, 'Directions to the facility')).toBeVisible();
}
