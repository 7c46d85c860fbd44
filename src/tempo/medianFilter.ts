const WINDOW_LENGTH = 5;

/** Returns a function that gives the median of its last five inputs. It never averages two. */
export function createMedianFilter(): (value: number) => number {
  let values: number[] = [];
  return (value) => {
    values = [value, ...values].slice(0, WINDOW_LENGTH);
    return [...values].sort((a, b) => a - b)[values.length >> 1];
  };
}
