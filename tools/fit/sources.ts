import { readAcousticLists } from '../acoustics/acousticSources';
import type { AcousticSources } from '../acoustics/phoneSimulator';
import {
  readMusicList,
  readNoBeatList,
  type MusicClip,
  type SoundClip,
} from '../corpus/corpusLists';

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
