import { maxIndex } from 'd3-array';

import { measureEnergy, splitIntoFrames } from '../../test/sound/signal';
import { generateSine } from '../../test/sound/sine';
import { BAND_COUNT, createBandSplitter } from './bandSplitter';
import { ANALYSIS_RATE, STEP_LENGTH, STEPS_PER_SECOND } from './timeBase';

const TREBLE_INDEX = BAND_COUNT - 1;

/** Returns the energy of each band in the second step of a tone. */
function measureBandEnergies(frequencyHz: number): number[] {
  const splitBands = createBandSplitter();
  const signal = { durationSeconds: 2 / STEPS_PER_SECOND, sampleRate: ANALYSIS_RATE };
  const steps = splitIntoFrames(generateSine(frequencyHz, signal), STEP_LENGTH);
  return steps.map((step) => splitBands(step).map(measureEnergy))[1];
}

test('tones an octave apart peak in successive bands', () => {
  const frequencies = [250, 500, 1_000, 2_000, 4_000, 8_000];

  const bandIndices = frequencies.map((frequency) => maxIndex(measureBandEnergies(frequency)));

  expect(bandIndices).toEqual([0, 1, 2, 3, 4, TREBLE_INDEX]);
});

test('a low tone leaves no treble, also at the boundary between steps', () => {
  expect(measureBandEnergies(200)[TREBLE_INDEX]).toBeLessThan(1e-6);
});

test('attenuates a tone that would alias to 1 kHz by 30 dB', () => {
  const aliasEnergy = measureBandEnergies(11_025 - 1_000)[2];

  expect(aliasEnergy / measureBandEnergies(1_000)[2]).toBeLessThan(0.001);
});
