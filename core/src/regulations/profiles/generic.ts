import type { DocumentKind, Profile } from '../profile';

const manifest: DocumentKind = {
  title: 'Waste manifest',
  notice: "This is the carrier's own record of a waste movement. No government body has issued or approved it.",
  firstSigner: 'generator',
  declarations: {
    generator: 'I handed over the waste listed here, and its description and quantity are correct.',
    transporter: 'I took charge of the waste listed here, to carry it to the facility named.',
    receiver: 'I received the waste listed here, in the quantities recorded, apart from any rejection noted.',
  },
};

export const generic: Profile = {
  id: 'generic',
  version: 1,
  name: 'Generic',
  fields: [
    { owner: 'organization', key: 'name', label: 'Name', requiredFrom: 'plan' },
    { owner: 'organization', key: 'taxId', label: 'Tax ID', requiredFrom: 'plan' },
    { owner: 'organization', key: 'authorityCode', label: 'Regulatory authority code', requiredFrom: 'plan' },
    { owner: 'generator', key: 'legalName', label: 'Legal name', requiredFrom: 'plan' },
    { owner: 'generator', key: 'taxId', label: 'Tax ID', requiredFrom: 'plan' },
    {
      owner: 'generator',
      key: 'registrationNo',
      label: 'Registration number',
      requiredFrom: 'plan',
      onlyFor: 'hazardous',
    },
    { owner: 'site', key: 'address', label: 'Address', requiredFrom: 'plan' },
    { owner: 'wasteType', key: 'code', label: 'Waste code', requiredFrom: 'plan' },
    { owner: 'vehicle', key: 'plate', label: 'Plate', requiredFrom: 'plan' },
    { owner: 'vehicle', key: 'permitNo', label: 'Permit number', requiredFrom: 'plan', onlyFor: 'hazardous' },
    { owner: 'facility', key: 'name', label: 'Name', requiredFrom: 'plan' },
    { owner: 'facility', key: 'licenseNo', label: 'Licence number', requiredFrom: 'plan' },
    { owner: 'line', key: 'containerType', label: 'Container type', input: 'choice', enteredBy: 'driver' },
    { owner: 'line', key: 'containerCount', label: 'Number of containers', input: 'number', enteredBy: 'driver' },
    { owner: 'manifest', key: 'officialNumber', label: 'Official number' },
  ],
  splitBy: [],
  documents: { hazardous: manifest, nonHazardous: manifest },
  containerTypes: ['Bag', 'Bale', 'Bin', 'Box', 'Drum', 'IBC', 'Loose', 'Pallet', 'Skip', 'Tank'].map((label) => ({
    value: label.toLowerCase(),
    label,
  })),
  treatmentCodes: [],
  deadlines: [{ key: 'close', label: 'Not closed', days: 30 }],
  retentionYears: null,
};
