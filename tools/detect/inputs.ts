import path from 'node:path';

import { rollup } from 'd3-array';

import { resolveArgumentPath } from '../commandLine';
import { readClipList, type Clip } from '../corpus/corpusLists';

const isList = (input: string) => path.extname(input).toLowerCase() === '.csv';
const getBaseName = (input: string) => path.parse(input).name;

/** Expands the arguments into clips, in order. An unreadable list goes to `onError`. */
export async function collectClips(
  inputs: string[],
  onError: (error: unknown) => void,
): Promise<Clip[]> {
  const audioFiles = inputs.filter((input) => !isList(input));
  const nameCounts = rollup(audioFiles, (files) => files.length, getBaseName);

  const clips: Clip[][] = [];
  for (const input of inputs) {
    const file = resolveArgumentPath(input);
    if (isList(input)) {
      await readClipList(file).then((listedClips) => clips.push(listedClips), onError);
    } else {
      const name = getBaseName(input);
      clips.push([{ id: nameCounts.get(name) === 1 ? name : input, file }]);
    }
  }
  return clips.flat();
}
