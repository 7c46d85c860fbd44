import { createHalfBandFilter } from './halfBandFilter';
import { STEP_LENGTH } from './timeBase';
import { createWaveletTransform, WAVELET_BAND_LENGTHS } from './wavelet';

export const BAND_COUNT = WAVELET_BAND_LENGTHS.length + 1;

/** Subtracts `lowPassed`, which lags by one of its samples, from every second of `samples`. */
function writeTreble(
  samples: Float32Array,
  previousSample: number,
  lowPassed: Float32Array,
  treble: Float32Array,
): void {
  const length = treble.length;
  treble[0] = previousSample - lowPassed[0];
  for (let index = 1; index < length; index++) {
    treble[index] = samples[2 * index - 2] - lowPassed[index];
  }
}

/**
 * Returns a function from one step of audio to BAND_COUNT reused arrays, lowest first: the wavelet
 * bands of the audio downsampled to 11,025 Hz, then the treble that downsampling removed. Hi-hats
 * lie in the treble, where a room has the least noise and reverberation.
 */
export function createBandSplitter(): (samples: Float32Array) => Float32Array[] {
  const downsample = createHalfBandFilter(STEP_LENGTH);
  const transform = createWaveletTransform();
  const treble = new Float32Array(STEP_LENGTH / 2);
  let bands: Float32Array[] | undefined;
  let previousSample = 0;

  return (samples) => {
    const lowPassed = downsample(samples);
    const waveletBands = transform(lowPassed);
    writeTreble(samples, previousSample, lowPassed, treble);
    previousSample = samples[STEP_LENGTH - 2];
    bands ??= [...waveletBands, treble];
    return bands;
  };
}
