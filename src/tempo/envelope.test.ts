import { createEnvelopeFollower } from './envelope';

/** Returns the envelope at `amplitude`, after 200 steps at `steadyAmplitude`. */
function measureEnvelope(steadyAmplitude: number, amplitude: number): number {
  const followEnvelope = createEnvelopeFollower();
  const createBands = (value: number) => [Float32Array.of(value, -value)];
  for (let step = 0; step < 200; step++) followEnvelope(createBands(steadyAmplitude));
  return followEnvelope(createBands(amplitude));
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
