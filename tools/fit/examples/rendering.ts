import { ANALYSIS_RATE } from '../../../src/tempo/timeBase';
import { createRandom, type Random } from '../../../test/sound/random';
import { loadPhoneSimulator } from '../../acoustics/acousticSources';
import type { PhoneSimulator } from '../../acoustics/phoneSimulator';
import { resample } from '../../acoustics/resample';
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

export async function readAnalysisAudio(filePath: string): Promise<Float32Array> {
  const { samples, sampleRate } = await readAudioFile(filePath);
  return resample(samples, sampleRate, ANALYSIS_RATE);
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
