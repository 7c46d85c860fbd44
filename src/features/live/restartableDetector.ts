import { fromThrowable } from 'neverthrow';
import { createTempoDetector } from '../../tempo/tempoDetector';
import type { TempoEstimate } from '../../tempo/tempoEstimate';

/** A detector whose evidence can be discarded while its time and song index keep counting. */
export function createRestartableDetector(onEstimate: (estimate: TempoEstimate) => void) {
  let latestPosition = { timeSeconds: 0, songIndex: 0 };

  function createDetector() {
    const origin = latestPosition;
    return createTempoDetector((estimate) => {
      latestPosition = {
        timeSeconds: origin.timeSeconds + estimate.timeSeconds,
        songIndex: origin.songIndex + estimate.songIndex,
      };
      onEstimate({ ...estimate, ...latestPosition });
    });
  }

  let detector = createDetector();
  return {
    /** Fails on a sample rate that the detector does not support. */
    processFrame: fromThrowable((samples: Float32Array, sampleRate: number) =>
      detector.processFrame(samples, sampleRate),
    ),
    restart() {
      detector = createDetector();
    },
  };
}
