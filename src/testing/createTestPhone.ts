import { createStore } from 'zustand/vanilla';

import type { UserView } from '@/api/schema';
import type { Adapters, SocketListeners, StorageAdapter } from '@/services/adapters';

import { INITIAL_DEVICE_STATE, type DeviceState } from '../../dev/adapters/device';
import { createDeviceAdapters } from '../../dev/adapters/deviceAdapters';
import { createNetworkStandIn } from '../../dev/adapters/network';
import { createFakeServer } from '../../dev/fake-server/createFakeServer';
import { CUSTOMER } from '../../dev/fake-server/fixtures';

export function createMemoryStorage(items = new Map<string, string>()): StorageAdapter {
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
}

export type TestPhone = ReturnType<typeof createTestPhone>;

/** Stand-ins and a fake server that knows `user`. It outlives a render, like a phone a restart. */
export function createTestPhone(user: UserView = CUSTOMER, deviceState: Partial<DeviceState> = {}) {
  const server = createFakeServer(user);
  const device = createStore<DeviceState>(() => ({
    ...INITIAL_DEVICE_STATE,
    locationPermission: 'granted',
    ...deviceState,
  }));
  const sockets: SocketListeners[] = [];
  const smsListeners = new Set<(text: string) => void>();
  const adapters = {
    ...createDeviceAdapters(device),
    network: createNetworkStandIn(device, {
      apiUrl: 'https://api.pegwise.test',
      fetch: (request) => server.fetch(request),
      openSocket(_url, listeners) {
        sockets.push(listeners);
        return { send: jest.fn(), close: jest.fn() };
      },
    }),
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    photos: { takePhoto: jest.fn(), pickPhotos: jest.fn() },
    files: { pickSpreadsheet: jest.fn(), shareFile: jest.fn() },
    sms: {
      listen(_phone, onMessage) {
        smsListeners.add(onMessage);
        return () => void smsListeners.delete(onMessage);
      },
    },
    crashReports: { recordError: jest.fn(), setUserId: jest.fn() },
  } satisfies Adapters;

  return {
    user,
    server,
    device,
    adapters,
    sockets,
    receiveSms: (text: string) => smsListeners.forEach((listener) => listener(text)),
    receiveEvent: (topic: string) =>
      sockets.at(-1)?.onMessage(JSON.stringify({ type: 'event', topic })),
  };
}
