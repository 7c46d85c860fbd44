/** Filters one sample and keeps its state for the next. */
export type Filter = (sample: number) => number;

const MAX_CUTOFF_RATIO = 0.42;

/** Creates a two-pole state-variable filter. `cutoffHz` is limited to below the Nyquist rate. */
export function createFilter(
  type: 'lowPass' | 'bandPass' | 'highPass',
  cutoffHz: number,
  sampleRate: number,
): Filter {
  const gain = Math.tan(Math.PI * Math.min(cutoffHz / sampleRate, MAX_CUTOFF_RATIO));
  const feedback = gain + Math.SQRT2;
  const scale = 1 / (1 + gain * feedback);
  const state = new Float64Array(2);

  return (sample) => {
    const high = (sample - feedback * state[0] - state[1]) * scale;
    const band = gain * high + state[0];
    const low = gain * band + state[1];
    state[0] = gain * high + band;
    state[1] = gain * band + low;
    if (type === 'lowPass') return low;
    return type === 'bandPass' ? band : high;
  };
}
