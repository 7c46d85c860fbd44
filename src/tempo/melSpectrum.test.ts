import { maxIndex, pairs } from 'd3-array';

import { splitIntoFrames } from '../../test/sound/signal';
import { generateSine } from '../../test/sound/sine';
import { createMelSpectrum } from './melSpectrum';
import { ANALYSIS_RATE, STEP_LENGTH, STEPS_PER_SECOND } from './timeBase';
import { createWaveletTransform } from './wavelet';

function findLoudestBand(frequencyHz: number): number {
  const transform = createWaveletTransform();
  const getMelSpectrum = createMelSpectrum();
  const signal = { durationSeconds: 4 / STEPS_PER_SECOND, sampleRate: ANALYSIS_RATE };
  const steps = splitIntoFrames(generateSine(frequencyHz, signal), STEP_LENGTH);
  return steps.map((step) => maxIndex(getMelSpectrum(transform(step))))[3];
}

test('a higher tone peaks in a higher band, within and across the wavelet bands', () => {
  const frequencies = [65, 130, 260, 410, 600, 800, 1_200, 1_600, 2_400, 3_200, 5_000];

  for (const [lower, higher] of pairs(frequencies.map(findLoudestBand))) {
    expect(higher).toBeGreaterThan(lower);
  }
});
