/** The Setup list that holds each owner of a manifest field. */
export const SETUP_LIST_OF = {
  generator: 'generators',
  site: 'sites',
  wasteType: 'wasteTypes',
  vehicle: 'vehicles',
  facility: 'facilities',
} as const;
