import { MEL_BAND_COUNT, LONG_WINDOW_STEPS } from './melSpectrum';
import { getSmoothingCoefficient } from './timeBase';

export const ONSET_BAND_COUNT = 16;

const GROUP_SIZE = MEL_BAND_COUNT / ONSET_BAND_COUNT;
const REFERENCE_COEFFICIENT = getSmoothingCoefficient(3);
const RECENT_COEFFICIENT = getSmoothingCoefficient(0.07);
const LEVEL_FLOOR = 1e-6;
/** A band this far below the mean holds only leakage, whose ripple would read as a beat. */
const RELATIVE_FLOOR = 0.02;

/**
 * Returns a function from one step of mel magnitudes to ONSET_BAND_COUNT onset strengths, in a
 * reused array. Each magnitude is compared with its own history, so neither the level nor the
 * loudspeaker's frequency response matters.
 */
export function createOnsetDetector(): (magnitudes: Float32Array) => Float32Array {
  const references = new Float64Array(MEL_BAND_COUNT);
  const recents = new Float64Array(MEL_BAND_COUNT);
  const onsets = new Float32Array(ONSET_BAND_COUNT);
  let stepCount = 0;
  let meanReference = 0;

  return (magnitudes) => {
    stepCount++;
    // A window that is still filling would read as an onset.
    if (stepCount <= LONG_WINDOW_STEPS) recents.set(magnitudes);
    const referenceCoefficient = Math.max(REFERENCE_COEFFICIENT, 1 / stepCount);
    const floor = LEVEL_FLOOR + RELATIVE_FLOOR * meanReference;
    const groupCount = onsets.length;
    let referenceTotal = 0;
    for (let group = 0, band = 0; group < groupCount; group++) {
      let growth = 1;
      for (const end = band + GROUP_SIZE; band < end; band++) {
        const magnitude = magnitudes[band];
        const recent = recents[band];
        let reference = references[band];
        reference += referenceCoefficient * (magnitude + floor - reference);
        references[band] = reference;
        referenceTotal += reference;
        recents[band] = recent + RECENT_COEFFICIENT * (magnitude - recent);
        if (magnitude > recent) growth *= (reference + 2 * magnitude) / (reference + 2 * recent);
      }
      // The outer logarithm keeps a click in silence near the range of music.
      onsets[group] = Math.log1p(Math.log(growth));
    }
    meanReference = referenceTotal / magnitudes.length;
    return onsets;
  };
}
