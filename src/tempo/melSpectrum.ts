import { bisectLeft, range } from 'd3-array';
import FFT from 'fft.js';

import { STEPS_PER_SECOND } from './timeBase';
import { WAVELET_BAND_LENGTHS } from './wavelet';

export const MEL_BAND_COUNT = 128;

/** 93 ms, which separates semitones from about 250 Hz up. */
export const LONG_WINDOW_STEPS = 4;
/** The FFT window of each wavelet band. The highest band holds few partials, and costs the most. */
const WINDOW_STEPS = [...range(4).map(() => LONG_WINDOW_STEPS), 1];
const MIN_HZ = 43;
const MAX_HZ = 5_512.5;
const MEL_BREAK_HZ = 500;

/** The frequency of every bin of every wavelet band, ascending. */
const BIN_FREQUENCIES = WAVELET_BAND_LENGTHS.flatMap((bandLength, band) => {
  const binCount = (WINDOW_STEPS[band] * bandLength) / 2;
  const firstBin = band === 0 ? 0 : binCount;
  return range(binCount).map((bin) => ((firstBin + bin) * STEPS_PER_SECOND) / WINDOW_STEPS[band]);
});

/** Returns the first bin of each mel band, then the bin count. Every band has at least one bin. */
function createBandEdges(): Int32Array {
  const span = (MAX_HZ + MEL_BREAK_HZ) / (MIN_HZ + MEL_BREAK_HZ);
  let previousEdge = 0;
  return Int32Array.from(range(MEL_BAND_COUNT + 1), (band) => {
    const edgeHz = (MIN_HZ + MEL_BREAK_HZ) * span ** (band / MEL_BAND_COUNT) - MEL_BREAK_HZ;
    previousEdge = bisectLeft(BIN_FREQUENCIES, edgeHz, previousEdge + 1);
    return previousEdge;
  });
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
function createBandTransform(bandLength: number, windowSteps: number) {
  const size = windowSteps * bandLength;
  const fft = new FFT(size);
  // Gives a tone the same magnitude in every band.
  const gain = 1 / Math.sqrt(size * windowSteps);
  const window = Float32Array.from(
    { length: size / 2 },
    (_, index) => gain * Math.sin((Math.PI * (index + 0.5)) / size),
  );
  const history = new Float32Array(size);
  const windowed = new Float64Array(size);
  const spectrum = new Float64Array(2 * size);

  return (band: Float32Array): Float64Array => {
    history.copyWithin(0, bandLength);
    history.set(band, size - bandLength);
    applyWindow(history, window, windowed);
    fft.realTransform(spectrum, windowed);
    return spectrum;
  };
}

/** Writes the bins of `spectrum` to `power` from `firstBin` on, and returns the next free index. */
function writePower(
  spectrum: Float64Array,
  isDetail: boolean,
  power: Float64Array,
  firstBin: number,
): number {
  const binCount = spectrum.length >> 2;
  const end = firstBin + binCount;
  // Decimation mirrors the spectrum of a detail band.
  const stride = isDetail ? -2 : 2;
  for (let bin = firstBin, source = isDetail ? 2 * binCount : 0; bin < end; bin++) {
    const real = spectrum[source];
    const imaginary = spectrum[source + 1];
    power[bin] = real * real + imaginary * imaginary;
    source += stride;
  }
  return end;
}

function poolBins(power: Float64Array, bandEdges: Int32Array, magnitudes: Float32Array): void {
  const bandCount = magnitudes.length;
  const { sqrt } = Math;
  for (let band = 0, bin = bandEdges[0]; band < bandCount; band++) {
    let total = 0;
    for (const end = bandEdges[band + 1]; bin < end; bin++) total += power[bin];
    magnitudes[band] = sqrt(total);
  }
}

/**
 * Returns a function that resolves one step of wavelet bands into MEL_BAND_COUNT magnitudes, in a
 * reused array. At this resolution a new note stands out from the reverberation of the last one.
 */
export function createMelSpectrum(): (bands: Float32Array[]) => Float32Array {
  const transforms = WAVELET_BAND_LENGTHS.map((bandLength, band) =>
    createBandTransform(bandLength, WINDOW_STEPS[band]),
  );
  const bandEdges = createBandEdges();
  const power = new Float64Array(BIN_FREQUENCIES.length);
  const magnitudes = new Float32Array(MEL_BAND_COUNT);

  return (bands) => {
    for (let band = 0, bin = 0; band < transforms.length; band++) {
      bin = writePower(transforms[band](bands[band]), band > 0, power, bin);
    }
    poolBins(power, bandEdges, magnitudes);
    return magnitudes;
  };
}
