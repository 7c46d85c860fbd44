/** `applyDenseLayer` needs row and output counts that are multiples of this. */
export const BLOCK_SIZE = 4;

export interface LayerShape {
  inputCount: number;
  outputCount: number;
  /** Whether negative outputs become 0 (ReLU). */
  isRectified: boolean;
}

export interface DenseLayer extends LayerShape {
  /** `inputCount` rows of `outputCount` weights, then one row of biases. */
  parameters: Float32Array;
}

export function countParameters({ inputCount, outputCount }: LayerShape): number {
  return (inputCount + 1) * outputCount;
}

export function createDenseLayer(shape: LayerShape, parameters: number[]): DenseLayer {
  if (parameters.length !== countParameters(shape)) {
    throw new RangeError(
      `parameters must have length ${countParameters(shape)}, got ${parameters.length}`,
    );
  }
  return { ...shape, parameters: Float32Array.from(parameters) };
}

/**
 * Maps each row of `input` to a row of `output`. It computes 4 rows by 4 outputs at a time, which
 * takes a quarter of the array reads of one dot product per output.
 */
export function applyDenseLayer(layer: DenseLayer, input: Float32Array, output: Float32Array) {
  const { inputCount, outputCount, parameters } = layer;
  const rowCount = output.length / outputCount;
  const biasOffset = inputCount * outputCount;
  const floor = layer.isRectified ? 0 : -Infinity;

  for (let row = 0; row < rowCount; row += BLOCK_SIZE) {
    const inputA = row * inputCount;
    const inputB = inputA + inputCount;
    const inputC = inputB + inputCount;
    const inputD = inputC + inputCount;
    // prettier-ignore
    for (let column = 0; column < outputCount; column += BLOCK_SIZE) {
      let a0 = parameters[biasOffset + column], b0 = a0, c0 = a0, d0 = a0;
      let a1 = parameters[biasOffset + column + 1], b1 = a1, c1 = a1, d1 = a1;
      let a2 = parameters[biasOffset + column + 2], b2 = a2, c2 = a2, d2 = a2;
      let a3 = parameters[biasOffset + column + 3], b3 = a3, c3 = a3, d3 = a3;

      for (let index = 0, offset = column; index < inputCount; index++, offset += outputCount) {
        const w0 = parameters[offset], w1 = parameters[offset + 1];
        const w2 = parameters[offset + 2], w3 = parameters[offset + 3];
        const a = input[inputA + index], b = input[inputB + index];
        const c = input[inputC + index], d = input[inputD + index];
        a0 += a * w0; a1 += a * w1; a2 += a * w2; a3 += a * w3;
        b0 += b * w0; b1 += b * w1; b2 += b * w2; b3 += b * w3;
        c0 += c * w0; c1 += c * w1; c2 += c * w2; c3 += c * w3;
        d0 += d * w0; d1 += d * w1; d2 += d * w2; d3 += d * w3;
      }

      const offset = row * outputCount + column;
      storeBlockRow(output, offset, floor, a0, a1, a2, a3);
      storeBlockRow(output, offset + outputCount, floor, b0, b1, b2, b3);
      storeBlockRow(output, offset + 2 * outputCount, floor, c0, c1, c2, c3);
      storeBlockRow(output, offset + 3 * outputCount, floor, d0, d1, d2, d3);
    }
  }
}

function storeBlockRow(
  output: Float32Array,
  offset: number,
  floor: number,
  value0: number,
  value1: number,
  value2: number,
  value3: number,
): void {
  output[offset] = value0 > floor ? value0 : floor;
  output[offset + 1] = value1 > floor ? value1 : floor;
  output[offset + 2] = value2 > floor ? value2 : floor;
  output[offset + 3] = value3 > floor ? value3 : floor;
}
