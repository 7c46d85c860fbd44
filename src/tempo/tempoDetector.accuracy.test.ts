import { range } from 'd3-array';

import { detectFrom, measureWorstError, TEST_SAMPLE_RATE } from '../../test/detectTempo';
import { generateClickTrack } from '../../test/sound/clickTrack';
import { generateGroove } from '../../test/sound/groove';
import { EVERY_THREE_EIGHTHS } from '../../test/sound/grooveStyles';
import { applyGain, clipSignal, setLevel } from '../../test/sound/signal';
import { MAX_BPM, MIN_BPM } from './tempoRange';

const SIGNAL = { durationSeconds: 10, sampleRate: TEST_SAMPLE_RATE };
const HOUSE = { ...SIGNAL, style: 'house', bpm: 123.7, seed: 1 } as const;
const SEEDS = [1, 2, 3];

test('clicks at every whole tempo of the range read within 1 BPM from 5 s on', () => {
  const missedTempos = range(MIN_BPM, MAX_BPM + 1).filter(
    (bpm) => measureWorstError(detectFrom(5, generateClickTrack({ ...SIGNAL, bpm })), bpm) > 1,
  );

  expect(missedTempos).toEqual([]);
});

test.each([0, 0.1, 0.2, 0.25])('clicks at 80 with off-beats at gain %d read 80', (offBeatGain) => {
  const clicks = generateClickTrack({ ...SIGNAL, bpm: 80, offBeatGain });

  expect(measureWorstError(detectFrom(5, clicks), 80)).toBeLessThan(0.5);
});

test.each(SEEDS)('a rock beat at 128 does not read as its half (seed %i)', (seed) => {
  const pattern = { kick: 'x.x.', snare: '.x.x', hat: 'xxxxxxxx' };
  const groove = generateGroove({ ...SIGNAL, style: 'rock', bpm: 128, pattern, seed });

  expect(measureWorstError(detectFrom(5, groove), 128)).toBeLessThan(1);
});

test.each(SEEDS)('a stab every three eighths does not turn 140 into 93.3 (seed %i)', (seed) => {
  const pattern = { kick: 'xxxx', stab: EVERY_THREE_EIGHTHS };
  const groove = generateGroove({ ...SIGNAL, style: 'techno', bpm: 140, pattern, seed });

  expect(measureWorstError(detectFrom(5, groove), 140)).toBeLessThan(1);
});

test.each(SEEDS)('drum and bass reads 175, or 87.5 with 175 as a rival (seed %i)', (seed) => {
  const groove = generateGroove({ ...SIGNAL, style: 'drumAndBass', bpm: 175, seed });

  for (const { bpm, rivals } of detectFrom(5, groove)) {
    expect([175, 87.5]).toContainEqual(expect.closeTo(bpm!, 0));
    expect([bpm, ...rivals]).toContainEqual(expect.closeTo(175, 0));
  }
});

test.each(SEEDS)('reggaeton at 96 does not read as its double (seed %i)', (seed) => {
  const groove = generateGroove({ ...SIGNAL, style: 'reggaeton', bpm: 96, seed });

  expect(measureWorstError(detectFrom(5, groove), 96)).toBeLessThan(1);
});

describe.each([119.2, 120, 120.8])('%d BPM reads within 0.05 after 10 s', (bpm) => {
  test('as clicks', () => {
    const clicks = generateClickTrack({ ...SIGNAL, bpm });

    expect(measureWorstError(detectFrom(10, clicks), bpm)).toBeLessThan(0.05);
  });

  test('as a groove', () => {
    const groove = generateGroove({ ...HOUSE, bpm });

    expect(measureWorstError(detectFrom(10, groove), bpm)).toBeLessThan(0.05);
  });
});

test.each([8_000, 16_000, 22_050, 44_100, 48_000, 96_000])(
  'a groove reads the same at %i Hz',
  (sampleRate) => {
    const groove = generateGroove({ ...HOUSE, bpm: 120, sampleRate });

    expect(measureWorstError(detectFrom(10, groove, sampleRate), 120)).toBeLessThan(0.1);
  },
);

test.each([
  ['at -15 dBFS', (loop: Float32Array) => setLevel(loop, -15)],
  ['at -45 dBFS', (loop: Float32Array) => setLevel(loop, -45)],
  ['clipped', (loop: Float32Array) => clipSignal(applyGain(loop, 10))],
  ['with a DC offset', (loop: Float32Array) => setLevel(loop, -40).map((sample) => sample + 0.5)],
])('a loop reads the same %s', (_, distort) => {
  const estimates = detectFrom(5, distort(generateGroove(HOUSE)));

  expect(measureWorstError(estimates, HOUSE.bpm)).toBeLessThan(0.3);
});
