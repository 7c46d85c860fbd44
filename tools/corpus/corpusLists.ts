import path from 'node:path';

import * as v from 'valibot';

import { numberCell, readCsvFile, textCell } from './csvFile';

export interface Clip {
  id: string;
  /** Absolute path of the audio file. */
  file: string;
}

export interface LabelledClip extends Clip {
  bpm: number;
}

export interface MusicClip extends LabelledClip {
  set: string;
  genre: string;
  /** Whether `bpm` is the sequencer's own tempo rather than an average of annotated beats. */
  exact: boolean;
  /** Artist or album. Clips of one group belong on the same side of a split. */
  group: string;
}

export interface SoundClip extends Clip {
  kind: string;
}

const bpmCell = v.pipe(numberCell, v.gtValue(0, 'must be greater than 0'));

const flagCell = v.pipe(
  v.picklist(['0', '1'], 'must be 0 or 1'),
  v.transform((flag) => flag === '1'),
);

function createClipColumns(listPath: string) {
  const resolveFile = (file: string) => path.resolve(path.dirname(listPath), file);
  return { id: textCell, file: v.pipe(textCell, v.transform(resolveFile)) };
}

/** Reads any list with the columns `id` and `file`, the latter relative to the list. */
export function readClipList(listPath: string): Promise<Clip[]> {
  return readCsvFile(listPath, createClipColumns(listPath));
}

export function readMusicList(
  corpusDirectory: string,
  name: 'fit' | 'heard',
): Promise<MusicClip[]> {
  const listPath = path.join(corpusDirectory, `${name}.csv`);
  return readCsvFile(listPath, {
    ...createClipColumns(listPath),
    set: v.string(),
    genre: v.string(),
    bpm: bpmCell,
    exact: flagCell,
    group: v.string(),
  });
}

/** Reads the clips that cut from one song to another. `bpm` is the tempo after the cut. */
export function readChangeList(corpusDirectory: string): Promise<LabelledClip[]> {
  const listPath = path.join(corpusDirectory, 'changes.csv');
  return readCsvFile(listPath, { ...createClipColumns(listPath), bpm: bpmCell });
}

export function readSoundList(
  corpusDirectory: string,
  name: 'rooms' | 'devices' | 'noise' | 'nobeat',
): Promise<SoundClip[]> {
  const listPath = path.join(corpusDirectory, `${name}.csv`);
  return readCsvFile(listPath, { ...createClipColumns(listPath), kind: textCell });
}

/** Reads half of `nobeat.csv`: the 1st, 3rd, … rows are for fitting and the rest for scoring. */
export async function readNoBeatList(
  corpusDirectory: string,
  split: 'fitting' | 'scoring',
): Promise<SoundClip[]> {
  const clips = await readSoundList(corpusDirectory, 'nobeat');
  return clips.filter((_, index) => index % 2 === (split === 'fitting' ? 0 : 1));
}
