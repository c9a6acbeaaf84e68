import type { Page } from '@playwright/test';
import { createSetupLink } from '../server/src/services/accounts/firstSetup';
import { pdfText } from '../server/test/documents/reading';
import { PASSWORD } from '../server/test/support/company';
import { allSent, collectNextStop, headToFacility, signAsTransporter, standingAt, startRoute } from './support/driver';
import { expect, pick, test } from './support/fixtures';
import { button, downloadedBy, heading, phone, shown, site, textbox } from './support/manifestScreens';
import { drawSignature } from './support/signature';

const HAULER = 'Pennine Haulage Ltd';
const GENERATOR = 'Café Zoë Ltd';
const FACILITY = 'Cross Green Recovery';
const KITCHEN = { lat: 53.7997, lng: -1.5492 };

async function fill(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await page.getByLabel(label, { exact: true }).fill(value);
}

async function openForm(office: Page, list: string, add: string) {
  await office.goto(`/settings/${list}`);
  await office.getByRole('link', { name: add }).click();
  await expect(button(office, 'Save')).toBeVisible();
}

async function addRecord(office: Page, list: string, add: string, values: Record<string, string>, generator?: string) {
  await openForm(office, list, add);
  if (generator) await pick(office, 'Generator', generator);
  await fill(office, values);
  await button(office, 'Save').click();
  await expect(office.getByRole('table')).toContainText(Object.values(values)[0]);
}

/** Resolves to the invite's link. `worksFor` is the picker that the role adds, and what is picked in it. */
async function invite(office: Page, name: string, role: string, worksFor?: [string, string]) {
  await openForm(office, 'users', 'Invite user');
  await fill(office, { Name: name, 'E-mail': `${name.split(' ')[0]}@pennine.example` });
  await site.select(office, office, 'Role', role);
  if (worksFor) await pick(office, ...worksFor);
  await button(office, 'Save').click();
  return textbox(office, 'Invite link').inputValue();
}

async function accept(page: Page, link: string) {
  await page.goto(link);
  await fill(page, { Password: PASSWORD });
  await button(page, 'Set password').click();
  await expect(button(page, 'Set password')).toBeHidden();
  return page;
}

const inApp = (link: string) => link.replace('/invite', '/app/invite');

test('from an empty database, through every role, to a closed and signed manifest', async ({
  server,
  newPage,
  openApp,
}) => {
  test.slow();
  const office = await newPage();

  await test.step('the admin sets up the organisation and its lists', async () => {
    await office.goto(await createSetupLink(server.context));
    await office.getByRole('radio', { name: /^Generic/ }).check();
    await fill(office, {
      'Organisation name': HAULER,
      'Tax ID': 'GB100200300',
      'Regulatory authority code': 'EA-77',
      'Manifest prefix': 'PH',
      'Your name': 'Ada Planner',
      'E-mail': 'ada@pennine.example',
      Password: PASSWORD,
    });
    await button(office, 'Create organisation').click();
    await expect(office.getByRole('link', { name: 'Manifests', exact: true })).toBeVisible();

    await addRecord(office, 'generators', 'Add generator', { 'Legal name': GENERATOR, 'Tax ID': 'GB400500600' });
    const kitchen = { Name: 'Kitchen', Address: '1 Mill Lane, Leeds', Coordinates: `${KITCHEN.lat}, ${KITCHEN.lng}` };
    await addRecord(office, 'sites', 'Add site', kitchen, GENERATOR);
    await addRecord(office, 'waste-types', 'Add waste type', { Name: 'Cardboard', 'Waste code': '15 01 01' });
    await addRecord(office, 'vehicles', 'Add vehicle', { Plate: 'YK70 WST', Capacity: '7500' });
    await addRecord(office, 'facilities', 'Add facility', {
      Name: FACILITY,
      'Licence number': 'AB1234CD',
      Address: 'Knowsthorpe Way, Leeds',
      Coordinates: '53.7812, -1.5003',
    });
  });

  const [customer, driver, operator] = await test.step('three people accept their invites', async () => [
    await accept(await newPage(), await invite(office, 'Gwen Owner', 'Generator', ['Generator', GENERATOR])),
    await accept(await openApp(null, standingAt(KITCHEN)), inApp(await invite(office, 'Dev Driver', 'Driver'))),
    await accept(
      await openApp(null),
      inApp(await invite(office, 'Olu Operator', 'Disposal operator', ['Facility', FACILITY])),
    ),
  ]);

  await test.step('the generator requests a pickup, and the admin plans it', async () => {
    await customer.goto('/requests/new');
    await pick(customer, 'Site', 'Kitchen');
    await pick(customer, 'Waste type', 'Cardboard');
    await fill(customer, { 'Estimated quantity': '450' });
    await button(customer, 'Submit request').click();
    await expect(shown(customer, 'Pickup requested')).toBeVisible();

    await office.goto('/plan');
    await office.getByRole('checkbox', { name: /Kitchen/ }).check();
    await button(office, 'Save route').click();
    await expect(office.getByRole('row', { name: /Kitchen/ })).toContainText('Pending');
  });

  await test.step('the driver collects 500 kg and heads to the facility', async () => {
    await startRoute(driver);
    await collectNextStop(driver, { qty: '500', signerName: 'Sam Storekeeper' });
    await signAsTransporter(driver);
    await headToFacility(driver);
    await allSent(driver);
  });

  await test.step('the operator receives 540 kg for recycling', async () => {
    await phone.item(operator, 'YK70 WST').filter({ hasText: 'In transit' }).click();
    await textbox(operator, 'Received quantity').fill('540');
    await phone.select(operator, operator, 'Treatment', 'Recycling');
    await drawSignature(operator, "Receiver's signature");
    await button(operator, 'Confirm').click();
    await expect(shown(operator, 'This load has been received.')).toBeVisible();
  });

  await test.step("the generator downloads the closed manifest's PDF", async () => {
    await site.goTo(customer, 'Manifests');
    await site.item(customer, 'Closed').click();
    const number = await heading(customer, /^PH-\d{4}-000001$/).innerText();
    const text = await pdfText(await downloadedBy(customer, button(customer, 'Download PDF')));
    const [parties, weights] = [
      [GENERATOR, HAULER, FACILITY],
      ['500 kg', '540 kg'],
    ];
    for (const words of [number, ...parties, ...weights, 'Sam Storekeeper', 'Dev Driver', 'Olu Operator'])
      expect(text).toContain(words);
  });
});
