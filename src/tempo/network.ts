import { countCandidateFeatures } from './candidateFeatures';
import { BLOCK_SIZE, type LayerShape } from './denseLayer';
import { FEATURE_COUNT } from './featureExtractor';

export const CHANNEL_COUNT = 12;
export const FILTER_WIDTH = 16;
export const TAP_COUNT = 3;
/** Steps between the taps of each convolution. */
export const DILATIONS = [1, 3, 9];

const SCORE_WIDTHS = [32, 24];

/** One item per layer of the two fitted networks, input side first. */
export interface PerLayer<T> {
  channelFilter: T[];
  score: T[];
}

export type Weights = PerLayer<number[]>;

export const LAYER_SHAPES: PerLayer<LayerShape> = {
  channelFilter: [
    { inputCount: FEATURE_COUNT, outputCount: FILTER_WIDTH, isRectified: true },
    ...DILATIONS.map(() => ({
      inputCount: TAP_COUNT * FILTER_WIDTH,
      outputCount: FILTER_WIDTH,
      isRectified: true,
    })),
    { inputCount: FILTER_WIDTH, outputCount: CHANNEL_COUNT, isRectified: false },
  ],
  score: [
    {
      inputCount: countCandidateFeatures(CHANNEL_COUNT),
      outputCount: SCORE_WIDTHS[0],
      isRectified: true,
    },
    { inputCount: SCORE_WIDTHS[0], outputCount: SCORE_WIDTHS[1], isRectified: true },
    // The logit is the sum of these outputs.
    { inputCount: SCORE_WIDTHS[1], outputCount: BLOCK_SIZE, isRectified: false },
  ],
};
