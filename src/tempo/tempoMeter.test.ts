import { FLAT_CORRELOGRAM } from '../../test/correlograms';
import { addPeriodicAttacks } from '../../test/periodicAttacks';
import { createTempoMeter } from './tempoMeter';
import { convertBpmToLag } from './timeBase';

/** The channels are flat, so that the attacks alone decide. */
function createMeterWithAttacks(bpm: number) {
  const span = { read: () => FLAT_CORRELOGRAM, truncate: jest.fn() };
  const meter = createTempoMeter(span, { maxLagSeconds: 8, memorySeconds: 16 });
  addPeriodicAttacks(meter.addAttacks, convertBpmToLag(bpm), 10);
  return { meter, span };
}

test('measures the tempo of its attacks', () => {
  expect(createMeterWithAttacks(123.7).meter.measure(124).bpm).toBeCloseTo(123.7, 2);
});

test('truncates its attacks', () => {
  const { meter } = createMeterWithAttacks(123.7);

  meter.truncate(0);

  expect(meter.measure(124).bpm).toBe(124);
});

test('truncates its span', () => {
  const { meter, span } = createMeterWithAttacks(123.7);

  meter.truncate(4);

  expect(span.truncate).toHaveBeenCalledWith(4);
});
