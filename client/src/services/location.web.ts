import { FIX_WAIT_MS } from '@waste/core';
import type { LocationService } from './device';

export const location: LocationService = {
  /** The browser asks by itself, at the first reading. */
  async isAllowed(ask) {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return ask ? state !== 'denied' : state === 'granted';
  },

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
