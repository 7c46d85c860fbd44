import * as tf from '@tensorflow/tfjs';
import { sum } from 'd3-array';

import { createAutocorrelator } from '../../../src/tempo/autocorrelation';
import { createChannelFilter } from '../../../src/tempo/channelFilter';
import { FEATURE_COUNT } from '../../../src/tempo/featureExtractor';
import { CHANNEL_COUNT, LAYER_SHAPES } from '../../../src/tempo/network';
import { createScorer } from '../../../src/tempo/score';
import { ANALYSIS_RATE, BATCH_STEPS, STEPS_PER_SECOND } from '../../../src/tempo/timeBase';
import { generateGroove } from '../../../test/sound/groove';
import { createRandom } from '../../../test/sound/random';
import { splitIntoFrames } from '../../../test/sound/signal';
import { createExample } from '../examples/example';
import { initializeBackend } from './backend';
import { drawBatch, type Batch } from './batch';
import { computeGradients } from './gradients';
import { predictTempos } from './model';
import { readValues } from './operation';
import { createOptimizer } from './optimizer';
import {
  convertToTensors,
  convertToWeights,
  groupByNetwork,
  initializeParameters,
} from './parameters';

const BPM = 124;
const STEP_COUNT = 40 * BATCH_STEPS;

const groove = generateGroove({
  style: 'house',
  bpm: BPM,
  seed: 1,
  durationSeconds: STEP_COUNT / STEPS_PER_SECOND,
  sampleRate: ANALYSIS_RATE,
});
const example = createExample(groove, BPM);
const parameters = initializeParameters(createRandom(1));

beforeAll(initializeBackend);

function scoreWithDetector() {
  const weights = convertToWeights(parameters);
  const filterChannels = createChannelFilter(weights);
  const autocorrelator = createAutocorrelator(CHANNEL_COUNT);
  const span = autocorrelator.createSpan();
  for (const rows of splitIntoFrames(example.features, BATCH_STEPS * FEATURE_COUNT)) {
    autocorrelator.addBatch(filterChannels(rows));
  }
  return createScorer(weights)(span.read());
}

test("the model's probabilities are those of the streaming detector", () => {
  const batch: Batch = {
    excerptCount: 1,
    features: example.features,
    windows: [{ excerptIndex: 0, firstStep: 0, stepCount: STEP_COUNT, bpm: BPM }],
    dropoutGains: new Float32Array(LAYER_SHAPES.score[0].outputCount).fill(1),
  };

  const { candidates, logits } = predictTempos(groupByNetwork(convertToTensors(parameters)), batch);

  const odds = readValues(tf.exp(logits)).subarray(0, candidates[0].length);
  const scores = scoreWithDetector();
  // The detector's autocorrelation also decays, so the weakest candidates may differ.
  candidates[0].slice(0, 4).forEach(({ bpm }, index) => {
    const { probability } = scores.find((score) => score.bpm === bpm)!;
    expect(odds[index] / (1 + sum(odds))).toBeCloseTo(probability, 2);
  });
});

test('a few optimizer steps halve the loss of a batch', () => {
  const batch = drawBatch([{ share: 1, examples: [example] }], 2, 0, createRandom(1));
  const applyGradients = createOptimizer(parameters);
  const initial = computeGradients(parameters, batch);

  let result = initial;
  for (let iteration = 0; iteration < 10; iteration++) {
    result = computeGradients(applyGradients([result.gradients], 0.05), batch);
  }

  expect(result.loss).toBeLessThan(initial.loss / 2);
});
