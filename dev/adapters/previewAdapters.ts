import type { Adapters, StorageAdapter } from '@/services/adapters';
import { openWebSocket } from '@/services/openWebSocket';

import { browserFiles, browserPhotos } from './browserFiles';
import type { Device } from './device';
import { createDeviceAdapters } from './deviceAdapters';
import { createInboxSmsStandIn } from './inboxSms';
import { createNetworkStandIn } from './network';
import { openPaymentWindow } from './paymentWindow';

const browserStorage: StorageAdapter = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
  getAllKeys: async () => Object.keys(localStorage),
};

export function getPreviewApiUrl(device: Device): string {
  return device.getState().apiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8000';
}

export function createPreviewAdapters(device: Device): Adapters {
  const apiUrl = getPreviewApiUrl(device);
  const deviceAdapters = createDeviceAdapters(device);
  return {
    ...deviceAdapters,
    network: createNetworkStandIn(device, {
      apiUrl,
      fetch: (request) => fetch(request),
      openSocket: openWebSocket,
    }),
    storage: browserStorage,
    secureStorage: browserStorage,
    photos: browserPhotos,
    files: browserFiles,
    sms: createInboxSmsStandIn(device, apiUrl),
    links: { ...deviceAdapters.links, openPaymentPage: openPaymentWindow },
    crashReports: { recordError: (error) => console.error(error), setUserId: () => undefined },
  };
}
