import { arrangeBars, type ArrangementOptions } from './arrangement';
import { createRandom } from './random';

function listPartsByBar(options: Partial<ArrangementOptions>): string[][] {
  const bars = arrangeBars(
    { style: 'rock', pattern: { kick: 'xxxx' }, ...options },
    3,
    createRandom(1),
  );
  return bars.map((bar) => [...bar.keys()]);
}

test('a break replaces its bar with a chord', () => {
  expect(listPartsByBar({ breakBars: [1] })).toEqual([['kick'], ['chord'], ['kick']]);
});

test('a fill replaces its bar with snare and toms', () => {
  expect(listPartsByBar({ fillBars: [1] })).toEqual([['kick'], ['snare', 'tom'], ['kick']]);
});

test('names an unknown symbol in a pattern', () => {
  expect(() => listPartsByBar({ pattern: { kick: 'x-x-' } })).toThrow('got "-"');
});
