import { BAND_COUNT } from './bandSplitter';
import { getSmoothingCoefficient, SUBSTEP_COUNT, SUBSTEPS_PER_SECOND } from './timeBase';

const REFERENCE_COEFFICIENT = getSmoothingCoefficient(3, SUBSTEPS_PER_SECOND);
const RECENT_COEFFICIENT = getSmoothingCoefficient(0.025, SUBSTEPS_PER_SECOND);
const LEVEL_FLOOR = 1e-7;
/** A band this far below the mean holds only leakage from the others. */
const RELATIVE_FLOOR = 0.002;

/**
 * Returns a function from one step of band amplitudes to the log rise of each, in a reused array.
 * The long-term mean is added to both levels, so that a rise between faint ones stays small.
 * Attacks are precise in time and coarse in frequency; onsets are the reverse.
 */
export function createAttackDetector(): (amplitudes: Float32Array) => Float32Array {
  const references = new Float64Array(BAND_COUNT);
  const recents = new Float64Array(BAND_COUNT);
  const attacks = new Float32Array(BAND_COUNT * SUBSTEP_COUNT);
  let substepCount = 0;
  let meanReference = 0;

  return (amplitudes) => {
    const floor = LEVEL_FLOOR + RELATIVE_FLOOR * meanReference;
    const firstSubstep = substepCount + 1;
    substepCount += SUBSTEP_COUNT;
    let referenceTotal = 0;
    for (let band = 0, index = 0; band < references.length; band++) {
      let reference = references[band];
      let recent = firstSubstep === 1 ? amplitudes[index] : recents[band];
      for (let substep = firstSubstep; substep <= substepCount; substep++, index++) {
        const amplitude = amplitudes[index];
        reference += Math.max(REFERENCE_COEFFICIENT, 1 / substep) * (amplitude + floor - reference);
        attacks[index] =
          amplitude > recent ? Math.log((reference + 2 * amplitude) / (reference + 2 * recent)) : 0;
        recent += RECENT_COEFFICIENT * (amplitude - recent);
      }
      references[band] = reference;
      recents[band] = recent;
      referenceTotal += reference;
    }
    meanReference = referenceTotal / references.length;
    return attacks;
  };
}
