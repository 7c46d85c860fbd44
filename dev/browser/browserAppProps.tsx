import type { AppProps } from '../../src/app/App';
import { createLocalAds } from '../ads/localAds';
import { createBrowserClickPlayer } from '../click/browserClickPlayer';
import { createBrowserAudioInput } from './browserAudioInput';
import { createBrowserDevice } from './browserDevice';
import { createBrowserFileStore } from './browserFileStore';
import { createBrowserFileTransfer } from './browserFileTransfer';
import { createBrowserUuid } from './browserUuid';
import { browserVibrator } from './browserVibrator';
import { historyLinking } from './historyLinking';
import { KeyboardNavigation } from './KeyboardNavigation';
import { PageTheme } from './PageTheme';
import { subscribeToTextScale } from './textScale';

export function createBrowserAppProps(): AppProps {
  const { adService, consentForm } = createLocalAds();
  return {
    services: {
      adService,
      audioInput: createBrowserAudioInput(),
      clickPlayer: createBrowserClickPlayer(),
      vibrator: browserVibrator,
      device: createBrowserDevice(),
      fileStore: createBrowserFileStore(),
      fileTransfer: createBrowserFileTransfer(),
      createUuid: createBrowserUuid,
    },
    linking: historyLinking,
    subscribeToTextScale,
    children: (
      <>
        <KeyboardNavigation />
        <PageTheme />
        {consentForm}
      </>
    ),
  };
}
