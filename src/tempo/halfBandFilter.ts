function halveRate(input: Float32Array, history: Float32Array, output: Float32Array): void {
  let even1 = history[0];
  let odd1 = history[1];
  let odd2 = history[2];
  let odd3 = history[3];
  const length = output.length;
  for (let index = 0; index < length; index++) {
    const odd0 = input[2 * index + 1];
    output[index] = 0.5 * even1 + 0.28125 * (odd1 + odd2) - 0.03125 * (odd0 + odd3);
    even1 = input[2 * index];
    odd3 = odd2;
    odd2 = odd1;
    odd1 = odd0;
  }
  history[0] = even1;
  history[1] = odd1;
  history[2] = odd2;
  history[3] = odd3;
}

/**
 * Returns a function that halves the rate of blocks of `inputLength` samples, into a reused array,
 * through the low-pass filter (-1, 0, 9, 16, 9, 0, -1) / 32. It delays by one output sample.
 */
export function createHalfBandFilter(inputLength: number): (input: Float32Array) => Float32Array {
  const history = new Float32Array(4);
  const output = new Float32Array(inputLength / 2);
  return (input) => {
    halveRate(input, history, output);
    return output;
  };
}
