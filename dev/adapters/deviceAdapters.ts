import type { Adapters, PermissionAdapter } from '@/services/adapters';

import { createQrCameraStandIn } from './camera';
import type { Device } from './device';
import { SchematicMap } from './SchematicMap';

function createPermissionStandIn(
  device: Device,
  key: 'locationPermission' | 'cameraPermission' | 'contactsPermission',
): PermissionAdapter {
  return {
    getState: async () => device.getState()[key],
    async request() {
      const { [key]: state, promptAnswer } = device.getState();
      if (state === 'undetermined' || state === 'denied') device.setState({ [key]: promptAnswer });
      return device.getState()[key];
    },
  };
}

/** The stand-ins that the browser preview and the Jest tests share. */
export function createDeviceAdapters(device: Device) {
  return {
    location: {
      permission: createPermissionStandIn(device, 'locationPermission'),
      getCurrentPoint: () =>
        new Promise((resolve) => {
          const { point } = device.getState();
          if (point) resolve(point);
        }),
      getLastKnownPoint: async () => null,
    },
    map: { Map: SchematicMap, setTelemetryEnabled: () => undefined },
    camera: {
      permission: createPermissionStandIn(device, 'cameraPermission'),
      QrCamera: createQrCameraStandIn(device),
    },
    contacts: {
      permission: createPermissionStandIn(device, 'contactsPermission'),
      listContacts: async () => device.getState().contacts,
    },
    links: {
      openSettings: async () => device.setState({ lastOpenedLink: 'settings' }),
      openDirections: async ({ name }) => device.setState({ lastOpenedLink: `directions:${name}` }),
      openPaymentPage: async (url) => device.setState({ lastOpenedLink: url }),
    },
  } satisfies Partial<Adapters>;
}
