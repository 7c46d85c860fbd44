import eas from '../../eas.json';
import { generateNativeProjects, type NativeProjects } from './nativeProjects';

describe('a release build', () => {
  let android: NativeProjects['android'];
  let ios: NativeProjects['ios'];
  beforeAll(async () => {
    ({ android, ios } = await generateNativeProjects(eas.build.production.env.APP_VARIANT));
  });

  it('explains its use of the microphone on iOS', () => {
    expect(ios.infoPlist.NSMicrophoneUsageDescription).toMatch(/measure its tempo/);
  });

  it('asks for no other permission on iOS', () => {
    // A build phase of expo-dev-client deletes its own keys from a release.
    const shippedKeys = Object.keys(ios.infoPlist).filter(
      (key) => key.endsWith('UsageDescription') && !ios.xcodeProject.includes(`Delete :${key}`),
    );
    expect(shippedKeys).toEqual(['NSMicrophoneUsageDescription']);
  });

  it('holds only the Android permissions that the app uses', () => {
    expect(android.permissions).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
    ]);
  });

  it('runs no audio in the background', () => {
    expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
    expect(android.application).not.toHaveProperty('service');
  });

  it("is left out of Android's cloud backup", () => {
    expect(android.application.$['android:allowBackup']).toBe('false');
  });

  it('permits no cleartext traffic', () => {
    expect(android.application.$).not.toHaveProperty('android:usesCleartextTraffic');
    expect(android.application.$).not.toHaveProperty('android:networkSecurityConfig');
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  it("skips the audio library's downloaded binaries", () => {
    expect(android.gradleProperties).toContain('disableAudioapiFFmpeg=true');
    expect(android.gradleProperties).toContain('disableAudioapiStaticExternalLibs=true');
    expect(ios.podfile).toContain("ENV['DISABLE_AUDIOAPI_FFMPEG'] = '1'");
    expect(ios.podfile).toContain("ENV['DISABLE_AUDIOAPI_STATIC_EXTERNAL_LIBS'] = '1'");
  });

  it('does not link Detox', () => {
    expect(android.buildScript).not.toMatch(/detox/i);
  });
});

it('lets a development build reach the dev server', async () => {
  const { android, ios } = await generateNativeProjects(eas.build.development.env.APP_VARIANT);
  expect(android.permissions).toContain('android.permission.INTERNET');
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(true);
});

it('prepares a test build for Detox', async () => {
  const { android } = await generateNativeProjects('test');
  expect(android.buildScript).toContain('com.wix:detox');
  expect(android.permissions).toContain('android.permission.INTERNET');
  expect(android.application.$).toHaveProperty('android:networkSecurityConfig');
});
