import { readAcousticLists } from '../acoustics/acousticSources';
import type { AcousticSources } from '../acoustics/phoneSimulator';
import {
  readMusicList,
  readNoBeatList,
  type MusicClip,
  type SoundClip,
} from '../corpus/corpusLists';

const VALIDATION_INTERVAL = 4;

export interface Sources {
  music: MusicClip[];
  noBeat: SoundClip[];
  acoustics: AcousticSources<SoundClip>;
}

/** Reads the lists that may be fitted on. No scoring clip is among them. */
export async function readSources(corpusDirectory: string): Promise<Sources> {
  return {
    music: await readMusicList(corpusDirectory, 'fit'),
    noBeat: await readNoBeatList(corpusDirectory, 'fitting'),
    acoustics: await readAcousticLists(corpusDirectory),
  };
}

/** Every fourth artist, no-beat clip, room and noise is for validation; the rest for training. */
export function selectSplit(sources: Sources, split: 'training' | 'validation'): Sources {
  const isInSplit = (_: unknown, index: number) =>
    (index % VALIDATION_INTERVAL === 1) === (split === 'validation');
  const { music, noBeat, acoustics } = sources;
  const groups = [...new Set(music.map(({ group }) => group))].filter(isInSplit);
  return {
    music: music.filter(({ group }) => groups.includes(group)),
    noBeat: noBeat.filter(isInSplit),
    acoustics: {
      ...acoustics,
      rooms: acoustics.rooms.filter(isInSplit),
      noises: acoustics.noises.filter(isInSplit),
    },
  };
}
