import { BAND_COUNT } from '../src/tempo/bandSplitter';
import { STEPS_PER_SECOND, SUBSTEP_COUNT } from '../src/tempo/timeBase';

/** Adds an attack in every band once per `period` steps, shared by the two nearest substeps. */
export function addPeriodicAttacks(
  addStep: (attacks: Float32Array) => void,
  period: number,
  seconds: number,
) {
  for (let step = 0; step < seconds * STEPS_PER_SECOND; step++) {
    const attacks = new Float32Array(BAND_COUNT * SUBSTEP_COUNT).map((_, index) => {
      const position = step + (index % SUBSTEP_COUNT) / SUBSTEP_COUNT - 10;
      const distance = position - period * Math.round(position / period);
      return Math.max(0, 1 - Math.abs(distance) * SUBSTEP_COUNT);
    });
    addStep(attacks);
  }
}
