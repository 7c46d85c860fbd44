import FFT from 'fft.js';

import { ANALYSIS_RATE, STEP_LENGTH } from './timeBase';
import { BAND_LENGTHS } from './wavelet';

export const MEL_BAND_COUNT = 64;

/** The FFT window: 46 ms. */
export const WINDOW_STEPS = 4;
const BIN_COUNT = (WINDOW_STEPS * STEP_LENGTH) / 2;
const BIN_HZ = ANALYSIS_RATE / 2 / BIN_COUNT;
const FIRST_BIN = 2;
const MEL_BREAK_BINS = 700 / BIN_HZ;

/** Returns the exclusive end bin of each mel band. Every band has at least one bin. */
function createBandEnds(): Int32Array {
  const span = (BIN_COUNT + MEL_BREAK_BINS) / (FIRST_BIN + MEL_BREAK_BINS);
  return Int32Array.from({ length: MEL_BAND_COUNT }, (_, band) =>
    Math.round(
      (FIRST_BIN + MEL_BREAK_BINS) * span ** ((band + 1) / MEL_BAND_COUNT) - MEL_BREAK_BINS,
    ),
  );
}

/** Returns a function that writes one wavelet band's power spectrum to its bins of `power`. */
function createBandAnalyzer(bandLength: number, isDetail: boolean) {
  const size = WINDOW_STEPS * bandLength;
  const fft = new FFT(size);
  const window = Float32Array.from(
    { length: size },
    (_, index) => Math.sin((Math.PI * (index + 0.5)) / size) ** 2 / Math.sqrt(size),
  );
  const history = new Float32Array(size);
  const windowed = new Float64Array(size);
  const spectrum = new Float64Array(2 * size);

  return (band: Float32Array, power: Float64Array) => {
    history.copyWithin(0, bandLength);
    history.set(band, size - bandLength);
    for (let index = 0; index < size; index++) {
      windowed[index] = history[index] * window[index];
    }
    fft.realTransform(spectrum, windowed);
    for (let bin = 0; bin < size / 2; bin++) {
      // Decimation mirrors the spectrum of a detail band.
      const source = isDetail ? size - 2 * bin : 2 * bin;
      const real = spectrum[source];
      const imaginary = spectrum[source + 1];
      power[isDetail ? size / 2 + bin : bin] = real * real + imaginary * imaginary;
    }
  };
}

/**
 * Returns a function that resolves one step of wavelet bands into MEL_BAND_COUNT magnitudes, in a
 * reused array. At this resolution a new note stands out from the reverberation of the last one.
 */
export function createMelSpectrum(): (bands: Float32Array[]) => Float32Array {
  const analyzers = BAND_LENGTHS.map((length, band) => createBandAnalyzer(length, band > 0));
  const bandEnds = createBandEnds();
  const power = new Float64Array(BIN_COUNT);
  const magnitudes = new Float32Array(MEL_BAND_COUNT);

  return (bands) => {
    for (let band = 0; band < bands.length; band++) {
      analyzers[band](bands[band], power);
    }
    let bin = FIRST_BIN;
    for (let band = 0; band < MEL_BAND_COUNT; band++) {
      let total = 0;
      for (const end = bandEnds[band]; bin < end; bin++) {
        total += power[bin];
      }
      magnitudes[band] = Math.sqrt(total);
    }
    return magnitudes;
  };
}
