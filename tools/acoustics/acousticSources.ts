import { readAudioFile } from '../corpus/audioFile';
import { readSoundList, type SoundClip } from '../corpus/corpusLists';
import { createPhoneSimulator, type AcousticSources, type PhoneSimulator } from './phoneSimulator';

const MICROPHONE_KIND = 'phone-mic';

/** Reads `rooms.csv`, `devices.csv` and `noise.csv`. Filter the result to hold some sources out. */
export async function readAcousticLists(
  corpusDirectory: string,
): Promise<AcousticSources<SoundClip>> {
  const devices = await readSoundList(corpusDirectory, 'devices');
  return {
    loudspeakers: devices.filter(({ kind }) => kind !== MICROPHONE_KIND),
    rooms: await readSoundList(corpusDirectory, 'rooms'),
    noises: await readSoundList(corpusDirectory, 'noise'),
    microphones: devices.filter(({ kind }) => kind === MICROPHONE_KIND),
  };
}

/** Decodes the listed files into a simulator. This takes seconds: call it once per thread. */
export async function loadPhoneSimulator(
  lists: AcousticSources<SoundClip>,
  sampleRate: number,
): Promise<PhoneSimulator> {
  const readClips = (clips: SoundClip[]) =>
    Promise.all(clips.map(({ file }) => readAudioFile(file)));
  const sources = {
    loudspeakers: await readClips(lists.loudspeakers),
    rooms: await readClips(lists.rooms),
    noises: await readClips(lists.noises),
    microphones: await readClips(lists.microphones),
  };
  return createPhoneSimulator(sources, sampleRate);
}
