import { registerApp } from '@/registerApp';
import { createNativeAdapters } from '@/services/native/createNativeAdapters';

registerApp(
  createNativeAdapters({
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
  }),
);
