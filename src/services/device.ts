import type { ResultAsync } from 'neverthrow';

export interface Device {
  /** Reports each move to or from the background. Returns the function that unsubscribes. */
  subscribeToForeground(listener: (isForeground: boolean) => void): () => void;
  /** Reports the event timestamp of each press of the space bar. Returns the function that unsubscribes. */
  subscribeToSpaceBar(listener: (timestampMs: number) => void): () => void;
  /** Reports each press and release of any key. Returns the function that unsubscribes. */
  subscribeToKeyActivity(listener: (isKeyDown: boolean) => void): () => void;
  setKeepAwake(isEnabled: boolean): void;
  /** Has a screen reader speak `text`, if one is running. */
  announceText(text: string): void;
  /** Opens the app's page in the system settings; fails where there is none. */
  openSettings(): ResultAsync<void, 'settingsUnavailable'>;
}
