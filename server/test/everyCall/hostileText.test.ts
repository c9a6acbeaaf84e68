import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import Papa from 'papaparse';
import { SMTPServer } from 'smtp-server';
import { extractText } from 'unpdf';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createHostileCompany, hostile, HOSTILE, HOSTILE_SHORT } from '../support/hostileText';
import { startServer } from '../support/server';
import { unzip } from './support';

// The pages are checked by e2e/hostileText.spec.ts.

let smtp, server, company;
const mails = [];

beforeAll(async () => {
  smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope }, done) {
      mails.push({ ...(await simpleParser(stream)), recipients: envelope.rcptTo.map(({ address }) => address) });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  server = await startServer({ SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` });
  company = await createHostileCompany(server);
});
afterAll(async () => {
  await server.close();
  smtp.close();
});

const period = () => `from=${company.today()}&to=${company.today()}`;
const squeezed = (text) => text.replace(/\s/g, '');

test('records and messages give the text back as it was typed', async () => {
  const { admin, customer, stop, closed } = company;
  const batch = await customer.get(`/batches/${stop.batchId}`);
  expect(batch).toMatchObject({
    generatorName: hostile('maker'),
    siteName: hostile('site'),
    wasteCode: HOSTILE,
    plate: HOSTILE_SHORT,
    rejectReason: hostile('reject'),
    request: { notes: hostile('notes') },
  });
  const { signatures } = await admin.get(`/manifests/${closed.id}`);
  expect(signatures.map(({ signerName }) => signerName).sort()).toEqual(['carrier', 'giver', 'taker'].map(hostile));
  const messages = (await customer.get('/notifications')).items.map(({ message }) => message);
  expect(messages.join()).toContain(hostile('site'));
});

test('a search takes it as text, and has no wildcards', async () => {
  const found = async (q) => (await company.admin.get(`/sites?${new URLSearchParams({ q })}`)).items.length;
  expect(await found(HOSTILE)).toBe(1);
  for (const q of ['%', '_', '\\', "' or 1=1 --"]) expect(await found(q), q).toBe(0);
});

test('mail is plain text, and a name cannot add a header or a recipient', async () => {
  await company.admin.patch('/organization', { name: `${HOSTILE}\r\nBcc: spy@example.com` });
  await company.admin.post('/users', { role: 'driver', name: `${HOSTILE}\r\n.\r\nQUIT`, email: 'new@example.com' });
  const find = () => mails.find(({ recipients }) => recipients.includes('new@example.com'));
  await expect.poll(find, { timeout: 30_000 }).toBeDefined();
  expect(find()).toMatchObject({ recipients: ['new@example.com'], html: false });
  expect(find().bcc).toBeUndefined();
  expect(find().subject).toContain(HOSTILE);
  expect(find().text).toContain(`${HOSTILE} . QUIT`);
});

test('a PDF prints it', async () => {
  async function textOf({ id }) {
    const pdf = await company.admin.get(`/manifests/${id}/pdf`);
    return squeezed((await extractText(new Uint8Array(pdf), { mergePages: true })).text);
  }
  const text = await textOf(company.closed);
  for (const tag of ['org', 'maker', 'site', 'waste', 'plant', 'giver', 'carrier', 'taker', 'reject', 'gate'])
    expect(text, tag).toContain(squeezed(hostile(tag)));
  expect(await textOf(company.voided)).toContain(squeezed(hostile('void')));
});

test('no cell of a CSV file is a formula, and quotes and commas stay in their cell', async () => {
  const pack = await unzip(await company.admin.get(`/audit-pack.zip?${period()}`));
  const files = Object.entries(pack).filter(([name]) => name.endsWith('.csv'));
  for (const name of ['/register.csv', '/imports/sites/template']) files.push([name, await company.admin.get(name)]);

  for (const [name, content] of files) {
    const { data: rows, errors } = Papa.parse(content.toString(), { delimiter: ',', skipEmptyLines: true });
    expect(errors, name).toEqual([]);
    expect(new Set(rows.map((row) => row.length)).size, name).toBe(1);
    expect(
      rows.flat().filter((cell) => /^[=+@\t\r]|^-(?![\d.]+$)/.test(cell)),
      name,
    ).toEqual([]);
    if (name === '/register.csv') expect(rows.flat()).toContain(`'${hostile('maker')}`);
  }
});

test('none of it reaches a file name', async () => {
  const { admin, closed } = company;
  for (const file of [`/manifests/${closed.id}/pdf`, '/register.csv', `/audit-pack.zip?${period()}`, '/me/data']) {
    const { headers } = await admin.send('GET', file);
    expect(headers.get('content-disposition'), file).toMatch(/^(attachment|inline); filename="?[\w.-]+"?$/);
  }
  const names = Object.keys(await unzip(await admin.get(`/audit-pack.zip?${period()}`)));
  expect(names.length).toBeGreaterThan(2);
  for (const name of names) expect(name).toMatch(/^(\w[\w.-]*\/)*\w[\w.-]*$/);
});
