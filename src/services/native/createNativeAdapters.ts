import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Adapters } from '@/services/adapters';
import { cameraAdapter } from '@/services/native/camera';
import { contactsAdapter } from '@/services/native/contacts';
import { createCrashReportsAdapter } from '@/services/native/crashReports';
import { filesAdapter } from '@/services/native/files';
import { linksAdapter } from '@/services/native/links';
import { locationAdapter } from '@/services/native/location';
import { createMapAdapter } from '@/services/native/map';
import { createNetworkAdapter } from '@/services/native/network';
import { photosAdapter } from '@/services/native/photos';
import { secureStorageAdapter } from '@/services/native/secureStorage';
import { smsAdapter } from '@/services/native/sms';

interface NativeSettings {
  apiUrl: string | undefined;
  mapboxToken: string | undefined;
}

export function createNativeAdapters({ apiUrl, mapboxToken }: NativeSettings): Adapters {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set. See .env.example.');
  return {
    crashReports: createCrashReportsAdapter(),
    network: createNetworkAdapter(apiUrl),
    storage: AsyncStorage,
    secureStorage: secureStorageAdapter,
    location: locationAdapter,
    map: createMapAdapter(mapboxToken),
    camera: cameraAdapter,
    contacts: contactsAdapter,
    photos: photosAdapter,
    files: filesAdapter,
    sms: smsAdapter,
    links: linksAdapter,
  };
}
