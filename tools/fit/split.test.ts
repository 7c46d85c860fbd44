import { intersection, range } from 'd3-array';

import type { Sources } from './sources';
import { selectSplit } from './split';

const sounds = range(8).map((index) => ({ id: `${index}`, file: `${index}.wav`, kind: 'room' }));
const SOURCES: Sources = {
  music: range(24).map((index) => ({
    id: `${index}`,
    file: `${index}.wav`,
    set: 'test',
    genre: 'rock',
    bpm: 120,
    exact: false,
    group: `artist ${index % 7}`,
  })),
  noBeat: sounds,
  acoustics: { rooms: sounds, noises: sounds, loudspeakers: sounds, microphones: sounds },
};

describe.each<[string, (sources: Sources) => unknown[]]>([
  ['artists', ({ music }) => music.map(({ group }) => group)],
  ['no-beat clips', ({ noBeat }) => noBeat],
  ['rooms', ({ acoustics }) => acoustics.rooms],
  ['noises', ({ acoustics }) => acoustics.noises],
])('%s', (_, list) => {
  const training = list(selectSplit(SOURCES, 'training'));
  const validation = list(selectSplit(SOURCES, 'validation'));

  test('are all used, some for validation', () => {
    expect(validation).not.toEqual([]);
    expect([...training, ...validation]).toHaveLength(list(SOURCES).length);
  });

  test('are never on both sides', () => {
    expect([...intersection(training, validation)]).toEqual([]);
  });
});
