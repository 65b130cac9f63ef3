import { test as baseTest, expect } from '@playwright/test';
import { createAppDriver } from './app';

// Chromium itself logs failed requests, which tests cause on purpose, and its software rendering.
const BROWSER_MESSAGE_PATTERN = /^Failed to load resource|^WebSocket connection|WebGL/;

export const test = baseTest.extend({
  /** The app driver. The test fails if the page logs a warning or an error. */
  async app({ page, locale }, provide) {
    const consoleProblems = [];
    page.on('pageerror', (error) => consoleProblems.push(error.stack));
    page.on('console', (message) => {
      const isProblem = ['warning', 'error'].includes(message.type());
      if (isProblem && !BROWSER_MESSAGE_PATTERN.test(message.text())) {
        consoleProblems.push(message.text());
      }
    });

    await provide(createAppDriver(page, locale.slice(0, 2)));
    expect(consoleProblems).toEqual([]);
  },
});

export { expect };
