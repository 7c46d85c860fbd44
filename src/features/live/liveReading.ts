import { isConfident } from '../../tempo/tempoEstimate';
import { isSameTempo, listMultiples, OCTAVE_RATIOS } from '../../tempo/tempoRelations';

/** An estimate that has a tempo. */
export interface Detection {
  bpm: number;
  confidence: number;
  rivals: number[];
}

/** A detection as shown: after the preferred range or the user's chosen rival. */
export interface LiveReading extends Detection {
  detection: Detection;
}

const MAX_RIVAL_COUNT = 2;

export function formatReading(reading: Detection): string {
  return reading.bpm.toFixed(isConfident(reading) ? 1 : 0);
}

/** The detector's ranking without `bpm` itself; always includes the half or the double. */
function listRivals(detection: Detection, bpm: number): number[] {
  const ranked = [detection.bpm, ...detection.rivals].filter((rival) => !isSameTempo(rival, bpm));
  const rivals = ranked.slice(0, MAX_RIVAL_COUNT);
  const octaves = listMultiples(bpm, OCTAVE_RATIOS);
  const hasOctave = rivals.some((rival) => octaves.some((octave) => isSameTempo(rival, octave)));
  return hasOctave ? rivals : [...rivals.slice(0, MAX_RIVAL_COUNT - 1), Math.min(...octaves)];
}

export function createLiveReading(
  detection: Detection,
  bpm: number,
  previousRivals: number[] = [],
): LiveReading {
  const rivals = listRivals(detection, bpm);
  // A rival that is still offered keeps its position, so that it does not move under a finger.
  const hasSwapped = rivals.some(
    (rival, index) => previousRivals.findIndex((other) => isSameTempo(rival, other)) === 1 - index,
  );
  if (hasSwapped) rivals.reverse();
  return { bpm, confidence: detection.confidence, rivals, detection };
}
