import { defineConfig } from 'vitest/config';

const UNIT_TESTS = ['test/{domain,adapters}/**/*.test.js'];

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // A zone behind UTC exposes any code that reads a date in the process's own zone.
    env: { TZ: 'America/Los_Angeles' },
    projects: [
      { extends: true, test: { name: 'unit', include: UNIT_TESTS } },
      {
        extends: true,
        test: {
          name: 'api',
          include: ['test/**/*.test.js'],
          exclude: UNIT_TESTS,
          globalSetup: 'test/support/globalSetup.js',
        },
      },
    ],
  },
});
