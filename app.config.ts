import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Tempo Detector',
  slug: 'tempo-detector',
  version: '1.0.0',
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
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
  ],
};

export default config;
