import type { Random } from '../../../test/sound/random';
import { mixInto, setLevel } from '../../../test/sound/signal';
import { changeSpeed } from '../../acoustics/resample';
import type { Clip } from '../../corpus/corpusLists';
import type { Example } from './example';
import { readAnalysisAudio, renderExamples, type RenderTask } from './rendering';

const DRY_PROBABILITY = 0.35;
const LEVEL_DBFS = -25;

function varyRecording(recording: Float32Array, random: Random): Float32Array {
  const varied = setLevel(changeSpeed(recording, 2 ** random.uniform(-0.4, 0.3)), LEVEL_DBFS);
  return random.chance(0.2) ? varied.reverse() : varied;
}

/** Varies a recording without a beat by speed and direction, and by mixing in a second one. */
export default async function renderNoBeat(
  task: RenderTask & { clip: Clip; secondClip: Clip },
): Promise<Example[]> {
  const recording = await readAnalysisAudio(task.clip.file);
  const secondRecording = await readAnalysisAudio(task.secondClip.file);
  return renderExamples(task, DRY_PROBABILITY, (random) => {
    const samples = varyRecording(recording, random);
    if (random.chance(0.35)) {
      mixInto(samples, varyRecording(secondRecording, random), 0, random.uniform(0.1, 1));
    }
    return { samples, bpm: null };
  });
}
