import {availableParallelism} from 'node:os';
import {defineConfig} from '@playwright/test';
import which from 'which';

// The headless shell opens a page with far less CPU time than the full browser.
const BROWSER_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

const executablePath =
  process.env.CHROMIUM_PATH ??
  BROWSER_COMMANDS.map(command => which.sync(command, {nothrow: true})).find(
    Boolean,
  );

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: availableParallelism(),
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    channel: executablePath ? undefined : 'chrome',
    launchOptions: {executablePath},
    // Global set-up chooses the port, and each worker loads this file after that.
    baseURL: process.env.PREVIEW_URL,
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    // Otherwise the preview server compresses the bundle and the fonts again for each test.
    extraHTTPHeaders: {'Accept-Encoding': 'identity'},
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
