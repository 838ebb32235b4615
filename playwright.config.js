import {defineConfig} from '@playwright/test';
import {launchOptions} from './test/support/chromium.js';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: 3,
  timeout: 120_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {launchOptions: launchOptions(), actionTimeout: 15_000},
  projects: [
    {name: 'e2e', testDir: 'test/e2e'},
    {
      name: 'accessibility',
      testDir: 'test/screens',
      testMatch: 'accessibility.spec.js',
    },
    {
      name: 'screenshots',
      testDir: 'test/screens',
      testMatch: 'screenshots.spec.js',
    },
  ],
});
