import { okAsync, ResultAsync } from 'neverthrow';
import { WaveFile } from 'wavefile';
import { createLoopingAudioInput } from '../../dev/demo/loopingAudioInput';
import type { AudioInput } from '../../src/services/audioInput';

function decodeFirstChannel(bytes: Uint8Array) {
  const wav = new WaveFile(bytes);
  wav.toBitDepth('32f');
  const { sampleRate, numChannels } = wav.fmt as { sampleRate: number; numChannels: number };
  const interleaved = new Float32Array(wav.getSamples(true));
  return { samples: interleaved.filter((_, index) => index % numChannels === 0), sampleRate };
}

/** An AudioInput that delivers a WAV file as frames, in real time and in a loop. */
export function createWavAudioInput(readWav: () => Promise<Uint8Array>): AudioInput {
  return {
    requestPermission: () => okAsync(),
    startCapture: (listener) =>
      ResultAsync.fromPromise(
        readWav().then(decodeFirstChannel),
        () => 'captureFailed' as const,
      ).andThen(({ samples, sampleRate }) =>
        createLoopingAudioInput(samples, sampleRate).startCapture(listener),
      ),
  };
}
