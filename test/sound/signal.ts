export interface SignalOptions {
  durationSeconds: number;
  sampleRate: number;
}

export function generateSilence({ durationSeconds, sampleRate }: SignalOptions): Float32Array {
  return new Float32Array(Math.round(durationSeconds * sampleRate));
}

export function convertDecibelsToGain(decibels: number): number {
  return 10 ** (decibels / 20);
}

export function measureEnergy(samples: Float32Array): number {
  let energy = 0;
  for (let index = 0; index < samples.length; index++) energy += samples[index] * samples[index];
  return energy;
}

export function measureRms(samples: Float32Array): number {
  return Math.sqrt(measureEnergy(samples) / Math.max(1, samples.length));
}

/** Returns the RMS level in dBFS, which is -Infinity for silence. */
export function measureLevel(samples: Float32Array): number {
  return 20 * Math.log10(measureRms(samples));
}

export function measurePeak(samples: Float32Array): number {
  let peak = 0;
  for (let index = 0; index < samples.length; index++) {
    peak = Math.max(peak, Math.abs(samples[index]));
  }
  return peak;
}

/** Adds `source` to `target` from index `offset` on. What falls outside `target` is dropped. */
export function mixInto(target: Float32Array, source: Float32Array, offset = 0, gain = 1): void {
  const end = Math.min(source.length, target.length - offset);
  for (let index = Math.max(0, -offset); index < end; index++) {
    target[offset + index] += gain * source[index];
  }
}

export function applyGain(samples: Float32Array, gain: number): Float32Array {
  const scaled = new Float32Array(samples.length);
  mixInto(scaled, samples, 0, gain);
  return scaled;
}

/** Returns a copy with an RMS level of `levelDbfs`. Silence stays silent. */
export function setLevel(samples: Float32Array, levelDbfs: number): Float32Array {
  return applyGain(samples, convertDecibelsToGain(levelDbfs) / (measureRms(samples) || 1));
}

/** Returns a copy whose largest magnitude is `peak`. Silence stays silent. */
export function setPeak(samples: Float32Array, peak: number): Float32Array {
  return applyGain(samples, peak / (measurePeak(samples) || 1));
}

/** Returns a copy limited to ±`limit`, as an overloaded converter would record it. */
export function clipSignal(samples: Float32Array, limit = 1): Float32Array {
  return samples.map((sample) => Math.min(limit, Math.max(-limit, sample)));
}

/** Returns the sum, which is as long as the longest signal. */
export function mixSignals(...signals: Float32Array[]): Float32Array {
  const mix = new Float32Array(Math.max(0, ...signals.map((signal) => signal.length)));
  for (const signal of signals) mixInto(mix, signal);
  return mix;
}

export function concatenateSignals(...signals: Float32Array[]): Float32Array {
  const joined = new Float32Array(signals.reduce((length, signal) => length + signal.length, 0));
  let offset = 0;
  for (const signal of signals) {
    joined.set(signal, offset);
    offset += signal.length;
  }
  return joined;
}

/** Splits `samples` into views of `frameLength` samples. The last one may be shorter. */
export function splitIntoFrames(samples: Float32Array, frameLength: number): Float32Array[] {
  return Array.from({ length: Math.ceil(samples.length / frameLength) }, (_, index) =>
    samples.subarray(index * frameLength, (index + 1) * frameLength),
  );
}
