import type { Treatment } from '../../vocabulary';
import type { DocumentKind, Profile, TreatmentCode } from '../profile';
import { atPlanning, baseFields, containerFields, dangerousGoodsFields, options, treatmentCodeField } from './common';

const taxId = { key: 'taxId', label: 'CNPJ or CPF', format: 'cnpjOrCpf' } as const;
const unitNumber = { key: 'unitNumber', label: 'Unit number in the MTR system', ...atPlanning } as const;

// The systems' own numbers for these differ from state to state, so the name, in capitals, is the code.
const named = (treatment: Treatment, names: string[], interim = false): TreatmentCode[] =>
  names.map((name) => ({ value: name.toUpperCase(), label: name, treatment, ...(interim && { interim }) }));

const treatmentCodes = [
  ...named('landfill', ['Aterro Classe I', 'Aterro IIA e IIB', 'Aterro Sanitário']),
  ...named('recycling', ['Reciclagem', 'Rerrefino']),
  ...named('incineration', ['Incineração']),
  ...named('co_processing', ['Coprocessamento']),
  ...named('co_processing', ['Blendagem'], true),
  ...named('other', ['Autoclave', 'Compostagem', 'Outros']),
  ...named('other', ['Triagem'], true),
];

const record: DocumentKind = {
  title: 'Waste transport record',
  notice:
    'This is an internal record linked to an MTR. It is neither the MTR nor a final disposal certificate (CDF): only SINIR or a state system issues those, and the MTR must travel with the load.',
  firstSigner: 'generator',
  // What is signed is kept word for word, so it is in Portuguese whatever the language of the screen.
  declarations: {
    generator: 'Entreguei os resíduos aqui listados, e a descrição, a classe e a quantidade estão corretas.',
    transporter: 'Recebi os resíduos aqui listados para transportá-los ao destinador indicado.',
    receiver: 'Recebi os resíduos aqui listados, nas quantidades registradas, salvo as recusas anotadas.',
  },
};

export const brazil: Profile = {
  id: 'brazil',
  version: 1,
  name: 'Brazil',
  summary: 'A companion record to the MTR, in Portuguese, with CNPJ checks and waste classes.',
  print: { locale: 'pt-BR', paper: 'A4' },
  fields: [
    ...baseFields,
    { owner: 'organization', ...taxId, ...atPlanning },
    { owner: 'organization', ...unitNumber },
    { owner: 'generator', ...taxId, ...atPlanning },
    { owner: 'site', ...taxId, hint: "Only if it differs from the generator's" },
    { owner: 'site', ...unitNumber },
    { owner: 'wasteType', key: 'code', label: 'IBAMA waste code', format: 'listOfWaste', ...atPlanning },
    {
      owner: 'wasteType',
      key: 'wasteClass',
      label: 'Waste class',
      input: 'choice',
      options: options({
        I: 'Class I (hazardous)',
        IIA: 'Class II A (not inert)',
        IIB: 'Class II B (inert)',
        ...Object.fromEntries(['A', 'B', 'C', 'D'].map((name) => [`RCC_${name}`, `Construction class ${name}`])),
        ...Object.fromEntries(['A', 'B', 'C', 'D', 'E'].map((name) => [`RSS_${name}`, `Healthcare group ${name}`])),
      }),
      ...atPlanning,
    },
    {
      owner: 'wasteType',
      key: 'physicalForm',
      label: 'Physical form',
      input: 'choice',
      options: options({ Solid: 'Solid', SemiSolid: 'Semi-solid', Liquid: 'Liquid', Gas: 'Gas' }),
      ...atPlanning,
    },
    {
      owner: 'wasteType',
      key: 'plannedTreatment',
      label: 'Intended treatment',
      input: 'choice',
      options: treatmentCodes.map(({ label }) => ({ value: label, label })),
      ...atPlanning,
    },
    ...dangerousGoodsFields('Dangerous goods for carriage'),
    { owner: 'vehicle', key: 'plate', label: 'Plate', format: 'brazilPlate', ...atPlanning },
    { owner: 'facility', ...taxId, ...atPlanning },
    { owner: 'facility', ...unitNumber },
    { owner: 'facility', key: 'licenseNo', label: 'Licence number', ...atPlanning },
    ...containerFields().map((field) =>
      field.key === 'containerType' ? { ...field, requiredFrom: 'issue' as const } : field,
    ),
    { owner: 'line', key: 'discrepancyNote', label: 'Discrepancy note', enteredBy: 'disposal' },
    treatmentCodeField('Treatment technology', { requiredFrom: 'close' }),
    {
      owner: 'manifest',
      key: 'officialNumber',
      label: 'MTR number',
      hint: 'From the MTR that the generator raised',
      format: 'mtrNumber',
      requiredFrom: 'issue',
    },
  ],
  splitBy: ['site'],
  documents: { hazardous: record, nonHazardous: record },
  containerTypes: options({
    bag: 'Bag',
    bigBag: 'Bulk bag',
    bale: 'Bale',
    box: 'Box',
    carboy: 'Carboy',
    drum: 'Drum',
    ibc: 'IBC',
    loose: 'Loose',
    pallet: 'Pallet',
    skip: 'Open skip',
    tank: 'Tank',
    other: 'Other container',
  }),
  treatmentCodes,
  deadlines: [
    { key: 'receipt', label: 'Receipt due on the MTR', days: 10, basis: 'unverified' },
    { key: 'expiry', label: 'The MTR may have expired', days: 60, basis: 'unverified' },
  ],
  retentionYears: null,
};
