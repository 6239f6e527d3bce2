import base from '../playwright.config';

export default {
  ...base,
  testDir: '.',
  globalSetup: '../support/webBuild.ts',
  outputDir: '../test-results',
  timeout: 600_000,
};
