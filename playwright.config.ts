import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const EXPORT_PORT = 8099;
// Set PREVIEW_URL to test the preview of a running `npm run dev` instead of a new export.
const { PREVIEW_URL, CHROMIUM_PATH, CI } = process.env;
const baseURL = PREVIEW_URL ?? `http://127.0.0.1:${EXPORT_PORT}`;

export default defineConfig({
  testDir: 'e2e',
  forbidOnly: Boolean(CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
    },
  },
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.capture.ts', timeout: 600_000 },
    { name: 'benchmarks', testMatch: '*.bench.ts', timeout: 900_000 },
  ],
  webServer: PREVIEW_URL
    ? undefined
    : {
        command: `npx expo export --platform web dev/preview && npx sirv dev/preview/dist --single --quiet --host 127.0.0.1 --port ${EXPORT_PORT}`,
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        url: baseURL,
        timeout: 600_000,
      },
});
