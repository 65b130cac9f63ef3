import { defineConfig } from '@playwright/test';
import { BROWSER_OPTIONS } from '../support/browser';

const NARROW_VIEWPORT = { width: 320, height: 640 };

export default defineConfig({
  testMatch: '*.scenario.js',
  globalSetup: './globalSetup.js',
  outputDir: '../../test-results',
  reporter: 'list',
  fullyParallel: true,
  timeout: 300_000,
  expect: { timeout: 20_000 },
  use: { ...BROWSER_OPTIONS, deviceScaleFactor: 2 },
  projects: [
    { name: 'light-en-390' },
    { name: 'dark-fr-390', use: { colorScheme: 'dark', locale: 'fr-FR' } },
    {
      name: 'light-fr-320-extreme',
      use: { locale: 'fr-FR', viewport: NARROW_VIEWPORT, hasExtremeData: true },
    },
    {
      name: 'dark-en-320-extreme',
      use: { colorScheme: 'dark', viewport: NARROW_VIEWPORT, hasExtremeData: true },
    },
    {
      name: 'light-fr-320-extreme-text-200',
      use: { locale: 'fr-FR', viewport: NARROW_VIEWPORT, hasExtremeData: true, fontScale: 2 },
    },
  ],
});
