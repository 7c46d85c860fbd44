import type { AppState } from 'react-native';
import type { Device } from '../../src/services/device';

export function createForegroundSubscriber(
  appState: Pick<AppState, 'addEventListener'>,
): Device['subscribeToForeground'] {
  return (listener) => {
    const subscription = appState.addEventListener('change', (status) => {
      // iOS is `inactive` under a system dialog or Control Centre, with the app still on screen.
      if (status !== 'inactive') listener(status === 'active');
    });
    return () => subscription.remove();
  };
}
