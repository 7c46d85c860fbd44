import { concatenateSignals, measureLevel } from '../../test/sound/signal';
import { generateSine } from '../../test/sound/sine';
import { createResampler } from './resampler';
import { ANALYSIS_RATE } from './timeBase';

const SINE_DBFS = -3;

/** Returns one second of output, after the filters have settled. */
function resampleSine(frequencyHz: number, sampleRate: number): Float32Array {
  const steps: Float32Array[] = [];
  const resample = createResampler(sampleRate, (step) => steps.push(step.slice()));
  resample(generateSine(frequencyHz, { durationSeconds: 1.1, sampleRate }));
  return concatenateSignals(...steps.slice(1)).subarray(0, ANALYSIS_RATE);
}

describe.each([8_000, 11_025, 16_000, 22_050, 44_100, 48_000, 96_000])('from %i Hz', (rate) => {
  const output = resampleSine(1_000, rate);

  test('keeps the frequency of a tone', () => {
    const risingCrossings = output.filter((sample, index) => output[index - 1] < 0 && sample >= 0);

    expect(Math.abs(risingCrossings.length - 1_000)).toBeLessThanOrEqual(1);
  });

  test('keeps the level of a tone', () => {
    expect(measureLevel(output)).toBeCloseTo(SINE_DBFS, 0);
  });
});

test.each([44_100, 48_000, 96_000])(
  'from %i Hz attenuates a tone that would alias to 1 kHz by 30 dB',
  (rate) => {
    expect(measureLevel(resampleSine(ANALYSIS_RATE - 1_000, rate))).toBeLessThan(SINE_DBFS - 30);
  },
);
