import { cross, range, sum } from 'd3-array';
import fc from 'fast-check';

import { applyDenseLayer, countParameters, createDenseLayer } from './denseLayer';

const SHAPE = { inputCount: 3, outputCount: 8, isRectified: false };
const ROW_COUNT = 12;

const generateValues = (length: number) =>
  fc.array(fc.integer({ min: -9, max: 9 }), { minLength: length, maxLength: length });

test('equals one dot product and bias per output, rectified on request', () => {
  const { inputCount, outputCount } = SHAPE;
  const property = fc.property(
    generateValues(countParameters(SHAPE)),
    generateValues(ROW_COUNT * inputCount),
    fc.boolean(),
    (parameters, input, isRectified) => {
      const layer = createDenseLayer({ ...SHAPE, isRectified }, parameters);
      const output = new Float32Array(ROW_COUNT * outputCount);

      applyDenseLayer(layer, Float32Array.from(input), output);

      const expected = cross(range(ROW_COUNT), range(outputCount), (row, column) => {
        const values = [...input.slice(row * inputCount, (row + 1) * inputCount), 1];
        const total = sum(
          values,
          (value, index) => value * parameters[index * outputCount + column],
        );
        return isRectified ? Math.max(0, total) : total;
      });
      expect([...output]).toEqual(expected);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 20 });
});

test('rejects weights that were fitted for another shape', () => {
  expect(() => createDenseLayer(SHAPE, [1, 2, 3])).toThrow('length 32, got 3');
});
