import { isConfident, type TempoEstimate } from '../../tempo/tempoEstimate';
import { clampBpm } from '../../tempo/tempoRange';
import { isSameTempo } from '../../tempo/tempoRelations';
import { createLiveReading, type Detection, type LiveReading } from './liveReading';
import { getShownReading, HISTORY_SECONDS, type LiveState } from './liveState';
import { foldIntoRange, type PreferredRangeId } from './preferredRange';
import { followChoice } from './rivalChoice';

function applyDetection(state: LiveState, detection: Detection, rangeId: PreferredRangeId): void {
  const choice = state.rivalChoice && followChoice(state.rivalChoice, detection);
  // An uncertain, unrelated estimate, as during a fill, does not cancel the choice.
  if (choice || isConfident(detection)) state.rivalChoice = choice;

  const bpm = choice?.bpm ?? foldIntoRange(detection.bpm, rangeId, state.reading?.bpm);
  state.reading = createLiveReading(detection, bpm, state.reading?.rivals);
  if (isConfident(detection)) state.lastConfidentReading = state.reading;
  state.history.push({ t: state.elapsedSeconds, bpm });
}

export function applyEstimate(
  state: LiveState,
  { timeSeconds, status, songIndex, bpm, confidence, rivals }: TempoEstimate,
  rangeId: PreferredRangeId,
): void {
  state.status = status;
  state.elapsedSeconds = timeSeconds;
  if (songIndex !== state.song.index) {
    state.song = { index: songIndex, startSeconds: timeSeconds };
    state.rivalChoice = null;
  }

  if (bpm === null) state.reading = null;
  else applyDetection(state, { bpm, confidence, rivals }, rangeId);

  while (state.history.length > 0 && state.history[0].t < timeSeconds - HISTORY_SECONDS) {
    state.history.shift();
  }
}

/** Rescales the trailing points of this song that lead without a jump to `fromBpm`. */
function rescaleHistory(state: LiveState, fromBpm: number, toBpm: number): void {
  let followingBpm = fromBpm;
  for (const point of [...state.history].reverse()) {
    if (point.t < state.song.startSeconds || !isSameTempo(point.bpm, followingBpm)) return;
    followingBpm = point.bpm;
    point.bpm = clampBpm((point.bpm * toBpm) / fromBpm);
  }
}

/** Returns `reading` unchanged unless its tempo is `fromBpm`. */
function rescaleReading(reading: LiveReading, fromBpm: number, toBpm: number): LiveReading {
  if (!isSameTempo(reading.bpm, fromBpm)) return reading;
  const bpm = clampBpm(toBpm * (reading.bpm / fromBpm));
  return createLiveReading(reading.detection, bpm, reading.rivals);
}

export function applyRivalChoice(state: LiveState, rivalBpm: number): void {
  const shownReading = getShownReading(state);
  if (!shownReading) return;

  const { detection } = shownReading;
  state.rivalChoice = { bpm: rivalBpm, multiplier: rivalBpm / detection.bpm };
  rescaleHistory(state, shownReading.bpm, rivalBpm);

  state.reading &&= rescaleReading(state.reading, shownReading.bpm, rivalBpm);
  state.lastConfidentReading &&= rescaleReading(
    state.lastConfidentReading,
    shownReading.bpm,
    rivalBpm,
  );
}
