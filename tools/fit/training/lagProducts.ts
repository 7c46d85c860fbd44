import FFT from 'fft.js';

import { LAG_COUNT } from '../../../src/tempo/correlogram';
import type { Differentiable } from './operation';

const workspaces = new Map<number, { fft: FFT; signal: Float64Array; spectrum: Float64Array }>();

function getWorkspace(size: number) {
  const workspace = workspaces.get(size) ?? {
    fft: new FFT(size),
    signal: new Float64Array(2 * size),
    spectrum: new Float64Array(2 * size),
  };
  workspaces.set(size, workspace);
  return workspace;
}

/**
 * Sums the lag products of two signals by FFT. Input and output both interleave the pair, which
 * is transformed as the real and imaginary parts of one complex signal.
 */
export function sumLagProducts(pair: Float32Array): Differentiable {
  const lagCount = LAG_COUNT;
  const size = 2 ** Math.ceil(Math.log2(Math.max(pair.length / 2, lagCount) + lagCount));
  const length = 2 * size;
  const { fft, signal, spectrum } = getWorkspace(size);

  signal.fill(0).set(pair);
  fft.transform(spectrum, signal);
  const pairSpectrum = new Float32Array(spectrum);
  for (let bin = 0; bin < length; bin += 2) {
    const mirror = bin === 0 ? 0 : length - bin;
    const firstReal = pairSpectrum[bin] + pairSpectrum[mirror];
    const firstImaginary = pairSpectrum[bin + 1] - pairSpectrum[mirror + 1];
    const secondReal = pairSpectrum[bin + 1] + pairSpectrum[mirror + 1];
    const secondImaginary = pairSpectrum[mirror] - pairSpectrum[bin];
    spectrum[bin] = (firstReal * firstReal + firstImaginary * firstImaginary) / 4;
    spectrum[bin + 1] = (secondReal * secondReal + secondImaginary * secondImaginary) / 4;
  }
  fft.inverseTransform(signal, spectrum);
  const output = new Float32Array(signal.subarray(0, 2 * lagCount));

  // Each signal's gradient is that signal filtered by its output gradient, made symmetric in lag.
  function backpropagate(outputGradient: Float32Array): Float32Array {
    signal.fill(0).set(outputGradient);
    for (let index = 0; index < 2 * lagCount; index += 2) {
      const mirror = index === 0 ? 0 : length - index;
      signal[mirror] += outputGradient[index];
      signal[mirror + 1] += outputGradient[index + 1];
    }
    fft.transform(spectrum, signal);
    for (let bin = 0; bin < length; bin += 2) {
      const mirror = bin === 0 ? 0 : length - bin;
      const mean = (spectrum[bin] + spectrum[bin + 1]) / 2;
      const halfDifference = (spectrum[bin] - spectrum[bin + 1]) / 2;
      spectrum[bin] = mean * pairSpectrum[bin] + halfDifference * pairSpectrum[mirror];
      spectrum[bin + 1] = mean * pairSpectrum[bin + 1] - halfDifference * pairSpectrum[mirror + 1];
    }
    fft.inverseTransform(signal, spectrum);
    return new Float32Array(signal.subarray(0, pair.length));
  }
  return { output, backpropagate };
}
