import { createResampler } from '../../../src/tempo/resampler';
import { ANALYSIS_RATE } from '../../../src/tempo/timeBase';
import { createRandom, type Random } from '../../../test/sound/random';
import { concatenateSignals } from '../../../test/sound/signal';
import { loadPhoneSimulator } from '../../acoustics/acousticSources';
import type { PhoneSimulator } from '../../acoustics/phoneSimulator';
import { readAudioFile } from '../../corpus/audioFile';
import type { Sources } from '../sources';
import { createExample, type Example } from './example';

export const SYNTHETIC_SIGNAL = { durationSeconds: 17, sampleRate: ANALYSIS_RATE };

export interface RenderTask {
  acoustics: Sources['acoustics'];
  exampleCount: number;
  seed: number;
}

export interface LabelledSound {
  /** Audio at ANALYSIS_RATE. */
  samples: Float32Array;
  bpm: number | null;
}

// All tasks of a worker pool share their acoustics.
let phoneSimulator: PhoneSimulator | undefined;

export async function getPhoneSimulator(acoustics: Sources['acoustics']): Promise<PhoneSimulator> {
  phoneSimulator ??= await loadPhoneSimulator(acoustics, ANALYSIS_RATE);
  return phoneSimulator;
}

/** Returns a seed below the range that the benchmark reserves for scoring. */
export function drawSeed(random: Random): number {
  return random.integer(0, 2 ** 31);
}

/** Decodes a file to ANALYSIS_RATE with the detector's resampler, so that it aliases alike. */
export async function readAnalysisAudio(filePath: string): Promise<Float32Array> {
  const { samples, sampleRate } = await readAudioFile(filePath);
  const steps: Float32Array[] = [];
  createResampler(sampleRate, (step) => steps.push(step.slice()))(samples);
  return concatenateSignals(...steps);
}

/** Makes examples from `generateSound`, most of them through a simulated room and phone. */
export async function renderExamples(
  { acoustics, exampleCount, seed }: RenderTask,
  dryProbability: number,
  generateSound: (random: Random) => LabelledSound,
): Promise<Example[]> {
  const simulatePhone = await getPhoneSimulator(acoustics);
  const random = createRandom(seed);
  return Array.from({ length: exampleCount }, () => {
    const { samples, bpm } = generateSound(random);
    const isDry = random.chance(dryProbability);
    return createExample(isDry ? samples : simulatePhone(samples, drawSeed(random)), bpm);
  });
}
