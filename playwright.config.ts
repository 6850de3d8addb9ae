import { defineConfig } from '@playwright/test';
import { LAUNCH, PHONE } from './e2e/support/browser.ts';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  forbidOnly: true,
  use: { ...PHONE, launchOptions: LAUNCH, screenshot: 'only-on-failure', actionTimeout: 20_000 },
});
