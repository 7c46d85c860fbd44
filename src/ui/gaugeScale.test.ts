import { createGaugeScale } from './gaugeScale';

test.each([
  [40, -90],
  [130, 0],
  [220, 90],
  [300, 90],
])('%d BPM points at %d degrees on a half circle', (bpm, expectedDegrees) => {
  expect(createGaugeScale({ sweepDegrees: 180 })(bpm)).toBe(expectedDegrees);
});
