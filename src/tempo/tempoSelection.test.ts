import { selectTempo } from './tempoSelection';

/** The half of a reading of 120 is now the best, and 120 has `ratio` of its probability. */
const createScores = (ratio: number) => [
  { bpm: 60, probability: 0.5 },
  { bpm: 120.5, probability: 0.5 * ratio },
];

test('takes the most probable tempo when there is no previous one', () => {
  expect(selectTempo(createScores(0.99), null, 0)).toBe(60);
});

test('keeps the previous octave while it has 0.8 of the peak', () => {
  expect(selectTempo(createScores(0.81), 120, 1)).toBe(120.5);
});

test('corrects a new reading that has less', () => {
  expect(selectTempo(createScores(0.79), 120, 1)).toBe(60);
});

test('keeps a settled reading that has a tenth of the peak', () => {
  expect(selectTempo(createScores(0.1), 120, 10)).toBe(120.5);
});

test('corrects a settled reading that has a thousandth of the peak', () => {
  expect(selectTempo(createScores(0.001), 120, 10)).toBe(60);
});

test('keeps a settled reading against an improbable best', () => {
  expect(selectTempo([{ bpm: 97, probability: 0.3 }], 120, 10)).toBe(120);
});

test('prefers a tempo whose pulse is more probable', () => {
  const scores = [
    { bpm: 97, probability: 0.35 },
    { bpm: 140, probability: 0.3 },
    { bpm: 70, probability: 0.25 },
  ];

  expect(selectTempo(scores, null, 0)).toBe(140);
});
