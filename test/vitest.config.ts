import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    root: import.meta.dirname,
    include: ['{rules,api}/**/*.test.ts'],
    globalSetup: [
      'support/batchWork.ts',
      'support/databaseRun.ts',
      'support/programs.ts',
    ],
    // Far from Seoul, so that any use of the local zone shows.
    env: { TZ: 'America/Los_Angeles' },
    maxWorkers: 2,
    // Each file has its own database, and loading the server again for each would take most of the time.
    isolate: false,
    testTimeout: 180_000,
    hookTimeout: 180_000,
    // A poll ends as soon as it holds, so patience costs a fast machine nothing.
    expect: { poll: { timeout: 30_000 } },
  },
});
