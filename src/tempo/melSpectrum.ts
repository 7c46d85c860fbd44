import FFT from 'fft.js';

import { ANALYSIS_RATE, STEP_LENGTH } from './timeBase';
import { BAND_LENGTHS } from './wavelet';

export const MEL_BAND_COUNT = 64;

/** The FFT window: 46 ms. */
const WINDOW_LENGTH = 512;
export const WINDOW_STEPS = WINDOW_LENGTH / STEP_LENGTH;
const BIN_COUNT = WINDOW_LENGTH / 2;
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

function applyWindow(samples: Float32Array, window: Float32Array, output: Float64Array): void {
  const length = output.length;
  for (let index = 0, mirror = length - 1; index < mirror; index++, mirror--) {
    const gain = window[index];
    output[index] = gain * samples[index];
    output[mirror] = gain * samples[mirror];
  }
}

/** Returns a function from one step of a wavelet band to the complex spectrum of its window. */
function createBandTransform(bandLength: number): (band: Float32Array) => Float64Array {
  const size = Math.round(WINDOW_STEPS * bandLength);
  const fft = new FFT(size);
  const window = Float32Array.from(
    { length: size / 2 },
    (_, index) => Math.sin((Math.PI * (index + 0.5)) / size) ** 2 / Math.sqrt(size),
  );
  const history = new Float32Array(size);
  const windowed = new Float64Array(size);
  const spectrum = new Float64Array(2 * size);

  return (band) => {
    history.copyWithin(0, bandLength);
    history.set(band, size - bandLength);
    applyWindow(history, window, windowed);
    fft.realTransform(spectrum, windowed);
    return spectrum;
  };
}

function writePower(spectrum: Float64Array, isDetail: boolean, power: Float64Array): void {
  const binCount = spectrum.length >> 2;
  // Decimation mirrors the spectrum of a detail band.
  const stride = isDetail ? -2 : 2;
  const end = isDetail ? 2 * binCount : binCount;
  for (let bin = end - binCount, source = isDetail ? end : 0; bin < end; bin++, source += stride) {
    const real = spectrum[source];
    const imaginary = spectrum[source + 1];
    power[bin] = real * real + imaginary * imaginary;
  }
}

function poolBins(power: Float64Array, bandEnds: Int32Array, magnitudes: Float32Array): void {
  const bandCount = magnitudes.length;
  const { sqrt } = Math;
  for (let band = 0, bin = FIRST_BIN; band < bandCount; band++) {
    let total = 0;
    for (const end = bandEnds[band]; bin < end; bin++) total += power[bin];
    magnitudes[band] = sqrt(total);
  }
}

/**
 * Returns a function that resolves one step of wavelet bands into MEL_BAND_COUNT magnitudes, in a
 * reused array. At this resolution a new note stands out from the reverberation of the last one.
 */
export function createMelSpectrum(): (bands: Float32Array[]) => Float32Array {
  const transforms = BAND_LENGTHS.map(createBandTransform);
  const bandEnds = createBandEnds();
  const power = new Float64Array(BIN_COUNT);
  const magnitudes = new Float32Array(MEL_BAND_COUNT);

  return (bands) => {
    for (let band = 0; band < bands.length; band++) {
      writePower(transforms[band](bands[band]), band > 0, power);
    }
    poolBins(power, bandEnds, magnitudes);
    return magnitudes;
  };
}
