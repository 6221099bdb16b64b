module.exports = {
  rootDir: '..',
  testMatch: ['<rootDir>/e2e/*.e2e.ts'],
  testEnvironment: '<rootDir>/e2e/support/environment.js',
  globalSetup: '<rootDir>/e2e/support/globalSetup.js',
  globalTeardown: '<rootDir>/e2e/support/globalTeardown.js',
  reporters: ['detox/runners/jest/reporter'],
  // The ports are built into the app, so there can be only one phone at a time.
  maxWorkers: 1,
  testTimeout: 300_000,
  verbose: true,
};
