import { createMedianFilter } from './medianFilter';

test('ignores two outliers among five values', () => {
  expect([120, 121, 122, 60, 61].map(createMedianFilter()).at(-1)).toBe(120);
});

test('follows a change at its third value', () => {
  const outputs = [100, 100, 100, 100, 100, 140, 140, 140].map(createMedianFilter());

  expect(outputs.slice(-3)).toEqual([100, 100, 140]);
});

test('never returns a value between two inputs', () => {
  expect([60, 120].map(createMedianFilter())).toEqual([60, 120]);
});
