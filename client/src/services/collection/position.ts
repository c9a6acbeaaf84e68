import { FIX_MAX_AGE_MS, type Fix } from '@waste/core';

export interface Position {
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
}

/** What goes on record. An old or a mocked fix says nothing of where the driver is, so it counts as none. */
export function toPosition(fix: Fix | null): Position {
  if (!fix || fix.mocked || (fix.ageMs ?? 0) > FIX_MAX_AGE_MS) return { lat: null, lng: null, accuracyM: null };
  return { lat: fix.lat, lng: fix.lng, accuracyM: fix.accuracyM ?? null };
}
