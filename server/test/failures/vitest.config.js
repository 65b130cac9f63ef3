import { defineConfig } from 'vitest/config';
import baseConfig from '../../vitest.config.js';

const SCENARIO_TIMEOUT_MS = 20 * 60 * 1000;

export default defineConfig({
  test: {
    ...baseConfig.test,
    include: ['test/failures/*.scenario.js'],
    hookTimeout: SCENARIO_TIMEOUT_MS,
  },
});
