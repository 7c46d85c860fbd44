import { clampBpm } from '../../../src/tempo/tempoRange';
import { changeSpeed } from '../../acoustics/resample';
import type { LabelledClip } from '../../corpus/corpusLists';
import type { Example } from './example';
import { readAnalysisAudio, renderExamples, type RenderTask } from './rendering';

const DRY_PROBABILITY = 0.08;
const MAX_LOG_SPEED = 0.2;

export default async function renderMusic(
  task: RenderTask & { clip: LabelledClip },
): Promise<Example[]> {
  const recording = await readAnalysisAudio(task.clip.file);
  return renderExamples(task, DRY_PROBABILITY, (random) => {
    // Triangular, because a genre's usual tempo is the main evidence for the octave.
    const logSpeed = random.uniform(0, MAX_LOG_SPEED) - random.uniform(0, MAX_LOG_SPEED);
    const bpm = clampBpm(task.clip.bpm * Math.exp(logSpeed));
    return { samples: changeSpeed(recording, bpm / task.clip.bpm), bpm };
  });
}
