/**
 * Returns the cubic B-spline of `values` at the fractional `position`. It smooths, so a narrow
 * peak is not pulled towards a whole index.
 */
export function interpolateSpline(values: Float32Array, position: number): number {
  const index = position | 0;
  const after = position - index;
  const before = 1 - after;
  return (
    (before * before * before * values[index - 1] +
      (4 - 3 * after * after * (1 + before)) * values[index] +
      (4 - 3 * before * before * (1 + after)) * values[index + 1] +
      after * after * after * values[index + 2]) /
    6
  );
}
