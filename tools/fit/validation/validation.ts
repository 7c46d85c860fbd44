import { range } from 'd3-array';

import type { Weights } from '../../../src/tempo/network';
import type { TempoEstimate } from '../../../src/tempo/tempoEstimate';
import { isSamePulse } from '../../../src/tempo/tempoRelations';
import { createRandom } from '../../../test/sound/random';
import { computeFigures, type Figures } from '../../bench/figures';
import type { Clip, MusicClip } from '../../corpus/corpusLists';
import { mapInWorkers } from '../../workerPool';
import { drawSeed } from '../examples/rendering';
import type { Sources } from '../sources';
import type { PlaylistTask } from './playlistWorker';

const VALIDATION_SEED = 2;
const ROOMS_PER_CLIP = 4;

/** Computes the benchmark's figures for `weights` on `sources`, in simulated rooms. */
export async function validateWeights(weights: Weights, sources: Sources): Promise<Figures> {
  const { music, noBeat, acoustics } = sources;
  const random = createRandom(VALIDATION_SEED);

  const detect = (playlists: Clip[][], label: string) =>
    mapInWorkers<PlaylistTask, TempoEstimate[]>({
      workerPath: require.resolve('./playlistWorker'),
      tasks: playlists.map((clips) => ({ clips, acoustics, weights, seed: drawSeed(random) })),
      label,
    });

  async function detectMusic(playlists: MusicClip[][], label: string) {
    const readings = await detect(playlists, label);
    return playlists.map((clips, index) => {
      const { bpm, exact } = clips[clips.length - 1];
      return { labelBpm: bpm, exact, readings: readings[index] };
    });
  }

  const repeatAlone = <C extends Clip>(clips: C[]) =>
    clips.flatMap((clip) => range(ROOMS_PER_CLIP).map(() => [clip]));
  const changes = music
    .map((clip) => [random.pick(music), clip])
    .filter(([before, after]) => !isSamePulse(before.bpm, after.bpm));

  return computeFigures({
    music: await detectMusic(repeatAlone(music), 'Held-out music'),
    changes: await detectMusic(changes, 'Held-out song changes'),
    noBeatReadings: (await detect(repeatAlone(noBeat), 'Held-out sound without a beat')).flat(),
    grooves: [],
  });
}
