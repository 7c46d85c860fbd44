import { STEP_LENGTH } from './timeBase';

const INPUT_LENGTH = STEP_LENGTH / 2;

/** Coefficients per step in each band, lowest first: the approximation, then four details. */
export const WAVELET_BAND_LENGTHS = [16, 16, 8, 4, 2].map(
  (decimation) => INPUT_LENGTH / decimation,
);

const LEVEL_COUNT = 4;
const HISTORY_LENGTH = 6;

/** One level of the Daubechies-4 transform. `history` carries the last six inputs over. */
function splitBand(
  input: Float32Array,
  history: Float32Array,
  approximation: Float32Array,
  detail: Float32Array,
): void {
  const h0 = 0.2303778133088965;
  const h1 = 0.7148465705529157;
  const h2 = 0.6308807679298589;
  const h3 = -0.0279837694168599;
  const h4 = -0.1870348117190931;
  const h5 = 0.0308413818355608;
  const h6 = 0.0328830116668852;
  const h7 = -0.010597401785069;
  // The delay line is kept in locals because an array read is the slowest operation on Hermes.
  let x0 = history[0];
  let x1 = history[1];
  let x2 = history[2];
  let x3 = history[3];
  let x4 = history[4];
  let x5 = history[5];
  const length = detail.length;
  for (let index = 0; index < length; index++) {
    const x6 = input[2 * index];
    const x7 = input[2 * index + 1];
    approximation[index] =
      h0 * x0 + h1 * x1 + h2 * x2 + h3 * x3 + h4 * x4 + h5 * x5 + h6 * x6 + h7 * x7;
    detail[index] = h7 * x0 - h6 * x1 + h5 * x2 - h4 * x3 + h3 * x4 - h2 * x5 + h1 * x6 - h0 * x7;
    x0 = x2;
    x1 = x3;
    x2 = x4;
    x3 = x5;
    x4 = x6;
    x5 = x7;
  }
  history[0] = x0;
  history[1] = x1;
  history[2] = x2;
  history[3] = x3;
  history[4] = x4;
  history[5] = x5;
}

/**
 * Returns a streaming four-level discrete wavelet transform. It maps one step of audio at
 * 11,025 Hz to five reused arrays of WAVELET_BAND_LENGTHS coefficients.
 */
export function createWaveletTransform(): (samples: Float32Array) => Float32Array[] {
  const levels = Array.from({ length: LEVEL_COUNT }, (_, level) => ({
    history: new Float32Array(HISTORY_LENGTH),
    approximation: new Float32Array(INPUT_LENGTH >> (level + 1)),
    detail: new Float32Array(INPUT_LENGTH >> (level + 1)),
  }));
  const details = levels.map(({ detail }) => detail).reverse();
  const bands = [levels[LEVEL_COUNT - 1].approximation, ...details];

  return (samples) => {
    let input = samples;
    for (let level = 0; level < LEVEL_COUNT; level++) {
      const { history, approximation, detail } = levels[level];
      splitBand(input, history, approximation, detail);
      input = approximation;
    }
    return bands;
  };
}
