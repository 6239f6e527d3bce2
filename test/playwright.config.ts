import { defineConfig } from '@playwright/test';
import { launchOptions } from './support/chromium';

export default defineConfig({
  testDir: 'browser',
  globalSetup: [
    './support/batchWork.ts',
    './support/databaseRun.ts',
    './support/webBuild.ts',
  ],
  outputDir: 'test-results',
  fullyParallel: true,
  // A test waits for much of its time, so four keep two cores busy.
  workers: 4,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  // A shared machine can stall a page for longer than that. The report names a test that needed its second try.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    launchOptions: {
      ...launchOptions,
      args: [
        ...launchOptions.args,
        // A page lives for seconds, too few to repay optimizing its code, and the next page needs the same code.
        '--js-flags=--no-turbofan --no-maglev --no-flush-bytecode',
      ],
    },
  },
  projects: [
    // One at a time, since the first makes the build.
    { name: 'production', grep: /@production/, workers: 1 },
    { name: 'dev', grepInvert: /@production/, testIgnore: 'finish.spec.ts' },
    { name: 'scenes', testMatch: 'finish.spec.ts' },
  ],
});
