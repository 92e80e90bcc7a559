const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  'expo.*',
  '@expo.*',
  '@gorhom',
  '@shopify',
  'standard-navigation',
  'supercluster',
  'kdbush',
];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/app', '<rootDir>/dev'],
    testMatch: ['**/__tests__/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setUpJest.ts'],
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

// Keeps Node's fetch, Request and Response, which the fake server uses.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

module.exports = {
  projects: [createPlatformProject('ios'), createPlatformProject('android')],
  // The first test of a file loads the whole app, which is slow while the transform cache is cold.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1GB',
};
