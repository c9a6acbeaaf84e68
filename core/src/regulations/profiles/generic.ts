import type { DocumentKind, Profile } from '../profile';
import { atPlanning, baseFields, containerFields, options } from './common';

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
  summary: 'A three-party manifest for any country, with no national rules.',
  print: { locale: 'en-GB', paper: 'A4' },
  fields: [
    ...baseFields,
    { owner: 'organization', key: 'taxId', label: 'Tax ID', ...atPlanning },
    { owner: 'organization', key: 'authorityCode', label: 'Regulatory authority code', ...atPlanning },
    { owner: 'generator', key: 'taxId', label: 'Tax ID', ...atPlanning },
    { owner: 'wasteType', key: 'code', label: 'Waste code', ...atPlanning },
    { owner: 'vehicle', key: 'plate', label: 'Plate', ...atPlanning },
    { owner: 'facility', key: 'licenseNo', label: 'Licence number', ...atPlanning },
    ...containerFields(),
    { owner: 'manifest', key: 'officialNumber', label: 'Official number' },
  ],
  splitBy: [],
  documents: { hazardous: manifest, nonHazardous: manifest },
  containerTypes: options({
    bag: 'Bag',
    bale: 'Bale',
    bin: 'Bin',
    box: 'Box',
    drum: 'Drum',
    ibc: 'IBC',
    loose: 'Loose',
    pallet: 'Pallet',
    skip: 'Open skip',
    tank: 'Tank',
  }),
  treatmentCodes: [],
  deadlines: [{ key: 'close', label: 'Not closed', days: 30, basis: 'product' }],
  retentionYears: null,
};
