import { generateTaps } from '../../../test/tapRuns';
import { selectRunFit, selectTapTempo } from './tapSelectors';
import { padTapped, selectTapCount, tapSlice } from './tapSlice';

function reduceTaps(taps: number[]) {
  const actions = taps.map((tap) => padTapped(tap));
  return { tap: actions.reduce(tapSlice.reducer, tapSlice.getInitialState()) };
}

test('counts past eight taps', () => {
  expect(selectTapCount(reduceTaps(generateTaps(120, 30)))).toBe(30);
});

test.each([
  [2000, 3],
  [2001, 1],
])('a third tap after a gap of %i ms makes the count %i', (gapMs, expectedCount) => {
  expect(selectTapCount(reduceTaps([0, 500, 500 + gapMs]))).toBe(expectedCount);
});

test('eight taps at 80, a 3 s gap and four taps at 122 give 122.0', () => {
  const state = reduceTaps([...generateTaps(80, 8), ...generateTaps(122, 4, 5250 + 3000)]);
  expect(selectTapTempo(state)).toEqual({ bpm: 122, confidence: null });
});

test('two events with one timestamp are one tap', () => {
  expect(selectTapCount(reduceTaps([0, 0, 500, 500]))).toBe(2);
});

test('the tempo to save or send is the one shown, to one decimal', () => {
  expect(selectTapTempo(reduceTaps(generateTaps(127.46, 4)))?.bpm).toBe(127.5);
});

test('fits the whole run only past eight taps', () => {
  expect(selectRunFit(reduceTaps(generateTaps(120, 8)))).toBe('stable');
  expect(selectRunFit(reduceTaps(generateTaps(120, 9)))).toMatchObject({ bpm: 120, tapCount: 9 });
});
