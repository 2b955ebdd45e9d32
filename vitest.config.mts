import { defineConfig } from 'vitest/config';

const TIMEOUTS = { testTimeout: 120_000, hookTimeout: 120_000 };

const EMULATOR_OPTIONS = {
  ...TIMEOUTS,
  globalSetup: ['test/support/emulatorSetup.ts'],
  // The Firestore emulator sometimes fails a commit that coincides with a listener closing.
  retry: process.env.CI ? 2 : 0,
};

export default defineConfig({
  test: {
    silent: 'passed-only',
    projects: [
      { test: { ...TIMEOUTS, name: 'unit', include: ['test/unit/**/*.test.ts'] } },
      {
        test: {
          ...EMULATOR_OPTIONS,
          name: 'emulator',
          include: ['test/{rules,server,outbox}/**/*.test.ts'],
        },
      },
      {
        test: {
          ...TIMEOUTS,
          name: 'release',
          include: ['test/release/**/*.test.ts'],
          hookTimeout: 900_000,
        },
      },
    ],
  },
});
