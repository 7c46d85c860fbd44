import { range, sum } from 'd3-array';

import {
  createCorrelogram,
  ENERGY_FLOOR,
  LAG_COUNT,
  normalizeCorrelogram,
} from '../../../src/tempo/correlogram';
import {
  countCandidateFeatures,
  forEachTap,
  LOG_VARIANCE_GAIN,
  writeCandidateFeatures,
} from '../../../src/tempo/candidateFeatures';
import { CANDIDATE_COUNT, findCandidates, type Candidate } from '../../../src/tempo/candidates';
import { CHANNEL_COUNT } from '../../../src/tempo/network';
import { STEPS_PER_SECOND } from '../../../src/tempo/timeBase';
import type { Window } from './batch';
import { sumLagProducts } from './lagProducts';

export const CANDIDATE_FEATURE_COUNT = countCandidateFeatures(CHANNEL_COUNT);

export interface WindowFeatures {
  candidates: Candidate[];
  /** CANDIDATE_COUNT rows of score inputs. */
  features: Float32Array;
  /** Adds the gradient with respect to the batch's channels to `channelGradient`. */
  backpropagate(featureGradient: Float32Array, channelGradient: Float32Array): void;
}

/** The adjoint of `writeCandidateFeatures`, with the candidates held constant. */
function scatterFeatureGradient(candidates: Candidate[], featureGradient: Float32Array) {
  const lagCount = LAG_COUNT;
  const channelCount = CHANNEL_COUNT;
  const valueGradient = new Float32Array(channelCount * lagCount);
  forEachTap(candidates, channelCount, (featureOffset, lag, gain, nextGain) => {
    for (let channel = 0, index = lag; channel < channelCount; channel++, index += lagCount) {
      const gradient = featureGradient[featureOffset + channel];
      valueGradient[index] += gain * gradient;
      valueGradient[index + 1] += nextGain * gradient;
    }
  });
  const logEnergyGradient = range(channelCount).map(
    (channel) =>
      LOG_VARIANCE_GAIN *
      sum(candidates, (_, row) => featureGradient[row * CANDIDATE_FEATURE_COUNT + channel]),
  );
  return { valueGradient, logEnergyGradient };
}

function readPair(channels: Float32Array, start: number, stride: number, stepCount: number) {
  const pair = new Float32Array(2 * stepCount);
  for (let index = 0, offset = start; index < 2 * stepCount; index += 2, offset += stride) {
    pair[index] = channels[offset];
    pair[index + 1] = channels[offset + 1];
  }
  return pair;
}

function addPair(channels: Float32Array, start: number, stride: number, pair: Float32Array): void {
  for (let index = 0, offset = start; index < pair.length; index += 2, offset += stride) {
    channels[offset] += pair[index];
    channels[offset + 1] += pair[index + 1];
  }
}

/**
 * Runs the detector's stages from the autocorrelation to the score inputs on one window.
 * `channels` is indexed by step, then excerpt, then channel.
 */
export function computeWindowFeatures(
  channels: Float32Array,
  excerptCount: number,
  { excerptIndex, firstStep, stepCount }: Window,
): WindowFeatures {
  const lagCount = LAG_COUNT;
  const stride = excerptCount * CHANNEL_COUNT;
  const start = firstStep * stride + excerptIndex * CHANNEL_COUNT;
  const correlogram = createCorrelogram(CHANNEL_COUNT);
  correlogram.seconds = stepCount / STEPS_PER_SECOND;
  const values = correlogram.channels;

  const pairs = range(0, CHANNEL_COUNT, 2).map((channel) => {
    const products = sumLagProducts(readPair(channels, start + channel, stride, stepCount));
    for (let lag = 0; lag < lagCount; lag++) {
      values[channel * lagCount + lag] = products.output[2 * lag];
      values[(channel + 1) * lagCount + lag] = products.output[2 * lag + 1];
    }
    return { channel, products };
  });
  normalizeCorrelogram(correlogram, stepCount);
  const candidates = findCandidates(correlogram.pooled);
  const features = new Float32Array(CANDIDATE_COUNT * CANDIDATE_FEATURE_COUNT);
  writeCandidateFeatures(correlogram, candidates, features);

  function backpropagate(featureGradient: Float32Array, channelGradient: Float32Array): void {
    const { valueGradient, logEnergyGradient } = scatterFeatureGradient(
      candidates,
      featureGradient,
    );
    const productGradient = new Float32Array(2 * lagCount);
    for (const { channel, products } of pairs) {
      for (const member of [0, 1]) {
        const offset = (channel + member) * lagCount;
        const scale = 1 / (products.output[member] + ENERGY_FLOOR);
        let energyGradient = scale * logEnergyGradient[channel + member];
        for (let lag = 0; lag < lagCount; lag++) {
          const gradient = scale * valueGradient[offset + lag];
          productGradient[2 * lag + member] = gradient;
          energyGradient -= gradient * values[offset + lag];
        }
        productGradient[member] += energyGradient;
      }
      addPair(channelGradient, start + channel, stride, products.backpropagate(productGradient));
    }
  }
  return { candidates, features, backpropagate };
}
