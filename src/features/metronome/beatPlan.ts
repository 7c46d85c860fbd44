import { range } from 'd3-array';
import type { Click } from '../../services/clickPlayer';
import type { MetronomeSettings } from './metronomeSettings';

export interface BeatPosition {
  /** Counted from Play. */
  index: number;
  indexInBar: number;
  bpm: number;
  /** The beat at which `bpm` took effect. Later times are multiples from it, so no error accumulates. */
  anchor: { index: number; timeSeconds: number };
  /** Bars completed since the last ramp step. */
  rampBarIndex: number;
  /** Bars completed in the current cycle of played and muted bars. */
  cycleBarIndex: number;
}

export interface BeatPlan {
  position: BeatPosition;
  timeSeconds: number;
  isMuted: boolean;
  /** The click on the beat, then its subdivisions; empty in a silent bar. */
  clicks: Click[];
  nextPosition: BeatPosition;
}

export function createStartPosition(bpm: number, timeSeconds: number): BeatPosition {
  const anchor = { index: 0, timeSeconds };
  return { index: 0, indexInBar: 0, bpm, anchor, rampBarIndex: 0, cycleBarIndex: 0 };
}

/** Returns the time of the beat, or of the point `beatFraction` into it, in seconds. */
export function getBeatTime({ index, bpm, anchor }: BeatPosition, beatFraction = 0): number {
  return anchor.timeSeconds + ((index - anchor.index + beatFraction) * 60) / bpm;
}

/** Changes the interval that follows the beat; its time and its bar position stay. */
export function changeTempo(position: BeatPosition, bpm: number): BeatPosition {
  if (bpm === position.bpm) return position;
  const anchor = { index: position.index, timeSeconds: getBeatTime(position) };
  return { ...position, bpm, anchor };
}

export function isAccented({ accentFirst }: MetronomeSettings, indexInBar: number): boolean {
  return accentFirst && indexInBar === 0;
}

function stepRamp({ rampStepBpm, rampTargetBpm }: MetronomeSettings, bpm: number): number {
  return bpm < rampTargetBpm
    ? Math.min(rampTargetBpm, bpm + rampStepBpm)
    : Math.max(rampTargetBpm, bpm - rampStepBpm);
}

function advancePosition(settings: MetronomeSettings, position: BeatPosition): BeatPosition {
  const nextBeat = { ...position, index: position.index + 1, indexInBar: position.indexInBar + 1 };
  if (nextBeat.indexInBar < settings.beatsPerBar) return nextBeat;

  const cycleBarCount = settings.playedBarCount + settings.mutedBarCount;
  const continuesCycle = settings.hasSilentBars && position.cycleBarIndex + 1 < cycleBarCount;
  const cycleBarIndex = continuesCycle ? position.cycleBarIndex + 1 : 0;
  const rampBarIndex = settings.hasRamp ? position.rampBarIndex + 1 : 0;
  const nextBar = { ...nextBeat, indexInBar: 0, cycleBarIndex, rampBarIndex };
  if (rampBarIndex < settings.rampBarCount) return nextBar;

  return changeTempo({ ...nextBar, rampBarIndex: 0 }, stepRamp(settings, position.bpm));
}

/** Returns the clicks of the beat at `beatPosition`, with every practice aid applied. */
export function planBeat(settings: MetronomeSettings, beatPosition: BeatPosition): BeatPlan {
  // During a ramp the position carries the tempo; otherwise the settings do.
  const position = settings.hasRamp ? beatPosition : changeTempo(beatPosition, settings.bpm);
  const isMuted = settings.hasSilentBars && position.cycleBarIndex >= settings.playedBarCount;
  const beatSound = isAccented(settings, position.indexInBar) ? 'accent' : 'beat';
  const clicks = range(settings.clicksPerBeat).map((clickIndex): Click => ({
    sound: clickIndex === 0 ? beatSound : 'subdivision',
    timeSeconds: getBeatTime(position, clickIndex / settings.clicksPerBeat),
  }));
  return {
    position,
    timeSeconds: getBeatTime(position),
    isMuted,
    clicks: isMuted ? [] : clicks,
    nextPosition: advancePosition(settings, position),
  };
}
