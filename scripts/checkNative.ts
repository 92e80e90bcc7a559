/** `npm run check:native`: generates both native projects and checks what they ask of the user. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { runExpo } from './runExpo';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'READ_CONTACTS',
  'VIBRATE',
  // expo-image-picker needs it to take a photo on Android 9 and older.
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSContactsUsageDescription',
  // For the development client, whose build phase removes it from a release.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';
const { readAndroidManifestAsync, getMainApplicationOrThrow } = AndroidConfig.Manifest;

function generateNativeProjects(projectDirectory: string): void {
  for (const name of ['package.json', 'app.config.ts', 'assets']) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpo(projectDirectory, ['prebuild', '--no-install']);
}

/** The manifests of the Expo modules and React Native libraries that Gradle would link. */
function findLibraryManifests(): string[] {
  function runAutolinking(command: string) {
    const args = ['expo-modules-autolinking', command, '--platform', 'android', '--json'];
    return JSON.parse(execFileSync('npx', args, { encoding: 'utf8' }));
  }
  const expoModules: { projects: { sourceDir: string }[] }[] = runAutolinking('resolve').modules;
  const libraries: { platforms: { android: { sourceDir: string } } }[] = Object.values(
    runAutolinking('react-native-config').dependencies,
  );
  return [
    ...expoModules.flatMap(({ projects }) => projects),
    ...libraries.map(({ platforms }) => platforms.android),
  ]
    .map(({ sourceDir }) => path.join(sourceDir, MANIFEST_PATH))
    .filter(existsSync);
}

async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const appManifest = await readAndroidManifestAsync(
    path.join(projectDirectory, 'android/app', MANIFEST_PATH),
  );
  const libraryManifests = await Promise.all(findLibraryManifests().map(readAndroidManifestAsync));
  const declarations = [appManifest, ...libraryManifests].flatMap(
    ({ manifest }) => manifest['uses-permission'] ?? [],
  );
  const permissions = new Set(declarations.map(({ $ }) => $['android:name']));
  for (const { $ } of declarations) {
    if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
  }
  assert.deepEqual([...permissions].sort(), EXPECTED_ANDROID_PERMISSIONS);

  const application = getMainApplicationOrThrow(appManifest).$;
  assert.equal(application['android:allowBackup'], 'false', 'Android backup must be off.');
  assert.notEqual(application['android:usesCleartextTraffic'], 'true', 'HTTP must be refused.');
  console.log(`Android: permissions as expected, with ${libraryManifests.length} libraries.`);
}

function checkIosProject(projectDirectory: string): void {
  const infoPlist = readFileSync(path.join(projectDirectory, 'ios/Pegwise/Info.plist'), 'utf8');
  assert.deepEqual(infoPlist.match(/\w+UsageDescription/g)?.sort(), EXPECTED_IOS_USAGE_KEYS);
  assert.doesNotMatch(infoPlist, /Allow \$\(PRODUCT_NAME\)/, 'A permission has default wording.');
  assert.doesNotMatch(infoPlist, /UIBackgroundModes/, 'The app must not run in the background.');
  assert.match(infoPlist, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/, 'HTTP must be refused.');
  console.log('iOS: permissions as expected.');
}

async function checkNativeProjects(): Promise<void> {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'pegwise-prebuild-'));
  try {
    generateNativeProjects(projectDirectory);
    await checkAndroidProject(projectDirectory);
    checkIosProject(projectDirectory);
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}

void checkNativeProjects();
