import { findProfile, FORMATS } from '@waste/core';
import Big from 'big.js';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { profileCompany } from '../test/documents/companies';
import { startServer } from '../test/support/server';
import { readJson, schemaErrors } from './published';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

const schema = readJson('us-epa/schema/emanifest.json');
const lenient = schemaErrors(schema);

/** The schema passes `{}`. These are the rules that EPA gives only in prose. */
function expectAcceptable(manifest) {
  expect(lenient(manifest)).toEqual([]);
  const { generator, transporters, designatedFacility, wastes, manifestTrackingNumber, submissionType, rejectionInfo } =
    manifest;
  if (manifestTrackingNumber || submissionType === 'DataImage5Copy')
    expect(manifestTrackingNumber).toMatch(/^\d{9}[A-Z]{3}$/);
  expect('status' in manifest).toBe(submissionType !== 'DataImage5Copy');
  const handlers = [generator, ...transporters, designatedFacility];
  for (const { epaSiteId } of handlers) expect(epaSiteId).toMatch(/^[A-Z]{2}[A-Z\d]{1,10}$/);
  for (const phone of [generator.emergencyPhone, ...handlers.map(({ contact }) => contact.phone)])
    expect(phone.number).toMatch(/^\d{3}-\d{3}-\d{4}$/);
  expect(transporters.map(({ order }) => order)).toEqual([1]);
  expect(wastes.map(({ lineNumber }) => lineNumber)).toEqual(wastes.map((_, i) => i + 1));
  for (const waste of wastes) {
    expect(waste.dotHazardous ? waste.dotInformation.idNumber.code : waste.wasteDescription).toMatch(
      waste.dotHazardous ? /^(UN|NA|ID)\d{4}$/ : /./,
    );
    expect(waste.hazardousWaste.federalWasteCodes.length > 0).toBe(waste.epaWaste);
    expect(waste.quantity.quantity).toBeGreaterThan(0);
    expect(waste.quantity.containerNumber).toBeLessThanOrEqual(9999);
    expect(['K', 'L']).toContain(waste.quantity.unitOfMeasurement.code);
    const found = waste.discrepancyResidueInfo;
    if (found) expect('discrepancyComments' in found).toBe(found.wasteQuantity || found.wasteType);
    if (waste.managementMethod) expect(waste.managementMethod.code).toMatch(/^H\d{3}$/);
  }
  for (const { handlerId } of [manifest, ...wastes].flatMap((part) => part.additionalInfo.comments))
    expect(handlers.map(({ epaSiteId }) => epaSiteId)).toContain(handlerId);
  expect(manifest.rejection).toBe(!!rejectionInfo);
  if (rejectionInfo)
    expect(
      rejectionInfo.transporterOnSite
        ? rejectionInfo.alternateDesignatedFacilityType
        : rejectionInfo.newManifestTrackingNumbers[0],
    ).toBeTruthy();
}

async function exported(company, manifest, more = '') {
  const reply = await company.admin.send('GET', `/manifests/${manifest.id}/export?format=epa-emanifest${more}`);
  expect(reply.status, JSON.stringify(reply.body)).toBe(200);
  expectAcceptable(reply.body);
  return { ...reply.body, rounded: reply.headers.get('x-export-rounded') };
}

test("the profile's containers are EPA's, and it takes each of EPA's waste codes", () => {
  expect(
    findProfile('us')
      .containerTypes.map(({ value }) => value)
      .sort(),
  ).toEqual(schema.definitions.ContainerType.properties.code.enum.toSorted());
  for (const { code } of readJson('us-epa/codes/federal-waste-codes-PARTIAL.json'))
    expect(FORMATS.federalWasteCodes.read(code), code).toBe(code);
});

test('ids as people type them come out as EPA wants them, and our number is only a comment', async () => {
  const company = await profileCompany(server, 'us');
  const { manifest } = await company.load('closed');
  expect(await exported(company, manifest)).toMatchObject({
    manifestTrackingNumber: '123456789JJK',
    generator: { epaSiteId: 'VAD000333444', emergencyPhone: { number: '800-555-0199' } },
    transporters: [{ epaSiteId: 'VAR000111222' }],
    wastes: [
      {
        dotInformation: { printedDotInformation: 'UN1263, Waste paint, 3, II' },
        hazardousWaste: { federalWasteCodes: [{ code: 'D001' }, { code: 'F003' }] },
      },
    ],
    additionalInfo: { comments: [{ description: manifest.number }] },
    rounded: null,
  });
});

const OUR_UNITS = { G: ['3.785411784', 'L'], P: ['0.45359237', 'kg'], K: ['1', 'kg'] };
const TREATMENT_OF = Object.fromEntries(
  findProfile('us').treatmentCodes.map(({ value, treatment }) => [value, treatment]),
);

test.each([
  'Scenario-1-emanifest-save-valid-Full-Electronic-example',
  'emanifest-save-valid-Data-and-Image-example',
  'Scenario-2-emanifest-update-valid-Hybrid-example',
])("the lines without PCBs of EPA's sample %s, entered through the API, come out the same", async (name) => {
  const given = readJson(`us-epa/samples/${name}.json`);
  const {
    generator,
    transporters: [transporter],
    designatedFacility,
    submissionType,
  } = given;
  const company = await profileCompany(server, 'us', (sample) => {
    sample.organization.fields = {
      epaId: transporter.epaSiteId,
      phone: transporter.contact.phone.number,
      submissionType,
    };
    Object.assign(sample.site, {
      contactPhone: generator.contact.phone.number,
      fields: { epaId: generator.epaSiteId, emergencyPhone: generator.emergencyPhone.number },
    });
    sample.facility.fields = { epaId: designatedFacility.epaSiteId, phone: designatedFacility.contact.phone.number };
  });
  const wastes = given.wastes.filter((waste) => !waste.pcb);
  const lines = [];
  for (const {
    dotHazardous,
    dotInformation,
    wasteDescription,
    epaWaste,
    hazardousWaste,
    quantity,
    managementMethod,
  } of wastes) {
    const [, shippingName, hazardClass, packingGroup] =
      /^(?:RQ, )?\w+, (.+?), (\d[\d.]*(?: ?\(.+\))?)(?:, (I+)\b)?/.exec(dotInformation?.printedDotInformation) ?? [];
    const wasteType = await company.admin.post('/waste-types', {
      ...{
        code: hazardousWaste.federalWasteCodes.map(({ code }) => code).join(', '),
        name: wasteDescription ?? shippingName,
        hazardous: epaWaste,
        defaultUnit: 'kg',
      },
      fields: {
        pcb: 'no',
        dangerousGoods: dotHazardous ? 'yes' : 'no',
        unNumber: dotInformation?.idNumber.code,
        shippingName,
        hazardClass,
        packingGroup,
      },
    });
    const [factor, unit] = OUR_UNITS[quantity.unitOfMeasurement.code];
    const [qty, count] = [new Big(quantity.quantity).times(factor).toFixed(3), String(quantity.containerNumber)];
    lines.push({
      request: { wasteTypeId: wasteType.id },
      collect: { qty, unit, fields: { containerType: quantity.containerType.code, containerCount: count } },
      receive: {
        qtyReceived: qty,
        unit,
        treatment: TREATMENT_OF[managementMethod.code],
        treatmentCode: managementMethod.code,
        fields: { containerCountReceived: count },
      },
    });
  }

  const ours = await exported(company, (await company.load('closed', lines)).manifest);
  const party = ({ epaSiteId, contact }) => ({ epaSiteId, contact: { phone: { number: contact.phone.number } } });
  expect(ours).toMatchObject({
    submissionType,
    generator: { ...party(generator), emergencyPhone: { number: generator.emergencyPhone.number } },
    transporters: [party(transporter)],
    designatedFacility: party(designatedFacility),
  });
  const essence = ({
    epaWaste,
    dotHazardous,
    dotInformation,
    wasteDescription,
    hazardousWaste,
    quantity,
    managementMethod,
  }) => [
    ...[
      epaWaste,
      dotHazardous,
      dotInformation?.idNumber.code ?? wasteDescription,
      hazardousWaste.federalWasteCodes.map(({ code }) => code),
    ],
    ...[quantity.containerNumber, quantity.containerType.code, managementMethod.code],
  ];
  expect(ours.wastes.map(essence)).toEqual(wastes.map(essence));
  ours.wastes.forEach(({ quantity, additionalInfo }, i) => {
    const { qty, unit } = lines[i].collect;
    expect([quantity.quantity, quantity.unitOfMeasurement.code]).toEqual([Math.round(qty), unit === 'L' ? 'L' : 'K']);
    const isRounded = !Number.isInteger(Number(qty));
    expect(ours.rounded.split(',').includes(String(i + 1))).toBe(isRounded);
    expect(additionalInfo.comments.map(({ description }) => description)).toEqual(
      isRounded ? [`${Number(qty)} ${unit}`] : [],
    );
  });
});

test('tonnes go as exact kilograms, a correction is used, and only the legal test is a discrepancy', async () => {
  const company = await profileCompany(server, 'us');
  const { manifest } = await company.load('closed', [
    { collect: { qty: 5000 }, receive: { qtyReceived: 540 } },
    { collect: { qty: '1.005', unit: 't' }, receive: { qtyReceived: 1005, fields: { containerCountReceived: '2' } } },
  ]);
  await company.correct(manifest, 'qtyCollected', '500');
  expect(await exported(company, manifest)).toMatchObject({
    rounded: null,
    wastes: [
      { quantity: { quantity: 500 }, discrepancyResidueInfo: { wasteQuantity: false } },
      {
        quantity: { quantity: 1005, unitOfMeasurement: { code: 'K' } },
        discrepancyResidueInfo: { wasteQuantity: true },
      },
    ],
  });
});

test('a partial rejection names its onward manifests, and a whole one the site that took the load', async () => {
  const company = await profileCompany(server, 'us');
  const part = await company.load('closed', [{ receive: { qtyRejected: 120, rejectReason: 'x'.repeat(900) } }]);
  expect(
    (await exported(company, part.manifest, '&transporterOnSite=no&newTrackingNumbers=234567890jjk')).rejectionInfo,
  ).toMatchObject({ rejectionType: 'PartialReject', newManifestTrackingNumbers: ['234567890JJK'] });
  const whole = await company.load('closed', [
    { receive: { qtyRejected: 500, rejectReason: 'Wrong waste', treatment: undefined, treatmentCode: undefined } },
  ]);
  expect(
    (await exported(company, whole.manifest, '&transporterOnSite=yes&alternateFacility=VATEST000003')).rejectionInfo,
  ).toMatchObject({ rejectionType: 'FullReject', alternateDesignatedFacility: { epaSiteId: 'VATEST000003' } });
});

test('an electronic manifest is exported before EPA has given it a number', async () => {
  const company = await profileCompany(server, 'us', (sample) => {
    sample.organization.fields.submissionType = 'FullElectronic';
    sample.manifest = {};
  });
  const ours = await exported(company, (await company.load('collected')).manifest);
  expect([ours.manifestTrackingNumber, ours.status]).toEqual([undefined, 'Scheduled']);
});
