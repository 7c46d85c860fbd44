import { range } from 'd3-array';

import {
  createCorrelogram,
  ENERGY_FLOOR,
  LAG_COUNT,
  normalizeCorrelogram,
} from '../../../src/tempo/correlogram';
import {
  AUTOCORRELATION_GAIN,
  countCandidateFeatures,
  LAG_BEATS,
  writeCandidateFeatures,
} from '../../../src/tempo/candidateFeatures';
import { CANDIDATE_COUNT, findCandidates, type Candidate } from '../../../src/tempo/candidates';
import { CHANNEL_COUNT } from '../../../src/tempo/network';
import { convertBpmToLag, STEPS_PER_SECOND } from '../../../src/tempo/timeBase';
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

/** The adjoint of `writeCandidateFeatures`, with the candidates and the context held constant. */
function scatterFeatureGradient(candidates: Candidate[], featureGradient: Float32Array) {
  const lagCount = LAG_COUNT;
  const gain = AUTOCORRELATION_GAIN;
  const gradient = new Float32Array(CHANNEL_COUNT * lagCount);
  candidates.forEach(({ bpm }, candidateIndex) => {
    let offset = candidateIndex * CANDIDATE_FEATURE_COUNT;
    const period = convertBpmToLag(bpm);
    for (const beats of LAG_BEATS) {
      const lag = beats * period;
      if (lag >= lagCount - 1) break;
      const upperGain = gain * (lag - Math.floor(lag));
      const lowerGain = gain - upperGain;
      for (let index = Math.floor(lag); index < gradient.length; index += lagCount, offset++) {
        gradient[index] += lowerGain * featureGradient[offset];
        gradient[index + 1] += upperGain * featureGradient[offset];
      }
    }
  });
  return gradient;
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
    const pair = new Float32Array(2 * stepCount);
    for (let index = 0; index < pair.length; index++) {
      pair[index] = channels[start + (index >> 1) * stride + channel + (index & 1)];
    }
    const products = sumLagProducts(pair);
    for (let lag = 0; lag < lagCount; lag++) {
      values[channel * lagCount + lag] = products.output[2 * lag];
      values[(channel + 1) * lagCount + lag] = products.output[2 * lag + 1];
    }
    return { channel, products };
  });
  normalizeCorrelogram(correlogram);
  const candidates = findCandidates(correlogram.pooled);
  const features = new Float32Array(CANDIDATE_COUNT * CANDIDATE_FEATURE_COUNT);
  writeCandidateFeatures(correlogram, candidates, features);

  function backpropagate(featureGradient: Float32Array, channelGradient: Float32Array): void {
    const valueGradient = scatterFeatureGradient(candidates, featureGradient);
    const productGradient = new Float32Array(2 * lagCount);
    for (const { channel, products } of pairs) {
      for (const member of [0, 1]) {
        const offset = (channel + member) * lagCount;
        const scale = 1 / (products.output[member] + ENERGY_FLOOR);
        let energyGradient = 0;
        for (let lag = 0; lag < lagCount; lag++) {
          productGradient[2 * lag + member] = scale * valueGradient[offset + lag];
          energyGradient -= scale * valueGradient[offset + lag] * values[offset + lag];
        }
        productGradient[member] += energyGradient;
      }
      const gradient = products.backpropagate(productGradient);
      for (let index = 0; index < gradient.length; index++) {
        channelGradient[start + (index >> 1) * stride + channel + (index & 1)] += gradient[index];
      }
    }
  }
  return { candidates, features, backpropagate };
}
