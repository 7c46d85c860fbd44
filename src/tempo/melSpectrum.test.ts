import { maxIndex, pairs } from 'd3-array';

import { splitIntoFrames } from '../../test/sound/signal';
import { generateSine } from '../../test/sound/sine';
import { createBandSplitter } from './bandSplitter';
import { createMelSpectrum } from './melSpectrum';
import { ANALYSIS_RATE, STEP_LENGTH, STEPS_PER_SECOND } from './timeBase';

function findLoudestBand(frequencyHz: number): number {
  const splitBands = createBandSplitter();
  const getMelSpectrum = createMelSpectrum();
  const signal = { durationSeconds: 4 / STEPS_PER_SECOND, sampleRate: ANALYSIS_RATE };
  const steps = splitIntoFrames(generateSine(frequencyHz, signal), STEP_LENGTH);
  return steps.map((step) => maxIndex(getMelSpectrum(splitBands(step))))[3];
}

test('a higher tone peaks in a higher band, within and across the wavelet bands', () => {
  const frequencies = [65, 130, 260, 410, 600, 800, 1_200, 1_600, 2_400, 3_200, 5_000];

  for (const [lower, higher] of pairs(frequencies.map(findLoudestBand))) {
    expect(higher).toBeGreaterThan(lower);
  }
});

test.each([262, 440, 880])(
  'a tone of %i Hz and its semitone peak in different bands',
  (frequencyHz) => {
    expect(findLoudestBand(frequencyHz * 2 ** (1 / 12))).toBeGreaterThan(
      findLoudestBand(frequencyHz),
    );
  },
);
