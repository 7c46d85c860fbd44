import { createBeatCorrelogram, FLAT_CORRELOGRAM } from '../../test/correlograms';
import { getAliasingCorrection } from './aliasingCorrection';
import { STEPS_PER_SECOND } from './timeBase';

const getBpm = (periodSteps: number) => (60 * STEPS_PER_SECOND) / periodSteps;

test('favours clicks whose period is a whole number of steps and a half', () => {
  const bpm = getBpm(20.5);

  expect(getAliasingCorrection(createBeatCorrelogram(bpm), bpm)).toBeGreaterThan(10);
});

test.each([
  ['clicks with a whole period', createBeatCorrelogram(getBpm(20)), getBpm(20)],
  ['half the tempo of clicks', createBeatCorrelogram(getBpm(20.25)), getBpm(40.5)],
  ['sound without clicks', FLAT_CORRELOGRAM, getBpm(20.5)],
])('is neutral for %s', (_, correlogram, bpm) => {
  expect(getAliasingCorrection(correlogram, bpm)).toBeCloseTo(1);
});
