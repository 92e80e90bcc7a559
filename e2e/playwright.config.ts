import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  DATABASE_URL,
  IS_CAPTURING,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './support/settings';

const executablePath =
  process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim();

export default defineConfig({
  // A *.screens.ts file only visits screens and states, for `npm run capture:screenshots`.
  testMatch: IS_CAPTURING ? ['*.spec.ts', '*.screens.ts'] : '*.spec.ts',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: IS_CAPTURING ? 300_000 : 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath },
  },
  webServer: [
    {
      command: 'server/.venv/bin/python -m dev.server --reset',
      cwd: '..',
      env: { API_PORT: String(API_PORT), DATABASE_URL },
      url: `${API_URL}/areas`,
      timeout: 180_000,
      reuseExistingServer: !process.env.CI,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
    },
    {
      command: `npx expo export --platform web --no-minify && npx sirv dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      cwd: '../dev',
      env: { EXPO_OFFLINE: '1' },
      url: PREVIEW_URL,
      timeout: 600_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
