import { common } from './common';
import { live } from './live';
import { metronome } from './metronome';
import { tap } from './tap';
import { units } from './units';

export const en = {
  common,
  live,
  metronome,
  tap,
  units,
} as const;
