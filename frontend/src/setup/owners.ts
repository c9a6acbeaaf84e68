import type { FieldOwner } from '@waste/core';
import type { TFunction } from 'i18next';

export const ownerLabels = (t: TFunction): Record<FieldOwner, string> => ({
  organization: t('Organisation'),
  generator: t('Generator'),
  site: t('Site'),
  wasteType: t('Waste type'),
  vehicle: t('Vehicle'),
  facility: t('Facility'),
  line: t('Manifest line'),
  manifest: t('Manifest'),
});

/** The Setup list that holds each owner of a manifest field. */
export const SETUP_LIST_OF = {
  generator: 'generators',
  site: 'sites',
  wasteType: 'wasteTypes',
  vehicle: 'vehicles',
  facility: 'facilities',
} as const;
