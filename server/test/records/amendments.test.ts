import { expect, test } from 'vitest';
import { profileCompany } from '../documents/companies';
import { verifiedServer } from './verifiedServer';

const server = await verifiedServer();

const NO_CODE = [{ receive: { treatmentCode: undefined } }];
const fill = (co, manifest, fields) =>
  co.admin.send('PATCH', `/manifests/${manifest.id}`, { batchId: manifest.lines[0].batchId, fields });
const raise = (co, manifest, field, newValue) =>
  co.operator.post(`/manifests/${manifest.id}/corrections`, {
    batchId: manifest.lines[0].batchId,
    field,
    newValue,
    reason: 'See the ticket',
  });

test('an admin cannot fill a field ahead of the facility, where it would hide what the operator signs for', async () => {
  const co = await profileCompany(server, 'england');
  const { manifest } = await co.load('issued');
  expect((await fill(co, manifest, { treatmentCode: 'R4' })).status).toBe(409);
});

test('a treatment code that an admin adds must be one of the treatment’s', async () => {
  const co = await profileCompany(server, 'england');
  const { manifest } = await co.load('closed', NO_CODE);
  expect((await fill(co, manifest, { treatmentCode: 'D1' })).body.error?.fields).toHaveProperty([
    'fields.treatmentCode',
  ]);
  expect((await fill(co, manifest, { treatmentCode: 'R4' })).body.status).toBe('closed');
});

test('a correction’s old value is the one on the manifest, an added one too', async () => {
  const co = await profileCompany(server, 'england');
  const { manifest } = await co.load('closed', NO_CODE);
  await fill(co, manifest, { treatmentCode: 'R4' });
  expect((await raise(co, manifest, 'treatmentCode', 'R5')).oldValue).toBe('R4');
});

test('a correction is judged by its manifest’s profile, whatever the organisation follows now', async () => {
  const co = await profileCompany(server, 'england');
  const { manifest } = await co.load('closed');
  await co.admin.patch('/organization', { regulatoryProfile: 'us', fields: { phone: '703-555-0123' } });
  const { id } = await raise(co, manifest, 'treatmentCode', 'R5');
  expect((await co.admin.post(`/corrections/${id}/decide`, { accept: true })).status).toBe('accepted');
});
