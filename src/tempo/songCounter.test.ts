import { createSongCounter } from './songCounter';

function createCounterAt120() {
  const counter = createSongCounter();
  counter.markBoundary();
  counter.update({ bpm: 120, confidence: 1 });
  return counter;
}

test.each([
  ['another pulse is a new song', { bpm: 97, confidence: 1 }, 1],
  ['the same tempo is the same song', { bpm: 120.3, confidence: 1 }, 0],
  ['an uncertain reading is not yet a new song', { bpm: 97, confidence: 0.3 }, 0],
  ['no reading is not a new song', null, 0],
])('after a boundary, %s', (_, reading, expectedIndex) => {
  const counter = createCounterAt120();

  counter.markBoundary();

  expect(counter.update(reading)).toBe(expectedIndex);
});

test('a corrected reading without a boundary is the same song', () => {
  expect(createCounterAt120().update({ bpm: 80, confidence: 1 })).toBe(0);
});
