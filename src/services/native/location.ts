import * as Location from 'expo-location';

import type { Point } from '@/core/geography';
import type { LocationAdapter } from '@/services/adapters';
import { createPermissionAdapter } from '@/services/native/permissions';

function getPoint({ coords }: Location.LocationObject): Point {
  return { lat: coords.latitude, lng: coords.longitude };
}

export const locationAdapter: LocationAdapter = {
  permission: createPermissionAdapter(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  ),
  async getCurrentPoint() {
    const position = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      // The point is read on each return to the foreground, so Android's dialog would repeat.
      mayShowUserSettingsDialog: false,
    });
    return getPoint(position);
  },
  async getLastKnownPoint() {
    const position = await Location.getLastKnownPositionAsync();
    return position && getPoint(position);
  },
};
