import { createAttackCorrelator, type AttackCorrelatorOptions } from './attackCorrelator';
import type { Span } from './autocorrelation';
import { refineTempo, refineWithAttacks, type RefinedTempo } from './refinement';

/** Measures the precise value of a tempo over one span of time. */
export interface TempoMeter {
  addAttacks(attacks: Float32Array): void;
  /** Returns the tempo that fits best near `bpm`. */
  measure(bpm: number): RefinedTempo;
  /** Discards all but the last `seconds`. */
  truncate(seconds: number): void;
}

export function createTempoMeter(span: Span, attackOptions: AttackCorrelatorOptions): TempoMeter {
  const attacks = createAttackCorrelator(attackOptions);
  return {
    addAttacks: attacks.addStep,
    measure(approximateBpm) {
      const correlogram = span.read();
      const { bpm, strength } = refineTempo(correlogram, approximateBpm);
      return { bpm: refineWithAttacks(correlogram, attacks, bpm), strength };
    },
    truncate(seconds) {
      span.truncate(seconds);
      attacks.truncate(seconds);
    },
  };
}
