import { PREFERRED_FRAME_LENGTH } from '../../src/services/audioInput';
import { createTempoDetector } from '../../src/tempo/tempoDetector';
import type { TempoEstimate } from '../../src/tempo/tempoEstimate';
import { splitIntoFrames } from '../../test/sound/signal';
import type { MonoAudio } from '../corpus/audioFile';

/** Streams `audio` through a new detector and returns every estimate. */
export function streamAudio(
  { samples, sampleRate }: MonoAudio,
  createDetector = createTempoDetector,
): TempoEstimate[] {
  const estimates: TempoEstimate[] = [];
  const detector = createDetector((estimate) => estimates.push(estimate));
  for (const frame of splitIntoFrames(samples, PREFERRED_FRAME_LENGTH)) {
    detector.processFrame(frame, sampleRate);
  }
  return estimates;
}
