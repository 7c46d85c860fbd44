/** Returns `values` at the fractional `position`, by linear interpolation. */
export function interpolateLinear(values: Float32Array, position: number): number {
  const index = position | 0;
  const lower = values[index];
  return lower + (position - index) * (values[index + 1] - lower);
}

/** Returns the offset, from -0.5 to 0.5, of the vertex of the parabola through a local maximum. */
export function getPeakOffset(values: Float32Array, peakIndex: number): number {
  const before = values[peakIndex - 1];
  const after = values[peakIndex + 1];
  return (after - before) / (2 * (2 * values[peakIndex] - before - after));
}

export function isPeak(values: Float32Array, index: number): boolean {
  return values[index] > values[index - 1] && values[index] >= values[index + 1];
}
