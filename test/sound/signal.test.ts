import { generateNoise } from './noise';
import {
  clipSignal,
  concatenateSignals,
  measureRms,
  mixInto,
  setLevel,
  splitIntoFrames,
} from './signal';

test('setLevel sets the RMS level in dBFS', () => {
  const noise = generateNoise({ durationSeconds: 1, sampleRate: 8_000, seed: 1 });

  expect(measureRms(setLevel(noise, -40))).toBeCloseTo(0.01, 5);
});

test('setLevel leaves silence silent', () => {
  expect([...setLevel(new Float32Array(2), -20)]).toEqual([0, 0]);
});

test('clipSignal limits both polarities', () => {
  expect([...clipSignal(Float32Array.of(-3, 0.5, 3))]).toEqual([-1, 0.5, 1]);
});

test('mixInto drops what falls outside the target', () => {
  const target = Float32Array.of(10, 10);
  mixInto(target, Float32Array.of(1, 2, 3, 4), -1);

  expect([...target]).toEqual([12, 13]);
});

test('concatenateSignals undoes splitIntoFrames, including a short last frame', () => {
  const frames = splitIntoFrames(Float32Array.of(1, 2, 3, 4, 5), 2);

  expect(frames.map((frame) => frame.length)).toEqual([2, 2, 1]);
  expect([...concatenateSignals(...frames)]).toEqual([1, 2, 3, 4, 5]);
});
