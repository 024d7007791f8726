import { defineConfig } from '@playwright/test';
import { findChromium, PHONE_OPTIONS } from './test/browser/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE_OPTIONS,
    launchOptions: findChromium(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
