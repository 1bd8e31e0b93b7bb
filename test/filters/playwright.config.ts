import { defineConfig } from '@playwright/test';
import rootConfig from '../../playwright.config';

// For `test:pages` and `test:webkit`, which do not need the preview that the root configuration starts.
export default defineConfig({
  ...rootConfig,
  outputDir: '../../build/filter-test-results',
  webServer: undefined,
  projects: [{ name: 'filters', testMatch: '*.spec.ts' }],
});
