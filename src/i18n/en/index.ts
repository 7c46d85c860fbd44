import { common } from './common';
import { live } from './live';
import { metronome } from './metronome';

export const en = {
  common,
  live,
  metronome,
} as const;
