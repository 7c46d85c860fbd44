import { range } from 'd3-array';
import fc from 'fast-check';

import { detectFrom, measureWorstError } from '../../test/detectTempo';
import { generateClickTrack } from '../../test/sound/clickTrack';
import { generateGroove } from '../../test/sound/groove';
import { splitIntoFrames } from '../../test/sound/signal';
import { createTempoDetector } from './tempoDetector';
import type { TempoEstimate } from './tempoEstimate';
import { ANALYSIS_RATE, STEP_LENGTH } from './timeBase';

const CLICKS = { bpm: 128, durationSeconds: 4, sampleRate: 22_050 };

function detectFrames(frames: [samples: Float32Array, sampleRate: number][]): TempoEstimate[] {
  const estimates: TempoEstimate[] = [];
  const detector = createTempoDetector((estimate) => estimates.push(estimate));
  for (const [samples, sampleRate] of frames) detector.processFrame(samples, sampleRate);
  return estimates;
}

const clicks = generateClickTrack(CLICKS);
const clickEstimates = detectFrames([[clicks, CLICKS.sampleRate]]);

test('emits one estimate per 250 ms of audio', () => {
  expect(clickEstimates.map(({ timeSeconds }) => timeSeconds)).toEqual(range(0.25, 4.25, 0.25));
});

test('buffers until the first reading at 3 s', () => {
  expect(clickEstimates.slice(10, 12)).toMatchObject([
    { timeSeconds: 2.75, status: 'buffering', bpm: null, confidence: 0, rivals: [] },
    { timeSeconds: 3, status: 'listening', bpm: expect.closeTo(128, 0) },
  ]);
});

test('gives the same estimates for any frame length', () => {
  const property = fc.property(fc.integer({ min: 20, max: 30_000 }), (frameLength) => {
    const frames = splitIntoFrames(clicks, frameLength);

    expect(detectFrames(frames.map((frame) => [frame, CLICKS.sampleRate]))).toEqual(clickEstimates);
  });
  fc.assert(property, { seed: 1, numRuns: 10 });
});

test('ignores an empty frame', () => {
  const estimates = detectFrames([
    [new Float32Array(), CLICKS.sampleRate],
    [clicks, CLICKS.sampleRate],
  ]);

  expect(estimates).toEqual(clickEstimates);
});

test('does not modify a frame', () => {
  const frame = new Float32Array(STEP_LENGTH).fill(0.5);

  detectFrames([[frame, ANALYSIS_RATE]]);

  expect(frame).toEqual(new Float32Array(STEP_LENGTH).fill(0.5));
});

test.each([0, 7_999, NaN, Infinity])('rejects a sample rate of %d', (sampleRate) => {
  const detect = () => detectFrames([[clicks, sampleRate]]);

  expect(detect).toThrow(RangeError);
  expect(detect).toThrow(`got ${sampleRate}`);
});

test('rebuffers and reads the same when the rate drops from 48 to 16 kHz', () => {
  const groove = { style: 'house', bpm: 124, seed: 1, durationSeconds: 7 } as const;

  const estimates = detectFrames(
    [48_000, 16_000].map((sampleRate) => [generateGroove({ ...groove, sampleRate }), sampleRate]),
  );

  const reading = { status: 'listening', bpm: expect.closeTo(124, 0), songIndex: 0 };
  expect(estimates.filter(({ timeSeconds }) => [7, 8, 14].includes(timeSeconds))).toMatchObject([
    reading,
    { status: 'buffering', bpm: null },
    reading,
  ]);
});

test.each([NaN, Infinity, -Infinity, 1e30])('recovers from samples of %d', (value) => {
  const samples = generateClickTrack({ ...CLICKS, durationSeconds: 8 }).fill(value, 30_000, 32_000);

  expect(measureWorstError(detectFrom(5, samples, CLICKS.sampleRate), 128)).toBeLessThan(0.5);
});
