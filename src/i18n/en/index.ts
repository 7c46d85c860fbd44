import { ads } from './ads';
import { common } from './common';
import { live } from './live';
import { metronome } from './metronome';
import { readings } from './readings';
import { settings } from './settings';
import { storage } from './storage';
import { tap } from './tap';
import { units } from './units';

export const en = {
  ads,
  common,
  live,
  metronome,
  readings,
  settings,
  storage,
  tap,
  units,
} as const;
