import type { Sources } from './sources';

const VALIDATION_INTERVAL = 4;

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
