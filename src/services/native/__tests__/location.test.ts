import * as Location from 'expo-location';

import { locateUser } from '@/services/locateUser';
import { locationAdapter } from '@/services/native/location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const library = jest.mocked(Location);
const POSITION = { coords: { latitude: 13.04, longitude: 80.23, accuracy: 20 }, timestamp: 0 };

beforeEach(() => {
  library.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  library.getLastKnownPositionAsync.mockResolvedValue(null);
});
afterEach(() => jest.useRealTimers());

it('returns the current position', async () => {
  library.getCurrentPositionAsync.mockResolvedValue(POSITION);

  expect(await locateUser(locationAdapter)).toEqual({ lat: 13.04, lng: 80.23 });
});

it('uses the last known position when location services are off', async () => {
  library.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  library.getLastKnownPositionAsync.mockResolvedValue(POSITION);

  expect(await locateUser(locationAdapter)).toEqual({ lat: 13.04, lng: 80.23 });
});

it('gives no point after 8 s when the request never returns', async () => {
  jest.useFakeTimers();
  library.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const point = locateUser(locationAdapter);
  await jest.advanceTimersByTimeAsync(8_000);

  expect(await point).toBeNull();
});

it('reports a permanent refusal as blocked', async () => {
  const refusal = { status: 'denied', canAskAgain: false };
  library.requestForegroundPermissionsAsync.mockResolvedValue(refusal);

  expect(await locationAdapter.permission.request()).toBe('blocked');
});
