import { defineConfig } from '@playwright/test';
import { findChromium } from './test/e2e/findChromium';

export default defineConfig({
  outputDir: 'build/test-results',
  reporter: 'list',
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'app', testDir: 'test/e2e', testMatch: '*.spec.ts' },
    { name: 'filters', testDir: 'test/filters', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'dev/screenshots', testMatch: '*.screens.ts', timeout: 300_000 },
  ],
});
