import { generateGroove, type GrooveOptions } from './groove';
import { GROOVE_STYLE_NAMES, GROOVE_STYLES } from './grooveStyles';
import { findOnsetSeconds } from './onsets';
import { applyGain, measureLevel, measurePeak, mixSignals } from './signal';

const OPTIONS: GrooveOptions = {
  style: 'techno',
  bpm: 120,
  durationSeconds: 4,
  sampleRate: 8_000,
  seed: 1,
};

function measureDifference(first: GrooveOptions, second: GrooveOptions): number {
  return measurePeak(mixSignals(generateGroove(first), applyGain(generateGroove(second), -1)));
}

describe.each(GROOVE_STYLE_NAMES)('%s', (style) => {
  const { bpmRange, beatsPerBar, rhythms } = GROOVE_STYLES[style];

  test('is audible and not clipped', () => {
    const groove = generateGroove({ ...OPTIONS, style, bpm: bpmRange[0] });

    expect(measureLevel(groove)).toBeGreaterThan(-30);
    expect(measurePeak(groove)).toBeLessThan(1);
  });

  test('has only bars whose steps fit the metre', () => {
    const bars = Object.values(rhythms)
      .flat()
      .flatMap((rhythm) => rhythm.split('|'));

    expect(bars.filter((bar) => (12 * beatsPerBar) % bar.length !== 0)).toEqual([]);
  });
});

test('gives the same samples for the same seed', () => {
  expect(measureDifference(OPTIONS, OPTIONS)).toBe(0);
});

test('gives another groove for another seed', () => {
  expect(measureDifference(OPTIONS, { ...OPTIONS, seed: 2 })).toBeGreaterThan(0.5);
});

test('plays a given pattern on the grid of a fractional tempo', () => {
  const groove = generateGroove({ ...OPTIONS, bpm: 117.3, pattern: { hat: 'x..x..x.|.x.x' } });

  expect(findOnsetSeconds(groove, OPTIONS.sampleRate)).toEqual(
    [0, 1.5, 3, 5, 7].map((beat) => expect.closeTo((beat * 60) / 117.3, 2)),
  );
});

test('picks the same notes at every sample rate', () => {
  const [lowRateOnsets, highRateOnsets] = [8_000, 48_000].map((sampleRate) =>
    findOnsetSeconds(
      generateGroove({ ...OPTIONS, sampleRate, pattern: { hat: '????????|????????' } }),
      sampleRate,
    ),
  );

  expect(lowRateOnsets.length).toBeGreaterThan(2);
  expect(highRateOnsets).toEqual(lowRateOnsets.map((seconds) => expect.closeTo(seconds, 2)));
});
