import type { StoreApi } from 'zustand/vanilla';

import type { Point } from '@/core/geography';
import type { PermissionState, PhoneContact } from '@/services/adapters';

import { SAMPLE_CONTACTS } from './sampleContacts';

export const DEVICE_STORAGE_KEY = 'simulated-device';

/** The state of the simulated phone that the stand-ins act on. */
export interface DeviceState {
  /** Overrides EXPO_PUBLIC_API_URL. */
  apiUrl: string | null;
  /** `responses-lost` delivers each request and drops its response. */
  network: 'online' | 'offline' | 'api-down' | 'responses-lost';
  /** Null simulates a location request that never returns. */
  point: Point | null;
  locationPermission: PermissionState;
  cameraPermission: PermissionState;
  contactsPermission: PermissionState;
  /** What the simulated user answers to a permission prompt. */
  promptAnswer: PermissionState;
  readsSms: boolean;
  /** The QR code in front of the camera. */
  qrText: string | null;
  contacts: PhoneContact[];
  /** What the app last opened outside itself: "settings" or "directions:<name>". */
  lastOpenedLink: string | null;
}

export type Device = StoreApi<DeviceState>;

export const T_NAGAR: Point = { lat: 13.0418, lng: 80.2341 };

export const INITIAL_DEVICE_STATE: DeviceState = {
  apiUrl: null,
  network: 'online',
  point: T_NAGAR,
  locationPermission: 'undetermined',
  cameraPermission: 'undetermined',
  contactsPermission: 'undetermined',
  promptAnswer: 'granted',
  readsSms: true,
  qrText: null,
  contacts: SAMPLE_CONTACTS,
  lastOpenedLink: null,
};
