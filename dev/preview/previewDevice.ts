import { focusManager } from '@tanstack/react-query';
import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { DEVICE_STORAGE_KEY, INITIAL_DEVICE_STATE, type DeviceState } from '../adapters/device';

/** Kept in localStorage, through which the control panel and the end-to-end tests change it. */
export const previewDevice = createStore<DeviceState>()(
  persist(() => INITIAL_DEVICE_STATE, { name: DEVICE_STORAGE_KEY }),
);

window.addEventListener('storage', (event) => {
  if (event.key !== DEVICE_STORAGE_KEY) return;
  void previewDevice.persist.rehydrate();
  // A change in the control panel is like a visit to Settings, which ends in the foreground.
  if (event.isTrusted) focusManager.onFocus();
});
