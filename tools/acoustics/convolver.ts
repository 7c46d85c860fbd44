import FFT from 'fft.js';

/** Returns the filtered signal, cut to the length of `samples`. */
export type Convolver = (samples: Float32Array) => Float32Array;

interface Workspace {
  fft: FFT;
  /** Complex numbers as interleaved real and imaginary parts. */
  signal: Float64Array;
  spectrum: Float64Array;
}

const MIN_FFT_SIZE = 4096;
const workspaces = new Map<number, Workspace>();

function getWorkspace(size: number): Workspace {
  const workspace = workspaces.get(size) ?? {
    fft: new FFT(size),
    signal: new Float64Array(2 * size),
    spectrum: new Float64Array(2 * size),
  };
  workspaces.set(size, workspace);
  return workspace;
}

function writeComplex(target: Float64Array, real: Float32Array, imaginary: Float32Array): void {
  target.fill(0);
  for (let index = 0; index < real.length; index++) target[2 * index] = real[index];
  for (let index = 0; index < imaginary.length; index++) target[2 * index + 1] = imaginary[index];
}

function addComplex(source: Float64Array, real: Float32Array, imaginary: Float32Array): void {
  for (let index = 0; index < real.length; index++) real[index] += source[2 * index];
  for (let index = 0; index < imaginary.length; index++) imaginary[index] += source[2 * index + 1];
}

function multiplyComplex(target: Float64Array, factors: Float32Array): void {
  for (let index = 0; index < target.length; index += 2) {
    const real = target[index];
    const imaginary = target[index + 1];
    target[index] = real * factors[index] - imaginary * factors[index + 1];
    target[index + 1] = real * factors[index + 1] + imaginary * factors[index];
  }
}

/** Creates an overlap-add convolver. The spectrum of `impulseResponse` is computed once. */
export function createConvolver(impulseResponse: Float32Array): Convolver {
  const size = Math.max(MIN_FFT_SIZE, 2 ** Math.ceil(Math.log2(2 * impulseResponse.length)));
  const blockLength = size - impulseResponse.length + 1;
  const { fft, signal, spectrum } = getWorkspace(size);
  writeComplex(signal, impulseResponse, new Float32Array());
  fft.transform(spectrum, signal);
  const frequencyResponse = new Float32Array(spectrum);

  return (samples) => {
    const output = new Float32Array(samples.length);
    // The response is real, so one complex transform filters two blocks without mixing them.
    for (let first = 0; first < samples.length; first += 2 * blockLength) {
      const second = first + blockLength;
      writeComplex(
        signal,
        samples.subarray(first, second),
        samples.subarray(second, second + blockLength),
      );
      fft.transform(spectrum, signal);
      multiplyComplex(spectrum, frequencyResponse);
      fft.inverseTransform(signal, spectrum);
      addComplex(
        signal,
        output.subarray(first, first + size),
        output.subarray(second, second + size),
      );
    }
    return output;
  };
}
