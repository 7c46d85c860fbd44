import { createAttackDetector } from './attacks';
import { writeBandAmplitudes } from './bandAmplitudes';
import { BAND_COUNT, createBandSplitter } from './bandSplitter';
import { createEnvelopeFollower } from './envelope';
import { createMelSpectrum } from './melSpectrum';
import { createOnsetDetector, ONSET_BAND_COUNT } from './onsets';
import { SUBSTEP_COUNT } from './timeBase';

const ENVELOPE_COUNT = 2;
export const FEATURE_COUNT = ENVELOPE_COUNT + BAND_COUNT + ONSET_BAND_COUNT;

/** What the detector keeps of one step of audio. */
export interface Step {
  /** The wavelet bands' envelope, the treble's envelope, each band's attack, then the onsets. */
  features: Float32Array;
  /** SUBSTEP_COUNT values for each of BAND_COUNT bands. */
  attacks: Float32Array;
}

function writeAttackTotals(attacks: Float32Array, totals: Float32Array): void {
  const substepCount = SUBSTEP_COUNT;
  for (let band = 0, index = 0; band < totals.length; band++) {
    let total = 0;
    for (const end = index + substepCount; index < end; index++) total += attacks[index];
    totals[band] = Math.log1p(total);
  }
}

/** Returns a function from one step of conditioned audio to its features, in a reused object. */
export function createFeatureExtractor(): (samples: Float32Array) => Step {
  const splitBands = createBandSplitter();
  const followWaveletEnvelope = createEnvelopeFollower();
  const followTrebleEnvelope = createEnvelopeFollower();
  const detectAttacks = createAttackDetector();
  const getMelSpectrum = createMelSpectrum();
  const detectOnsets = createOnsetDetector();

  const amplitudes = new Float32Array(BAND_COUNT * SUBSTEP_COUNT);
  const waveletAmplitudes = amplitudes.subarray(0, -SUBSTEP_COUNT);
  const trebleAmplitudes = amplitudes.subarray(-SUBSTEP_COUNT);
  const features = new Float32Array(FEATURE_COUNT);
  const attackTotals = features.subarray(ENVELOPE_COUNT, ENVELOPE_COUNT + BAND_COUNT);
  const step: Step = { features, attacks: new Float32Array() };

  return (samples) => {
    const bands = splitBands(samples);
    writeBandAmplitudes(bands, amplitudes);
    step.attacks = detectAttacks(amplitudes);
    features[0] = followWaveletEnvelope(waveletAmplitudes);
    features[1] = followTrebleEnvelope(trebleAmplitudes);
    writeAttackTotals(step.attacks, attackTotals);
    features.set(detectOnsets(getMelSpectrum(bands)), ENVELOPE_COUNT + BAND_COUNT);
    return step;
  };
}
