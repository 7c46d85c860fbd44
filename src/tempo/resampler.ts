import { range, sum } from 'd3-array';

import { ANALYSIS_RATE, STEP_LENGTH } from './timeBase';

const MIN_SAMPLE_RATE = 8_000;
const MAX_SAMPLE_RATE = 192_000;
const PHASE_COUNT = 64;
/** Kernel length in periods of the lower rate. Onsets tolerate its wide transition band. */
const KERNEL_PERIODS = 4;
/** Cutoff as a fraction of the lower rate. */
const CUTOFF = 0.45;
const CHUNK_LENGTH = 2048;

export interface Resampler {
  readonly inputRate: number;
  process(samples: Float32Array): void;
}

/** Returns PHASE_COUNT Hann-windowed sinc kernels of unit gain, one after another. */
function createKernels(tapCount: number, cutoffPerSample: number): Float32Array {
  const kernels = range(PHASE_COUNT).flatMap((phase) => {
    const taps = range(tapCount).map((tap) => {
      const offset = tap + 1 - tapCount / 2 - (phase + 0.5) / PHASE_COUNT;
      const window = Math.cos((Math.PI * offset) / tapCount) ** 2;
      return (window * Math.sin(2 * Math.PI * cutoffPerSample * offset)) / offset;
    });
    const gain = sum(taps);
    return taps.map((tap) => tap / gain);
  });
  return Float32Array.from(kernels);
}

/**
 * Converts audio at `inputRate` to ANALYSIS_RATE with a polyphase anti-alias filter.
 * `onStep` receives each STEP_LENGTH output samples in a reused buffer.
 */
export function createResampler(
  inputRate: number,
  onStep: (samples: Float32Array) => void,
): Resampler {
  if (!(inputRate >= MIN_SAMPLE_RATE && inputRate <= MAX_SAMPLE_RATE)) {
    throw new RangeError(
      `sampleRate must be from ${MIN_SAMPLE_RATE} to ${MAX_SAMPLE_RATE} Hz, got ${inputRate}`,
    );
  }
  const ratio = inputRate / ANALYSIS_RATE;
  const periodLength = Math.max(1, ratio);
  const tapCount = KERNEL_PERIODS * Math.ceil(periodLength);
  const kernels = createKernels(tapCount, CUTOFF / periodLength);
  const input = new Float32Array(tapCount + CHUNK_LENGTH);
  const output = new Float32Array(STEP_LENGTH);
  let inputCount = 0;
  let outputCount = 0;
  let position = 0;

  function filterInput(): void {
    while (position < inputCount - tapCount + 1) {
      const start = position | 0;
      const end = start + tapCount;
      let tap = (((position - start) * PHASE_COUNT) | 0) * tapCount;
      let total = 0;
      for (let index = start; index < end; index += 4, tap += 4) {
        total +=
          input[index] * kernels[tap] +
          input[index + 1] * kernels[tap + 1] +
          input[index + 2] * kernels[tap + 2] +
          input[index + 3] * kernels[tap + 3];
      }
      output[outputCount++] = total;
      position += ratio;
      if (outputCount === STEP_LENGTH) {
        outputCount = 0;
        onStep(output);
      }
    }
    const consumedCount = Math.floor(position);
    input.copyWithin(0, consumedCount, inputCount);
    inputCount -= consumedCount;
    position -= consumedCount;
  }

  return {
    inputRate,
    process(samples) {
      for (let offset = 0; offset < samples.length; offset += CHUNK_LENGTH) {
        const chunk =
          samples.length <= CHUNK_LENGTH
            ? samples
            : samples.subarray(offset, offset + CHUNK_LENGTH);
        input.set(chunk, inputCount);
        inputCount += chunk.length;
        filterInput();
      }
    },
  };
}
