import { defineConfig } from '@playwright/test';
import { getLaunchOptions, PHONE_CONTEXT } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 60_000,
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT,
    launchOptions: getLaunchOptions(),
    actionTimeout: 10_000,
    screenshot: 'only-on-failure',
  },
});
