// Runs the app's audio tests, and those that only the phone's engine can run, on that engine.
module.exports = {
  preset: 'jest-expo',
  rootDir: '../../apps/mobile',
  roots: ['<rootDir>/src/audio', '<rootDir>/../../tools/phone-engine'],
  setupFiles: [require.resolve('./jest.setup.ts'), require.resolve('./tape.ts')],
  // Looking a global up through the sandbox is slow, and the tests do so for every sample.
  sandboxInjectedGlobals: ['Math'],
  testTimeout: 300_000,
};
