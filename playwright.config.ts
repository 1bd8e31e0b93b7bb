import { defineConfig } from '@playwright/test';
import { findChromium } from './test/e2e/findChromium';

// With PREVIEW_PORT, the tests use a preview that is already running on that port.
const previewPort = process.env.PREVIEW_PORT ?? '8091';
const previewUrl = `http://localhost:${previewPort}`;

export default defineConfig({
  outputDir: 'build/test-results',
  reporter: 'list',
  fullyParallel: true,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    baseURL: previewUrl,
    viewport: { width: 1100, height: 900 },
    timezoneId: 'Europe/London',
    locale: 'en-GB',
  },
  webServer: {
    command: `npm run dev:app -- --port ${previewPort}`,
    // CI=1 turns file watching off. Waiting for the bundle keeps the first build out of the tests' timeouts.
    env: { CI: '1' },
    url: `${previewUrl}/dev/main.bundle?platform=web&dev=true&lazy=true`,
    reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
    timeout: 600_000,
  },
  projects: [
    { name: 'app', testDir: 'test/e2e', testMatch: '*.spec.ts' },
    { name: 'filters', testDir: 'test/filters', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'dev/screenshots',
      testMatch: '*.screens.ts',
      timeout: 400_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
