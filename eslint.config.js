const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** A layer may import only from the layers after it. */
const LAYERS = [
  'app',
  'src/ui',
  'src/hooks',
  'src/providers',
  'src/services',
  'src/api',
  'src/core',
];
const SHARED_UI_DIRECTORIES = ['components', 'forms', 'payments', 'theme'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1),
}));

module.exports = [
  {
    ignores: ['server', 'android', 'ios', '**/dist', '**/.expo', 'src/api/schema.ts', 'dev/.data'],
  },
  ...expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  // These run in Node, where Expo inlines no environment variables.
  { files: ['dev/launcher/**'], rules: { 'expo/no-env-var-destructuring': 'off' } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'app/**', 'src/**'],
    ignores: ['**/__tests__/**', 'src/testing/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: '.', from: ['dev', 'e2e', 'src/testing'] },
            ...layerZones,
            {
              target: SHARED_UI_DIRECTORIES.map((name) => `src/ui/${name}`),
              from: 'src/ui',
              except: SHARED_UI_DIRECTORIES,
            },
          ],
        },
      ],
    },
  },
];
