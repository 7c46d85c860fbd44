import { sliceView, type SampleSink } from './blockCollector';
import { createConditioner } from './conditioner';
import { createFeatureExtractor } from './featureExtractor';
import type { Weights } from './network';
import { createQuietGate } from './quietGate';
import { createResampler } from './resampler';
import { createTempoAnalyzer } from './tempoAnalyzer';
import type { TempoEstimate } from './tempoEstimate';
import { HOP_SECONDS } from './timeBase';
import fittedWeights from './weights.json';

/** In samples. Absorbs the rounding error of the sum of frame durations. */
const HOP_TOLERANCE = 0.01;

export interface TempoDetector {
  /** Consumes mono PCM of any length. Throws a RangeError for an unsupported `sampleRate`. */
  processFrame(samples: Float32Array, sampleRate: number): void;
}

/**
 * Creates a streaming tempo detector that calls `onEstimate` once per 250 ms of audio.
 * docs/detection.md describes its stages.
 */
export function createTempoDetector(
  onEstimate: (estimate: TempoEstimate) => void,
  weights: Weights = fittedWeights,
): TempoDetector {
  const condition = createConditioner();
  const quietGate = createQuietGate();
  const extractFeatures = createFeatureExtractor();
  const analyzer = createTempoAnalyzer(weights);
  let input: { sampleRate: number; resample: SampleSink } | undefined;
  let hopCount = 0;
  let secondsInHop = 0;

  function processStep(samples: Float32Array): void {
    quietGate.addStep(condition(samples));
    analyzer.addStep(extractFeatures(samples));
  }

  function finishHop(): void {
    hopCount++;
    secondsInHop -= HOP_SECONDS;
    onEstimate({ timeSeconds: hopCount * HOP_SECONDS, ...analyzer.analyze(quietGate.finishHop()) });
  }

  return {
    processFrame(samples, sampleRate) {
      if (input?.sampleRate !== sampleRate) {
        input = { sampleRate, resample: createResampler(sampleRate, processStep) };
        analyzer.rebuffer();
      }
      for (let offset = 0; offset < samples.length;) {
        const hopRemainder = Math.floor((HOP_SECONDS - secondsInHop) * sampleRate + HOP_TOLERANCE);
        const count = Math.min(hopRemainder, samples.length - offset);
        input.resample(sliceView(samples, offset, count));
        offset += count;
        secondsInHop += count / sampleRate;
        if (count === hopRemainder) finishHop();
      }
    },
  };
}
