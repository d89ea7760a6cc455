import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './scripts/chromium';

// Not the default port, so that the tests can run beside `npm run dev`. The server derives its port
// from this one (dev/server/address.ts).
const PREVIEW_PORT = Number(process.env.BROWSER_TEST_PORT ?? 8190);
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

export default defineConfig({
  testDir: 'test/browser',
  outputDir: 'output/browser-tests',
  reporter: 'list',
  workers: 1,
  // The first page load waits for Metro to bundle the app.
  timeout: 360_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    actionTimeout: 60_000,
    locale: 'en-US',
    timezoneId: 'Asia/Riyadh',
    viewport: { width: 390, height: 844 },
  },
  webServer: {
    command: 'npm run dev',
    env: { RCT_METRO_PORT: String(PREVIEW_PORT) },
    url: PREVIEW_URL,
    timeout: 180_000,
  },
});
