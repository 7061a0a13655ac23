import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  DATABASE_URL,
  PREVIEW_PORT,
  PREVIEW_URL,
  findChromium,
} from './e2e/support/environment';

const STARTUP_TIMEOUT_MS = 600_000;

export default defineConfig({
  // Each journey creates its own organizations, or only reads the demo data.
  workers: '50%',
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 2 : 0,
  globalTeardown: './e2e/support/writeContactSheet.ts',
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'journeys', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.shots.ts',
      // These tests also change the demo data.
      workers: 1,
      timeout: 300_000,
    },
  ],
  webServer: [
    {
      name: 'API',
      command: 'poetry run python -m dev.server --reset',
      cwd: 'backend',
      env: {
        DATABASE_URL,
        HOST: '127.0.0.1',
        PUBLIC_URL: API_URL,
        PORT: String(API_PORT),
        PREVIEW_PORT: String(PREVIEW_PORT),
      },
      url: `${API_URL}/health`,
      timeout: STARTUP_TIMEOUT_MS,
    },
    {
      name: 'Preview',
      command: `${process.env.E2E_SKIP_BUILD ? '' : 'npm run build:preview && '}tsx e2e/support/servePreview.ts`,
      url: PREVIEW_URL,
      timeout: STARTUP_TIMEOUT_MS,
    },
  ],
});
