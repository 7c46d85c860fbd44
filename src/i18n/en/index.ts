import { common } from './common';
import { live } from './live';

export const en = {
  common,
  live,
} as const;
