import {defineConfig} from '@playwright/test';
import {launchOptions} from './test/support/chromium.js';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {launchOptions: launchOptions(), actionTimeout: 15_000},
});
