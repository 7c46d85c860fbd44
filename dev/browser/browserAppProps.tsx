import type { AppProps } from '../../src/app/App';
import { createLocalAds } from '../ads/localAds';
import { createBrowserAudioInput } from './browserAudioInput';
import { createBrowserDevice } from './browserDevice';
import { historyLinking } from './historyLinking';
import { KeyboardNavigation } from './KeyboardNavigation';
import { PageTheme } from './PageTheme';

export function createBrowserAppProps(): AppProps {
  const { adService, consentForm } = createLocalAds();
  return {
    services: {
      adService,
      audioInput: createBrowserAudioInput(),
      device: createBrowserDevice(),
    },
    linking: historyLinking,
    children: (
      <>
        <KeyboardNavigation />
        <PageTheme />
        {consentForm}
      </>
    ),
  };
}
