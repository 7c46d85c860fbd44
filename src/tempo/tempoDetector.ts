import { median } from 'd3-array';

import { createAutocorrelator, createCorrelogram } from './autocorrelation';
import { createConditioner } from './conditioner';
import { createEnvelopeFollower } from './envelope';
import { createMelSpectrum } from './melSpectrum';
import { createOnsetDetector, ONSET_BAND_COUNT } from './onsets';
import { createQuietGate } from './quietGate';
import { refineTempo } from './refinement';
import { createResampler } from './resampler';
import type { Resampler } from './resampler';
import { findBestTempo } from './score';
import type { TempoEstimate } from './tempoEstimate';
import { clampBpm } from './tempoRange';
import { BATCH_STEPS, getSmoothingCoefficient, HOP_SECONDS } from './timeBase';
import { createWaveletTransform } from './wavelet';

const CHANNEL_COUNT = 1 + ONSET_BAND_COUNT;
const MEAN_COEFFICIENT = getSmoothingCoefficient(0.25);
const BUFFERING_SECONDS = 3;
const RECENT_SECONDS = 4;

export interface TempoDetector {
  /** Consumes mono PCM of any length. Throws a RangeError for an unsupported `sampleRate`. */
  processFrame(samples: Float32Array, sampleRate: number): void;
}

/** Creates a streaming tempo detector that calls `onEstimate` once per 250 ms of audio. */
export function createTempoDetector(onEstimate: (estimate: TempoEstimate) => void): TempoDetector {
  const condition = createConditioner();
  const quietGate = createQuietGate();
  const transform = createWaveletTransform();
  const followEnvelope = createEnvelopeFollower();
  const getMelSpectrum = createMelSpectrum();
  const detectOnsets = createOnsetDetector();
  const autocorrelator = createAutocorrelator(CHANNEL_COUNT);
  const correlogram = createCorrelogram(CHANNEL_COUNT);
  const batch = new Float32Array(BATCH_STEPS * CHANNEL_COUNT);
  const means = new Float32Array(CHANNEL_COUNT);
  let resampler: Resampler | undefined;
  let batchOffset = 0;
  let hopCount = 0;
  let hopSeconds = 0;
  let tempos: number[] = [];
  let confidence = 0;
  let disagreementCount = 0;
  let songIndex = 0;

  function processStep(samples: Float32Array): void {
    quietGate.addStep(condition(samples));
    const bands = transform(samples);
    batch[batchOffset] = followEnvelope(bands);
    batch.set(detectOnsets(getMelSpectrum(bands)), batchOffset + 1);
    for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
      means[channel] += MEAN_COEFFICIENT * (batch[batchOffset + channel] - means[channel]);
      batch[batchOffset + channel] -= means[channel];
    }
    batchOffset = (batchOffset + CHANNEL_COUNT) % batch.length;
    if (batchOffset === 0) autocorrelator.addBatch(batch);
  }

  function estimateTempo(timeSeconds: number): TempoEstimate {
    const isQuiet = quietGate.finishHop();
    const empty = { timeSeconds, bpm: null, confidence: 0, rivals: [], songIndex };
    if (timeSeconds < BUFFERING_SECONDS)
      return { ...empty, status: isQuiet ? 'quiet' : 'buffering' };

    autocorrelator.readRecent(RECENT_SECONDS, correlogram);
    const recent = findBestTempo(correlogram);
    if (isQuiet && recent.probability < 0.5) return { ...empty, status: 'quiet' };

    autocorrelator.readAll(correlogram);
    const best = findBestTempo(correlogram);
    const isSamePulse = [1, 2, 3, 1 / 2, 1 / 3].some(
      (ratio) => Math.abs(Math.log((ratio * recent.bpm) / best.bpm)) < 0.04,
    );
    disagreementCount = isSamePulse || recent.probability < 0.5 ? 0 : disagreementCount + 1;
    if (disagreementCount === 5) {
      autocorrelator.truncate(RECENT_SECONDS);
      songIndex++;
    }
    confidence += (tempos.length === 0 ? 1 : 0.3) * (best.probability - confidence);
    tempos = [...tempos.slice(-4), refineTempo(correlogram.pooled, best.bpm)];
    if (confidence < 0.2) return { ...empty, status: 'listening' };

    const bpm = clampBpm(median(tempos) ?? best.bpm);
    const rivals = [2, 1 / 2, 2 / 3, 3 / 2]
      .map((ratio) => ratio * bpm)
      .filter((rival) => rival === clampBpm(rival))
      .slice(0, 2);
    return { timeSeconds, status: 'listening', bpm, confidence, rivals, songIndex };
  }

  return {
    processFrame(samples, sampleRate) {
      if (resampler?.inputRate !== sampleRate) resampler = createResampler(sampleRate, processStep);
      for (let offset = 0; offset < samples.length;) {
        const hopRemainder = Math.floor((HOP_SECONDS - hopSeconds) * sampleRate + 0.01);
        const count = Math.min(hopRemainder, samples.length - offset);
        resampler.process(
          count === samples.length ? samples : samples.subarray(offset, offset + count),
        );
        offset += count;
        hopSeconds += count / sampleRate;
        if (count === hopRemainder) {
          hopSeconds -= HOP_SECONDS;
          onEstimate(estimateTempo(++hopCount * HOP_SECONDS));
        }
      }
    },
  };
}
