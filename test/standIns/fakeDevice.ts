import { errAsync, okAsync } from 'neverthrow';
import type { Device } from '../../src/services/device';

export class FakeDevice implements Device {
  isKeptAwake = false;
  hasSettingsPage = true;
  settingsOpenCount = 0;
  readonly announcements: string[] = [];
  private readonly foregroundListeners = new Set<(isForeground: boolean) => void>();

  subscribeToForeground(listener: (isForeground: boolean) => void) {
    this.foregroundListeners.add(listener);
    return () => void this.foregroundListeners.delete(listener);
  }

  subscribeToSpaceBar() {
    return () => undefined;
  }

  subscribeToKeyActivity() {
    return () => undefined;
  }

  setKeepAwake(isEnabled: boolean) {
    this.isKeptAwake = isEnabled;
  }

  announceText(text: string) {
    this.announcements.push(text);
  }

  openSettings() {
    if (!this.hasSettingsPage) return errAsync('settingsUnavailable' as const);
    this.settingsOpenCount += 1;
    return okAsync();
  }

  setForeground(isForeground: boolean) {
    for (const listener of this.foregroundListeners) listener(isForeground);
  }
}
