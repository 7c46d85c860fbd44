import type { ClickOutput } from '../../services/clickPlayer';
import { changeTempo, createStartPosition, getBeatTime, planBeat, type BeatPlan } from './beatPlan';
import { SETTING_RANGES, type MetronomeSettings } from './metronomeSettings';
import type { HeardBeat } from './metronomeSlice';

/** Clicks are queued this far ahead, so a shorter stall of the JavaScript thread is inaudible. */
const LOOKAHEAD_SECONDS = 1;
const MAX_WAKE_DELAY_SECONDS = 0.1;
/** Time for the first click to reach the audio thread before it is due. */
const START_DELAY_SECONDS = 0.1;

export interface ClickScheduler {
  /** Queues the clicks that are due within the lookahead. */
  fillQueue(): void;
  /** Returns the latest beat heard since the previous call, if any. */
  takeHeardBeat(): HeardBeat | null;
  /** Returns the time until the two methods above should be called again. */
  getWakeDelayMs(): number;
  /** Applies `settings` from the next beat on. `chosenBpm` replaces the tempo of a running ramp. */
  applySettings(settings: MetronomeSettings, chosenBpm: number | null): void;
}

/** Squared, so that equal steps of `volume` sound about equally large. */
function getGain({ volume }: MetronomeSettings): number {
  return (volume / SETTING_RANGES.volume.max) ** 2;
}

export function createClickScheduler(
  output: ClickOutput,
  initialSettings: MetronomeSettings,
): ClickScheduler {
  let settings = initialSettings;
  const startSeconds = output.getCurrentSeconds() + START_DELAY_SECONDS;
  let nextPosition = createStartPosition(settings.bpm, startSeconds);
  let unheardBeats: BeatPlan[] = [];
  let chosenTempoBeatIndex = 0;
  output.setGain(getGain(settings));

  const getHeardSeconds = () => output.getCurrentSeconds() - output.getLatencySeconds();

  function queueClicksAfter(cutoffSeconds: number): void {
    while (getBeatTime(nextPosition) < output.getCurrentSeconds() + LOOKAHEAD_SECONDS) {
      const beat = planBeat(settings, nextPosition);
      for (const click of beat.clicks) {
        if (click.timeSeconds > cutoffSeconds) output.scheduleClick(click);
      }
      unheardBeats.push(beat);
      nextPosition = beat.nextPosition;
    }
  }

  return {
    // Clicks missed in a stall longer than the lookahead are skipped, not played in a burst.
    fillQueue: () => queueClicksAfter(output.getCurrentSeconds()),

    takeHeardBeat() {
      const heardSeconds = getHeardSeconds();
      const heardCount = unheardBeats.filter((beat) => beat.timeSeconds <= heardSeconds).length;
      const beat = unheardBeats.splice(0, heardCount).pop();
      if (!beat) return null;
      const { index, indexInBar, bpm } = beat.position;
      return {
        index,
        indexInBar,
        bpm,
        isTempoStale: index < chosenTempoBeatIndex,
        isMuted: beat.isMuted,
        timestampMs: Date.now() - 1000 * (heardSeconds - beat.timeSeconds),
      };
    },

    getWakeDelayMs() {
      const nextBeatSeconds = getBeatTime(unheardBeats.at(0)?.position ?? nextPosition);
      const delaySeconds = Math.min(MAX_WAKE_DELAY_SECONDS, nextBeatSeconds - getHeardSeconds());
      return Math.ceil(1000 * delaySeconds);
    },

    applySettings(newSettings, chosenBpm) {
      settings = newSettings;
      output.setGain(getGain(settings));

      const currentSeconds = output.getCurrentSeconds();
      const nextBeat = unheardBeats.find((beat) => beat.timeSeconds > currentSeconds);
      if (nextBeat) {
        // Its own click stays queued: replacing one that is about to start could lose or double it.
        output.cancelClicksAfter(nextBeat.timeSeconds);
        unheardBeats = unheardBeats.slice(0, unheardBeats.indexOf(nextBeat));
        nextPosition = nextBeat.position;
      }
      if (chosenBpm !== null) {
        nextPosition = changeTempo(nextPosition, chosenBpm);
        chosenTempoBeatIndex = nextPosition.index;
      }
      queueClicksAfter(nextBeat?.timeSeconds ?? currentSeconds);
    },
  };
}
