/** Receives `samples`, which the caller may overwrite afterwards. */
export type SampleSink = (samples: Float32Array) => void;

/** Returns a sink that regroups its input into blocks of `blockLength`, in a reused array. */
export function createBlockCollector(blockLength: number, onBlock: SampleSink): SampleSink {
  const block = new Float32Array(blockLength);
  let filledCount = 0;

  return (samples) => {
    for (let offset = 0; offset < samples.length;) {
      const count = Math.min(blockLength - filledCount, samples.length - offset);
      block.set(sliceView(samples, offset, count), filledCount);
      offset += count;
      filledCount = (filledCount + count) % blockLength;
      if (filledCount === 0) onBlock(block);
    }
  };
}

/** Like `subarray`, but allocates no view when the range is the whole array. */
export function sliceView(samples: Float32Array, offset: number, count: number): Float32Array {
  return count === samples.length ? samples : samples.subarray(offset, offset + count);
}
