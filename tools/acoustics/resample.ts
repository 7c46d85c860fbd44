const PHASE_COUNT = 128;
/** Kernel length in periods of the lower rate. */
const KERNEL_PERIODS = 16;

/** Returns one Hann-windowed sinc kernel per fractional delay. `bandwidth` is at most 1. */
function createKernels(radius: number, bandwidth: number): Float32Array[] {
  return Array.from({ length: PHASE_COUNT + 1 }, (_, phase) =>
    new Float32Array(2 * radius).map((_, tap) => {
      const angle = Math.PI * (tap + 1 - radius - phase / PHASE_COUNT);
      const sinc = angle === 0 ? bandwidth : Math.sin(bandwidth * angle) / angle;
      return sinc * Math.cos(angle / (2 * radius)) ** 2;
    }),
  );
}

/**
 * Converts a whole signal between any two rates, without delay. Equal rates return `samples`.
 * The detector's streaming resampler has one output rate and too short a kernel for this.
 */
export function resample(samples: Float32Array, fromRate: number, toRate: number): Float32Array {
  if (fromRate === toRate) return samples;
  const step = fromRate / toRate;
  const bandwidth = Math.min(1, 1 / step);
  const radius = Math.ceil(KERNEL_PERIODS / 2 / bandwidth);
  const kernels = createKernels(radius, bandwidth);
  const padded = new Float32Array(samples.length + 2 * radius);
  padded.set(samples, radius - 1);

  const output = new Float32Array(Math.round(samples.length / step));
  for (let index = 0; index < output.length; index++) {
    const start = Math.floor(index * step);
    const kernel = kernels[Math.round((index * step - start) * PHASE_COUNT)];
    let total = 0;
    for (let tap = 0; tap < kernel.length; tap++) total += kernel[tap] * padded[start + tap];
    output[index] = total;
  }
  return output;
}

/** Plays `samples` `speed` times as fast. Tempo and pitch both scale by `speed`. */
export function changeSpeed(samples: Float32Array, speed: number): Float32Array {
  return resample(samples, speed, 1);
}
