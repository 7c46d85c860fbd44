import type { Correlogram } from './correlogram';
import { interpolateLinear } from './interpolation';
import { convertBpmToLag } from './timeBase';

/** The envelope's correlation at the beat less that at the half beat. Few songs reach it. */
const MIN_CLICK_CONTRAST = 0.7;
/** The ripple of a steady tone is as periodic as clicks, but far fainter. */
const MIN_CLICK_VARIANCE = 0.03;
const MAX_CORRECTION = 20;

/**
 * Returns a factor for the odds of `bpm`. At a period of a whole number of steps and a half,
 * identical clicks fall alternately on and between steps. The score then takes every second one
 * for an off-beat and favours half the tempo.
 */
export function getAliasingCorrection({ channels, variances }: Correlogram, bpm: number): number {
  // The envelope is channel 0.
  const period = convertBpmToLag(bpm);
  const contrast = interpolateLinear(channels, period) - interpolateLinear(channels, period / 2);
  const isClickTrack = contrast >= MIN_CLICK_CONTRAST && variances[0] >= MIN_CLICK_VARIANCE;
  return isClickTrack ? MAX_CORRECTION ** (Math.sin(Math.PI * period) ** 2) : 1;
}
