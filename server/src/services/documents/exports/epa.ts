import { choicesIn, FORMATS, total, UNIT_LABELS } from '@waste/core';
import type { Exported, ExportLine, ExportSource } from './source';

/** EPA caps a comment's length. The whole text stays on the manifest, and the cut is marked. */
const comment = (text: string) => ([...text].length <= 255 ? text : `${[...text].slice(0, 252).join('')}...`);

const codeList = (codes: string) => choicesIn(codes).map((code) => ({ code }));

/** EPA takes whole numbers, so tonnes go as kilograms and cubic metres as litres, which loses the least. */
function amount({ qtyCollected: qty, unit }: ExportLine) {
  const { kg, litres } = total([{ qty, unit }]);
  const [exact, code, name] = litres === '0' ? [kg, 'K', 'kg'] : [litres, 'L', 'L'];
  const whole = Math.max(1, Math.round(Number(exact)));
  return { whole, code, roundedFrom: whole === Number(exact) ? null : `${exact} ${name}` };
}

function description({ waste, wasteType }: ExportLine) {
  const flag = wasteType.hazardous ? waste.required('dangerousGoods') : waste.optional('dangerousGoods');
  if (flag !== 'yes') return { dotHazardous: false, wasteDescription: wasteType.name };
  const idNumber = waste.required('unNumber');
  const parts = [
    idNumber,
    waste.required('shippingName'),
    waste.required('hazardClass'),
    waste.optional('packingGroup'),
  ];
  const printed = parts.filter((part) => part !== '' && part !== 'NOID').join(', ');
  if (printed.length > 500) waste.refuse('shippingName', 'This is too long');
  return { dotHazardous: true, dotInformation: { idNumber: { code: idNumber }, printedDotInformation: printed } };
}

function wasteCodes({ waste, wasteType }: ExportLine) {
  const state = codeList(waste.optional('stateCodes'));
  // Texas's codes are the only ones eight characters long, and have a place of their own.
  const texas = state.filter(({ code }) => code.length === 8);
  return {
    federalWasteCodes: wasteType.hazardous ? codeList(waste.required('code', 'federalWasteCodes')) : [],
    generatorStateWasteCodes: state.filter((code) => !texas.includes(code)),
    ...(texas.length > 0 && { txWasteCodes: texas.map(({ code }) => code) }),
  };
}

function discrepancies(line: ExportLine) {
  const { fields, discrepancyFlag, qtyReceived, unitReceived } = line;
  if (!qtyReceived || !unitReceived) return undefined;
  const wasteType = fields.typeMismatch === 'yes';
  const inContainers = (count?: string) => (count ? ` in ${count} containers` : '');
  const shipped = `${line.qtyCollected} ${UNIT_LABELS[line.unit]}${inContainers(fields.containerCount)}`;
  const arrived = `${qtyReceived} ${UNIT_LABELS[unitReceived]}${inContainers(fields.containerCountReceived)}`;
  const findings = [
    discrepancyFlag && `Shipped ${shipped}; received ${arrived}.`,
    wasteType && 'The waste differs from its description.',
    fields.discrepancyNote,
  ];
  return {
    wasteQuantity: discrepancyFlag,
    wasteType,
    ...((discrepancyFlag || wasteType) && { discrepancyComments: comment(findings.filter(Boolean).join(' ')) }),
    residue: fields.residue === 'yes',
  };
}

function wasteLine(line: ExportLine, handlerId: string) {
  const { own, waste, wasteType } = line;
  const pcb = wasteType.hazardous ? waste.required('pcb') : waste.optional('pcb');
  if (pcb === 'yes') waste.refuse('pcb', 'EPA wants details of PCB waste that are not kept here');
  const { whole, code, roundedFrom } = amount(line);
  const handling = waste.optional('handlingNotes');
  const managed = line.treatmentCode || (line.treatment && wasteType.hazardous);
  return {
    lineNumber: line.number,
    epaWaste: wasteType.hazardous,
    ...description(line),
    quantity: {
      containerNumber: Number(own.required('containerCount')),
      containerType: { code: own.required('containerType') },
      quantity: whole,
      unitOfMeasurement: { code },
    },
    hazardousWaste: wasteCodes(line),
    br: false,
    pcb: false,
    ...(managed && { managementMethod: { code: own.required('treatmentCode') } }),
    discrepancyResidueInfo: discrepancies(line),
    additionalInfo: {
      comments: roundedFrom ? [{ label: 'Quantity rounded from', description: roundedFrom, handlerId }] : [],
      ...(handling && { handlingInstructions: handling }),
    },
  };
}

const onwardNumbers = ({ answer }: ExportSource) =>
  choicesIn(answer('newTrackingNumbers', FORMATS.trackingNumbers.read, FORMATS.trackingNumbers.message));

function rejection(source: ExportSource, generatorId: string, onPaper: boolean) {
  const { lines, answer } = source;
  const rejected = lines.filter((line) => line.qtyRejected);
  if (rejected.length === 0) return undefined;
  const whole = lines.every((line) => line.qtyAccepted === '0');
  const onSite =
    answer('transporterOnSite', (typed) => (/^(yes|no)$/.test(typed) ? typed : null), 'Choose yes or no') === 'yes';
  const told = {
    rejectionType: whole ? 'FullReject' : 'PartialReject',
    rejectionComments: comment(rejected.map((line) => `Line ${line.number}: ${line.rejectReason}`).join('; ')),
  };
  // To EPA, `transporterOnSite` means that the whole load left again on the same paper manifest.
  if (!(onSite && whole && onPaper))
    return { ...told, transporterOnSite: false, newManifestTrackingNumbers: onwardNumbers(source) };
  const epaSiteId = answer('alternateFacility', FORMATS.epaId.read, FORMATS.epaId.message);
  if (epaSiteId === generatorId)
    return { ...told, transporterOnSite: true, alternateDesignatedFacilityType: 'Generator' };
  return {
    ...told,
    transporterOnSite: true,
    alternateDesignatedFacilityType: 'Tsdf',
    alternateDesignatedFacility: { epaSiteId },
  };
}

/** Names and addresses are left out: EPA fills them in from each site's id. No signature here is one of EPA's. */
export function epaManifest(source: ExportSource): Exported {
  const { manifest, lines, own, carrier, facility, query } = source;
  const site = lines[0] && source.siteOf(lines[0]);
  const handler = (party: typeof site, phoneKey: string) => ({
    epaSiteId: party?.required('epaId') ?? '',
    contact: { phone: { number: party?.required(phoneKey) } },
  });
  const generator = { ...handler(site, 'contactPhone'), emergencyPhone: { number: site?.required('emergencyPhone') } };
  const transporter = { ...handler(carrier, 'phone'), order: 1 };

  const submissionType = carrier.required('submissionType');
  const onPaper = submissionType === 'DataImage5Copy';
  // EPA gives an electronic manifest its number when it is first saved.
  const trackingNumber = onPaper ? own.required('officialNumber') : own.optional('officialNumber');
  const rejectionInfo = rejection(source, generator.epaSiteId, onPaper);
  const residue = lines.some((line) => line.fields.residue === 'yes');
  const reference = { label: "Transporter's record", description: manifest.number, handlerId: transporter.epaSiteId };

  const document = {
    ...(trackingNumber && { manifestTrackingNumber: trackingNumber }),
    submissionType,
    ...(!onPaper && { status: lines.every((line) => line.qtyReceived) ? 'ReadyForSignature' : 'Scheduled' }),
    generator,
    transporters: [transporter],
    designatedFacility: handler(facility, 'phone'),
    wastes: lines.map((line) => wasteLine(line, transporter.epaSiteId)),
    rejection: rejectionInfo !== undefined,
    rejectionInfo,
    ...(residue && query.newTrackingNumbers && { residueNewManifestTrackingNumbers: onwardNumbers(source) }),
    import: false,
    containsPreviousRejectOrResidue: false,
    additionalInfo: { comments: manifest.number ? [reference] : [] },
  };
  return { document, rounded: lines.filter((line) => amount(line).roundedFrom).map((line) => line.number) };
}
