import type { AppProps } from '../../src/app/App';
import { createBrowserAudioInput } from './browserAudioInput';
import { createBrowserDevice } from './browserDevice';
import { historyLinking } from './historyLinking';
import { KeyboardNavigation } from './KeyboardNavigation';

export function createBrowserAppProps(): AppProps {
  return {
    services: {
      audioInput: createBrowserAudioInput(),
      device: createBrowserDevice(),
    },
    linking: historyLinking,
    children: <KeyboardNavigation />,
  };
}
