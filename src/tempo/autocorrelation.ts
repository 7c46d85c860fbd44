import {
  LAG_COUNT,
  createCorrelogram,
  normalizeCorrelogram,
  type Correlogram,
} from './correlogram';
import { BATCH_STEPS, STEPS_PER_SECOND } from './timeBase';

const MEMORY_SECONDS = 16;
const BATCH_DECAY = Math.exp(-BATCH_STEPS / STEPS_PER_SECOND / MEMORY_SECONDS);
const SNAPSHOT_STEPS = 2 * BATCH_STEPS;
const MAX_TRUNCATION_SECONDS = 6;
const SNAPSHOT_COUNT = Math.ceil((MAX_TRUNCATION_SECONDS * STEPS_PER_SECOND) / SNAPSHOT_STEPS) + 1;

/** The time from some moment until now. It grows as batches are added. */
export interface Span {
  /** Returns the span's autocorrelation, in a reused object. */
  read(): Correlogram;
  /** Shortens the span to its last `seconds`, which must be at most 6. */
  truncate(seconds: number): void;
}

export interface Autocorrelator {
  /** Adds BATCH_STEPS rows of one value per channel. */
  addBatch(batch: Float32Array): void;
  /** Returns a span that starts at the first batch. */
  createSpan(): Span;
}

function subtractScaled(
  minuend: Float32Array,
  subtrahend: Float32Array,
  scale: number,
  output: Float32Array,
): void {
  const length = output.length;
  for (let index = 0; index < length; index++) {
    output[index] = minuend[index] - scale * subtrahend[index];
  }
}

/** Copies SNAPSHOT_STEPS lags of every channel, multiplied by `scale`. */
function copyLags(source: Float32Array, firstLag: number, scale: number, output: Float32Array) {
  const length = output.length;
  for (let start = firstLag; start < length; start += LAG_COUNT) {
    for (let index = start, end = start + SNAPSHOT_STEPS; index < end; index++) {
      output[index] = scale * source[index];
    }
  }
}

/** Adds the lag products of the four newest values of `history`, which is ordered newest first. */
function accumulateProducts(history: Float32Array, sums: Float32Array, offset: number): void {
  const decay = BATCH_DECAY;
  const new0 = history[0];
  const new1 = history[1];
  const new2 = history[2];
  const new3 = history[3];
  let old0 = new0;
  let old1 = new1;
  let old2 = new2;
  const end = offset + LAG_COUNT;
  for (let index = offset, source = 3; index < end; index++, source++) {
    const old3 = history[source];
    sums[index] = decay * sums[index] + new0 * old0 + new1 * old1 + new2 * old2 + new3 * old3;
    old0 = old1;
    old1 = old2;
    old2 = old3;
  }
}

/**
 * Keeps one running, exponentially decaying sum of lag products per channel. A span is that sum
 * minus earlier snapshots of it, so no product is computed twice however many spans are read.
 */
export function createAutocorrelator(channelCount: number): Autocorrelator {
  const createSums = () => new Float32Array(channelCount * LAG_COUNT);
  const histories = Array.from(
    { length: channelCount },
    () => new Float32Array(LAG_COUNT + BATCH_STEPS),
  );
  const sums = createSums();
  const snapshots = Array.from({ length: SNAPSHOT_COUNT }, createSums);
  const getSnapshot = (step: number) => snapshots[(step / SNAPSHOT_STEPS) % SNAPSHOT_COUNT];
  const getDecay = (stepCount: number) => BATCH_DECAY ** (stepCount / BATCH_STEPS);
  const snapshotListeners: (() => void)[] = [];
  let currentStep = 0;

  function addBatch(batch: Float32Array): void {
    for (let channel = 0; channel < channelCount; channel++) {
      const history = histories[channel];
      history.copyWithin(BATCH_STEPS, 0);
      for (let step = 0; step < BATCH_STEPS; step++) {
        history[BATCH_STEPS - 1 - step] = batch[step * channelCount + channel];
      }
      accumulateProducts(history, sums, channel * LAG_COUNT);
    }
    currentStep += BATCH_STEPS;
    if (currentStep % SNAPSHOT_STEPS === 0) {
      getSnapshot(currentStep).set(sums);
      snapshotListeners.forEach((listener) => listener());
    }
  }

  function createSpan(): Span {
    const correlogram = createCorrelogram(channelCount);
    // The products with a factor from before the span, scaled to the time of `firstStep`.
    const excluded = createSums();
    let excludedLagCount = LAG_COUNT;
    let firstStep = 0;
    // The step at which `correlogram` was computed, or null after a truncation.
    let readStep: number | null = null;

    // The last such product at a lag arrives that many steps after the start of the span.
    function excludeEarlierProducts(): void {
      while (excludedLagCount < LAG_COUNT && firstStep + excludedLagCount <= currentStep) {
        const snapshot = getSnapshot(firstStep + excludedLagCount);
        copyLags(snapshot, excludedLagCount, 1 / getDecay(excludedLagCount), excluded);
        excludedLagCount += SNAPSHOT_STEPS;
      }
    }
    snapshotListeners.push(excludeEarlierProducts);

    return {
      read() {
        if (readStep === currentStep) return correlogram;
        readStep = currentStep;
        const { channels } = correlogram;
        const decay = getDecay(currentStep - firstStep);
        subtractScaled(sums, excluded, decay, channels);
        for (let offset = 0; offset < channels.length; offset += LAG_COUNT) {
          channels.fill(0, offset + excludedLagCount, offset + LAG_COUNT);
        }
        correlogram.seconds = (currentStep - firstStep) / STEPS_PER_SECOND;
        normalizeCorrelogram(correlogram, (BATCH_STEPS * (1 - decay)) / (1 - BATCH_DECAY));
        return correlogram;
      },
      truncate(seconds) {
        const snapshotIndex = Math.floor(
          (currentStep - seconds * STEPS_PER_SECOND) / SNAPSHOT_STEPS,
        );
        if (snapshotIndex * SNAPSHOT_STEPS <= firstStep) return;
        firstStep = snapshotIndex * SNAPSHOT_STEPS;
        excludedLagCount = 0;
        readStep = null;
        excludeEarlierProducts();
      },
    };
  }

  return { addBatch, createSpan };
}
