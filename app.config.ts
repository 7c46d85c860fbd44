import type { ExpoConfig } from 'expo/config';

/** The Classic skin's ground, shown until the app draws. */
const WALNUT = '#382316';

/** Each variant has its own identifier, so that all three can be installed on one phone. */
const VARIANTS = {
  release: { name: 'Tempo Detector', identifier: 'com.tempodetector.app' },
  development: { name: 'Tempo Detector Dev', identifier: 'com.tempodetector.app.dev' },
  test: { name: 'Tempo Detector Test', identifier: 'com.tempodetector.app.e2e' },
};

function isVariantName(name: string): name is keyof typeof VARIANTS {
  return Object.hasOwn(VARIANTS, name);
}

const variantName = process.env.APP_VARIANT ?? 'release';
if (!isVariantName(variantName)) {
  throw new Error(
    `APP_VARIANT must be one of ${Object.keys(VARIANTS).join(', ')}; got "${variantName}".`,
  );
}
const { name, identifier } = VARIANTS[variantName];

// Only Metro and Detox need a socket. A release opens none.
const usesNetwork = variantName !== 'release';

/** Added by Expo's template or by a library's manifest. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  ...(usesNetwork ? [] : ['android.permission.INTERNET']),
];

const config: ExpoConfig = {
  name,
  slug: 'tempo-detector',
  description: 'Reads the tempo of the music around you, with tap tempo and a metronome.',
  version: '1.0.0',
  // Detox passes its scenario in a launch URL.
  scheme: variantName === 'test' ? 'tempo-detector-test' : undefined,
  platforms: ['ios', 'android', 'web'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: WALNUT,
  icon: './assets/icons/icon.png',
  ios: {
    bundleIdentifier: identifier,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: usesNetwork,
      },
    },
    privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] },
  },
  android: {
    package: identifier,
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      backgroundImage: './assets/icons/adaptive-background.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
    },
  },
  web: { output: 'single', lang: 'en' },
  // Set by tools/web/build.ts alone, because it would also prefix the phones' asset paths.
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  plugins: [
    [
      'react-native-audio-api',
      {
        iosMicrophonePermission:
          'Tempo Detector listens to music to measure its tempo. Nothing is recorded or sent anywhere.',
        iosBackgroundMode: false,
        androidForegroundService: false,
        androidPermissions: ['android.permission.RECORD_AUDIO'],
        // Without these the native build downloads binaries that have no checksum.
        disableFFmpeg: true,
        disableStaticExternalLibs: true,
      },
    ],
    [
      'expo-splash-screen',
      // Android masks the image to a circle of 192 dp.
      { image: './assets/icons/splash.png', imageWidth: 184, backgroundColor: WALNUT },
    ],
    ['expo-dev-client', { addGeneratedScheme: variantName === 'development' }],
    // This plugin permits cleartext traffic in the main manifest.
    ...(variantName === 'test' ? ['@config-plugins/detox'] : []),
  ],
};

export default config;
