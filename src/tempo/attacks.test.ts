import { createAttackDetector } from './attacks';
import { BAND_COUNT } from './bandSplitter';
import { SUBSTEP_COUNT } from './timeBase';

const CHANGED_INDEX = SUBSTEP_COUNT + 2;

/** Returns the attacks when one substep of one steady band is multiplied by `factor`. */
function detectStep(factor: number, level = 1): number[] {
  const detectAttacks = createAttackDetector();
  const amplitudes = new Float32Array(BAND_COUNT * SUBSTEP_COUNT).fill(level);
  for (let step = 0; step < 200; step++) detectAttacks(amplitudes);
  amplitudes[CHANGED_INDEX] *= factor;
  return [...detectAttacks(amplitudes)];
}

test('a rise is an attack in its own band and substep only', () => {
  const attackIndices = detectStep(4).flatMap((attack, index) => (attack > 0 ? index : []));

  expect(attackIndices).toEqual([CHANGED_INDEX]);
});

test('a fall is not an attack', () => {
  expect(detectStep(0.25)[CHANGED_INDEX]).toBe(0);
});

test('the strength does not depend on the level', () => {
  expect(detectStep(4, 0.001)[CHANGED_INDEX]).toBeCloseTo(detectStep(4, 1)[CHANGED_INDEX], 3);
});
