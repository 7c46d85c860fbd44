import * as KeepAwake from 'expo-keep-awake';
import { ResultAsync } from 'neverthrow';
import { AccessibilityInfo, AppState, Linking } from 'react-native';
import type { Device } from '../../src/services/device';
import { createForegroundSubscriber } from '../device/appState';
import { createKeepAwakeSetter } from '../device/keepAwake';

export function createPhoneDevice(): Device {
  return {
    subscribeToForeground: createForegroundSubscriber(AppState),
    // React Native has no global key events.
    subscribeToSpaceBar: () => () => undefined,
    subscribeToKeyActivity: () => () => undefined,
    setKeepAwake: createKeepAwakeSetter(KeepAwake),
    announceText: (text) => AccessibilityInfo.announceForAccessibility(text),
    openSettings: () =>
      ResultAsync.fromPromise(Linking.openSettings(), () => 'settingsUnavailable'),
  };
}
