import { range, sum } from 'd3-array';

import { createBlockCollector, type SampleSink } from './blockCollector';
import { createHalfBandFilter } from './halfBandFilter';
import { ANALYSIS_RATE, STEP_LENGTH } from './timeBase';

const MIN_SAMPLE_RATE = 8_000;
const MAX_SAMPLE_RATE = 192_000;
const PHASE_COUNT = 64;
const TAP_COUNT = 6;
/** The interpolator's cutoff, as a fraction of the lower of its two rates. */
const CUTOFF = 0.45;

function createDecimator(outputLength: number, onOutput: SampleSink): SampleSink {
  const halveRate = createHalfBandFilter(2 * outputLength);
  return (input) => onOutput(halveRate(input));
}

/** Returns PHASE_COUNT Hann-windowed sinc kernels of unit gain, one after another. */
function createKernels(cutoffPerSample: number): Float32Array {
  const kernels = range(PHASE_COUNT).flatMap((phase) => {
    const taps = range(TAP_COUNT).map((tap) => {
      const offset = tap + 1 - TAP_COUNT / 2 - (phase + 0.5) / PHASE_COUNT;
      const window = Math.cos((Math.PI * offset) / TAP_COUNT) ** 2;
      return (window * Math.sin(2 * Math.PI * cutoffPerSample * offset)) / offset;
    });
    const gain = sum(taps);
    return taps.map((tap) => tap / gain);
  });
  return Float32Array.from(kernels);
}

/** Returns a polyphase filter that takes blocks of STEP_LENGTH and divides their rate by `ratio`. */
function createInterpolator(ratio: number, onStep: SampleSink): SampleSink {
  const kernels = createKernels(CUTOFF / Math.max(1, ratio));
  const input = new Float32Array(TAP_COUNT + STEP_LENGTH);
  const output = new Float32Array(STEP_LENGTH);
  const cursor = { position: 0, outputCount: 0 };

  return (block) => {
    const length = block.length;
    input.copyWithin(0, length);
    input.set(block, TAP_COUNT);
    let { position, outputCount } = cursor;
    for (; position < length; position += ratio) {
      const index = position | 0;
      const tap = (((position - index) * PHASE_COUNT) | 0) * TAP_COUNT;
      output[outputCount++] =
        input[index] * kernels[tap] +
        input[index + 1] * kernels[tap + 1] +
        input[index + 2] * kernels[tap + 2] +
        input[index + 3] * kernels[tap + 3] +
        input[index + 4] * kernels[tap + 4] +
        input[index + 5] * kernels[tap + 5];
      if (outputCount === length) {
        outputCount = 0;
        onStep(output);
      }
    }
    cursor.position = position - length;
    cursor.outputCount = outputCount;
  };
}

/**
 * Returns a sink that converts audio at `inputRate` to ANALYSIS_RATE and passes each STEP_LENGTH
 * samples to `onStep`. It halves the rate while it can, and interpolates for any remaining ratio.
 */
export function createResampler(inputRate: number, onStep: SampleSink): SampleSink {
  if (!(inputRate >= MIN_SAMPLE_RATE && inputRate <= MAX_SAMPLE_RATE)) {
    throw new RangeError(
      `sampleRate must be from ${MIN_SAMPLE_RATE} to ${MAX_SAMPLE_RATE} Hz, got ${inputRate}`,
    );
  }
  const decimation = 2 ** Math.max(0, Math.floor(Math.log2(inputRate / ANALYSIS_RATE)));
  const ratio = inputRate / decimation / ANALYSIS_RATE;
  const blockLength = decimation * STEP_LENGTH;

  let sink = ratio === 1 ? onStep : createInterpolator(ratio, onStep);
  for (let length = STEP_LENGTH; length < blockLength; length *= 2) {
    sink = createDecimator(length, sink);
  }
  return createBlockCollector(blockLength, sink);
}
