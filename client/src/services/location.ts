import * as Location from 'expo-location';
import type { LocationService } from './device';

export const location: LocationService = {
  async isAllowed(ask) {
    const permission = await Location.getForegroundPermissionsAsync();
    if (permission.granted || !ask || !permission.canAskAgain) return permission.granted;
    return (await Location.requestForegroundPermissionsAsync()).granted;
  },

  async read() {
    const options = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };
    const { coords, timestamp, mocked } = await Location.getCurrentPositionAsync(options);
    return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, mocked, takenAt: timestamp };
  },
};
