import { defineConfig } from '@playwright/test';
import { BROWSER_OPTIONS } from './support/browser';

export default defineConfig({
  testMatch: '*.spec.js',
  globalSetup: './support/globalSetup.js',
  outputDir: '../test-results',
  reporter: 'list',
  forbidOnly: true,
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: BROWSER_OPTIONS,
});
