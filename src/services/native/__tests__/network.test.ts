import NetInfo from '@react-native-community/netinfo';

import { createNetworkAdapter } from '@/services/native/network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const API_URL = 'https://api.pegwise.test';

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  createNetworkAdapter(API_URL).subscribe(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenLastCalledWith(expected);
});

it('stops NetInfo from polling a third party', () => {
  createNetworkAdapter(API_URL);

  expect(jest.mocked(NetInfo.configure).mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it('removes a trailing slash from the address', () => {
  expect(createNetworkAdapter(`${API_URL}/`).apiUrl).toBe(API_URL);
});
