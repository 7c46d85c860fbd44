import { addPeriodicAttacks } from '../../test/periodicAttacks';
import { createAttackCorrelator } from './attackCorrelator';
import { BAND_COUNT } from './bandSplitter';
import { STEPS_PER_SECOND, SUBSTEP_COUNT } from './timeBase';

const OPTIONS = { maxLagSeconds: 3, memorySeconds: 16 };

test('tells apart lags that differ by half a step', () => {
  const correlator = createAttackCorrelator(OPTIONS);

  addPeriodicAttacks(correlator.addStep, 20.25, 10);

  expect(correlator.getCorrelation(20.25)).toBeGreaterThan(0.5);
  expect(correlator.getCorrelation(20.75)).toBe(0);
});

test('silence has no correlation', () => {
  const correlator = createAttackCorrelator(OPTIONS);
  const silence = new Float32Array(BAND_COUNT * SUBSTEP_COUNT);

  for (let step = 0; step < 100; step++) correlator.addStep(silence);

  expect(correlator.getCorrelation(20)).toBe(0);
});

test.each([
  [2, 2],
  [10, OPTIONS.maxLagSeconds],
])('after %i s the last lag is %i s', (seconds, expectedSeconds) => {
  const correlator = createAttackCorrelator(OPTIONS);

  addPeriodicAttacks(correlator.addStep, 20, seconds);

  expect(correlator.getLastLag() / STEPS_PER_SECOND).toBeCloseTo(expectedSeconds, 1);
});

describe('5 s after the period changed from 20 to 33', () => {
  function correlateChange(memorySeconds: number) {
    const correlator = createAttackCorrelator({ ...OPTIONS, memorySeconds });
    addPeriodicAttacks(correlator.addStep, 20, 20);
    addPeriodicAttacks(correlator.addStep, 33, 5);
    return correlator;
  }

  test('a long memory still holds the old period', () => {
    expect(correlateChange(16).getCorrelation(20)).toBeGreaterThan(0.3);
  });

  test('a short memory does not', () => {
    expect(correlateChange(1).getCorrelation(20)).toBeLessThan(0.01);
  });

  test('truncating to 4 s leaves only the new period', () => {
    const correlator = correlateChange(16);

    correlator.truncate(4);

    expect(correlator.getCorrelation(20)).toBe(0);
    expect(correlator.getCorrelation(33)).toBeGreaterThan(0.5);
  });
});
