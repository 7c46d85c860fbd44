import type { Weights } from '../../../src/tempo/network';
import type { TempoEstimate } from '../../../src/tempo/tempoEstimate';
import { ANALYSIS_RATE } from '../../../src/tempo/timeBase';
import { createRandom } from '../../../test/sound/random';
import { concatenateSignals, generateSilence, mixInto } from '../../../test/sound/signal';
import type { Clip } from '../../corpus/corpusLists';
import { createBundledDetector } from '../../detect/bundledDetector';
import { streamAudio } from '../../detect/streamAudio';
import { drawSeed, getPhoneSimulator, readAnalysisAudio } from '../examples/rendering';
import type { Sources } from '../sources';

const CLIP_SIGNAL = { durationSeconds: 20, sampleRate: ANALYSIS_RATE };

export interface PlaylistTask {
  clips: Clip[];
  acoustics: Sources['acoustics'];
  weights: Weights;
  seed: number;
}

/** Plays 20 s of each clip to one detector, each through a simulated room of its own. */
export default async function detectPlaylist(task: PlaylistTask): Promise<TempoEstimate[]> {
  const simulatePhone = await getPhoneSimulator(task.acoustics);
  const random = createRandom(task.seed);
  const recordings: Float32Array[] = [];
  for (const { file } of task.clips) {
    const samples = generateSilence(CLIP_SIGNAL);
    mixInto(samples, await readAnalysisAudio(file));
    recordings.push(simulatePhone(samples, drawSeed(random)));
  }
  const samples = concatenateSignals(...recordings);
  return streamAudio({ samples, sampleRate: ANALYSIS_RATE }, (onEstimate) =>
    createBundledDetector(onEstimate, task.weights),
  );
}
