import { GEOFENCE_M, type Stop } from '@waste/core';
import type { Format } from '@waste/frontend';
import type { WorkStop } from '../../../services/today/overlay';

export const wasteOf = ({ wasteCode, wasteName }: Stop): string => `${wasteCode} ${wasteName}`.trim();

/** What was weighed, or else the estimate. */
export function amountOf({ collection, estQty, unit }: Stop & Partial<Pick<WorkStop, 'collection'>>, format: Format) {
  return collection ? format.quantity(collection.qty, collection.unit) : `≈ ${format.quantity(estQty, unit)}`;
}

/** Exact metres near the geofence, where they decide something. */
export function distanceWords(metres: number, format: Format): string {
  return metres < GEOFENCE_M * 3 ? `${format.number(metres)} m` : `${format.number((metres / 1000).toFixed(1))} km`;
}
