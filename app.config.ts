import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'com.pegwise.app';
const FIREBASE_ANDROID_FILE = process.env.FIREBASE_ANDROID_FILE ?? './google-services.json';
const FIREBASE_IOS_FILE = process.env.FIREBASE_IOS_FILE ?? './GoogleService-Info.plist';

const BRAND_COLOR = '#14432F';

const PERMISSION_TEXT = {
  camera:
    'Pegwise uses the camera to scan QR codes at the store, and to take photos that you send to support.',
  contacts:
    'Pegwise shows your contacts so that you can choose who gets a gift. Only the name and number that you choose leave your phone.',
  location:
    'Pegwise uses your location to find the stores near you and to show how far away they are.',
  photos: 'Pegwise lets you attach photos that you choose to a support request.',
};

/** Expo sets NODE_ENV to production whenever it bundles the JavaScript of a release. */
function validateReleaseSettings(): void {
  if (process.env.NODE_ENV !== 'production') return;
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (!apiUrl.startsWith('https://')) {
    throw new Error(`A release build requires an https:// EXPO_PUBLIC_API_URL, not "${apiUrl}".`);
  }
  if (!process.env.EXPO_PUBLIC_MAPBOX_TOKEN?.startsWith('pk.')) {
    throw new Error('A release build requires a public token (pk.) in EXPO_PUBLIC_MAPBOX_TOKEN.');
  }
}

validateReleaseSettings();

const config: ExpoConfig = {
  name: 'Pegwise',
  slug: 'pegwise',
  version: '0.1.0',
  scheme: 'pegwise',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    googleServicesFile: FIREBASE_IOS_FILE,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    googleServicesFile: FIREBASE_ANDROID_FILE,
    adaptiveIcon: {
      backgroundColor: BRAND_COLOR,
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
    },
    allowBackup: false,
    // Libraries and Expo's template declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    '@rnmapbox/maps',
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
    [
      'expo-build-properties',
      { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
    ],
    [
      'expo-splash-screen',
      { backgroundColor: BRAND_COLOR, image: './assets/adaptive-icon.png', imageWidth: 240 },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-contacts', { contactsPermission: PERMISSION_TEXT.contacts }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXT.location,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: PERMISSION_TEXT.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: PERMISSION_TEXT.camera,
        photosPermission: PERMISSION_TEXT.photos,
        microphonePermission: false,
      },
    ],
  ],
};

export default config;
