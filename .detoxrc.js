const IOS_PROJECT = 'TempoDetectorTest';

/** A release build, which embeds the bundle of `entryFile` and needs no dev server. */
function createBuildCommand(platform, entryFile, nativeCommand) {
  return [
    `export APP_VARIANT=test ENTRY_FILE="${entryFile}"`,
    `npx expo prebuild --clean --platform ${platform}`,
    nativeCommand,
  ].join(' && ');
}

module.exports = {
  testRunner: {
    args: { $0: 'jest', config: 'test/acceptance/detox/jest.config.js' },
    jest: { setupTimeout: 300_000 },
  },
  apps: {
    ios: {
      type: 'ios.app',
      binaryPath: `ios/build/Build/Products/Release-iphonesimulator/${IOS_PROJECT}.app`,
      build: createBuildCommand(
        'ios',
        '$PWD/test/entry.ts',
        `xcodebuild -workspace ios/${IOS_PROJECT}.xcworkspace -scheme ${IOS_PROJECT}` +
          ' -configuration Release -sdk iphonesimulator -derivedDataPath ios/build',
      ),
    },
    android: {
      type: 'android.apk',
      binaryPath: 'android/app/build/outputs/apk/release/app-release.apk',
      build: createBuildCommand(
        'android',
        // Gradle appends this path to the project's root.
        'test/entry.ts',
        'cd android && ./gradlew :app:assembleRelease :app:assembleAndroidTest -DtestBuildType=release',
      ),
    },
  },
  devices: {
    simulator: { type: 'ios.simulator', device: { type: 'iPhone 16' } },
    attached: { type: 'android.attached', device: { adbName: '.*' } },
  },
  configurations: {
    ios: { app: 'ios', device: 'simulator' },
    android: { app: 'android', device: 'attached' },
  },
};
