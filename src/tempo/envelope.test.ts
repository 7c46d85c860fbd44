import { createEnvelopeFollower } from './envelope';
import { SUBSTEP_COUNT } from './timeBase';

/** Returns the envelope at `amplitude`, after 200 steps at `steadyAmplitude`. */
function measureEnvelope(steadyAmplitude: number, amplitude: number): number {
  const followEnvelope = createEnvelopeFollower();
  const createStep = (value: number) => new Float32Array(SUBSTEP_COUNT).fill(value);
  for (let step = 0; step < 200; step++) followEnvelope(createStep(steadyAmplitude));
  return followEnvelope(createStep(amplitude));
}

test.each([0, 0.5])('is 0 for a steady amplitude of %d', (amplitude) => {
  expect(measureEnvelope(amplitude, amplitude)).toBeCloseTo(0, 6);
});

test('is positive when the sound gets louder', () => {
  expect(measureEnvelope(0.1, 0.5)).toBeGreaterThan(0.5);
});

test('does not depend on the level', () => {
  expect(measureEnvelope(0.001, 0.005)).toBeCloseTo(measureEnvelope(0.1, 0.5), 3);
});
