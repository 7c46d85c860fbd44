import fc from 'fast-check';
import * as v from 'valibot';
import { createReadings } from '../../../test/readings/createReadings';
import { createFakeServices } from '../../../test/standIns/fakeServices';
import { createAppStore } from '../../app/store';
import { readingSchema, type Reading } from './reading';
import {
  deletionsUndone,
  readingDeleted,
  readingsCleared,
  readingsImported,
  readingsLoaded,
  selectAllReadings,
} from './readingsSlice';
import { saveReading } from './saveReading';

const readings = createReadings(['A', 'B', 'C', 'D', 'E']);

beforeEach(() => jest.useFakeTimers());

function createStore(initialReadings: Reading[] = readings) {
  const { dispatch, getState } = createAppStore(createFakeServices());
  dispatch(readingsLoaded(initialReadings));
  return { dispatch, getReadings: () => selectAllReadings(getState()) };
}

test('a saved reading comes first, with one decimal place and no label', () => {
  jest.setSystemTime(Date.parse('2026-05-01T10:00:00Z'));
  const { dispatch, getReadings } = createStore();
  const id = dispatch(saveReading({ bpm: 127.863, confidence: 0.9137, source: 'live' }));
  expect(getReadings()[0]).toEqual({
    id,
    bpm: 127.9,
    source: 'live',
    confidence: 0.91,
    label: '',
    createdAt: '2026-05-01T10:00:00.000Z',
  });
});

test.each([39.9, 220.2])('a tempo of %d is saved as a reading that loads again', (bpm) => {
  const { dispatch, getReadings } = createStore();
  dispatch(saveReading({ bpm, confidence: null, source: 'tap' }));
  expect(v.is(readingSchema, getReadings()[0])).toBe(true);
});

test('Undo restores any run of deletions to their positions, also among equal dates', () => {
  const tiedReadings = readings.map((reading) => ({
    ...reading,
    createdAt: readings[0].createdAt,
  }));
  fc.assert(
    fc.property(fc.shuffledSubarray(tiedReadings), (deletedReadings) => {
      const { dispatch, getReadings } = createStore(tiedReadings);
      for (const { id } of deletedReadings) dispatch(readingDeleted(id));
      expect(getReadings()).toHaveLength(tiedReadings.length - deletedReadings.length);
      dispatch(deletionsUndone());
      expect(getReadings()).toEqual(tiedReadings);
    }),
    { seed: 1 },
  );
});

test('Undo expires after 5 s', async () => {
  const { dispatch, getReadings } = createStore();
  dispatch(readingDeleted(readings[0].id));
  await jest.advanceTimersByTimeAsync(5000);
  dispatch(deletionsUndone());
  expect(getReadings()).toEqual(readings.slice(1));
});

test('a second deletion extends Undo for both', async () => {
  const { dispatch, getReadings } = createStore();
  for (const { id } of readings.slice(0, 2)) {
    dispatch(readingDeleted(id));
    await jest.advanceTimersByTimeAsync(4999);
  }
  dispatch(deletionsUndone());
  expect(getReadings()).toEqual(readings);
});

test('Undo does not duplicate a reading that an import brought back', () => {
  const { dispatch, getReadings } = createStore();
  dispatch(readingDeleted(readings[2].id));
  dispatch(readingsImported([readings[2]]));
  dispatch(deletionsUndone());
  expect(getReadings()).toEqual(readings);
});

test('Clear all ends a pending Undo', () => {
  const { dispatch, getReadings } = createStore();
  dispatch(readingDeleted(readings[0].id));
  dispatch(readingsCleared());
  dispatch(deletionsUndone());
  expect(getReadings()).toEqual([]);
});
