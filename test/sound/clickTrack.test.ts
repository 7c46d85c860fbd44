import { generateClickTrack } from './clickTrack';
import { findOnsetSeconds } from './onsets';
import { measurePeak } from './signal';

test.each([8_000, 44_100])('keeps a fractional tempo without drift at %i Hz', (sampleRate) => {
  const track = generateClickTrack({ bpm: 123.7, durationSeconds: 10, sampleRate });
  const onsets = findOnsetSeconds(track, sampleRate);

  expect(onsets).toHaveLength(21);
  expect(onsets[20]).toBeCloseTo((20 * 60) / 123.7, 3);
});

test('puts an off-beat click of the given gain halfway between beats', () => {
  const track = generateClickTrack({
    bpm: 60,
    durationSeconds: 1,
    sampleRate: 8_000,
    offBeatGain: 0.25,
  });

  expect(findOnsetSeconds(track, 8_000)[1]).toBeCloseTo(0.5, 3);
  expect(measurePeak(track.subarray(4_000)) / measurePeak(track)).toBeCloseTo(0.25);
});

test('drifts linearly from bpm to endBpm', () => {
  const track = generateClickTrack({
    bpm: 118,
    endBpm: 124,
    durationSeconds: 30,
    sampleRate: 8_000,
  });
  const onsets = findOnsetSeconds(track, 8_000);

  for (const index of [0, 30, 59]) {
    const [start, end] = onsets.slice(index);
    expect(60 / (end - start)).toBeCloseTo(118 + (6 * (start + end)) / 2 / 30, 1);
  }
});

test.each([0, -120, NaN, Infinity])('rejects a bpm of %d', (bpm) => {
  expect(() => generateClickTrack({ bpm, durationSeconds: 1, sampleRate: 8_000 })).toThrow(
    RangeError,
  );
});
