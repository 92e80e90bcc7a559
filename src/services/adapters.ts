import type { ComponentType, ReactElement } from 'react';

import type { Point, Viewport } from '@/core/geography';

/** `denied` can be asked again; `blocked` can only be changed in the phone's settings. */
export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface PermissionAdapter {
  getState(): Promise<PermissionState>;
  request(): Promise<PermissionState>;
}

export type Unsubscribe = () => void;

export interface SocketListeners {
  onOpen(): void;
  onMessage(text: string): void;
  onClose(code: number): void;
}

export interface NetworkAdapter {
  /** The address of the API, without a trailing slash. */
  apiUrl: string;
  fetch(request: Request): Promise<Response>;
  openSocket(url: string, listeners: SocketListeners): { send(text: string): void; close(): void };
  /** Calls `listener` with the current state and then with each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface SecureStorageAdapter {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface StorageAdapter extends SecureStorageAdapter {
  getAllKeys(): Promise<readonly string[]>;
}

export interface LocationAdapter {
  permission: PermissionAdapter;
  /** May reject or never settle; the caller applies the timeout. */
  getCurrentPoint(): Promise<Point>;
  getLastKnownPoint(): Promise<Point | null>;
}

export interface MapMarker extends Point {
  id: string;
  /** Drawn centred on the point. It handles its own presses. */
  element: ReactElement;
}

export interface MapProps {
  /** The map moves whenever this changes. Zoom levels use 512-point tiles. */
  viewport: Viewport;
  /** Called when the user has finished moving the map. Without it the map is static. */
  onViewportChange?: (viewport: Viewport) => void;
  markers: MapMarker[];
  /** The height of whatever covers the bottom edge; the attribution stays above it. */
  bottomInset?: number;
}

export interface MapAdapter {
  /** Fills its parent. */
  Map: ComponentType<MapProps>;
  setTelemetryEnabled(isEnabled: boolean): void;
}

export interface QrCameraProps {
  isTorchOn: boolean;
  /** Called many times a second while a QR code is in view. */
  onScan: (text: string) => void;
  onError: () => void;
}

export interface CameraAdapter {
  permission: PermissionAdapter;
  /** Fills its parent. */
  QrCamera: ComponentType<QrCameraProps>;
}

export interface PhoneContact {
  id: string;
  name: string | null;
  /** As they are saved on the phone: any spelling, landlines included. */
  phoneNumbers: string[];
}

export interface ContactsAdapter {
  permission: PermissionAdapter;
  listContacts(): Promise<PhoneContact[]>;
}

export interface LocalFile {
  uri: string;
  name: string;
  sizeBytes: number;
  /** What to append to a FormData. */
  blob: Blob;
}

/** Photos are resized JPEG files. A cancelled picker gives an empty list. */
export interface PhotosAdapter {
  /** Needs the camera permission. */
  takePhoto(): Promise<LocalFile[]>;
  pickPhotos(maxCount: number): Promise<LocalFile[]>;
}

export interface FilesAdapter {
  /** Picks a CSV or XLSX file; null if the user cancels. */
  pickSpreadsheet(): Promise<LocalFile | null>;
  shareFile(file: {
    name: string;
    mimeType: string;
    content: Uint8Array<ArrayBuffer>;
  }): Promise<void>;
}

export interface SmsAdapter {
  /** Reports the text of each SMS addressed to this app. Never throws; typing always works. */
  listen(phone: string, onMessage: (text: string) => void): Unsubscribe;
}

export interface LinksAdapter {
  openSettings(): Promise<void>;
  openDirections(destination: Point & { name: string }): Promise<void>;
  openPaymentPage(url: string): Promise<void>;
}

export interface CrashReportsAdapter {
  recordError(error: Error): void;
  setUserId(userId: string | null): void;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface Adapters {
  network: NetworkAdapter;
  storage: StorageAdapter;
  secureStorage: SecureStorageAdapter;
  location: LocationAdapter;
  map: MapAdapter;
  camera: CameraAdapter;
  contacts: ContactsAdapter;
  photos: PhotosAdapter;
  files: FilesAdapter;
  sms: SmsAdapter;
  links: LinksAdapter;
  crashReports: CrashReportsAdapter;
}
