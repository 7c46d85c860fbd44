import { SUBSTEP_COUNT } from './timeBase';

/** Rectifies and downsamples one step of each band to SUBSTEP_COUNT values of `amplitudes`. */
export function writeBandAmplitudes(bands: Float32Array[], amplitudes: Float32Array): void {
  for (let bandIndex = 0, offset = 0; bandIndex < bands.length; bandIndex++) {
    const band = bands[bandIndex];
    const length = band.length;
    const substepLength = length / SUBSTEP_COUNT;
    const { abs } = Math;
    for (let index = 0; index < length; offset++) {
      let total = 0;
      for (const end = index + substepLength; index < end; index++) total += abs(band[index]);
      amplitudes[offset] = total / substepLength;
    }
  }
}
