import {defineConfig} from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.scenes.ts',
  globalSetup: './globalSetup.ts',
  outputDir: '../../test-results/screenshots',
  timeout: 600_000,
});
