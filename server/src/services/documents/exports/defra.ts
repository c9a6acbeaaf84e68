import { choicesIn, compareQuantities, id, readComponents, toKg, UNIT_LABELS, type Unit } from '@waste/core';
import type { Exported, ExportLine, ExportSource } from './source';

/** Defra takes weights only. A volume is turned into one by its density, and so is an estimate. */
function weight(line: ExportLine, qty: string, unit: Unit) {
  const isEstimate = line.allocated || line.fields.weightIsEstimate === 'yes';
  if (unit === 'kg' || unit === 't')
    return { metric: unit === 't' ? 'Tonnes' : 'Kilograms', amount: Number(qty), isEstimate };
  const kg = toKg({ qty, unit, densityKgPerM3: line.densityKgPerM3 });
  if (kg === null || kg === '0') line.waste.refuse('densityKgPerM3', 'A volume cannot be exported without a density');
  return { metric: 'Kilograms', amount: Number(kg), isEstimate: true };
}

const concentration = (mgPerKg: number | null) => (mgPerKg === null ? {} : { concentration: mgPerKg });

function hazards({ waste }: ExportLine) {
  return {
    hazCodes: [...new Set(choicesIn(waste.required('hazardCodes')))],
    sourceOfComponents: waste.required('componentSource'),
    components: readComponents(waste.required('components'))?.map(({ name, mgPerKg }) => ({
      name,
      ...concentration(mgPerKg),
    })),
  };
}

function pollutants({ waste }: ExportLine) {
  return {
    sourceOfComponents: waste.required('popSource'),
    components: readComponents(waste.required('popComponents'))?.map(({ name, mgPerKg }) => ({
      code: name.toUpperCase(),
      ...concentration(mgPerKg),
    })),
  };
}

function wasteItem(line: ExportLine) {
  const { waste, own, wasteType, qtyReceived, qtyAccepted, unitReceived: unit, treatmentCode } = line;
  if (!qtyReceived || !unit) return own.refuse('qtyReceived');
  const containsPops = waste.required('containsPops') === 'yes';
  // Defra wants the receipt within two working days, and takes it before the treatment is known.
  const treated = treatmentCode && qtyAccepted && compareQuantities(qtyAccepted, '0') > 0;
  return {
    ewcCodes: [waste.required('code')],
    wasteDescription: wasteType.name,
    physicalForm: waste.required('physicalForm'),
    numberOfContainers: Number(own.required('containerCount')),
    typeOfContainers: own.required('containerType'),
    weight: weight(line, qtyReceived, unit),
    containsHazardous: wasteType.hazardous,
    ...(wasteType.hazardous && { hazardous: hazards(line) }),
    containsPops,
    ...(containsPops && { pops: pollutants(line) }),
    ...(treated && {
      disposalOrRecoveryCodes: [{ code: own.required('treatmentCode'), weight: weight(line, qtyAccepted, unit) }],
    }),
  };
}

const HANDLING_CHARACTERS = 5000;

export function defraReceipt({ manifest, lines, own, carrier, vehicle, facility, answer }: ExportSource): Exported {
  const handling = [...new Set(lines.map(({ waste }) => waste.optional('handlingNotes')).filter(Boolean))].join('\n');
  if (handling.length > HANDLING_CHARACTERS) lines[0]?.waste.refuse('handlingNotes', 'This is too long');
  // The schema has no place for a rejection, so it is told in words.
  const rejections = lines.flatMap(({ number, qtyRejected, unitReceived }) =>
    qtyRejected && unitReceived
      ? [{ label: `Rejected from waste item ${number}`, reference: `${qtyRejected} ${UNIT_LABELS[unitReceived]}` }]
      : [],
  );
  const document = {
    apiCode: answer(
      'apiCode',
      (typed) => id.safeParse(typed).data ?? null,
      'Enter the code as Defra gave it, with its four hyphens',
    ),
    dateTimeReceived: lines.flatMap((line) => line.receivedAt ?? []).sort()[0],
    ...(manifest.hazardous && { hazardousWasteConsignmentCode: own.required('officialNumber') }),
    ...(manifest.number && { yourUniqueReference: manifest.number }),
    ...(rejections.length > 0 && { otherReferencesForMovement: rejections }),
    ...(handling && { specialHandlingRequirements: handling }),
    wasteItems: lines.map(wasteItem),
    carrier: {
      organisationName: carrier.required('name'),
      registrationNumber: carrier.required('carrierRegNo'),
      address: { fullAddress: carrier.required('address'), postcode: carrier.required('postcode') },
      ...(carrier.optional('phone') && { phoneNumber: carrier.optional('phone') }),
      meansOfTransport: 'Road',
      vehicleRegistration: vehicle.required('plate'),
    },
    // Only permitted sites report to Defra, which refuses an exemption's number.
    receiver: { siteName: facility.required('name'), authorisationNumber: facility.required('licenseNo', 'ukPermit') },
    receipt: { address: { fullAddress: facility.required('address'), postcode: facility.required('postcode') } },
  };
  return { document, rounded: [] };
}
