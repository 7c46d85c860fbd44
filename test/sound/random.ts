import { randomLcg, randomNormal } from 'd3-random';

export interface Random {
  /** A number from `min` (inclusive) to `max` (exclusive). */
  uniform(min: number, max: number): number;
  /** An integer from `min` (inclusive) to `max` (exclusive). */
  integer(min: number, max: number): number;
  normal(mean: number, standardDeviation: number): number;
  /** True with the given probability. */
  chance(probability: number): boolean;
  pick<T>(items: readonly T[]): T;
  /** A separate source. Drawing from it does not change the later values of this one. */
  fork(): Random;
}

const SEED_LIMIT = 2 ** 31;
const HASH_MULTIPLIER = 0x9e3779b1;
const HASH_ROUND_COUNT = 3;

/** Unhashed, neighbouring seeds give a linear congruential generator correlated sequences. */
function hashSeed(seed: number): number {
  let hash = seed;
  for (let round = 0; round < HASH_ROUND_COUNT; round++) {
    hash = Math.imul(hash ^ (hash >>> 16), HASH_MULTIPLIER);
  }
  return hash >>> 0;
}

/** Creates a reproducible random source. `seed` is a non-negative integer. */
export function createRandom(seed: number): Random {
  const source = randomLcg(hashSeed(seed));
  const standardNormal = randomNormal.source(source)();

  const uniform = (min: number, max: number) => min + (max - min) * source();
  const integer = (min: number, max: number) => Math.floor(uniform(min, max));
  return {
    uniform,
    integer,
    normal: (mean, standardDeviation) => mean + standardDeviation * standardNormal(),
    chance: (probability) => source() < probability,
    pick: (items) => items[integer(0, items.length)],
    fork: () => createRandom(integer(0, SEED_LIMIT)),
  };
}
