import base from '../playwright.config';

export default {
  ...base,
  testDir: '.',
  projects: undefined,
  globalSetup: ['../support/databaseRun.ts', '../support/webBuild.ts'],
  outputDir: '../test-results',
  timeout: 600_000,
};
