import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';

const EXPORT_PORT = 8092;
const VIEWPORTS = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 834, height: 1194 },
  largeText: { width: 390, height: 844 },
};

// PREVIEW_URL points the tests at a running preview; without it they export and serve their own.
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.max(2, availableParallelism() - 1),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://localhost:${EXPORT_PORT}`,
    actionTimeout: 20_000,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    viewport: VIEWPORTS.phone,
    permissions: ['microphone', 'clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    ...Object.entries(VIEWPORTS).map(([name, viewport]) => ({
      name,
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.ts',
      timeout: 300_000,
      use: { viewport, deviceScaleFactor: name === 'phone' ? 2 : 1 },
    })),
  ],
  globalSetup: previewUrl ? undefined : './test/support/globalSetup.ts',
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run preview:export && sirv dev/dist --single --quiet --port ${EXPORT_PORT}`,
        port: EXPORT_PORT,
        timeout: 600_000,
      },
});
