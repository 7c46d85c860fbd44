import * as KeepAwake from 'expo-keep-awake';
import { errAsync } from 'neverthrow';
import { AppState } from 'react-native';
import type { Device } from '../../src/services/device';
import { createForegroundSubscriber } from '../device/appState';
import { createKeepAwakeSetter } from '../device/keepAwake';
import { subscribeToKeyActivity } from './keyActivity';
import { subscribeToSpaceBar } from './spaceBar';

function createLiveRegion(): HTMLElement {
  const region = document.createElement('div');
  region.role = 'status';
  region.id = 'announcements';
  region.style.cssText = 'position:fixed;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';
  document.body.append(region);
  return region;
}

export function createBrowserDevice(): Device {
  const liveRegion = createLiveRegion();
  return {
    subscribeToForeground: createForegroundSubscriber(AppState),
    subscribeToSpaceBar,
    subscribeToKeyActivity,
    setKeepAwake: createKeepAwakeSetter(KeepAwake),
    announceText: (text) => liveRegion.replaceChildren(text),
    openSettings: () => errAsync('settingsUnavailable'),
  };
}
