const ports = require('./e2e/ports.json');

const ENTRY_FILE = './e2e/app/index.ts';
const SETTINGS = [
  'APP_VARIANT=e2e',
  'APP_IDENTIFIER=com.example.stepjam.e2e',
  `EXPO_PUBLIC_SERVER_URL=http://localhost:${ports.server}`,
  'SENTRY_DISABLE_AUTO_UPLOAD=true',
].join(' ');

/** @type {Detox.DetoxConfig} */
module.exports = {
  testRunner: {
    args: { config: 'e2e/jest.config.js' },
    jest: { setupTimeout: 300_000 },
  },
  // Detox's `expect` would hide Jest's.
  behavior: { init: { exposeGlobals: false } },
  artifacts: { rootDir: 'test-results', plugins: { log: 'failing', screenshot: 'manual' } },

  // Release builds, which hold their bundle and have no development launcher to get past.
  apps: {
    ios: {
      type: 'ios.app',
      binaryPath: 'ios/build/Build/Products/Release-iphonesimulator/Stepjam.app',
      build: [
        `export ${SETTINGS} ENTRY_FILE="${require.resolve(ENTRY_FILE)}"`,
        'npx expo prebuild --clean --platform ios',
        'xcodebuild -quiet -workspace ios/Stepjam.xcworkspace -scheme Stepjam -configuration Release -sdk iphonesimulator -derivedDataPath ios/build',
      ].join(' && '),
    },
    android: {
      type: 'android.apk',
      binaryPath: 'android/app/build/outputs/apk/release/app-release.apk',
      build: [
        // Unlike Xcode, Gradle takes the entry as a relative path.
        `export ${SETTINGS} ENTRY_FILE=${ENTRY_FILE}`,
        'npx expo prebuild --clean --platform android',
        'cd android',
        './gradlew :app:assembleRelease :app:assembleAndroidTest -DtestBuildType=release',
      ].join(' && '),
      reversePorts: Object.values(ports),
    },
  },

  devices: {
    simulator: {
      type: 'ios.simulator',
      device: { type: process.env.IOS_SIMULATOR ?? 'iPhone 17' },
    },
    emulator: {
      type: 'android.emulator',
      device: { avdName: process.env.ANDROID_AVD ?? 'Pixel_9' },
    },
  },

  configurations: {
    ios: { device: 'simulator', app: 'ios' },
    android: { device: 'emulator', app: 'android' },
  },
};
