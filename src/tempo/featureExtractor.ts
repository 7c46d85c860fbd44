import { createEnvelopeFollower } from './envelope';
import { createMelSpectrum } from './melSpectrum';
import { createOnsetDetector, ONSET_BAND_COUNT } from './onsets';
import { createWaveletTransform } from './wavelet';

/** Values per step: the amplitude envelope, then the onset strengths. */
export const FEATURE_COUNT = 1 + ONSET_BAND_COUNT;

/** Returns a function from one step of conditioned audio to its features, in a reused array. */
export function createFeatureExtractor(): (samples: Float32Array) => Float32Array {
  const transform = createWaveletTransform();
  const followEnvelope = createEnvelopeFollower();
  const getMelSpectrum = createMelSpectrum();
  const detectOnsets = createOnsetDetector();
  const features = new Float32Array(FEATURE_COUNT);

  return (samples) => {
    const bands = transform(samples);
    features[0] = followEnvelope(bands);
    features.set(detectOnsets(getMelSpectrum(bands)), 1);
    return features;
  };
}
