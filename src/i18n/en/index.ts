import { ads } from './ads';
import { common } from './common';
import { live } from './live';
import { metronome } from './metronome';
import { settings } from './settings';
import { tap } from './tap';
import { units } from './units';

export const en = {
  ads,
  common,
  live,
  metronome,
  settings,
  tap,
  units,
} as const;
