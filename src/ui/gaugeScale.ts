import { scaleLinear } from 'd3-scale';
import type { GaugeStyle } from '../skins/skin';
import { MAX_BPM, MIN_BPM } from '../tempo/tempoRange';

/** Maps BPM to degrees clockwise from 12 o'clock. */
export function createGaugeScale({ sweepDegrees }: Pick<GaugeStyle, 'sweepDegrees'>) {
  return scaleLinear([MIN_BPM, MAX_BPM], [-sweepDegrees / 2, sweepDegrees / 2]).clamp(true);
}
