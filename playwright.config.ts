import {defineConfig} from '@playwright/test';
import {chromiumOptions} from './dev/node/chromium';
import {TEST_PORTS} from './dev/node/ports';
import {previewUrlOf} from './dev/node/preview';

export default defineConfig({
  testDir: '__tests__/e2e',
  testMatch: '*.spec.ts',
  outputDir: '.cache/browser-tests',
  globalSetup: './__tests__/e2e/support/startServers.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    baseURL: previewUrlOf(TEST_PORTS),
    launchOptions: chromiumOptions(),
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
