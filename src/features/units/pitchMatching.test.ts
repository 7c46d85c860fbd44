import fc from 'fast-check';
import { findPitchMatches, getPitchChange } from './pitchMatching';

test.each([
  [125, 128, { toBpm: 128, multiple: 'same', percent: 2.4 }],
  [128, 125, { toBpm: 125, multiple: 'same', percent: -2.3 }],
  [85, 174, { toBpm: 87, multiple: 'half', percent: 2.4 }],
  [175, 85, { toBpm: 170, multiple: 'double', percent: -2.9 }],
  [128, 128, { toBpm: 128, multiple: 'same', percent: 0 }],
])('pitching %d to match %d gives %j', (fromBpm, targetBpm, expected) => {
  expect(getPitchChange(fromBpm, targetBpm)).toEqual({ fromBpm, ...expected });
});

test('applying the percentage reaches the target, its half or its double', () => {
  const tempo = fc.integer({ min: 400, max: 2200 }).map((tenths) => tenths / 10);
  fc.assert(
    fc.property(tempo, tempo, (fromBpm, targetBpm) => {
      const pitchedBpm = fromBpm * (1 + getPitchChange(fromBpm, targetBpm).percent / 100);
      const errors = [0.5, 1, 2].map((factor) => Math.abs(pitchedBpm - factor * targetBpm));
      // Half of the percentage's last digit.
      expect(Math.min(...errors) / fromBpm).toBeLessThan(0.000_501);
    }),
    { seed: 1 },
  );
});

test('lists the readings within 8%, smallest change first', () => {
  const readings = [100, 99.9, 110, 54, 140, 215].map((bpm) => ({ bpm }));
  const matches = findPitchMatches(108, readings, 'saved');
  expect(matches.map(({ reading }) => reading.bpm)).toEqual([54, 215, 110, 100]);
});

test('keeps the order of readings that need the same change', () => {
  const readings = ['newer', 'older'].map((id) => ({ id, bpm: 126 }));
  expect(findPitchMatches(128, readings, 'saved').map(({ reading }) => reading)).toEqual(readings);
});
