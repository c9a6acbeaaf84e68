import { FIX_WAIT_MS } from '@waste/core';
import type { LocationService } from './device';

export const location: LocationService = {
  /** The browser asks by itself at the first reading, so a question that is still open counts as a yes. */
  isAllowed: async () => (await navigator.permissions.query({ name: 'geolocation' })).state !== 'denied',

  read: () =>
    new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, takenAt: Date.now() }),
        reject,
        { enableHighAccuracy: true, maximumAge: 0, timeout: FIX_WAIT_MS },
      ),
    ),
};
