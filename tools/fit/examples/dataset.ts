import { range, sum } from 'd3-array';

import { createRandom } from '../../../test/sound/random';
import type { Sources } from '../sources';
import type { Example } from './example';
import { renderWithCache } from './exampleCache';
import { drawSeed } from './rendering';

const RENDER_SEED = 1;

export interface ExampleSet {
  /** The probability that a training excerpt comes from this set. */
  share: number;
  examples: Example[];
}

function describeSets({ music, noBeat, acoustics }: Sources) {
  const sounds = [...noBeat, ...acoustics.noises];
  const repeatTask = (taskCount: number) => range(taskCount).map(() => ({ exampleCount: 20 }));
  return [
    {
      label: 'Music',
      share: 0.62,
      workerPath: require.resolve('./musicWorker'),
      tasks: music.map((clip) => ({ clip, exampleCount: 6 })),
    },
    {
      label: 'Grooves',
      share: 0.11,
      workerPath: require.resolve('./grooveWorker'),
      tasks: repeatTask(60),
    },
    {
      label: 'Metronomes',
      share: 0.09,
      workerPath: require.resolve('./metronomeWorker'),
      tasks: repeatTask(120),
    },
    {
      label: 'Recordings without a beat',
      share: 0.13,
      workerPath: require.resolve('./noBeatWorker'),
      tasks: sounds.map((clip, index) => ({
        clip,
        secondClip: sounds[sounds.length - 1 - index],
        exampleCount: 20,
      })),
    },
    {
      label: 'Synthetic sound without a beat',
      share: 0.05,
      workerPath: require.resolve('./irregularWorker'),
      tasks: repeatTask(50),
    },
  ];
}

/** Moves the features to shared memory, so that worker threads read them without a copy. */
function shareExamples(examples: Example[]): Example[] {
  const byteLength = sum(examples, ({ features }) => features.byteLength);
  const memory = new Float32Array(new SharedArrayBuffer(byteLength));
  let offset = 0;
  return examples.map(({ features, bpm }) => {
    memory.set(features, offset);
    offset += features.length;
    return { features: memory.subarray(offset - features.length, offset), bpm };
  });
}

export async function buildDataset(sources: Sources): Promise<ExampleSet[]> {
  const seedSource = createRandom(RENDER_SEED);
  const dataset: ExampleSet[] = [];
  for (const { share, tasks, ...job } of describeSets(sources)) {
    const random = seedSource.fork();
    const examples = await renderWithCache({
      ...job,
      tasks: tasks.map((task) => ({
        ...task,
        acoustics: sources.acoustics,
        seed: drawSeed(random),
      })),
    });
    console.log(`${job.label}: ${examples.length} examples`);
    dataset.push({ share, examples: shareExamples(examples) });
  }
  return dataset;
}
