import { max, maxIndex, range } from 'd3-array';

import { createAutocorrelator, type Autocorrelator } from './autocorrelation';
import { LAG_COUNT } from './correlogram';
import { BATCH_STEPS, STEPS_PER_SECOND } from './timeBase';

/** Adds one pulse train per channel. `periods` are in steps. */
function addPulses(autocorrelator: Autocorrelator, periods: number[], seconds: number): void {
  for (const firstStep of range(0, seconds * STEPS_PER_SECOND, BATCH_STEPS)) {
    const rows = range(firstStep, firstStep + BATCH_STEPS).flatMap((step) =>
      periods.map((period) => Number(step % period === 0)),
    );
    autocorrelator.addBatch(Float32Array.from(rows));
  }
}

test('each channel peaks at its own period', () => {
  const autocorrelator = createAutocorrelator(2);
  const span = autocorrelator.createSpan();

  addPulses(autocorrelator, [20, 33], 10);

  const { channels } = span.read();
  const findPeakLag = (offset: number) =>
    1 + maxIndex(channels.subarray(offset + 1, offset + LAG_COUNT));
  expect([0, LAG_COUNT].map(findPeakLag)).toEqual([20, 33]);
});

test('a periodic signal has a correlation near 1 at its period', () => {
  const autocorrelator = createAutocorrelator(1);
  const span = autocorrelator.createSpan();

  addPulses(autocorrelator, [20], 60);

  expect(span.read().pooled[20]).toBeCloseTo(1, 1);
});

test('silence has no correlation', () => {
  const autocorrelator = createAutocorrelator(1);
  const span = autocorrelator.createSpan();

  autocorrelator.addBatch(new Float32Array(BATCH_STEPS));

  expect(span.read().pooled).toEqual(new Float32Array(LAG_COUNT));
});

describe('truncating a span to 2 s, 3 s after the period changed from 20 to 33', () => {
  const autocorrelator = createAutocorrelator(1);
  const truncatedSpan = autocorrelator.createSpan();
  const otherSpan = autocorrelator.createSpan();
  addPulses(autocorrelator, [20], 30);
  addPulses(autocorrelator, [33], 132 / STEPS_PER_SECOND);
  truncatedSpan.truncate(2);
  addPulses(autocorrelator, [33], 10);

  test('excludes every product with an earlier value, also those that arrive later', () => {
    const otherLags = truncatedSpan.read().pooled.filter((_, lag) => lag % 33 !== 0);

    expect(max(otherLags, Math.abs)).toBeLessThan(1e-5);
  });

  test('lets it grow again', () => {
    expect(truncatedSpan.read().seconds).toBeCloseTo(12, 0);
  });

  test('leaves other spans as they are', () => {
    expect(otherSpan.read().pooled[20]).toBeGreaterThan(0.4);
  });
});
