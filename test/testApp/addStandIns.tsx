import { Asset } from 'expo-asset';
import { err, ok, ResultAsync } from 'neverthrow';
import { Linking } from 'react-native';
import type { AppProps } from '../../src/app/App';
import type { AdService } from '../../src/services/adService';
import type { AudioInput } from '../../src/services/audioInput';
import type { Scenario } from '../acceptance/driver';
import { FakeAdService } from '../standIns/fakeAdService';
import { createWavAudioInput } from '../standIns/wavAudioInput';
import { Probe } from './Probe';
import { createRecordingClickPlayer } from './recordingClickPlayer';
import { parseScenarioUrl } from './scenarioUrl';

type ReadBytes = (uri: string) => Promise<Uint8Array>;

/** The files are written by writeSounds.ts. */
const WAV_ASSETS = {
  clickTrack: require('./sounds/clickTrack.wav'),
  silence: require('./sounds/silence.wav'),
};

function createAudioInput(scenario: Promise<Scenario>, readBytes: ReadBytes): AudioInput {
  async function readWav() {
    const isSilent = (await scenario).microphone === 'silence';
    const [asset] = await Asset.loadAsync(WAV_ASSETS[isSilent ? 'silence' : 'clickTrack']);
    return readBytes(asset.localUri!);
  }
  return {
    ...createWavAudioInput(readWav),
    requestPermission: () =>
      ResultAsync.fromSafePromise(scenario).andThen(({ microphone }) =>
        microphone === 'denied' ? err('permissionDenied' as const) : ok(),
      ),
  };
}

function createAdService(scenario: Promise<Scenario>): AdService {
  const adService = new FakeAdService();
  adService.bannerResult = 'noAnswer';
  void scenario.then(({ isOffline }) => {
    adService.bannerResult = isOffline ? 'error' : 'success';
    adService.answerBannerRequests(adService.bannerResult);
  });
  return adService;
}

/** Replaces the microphone and the ads with stand-ins that follow the launch URL's scenario. */
export function addStandIns(appProps: AppProps, readBytes: ReadBytes): AppProps {
  // Not awaited: a phone must register its root component synchronously.
  const scenario = Linking.getInitialURL().then(parseScenarioUrl);
  const clickPlayer = createRecordingClickPlayer(appProps.services.clickPlayer);
  return {
    ...appProps,
    services: {
      ...appProps.services,
      adService: createAdService(scenario),
      audioInput: createAudioInput(scenario, readBytes),
      clickPlayer,
    },
    children: (
      <>
        {appProps.children}
        <Probe getClickSeconds={clickPlayer.getClickSeconds} />
      </>
    ),
  };
}
