import type { Action } from '@reduxjs/toolkit';
import { audioInterrupted } from '../../app/audioEvents';
import { addAudioTaskListener, type AudioTask } from '../../app/audioTask';
import type { RootState } from '../../app/rootReducer';
import type { AddListener } from '../../app/storeTypes';
import { createClickScheduler, type ClickScheduler } from './clickScheduler';
import { createClockWatchdog } from './clockWatchdog';
import {
  beatHeard,
  playbackFailed,
  selectMetronomeSettings,
  selectMetronomeTempo,
} from './metronomeSlice';

/** Returns the tempo that the user chose with `action`, or null if it chose none. */
function getChosenBpm(action: Action, state: RootState, previousState: RootState): number | null {
  const bpm = selectMetronomeTempo(state);
  return bpm === selectMetronomeTempo(previousState) || beatHeard.match(action) ? null : bpm;
}

/** Keeps the click sounding, with the current settings, exactly while the slice is playing. */
export function addClickPlaybackListeners(addListener: AddListener): void {
  let activeScheduler: ClickScheduler | null = null;

  /** Runs one playback from opening the output until it is closed. */
  async function runPlayback({ api, isCurrent, dispatchIfCurrent }: AudioTask): Promise<void> {
    const { clickPlayer } = api.extra;
    const result = await clickPlayer.openOutput(() => dispatchIfCurrent(audioInterrupted()));
    if (result.isErr()) return dispatchIfCurrent(playbackFailed());

    const output = result.value;
    const hasClockStopped = createClockWatchdog();
    try {
      const scheduler = createClickScheduler(output, selectMetronomeSettings(api.getState()));
      activeScheduler = scheduler;
      while (isCurrent() && !hasClockStopped(output.getCurrentSeconds(), performance.now())) {
        scheduler.fillQueue();
        const beat = scheduler.takeHeardBeat();
        if (beat) api.dispatch(beatHeard(beat));
        await api.condition(() => !isCurrent(), scheduler.getWakeDelayMs());
      }
    } finally {
      activeScheduler = null;
      // Still current only if the clock stopped or the output threw.
      dispatchIfCurrent(playbackFailed());
      await output.close();
    }
  }

  addAudioTaskListener(
    addListener,
    ({ metronome }) => (metronome.isPlaying ? metronome.playbackId : null),
    runPlayback,
  );

  addListener({
    predicate: (action, state, previousState) =>
      selectMetronomeSettings(state) !== selectMetronomeSettings(previousState) ||
      getChosenBpm(action, state, previousState) !== null,
    effect: (action, { getState, getOriginalState }) =>
      activeScheduler?.applySettings(
        selectMetronomeSettings(getState()),
        getChosenBpm(action, getState(), getOriginalState()),
      ),
  });
}
