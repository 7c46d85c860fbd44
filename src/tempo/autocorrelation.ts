import { BATCH_STEPS, STEPS_PER_SECOND } from './timeBase';

/** Lags from 0 to about 6 s. */
export const LAG_COUNT = 512;

const MEMORY_SECONDS = 16;
const BATCH_DECAY = Math.exp(-BATCH_STEPS / STEPS_PER_SECOND / MEMORY_SECONDS);
const SNAPSHOT_STEPS = 4 * BATCH_STEPS;
const SNAPSHOT_COUNT = 22;
const ENERGY_FLOOR = 1e-3;

export interface Correlogram {
  /** LAG_COUNT values per channel, each divided by the channel's value at lag 0. */
  channels: Float32Array;
  /** The mean of the channels. */
  pooled: Float32Array;
  /** Seconds of audio covered. */
  seconds: number;
}

export interface Autocorrelator {
  /** Adds BATCH_STEPS rows of one value per channel. */
  addBatch(batch: Float32Array): void;
  /** Writes the autocorrelation of all retained audio to `output`. */
  readAll(output: Correlogram): void;
  /** Writes the autocorrelation of the last `seconds`, at most 7.5, to `output`. */
  readRecent(seconds: number, output: Correlogram): void;
  /** Discards all but the last `seconds`, at most 7.5. */
  truncate(seconds: number): void;
}

export function createCorrelogram(channelCount: number): Correlogram {
  return {
    channels: new Float32Array(channelCount * LAG_COUNT),
    pooled: new Float32Array(LAG_COUNT),
    seconds: 0,
  };
}

/** Divides raw lag products by their lag-0 value in place, and fills `pooled`. */
export function normalizeCorrelogram({ channels, pooled }: Correlogram): void {
  const channelWeight = LAG_COUNT / channels.length;
  pooled.fill(0);
  for (let offset = 0; offset < channels.length; offset += LAG_COUNT) {
    const scale = 1 / (channels[offset] + ENERGY_FLOOR);
    for (let lag = 0; lag < LAG_COUNT; lag++) {
      const value = channels[offset + lag] * scale;
      channels[offset + lag] = value;
      pooled[lag] += channelWeight * value;
    }
  }
}

/** Adds the lag products of the newest batch of `history`, which is ordered newest first. */
function accumulateProducts(history: Float32Array, sums: Float32Array, offset: number): void {
  for (let lag = 0; lag < LAG_COUNT; lag++) {
    let total = BATCH_DECAY * sums[offset + lag];
    for (let step = 0; step < BATCH_STEPS; step++) {
      total += history[step] * history[step + lag];
    }
    sums[offset + lag] = total;
  }
}

/**
 * Keeps a running, exponentially decaying sum of lag products per channel. The autocorrelation of
 * a recent window is that sum minus earlier snapshots of it, so no product is computed twice.
 */
export function createAutocorrelator(channelCount: number): Autocorrelator {
  const size = channelCount * LAG_COUNT;
  const histories = Array.from(
    { length: channelCount },
    () => new Float32Array(LAG_COUNT + BATCH_STEPS),
  );
  const sums = new Float32Array(size);
  const snapshots = Array.from({ length: SNAPSHOT_COUNT }, () => new Float32Array(size));
  const discarded = new Float32Array(size);
  let discardedDecay = 0;
  let stepCount = 0;
  let firstStep = 0;

  /** Writes the products whose earlier factor is within the window; returns its length in steps. */
  function sumWindow(seconds: number, output: Float32Array): number {
    const startStep = Math.max(firstStep, stepCount - seconds * STEPS_PER_SECOND);
    const firstSnapshot = Math.round(startStep / SNAPSHOT_STEPS);
    output.fill(0);
    for (let firstLag = 0; firstLag < LAG_COUNT; firstLag += SNAPSHOT_STEPS) {
      const snapshotStep = firstSnapshot * SNAPSHOT_STEPS + firstLag;
      if (snapshotStep >= stepCount) break;
      const snapshot = snapshots[(snapshotStep / SNAPSHOT_STEPS) % SNAPSHOT_COUNT];
      const decay = BATCH_DECAY ** ((stepCount - snapshotStep) / BATCH_STEPS);
      for (let start = firstLag; start < size; start += LAG_COUNT) {
        for (let index = start; index < start + SNAPSHOT_STEPS; index++) {
          output[index] = sums[index] - decay * snapshot[index];
        }
      }
    }
    return stepCount - firstSnapshot * SNAPSHOT_STEPS;
  }

  return {
    addBatch(batch) {
      for (let channel = 0; channel < channelCount; channel++) {
        const history = histories[channel];
        history.copyWithin(BATCH_STEPS, 0);
        for (let step = 0; step < BATCH_STEPS; step++) {
          history[BATCH_STEPS - 1 - step] = batch[step * channelCount + channel];
        }
        accumulateProducts(history, sums, channel * LAG_COUNT);
      }
      discardedDecay *= BATCH_DECAY;
      stepCount += BATCH_STEPS;
      if (stepCount % SNAPSHOT_STEPS === 0) {
        snapshots[(stepCount / SNAPSHOT_STEPS) % SNAPSHOT_COUNT].set(sums);
      }
    },
    readAll(output) {
      for (let index = 0; index < size; index++) {
        output.channels[index] = sums[index] - discardedDecay * discarded[index];
      }
      output.seconds = (stepCount - firstStep) / STEPS_PER_SECOND;
      normalizeCorrelogram(output);
    },
    readRecent(seconds, output) {
      output.seconds = sumWindow(seconds, output.channels) / STEPS_PER_SECOND;
      normalizeCorrelogram(output);
    },
    truncate(seconds) {
      firstStep = stepCount - sumWindow(seconds, discarded);
      for (let index = 0; index < size; index++) {
        discarded[index] = sums[index] - discarded[index];
      }
      discardedDecay = 1;
    },
  };
}
