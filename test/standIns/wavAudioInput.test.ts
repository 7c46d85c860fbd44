import { readFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import { createTempoDetector } from '../../src/tempo/tempoDetector';
import { concatenateSignals } from '../sound/signal';
import { createWavAudioInput } from './wavAudioInput';

const SAMPLE_RATE = 8000;
const FRAME_MS = 128;
const RAMP = Array.from({ length: 2048 }, (_, index) => 16 * (index - 1024));
const EXPECTED_SAMPLES = Float32Array.from(RAMP, (sample) => sample / 32_768);

function encodeWav(...channels: number[][]): Uint8Array {
  const wav = new WaveFile();
  wav.fromScratch(channels.length, SAMPLE_RATE, '16', channels);
  return wav.toBuffer();
}

async function startCapture(bytes: Uint8Array) {
  const onFrame = jest.fn();
  const capture = await createWavAudioInput(async () => bytes).startCapture({
    onFrame,
    onDiscontinuity: jest.fn(),
    onInterruption: jest.fn(),
    onError: jest.fn(),
  });
  return { capture, onFrame };
}

function expectSamples(onFrame: jest.Mock, expected: Float32Array) {
  const samples = concatenateSignals(...onFrame.mock.calls.map(([frame]) => frame));
  expect([...samples]).toEqual([...expected].map((sample) => expect.closeTo(sample, 4)));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test("delivers frames of 1024 samples at the file's rate, in real time", async () => {
  const { onFrame } = await startCapture(encodeWav(RAMP));
  jest.advanceTimersByTime(3 * FRAME_MS);
  expect(onFrame.mock.calls.map(([frame, sampleRate]) => [frame.length, sampleRate])).toEqual(
    Array(3).fill([1024, SAMPLE_RATE]),
  );
});

test('loops the file without a gap', async () => {
  const { onFrame } = await startCapture(encodeWav(RAMP));
  jest.advanceTimersByTime(4 * FRAME_MS);
  expectSamples(onFrame, concatenateSignals(EXPECTED_SAMPLES, EXPECTED_SAMPLES));
});

test('delivers the first channel of a stereo file', async () => {
  const { onFrame } = await startCapture(encodeWav(RAMP, Array(RAMP.length).fill(0)));
  jest.advanceTimersByTime(2 * FRAME_MS);
  expectSamples(onFrame, EXPECTED_SAMPLES);
});

test('delivers nothing after stop', async () => {
  const { capture, onFrame } = await startCapture(encodeWav(RAMP));
  await capture._unsafeUnwrap().stop();
  jest.advanceTimersByTime(4 * FRAME_MS);
  expect(onFrame).not.toHaveBeenCalled();
});

test('fails to start on bytes that are not a WAV file', async () => {
  const { capture } = await startCapture(new Uint8Array(64));
  expect(capture._unsafeUnwrapErr()).toBe('captureFailed');
});

test("the detector reads the test app's click track as 128 across its loop points", async () => {
  const onEstimate = jest.fn();
  const { onFrame } = await startCapture(readFileSync('test/testApp/sounds/clickTrack.wav'));
  onFrame.mockImplementation(createTempoDetector(onEstimate).processFrame);
  jest.advanceTimersByTime(10_000);
  expect(onEstimate).toHaveBeenLastCalledWith(
    expect.objectContaining({ bpm: expect.closeTo(128, 0) }),
  );
});
