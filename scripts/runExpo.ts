import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Settings that a release accepts. */
const PLACEHOLDER_SETTINGS = {
  APP_ID: 'com.pegwise.app',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.placeholder',
  FIREBASE_ANDROID_FILE: path.resolve('scripts/placeholders/firebase.json'),
  FIREBASE_IOS_FILE: path.resolve('scripts/placeholders/firebase.plist'),
};

/** Runs Expo's CLI without the network or a `.env` file, and throws if it fails. */
export function runExpo(projectDirectory: string, expoArguments: string[]): void {
  execFileSync('npx', ['expo', ...expoArguments], {
    cwd: projectDirectory,
    env: { ...process.env, ...PLACEHOLDER_SETTINGS, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1' },
    stdio: 'inherit',
  });
}
