import { LAG_COUNT } from './autocorrelation';
import { getPeakOffset, isPeak } from './interpolation';
import { convertBpmToLag } from './timeBase';

const SEARCH_RADIUS = 2;

function findNearbyPeak(autocorrelation: Float32Array, lag: number): number | null {
  const center = Math.round(lag);
  let highest = center;
  for (let index = center - SEARCH_RADIUS; index <= center + SEARCH_RADIUS; index++) {
    if (autocorrelation[index] > autocorrelation[highest]) highest = index;
  }
  return isPeak(autocorrelation, highest) && autocorrelation[highest] > 0 ? highest : null;
}

/** Refines `bpm` by a weighted least-squares fit to the autocorrelation's peak at each half beat. */
export function refineTempo(autocorrelation: Float32Array, bpm: number): number {
  const period = convertBpmToLag(bpm);
  let numerator = 0;
  let denominator = 0;
  for (let beats = 1; beats * period < LAG_COUNT - SEARCH_RADIUS - 2; beats += 0.5) {
    const peak = findNearbyPeak(autocorrelation, beats * period);
    if (peak === null) continue;
    const weight = autocorrelation[peak] ** 2;
    numerator += weight * beats * (peak + getPeakOffset(autocorrelation, peak));
    denominator += weight * beats * beats;
  }
  return denominator > 0 ? (bpm * period * denominator) / numerator : bpm;
}
