import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  audioInterrupted,
  clickRequested,
  foregroundChanged,
  listeningRequested,
  renderFailed,
  type StopReason,
} from '../../app/audioEvents';
import { clampBpm } from '../../tempo/tempoRange';
import { DEFAULT_METRONOME_SETTINGS, type MetronomeSettings } from './metronomeSettings';

/** A beat that has reached the loudspeaker. */
export interface HeardBeat {
  /** Counted from Play. */
  index: number;
  indexInBar: number;
  bpm: number;
  /** The user has chosen another tempo since this beat was rendered. */
  isTempoStale: boolean;
  isMuted: boolean;
  /** When it was heard, on the clock of `Date.now()`. */
  timestampMs: number;
}

export interface MetronomeState {
  settings: MetronomeSettings;
  isPlaying: boolean;
  /** Increments at each Play, so that late replies to an earlier one can be ignored. */
  playbackId: number;
  stopReason: StopReason | 'error' | null;
  /** The tempo that a running ramp has reached. `settings.bpm` keeps its start for the next run. */
  rampBpm: number | null;
  /** The value of `rampBpm` when the click last stopped. */
  stoppedRampBpm: number | null;
  beat: HeardBeat | null;
}

const initialState: MetronomeState = {
  settings: DEFAULT_METRONOME_SETTINGS,
  isPlaying: false,
  playbackId: 0,
  stopReason: null,
  rampBpm: null,
  stoppedRampBpm: null,
  beat: null,
};

function getTempo(state: MetronomeState): number {
  return state.rampBpm ?? state.settings.bpm;
}

/** A running ramp starts again from `bpm`. */
function setTempo(state: MetronomeState, bpm: number): void {
  state.settings.bpm = clampBpm(Math.round(bpm));
  state.rampBpm = null;
}

function stopPlaying(state: MetronomeState, reason: MetronomeState['stopReason']): void {
  if (!state.isPlaying) return;
  state.isPlaying = false;
  state.stopReason = reason;
  state.stoppedRampBpm = state.rampBpm;
  state.rampBpm = null;
  state.beat = null;
}

export const metronomeSlice = createSlice({
  name: 'metronome',
  initialState,
  reducers: {
    metronomeSettingsLoaded(state, { payload }: PayloadAction<MetronomeSettings>) {
      state.settings = payload;
      state.rampBpm = null;
    },
    settingsChanged(state, { payload: changes }: PayloadAction<Partial<MetronomeSettings>>) {
      // Switching a running ramp off holds the tempo that it has reached.
      if (changes.hasRamp === false) state.settings.bpm = getTempo(state);
      if ('hasRamp' in changes || 'bpm' in changes) state.rampBpm = null;
      Object.assign(state.settings, changes);
    },
    tempoStepped(state, { payload: stepBpm }: PayloadAction<number>) {
      if (state.rampBpm === null) setTempo(state, state.settings.bpm + stepBpm);
      else state.rampBpm = clampBpm(state.rampBpm + stepBpm);
    },
    tempoTyped: (state, { payload: bpm }: PayloadAction<number>) => setTempo(state, bpm),
    tempoSent(state, { payload: bpm }: PayloadAction<number>) {
      state.settings.hasRamp = false;
      state.settings.hasSilentBars = false;
      state.stopReason = null;
      setTempo(state, bpm);
    },
    beatHeard(state, { payload: beat }: PayloadAction<HeardBeat>) {
      if (!state.isPlaying) return;
      state.beat = beat;
      if (state.settings.hasRamp && !beat.isTempoStale) state.rampBpm = beat.bpm;
    },
    stopPressed: (state) => stopPlaying(state, 'stopped'),
    playbackFailed: (state) => stopPlaying(state, 'error'),
  },
  extraReducers: (builder) =>
    builder
      .addCase(clickRequested, (state) => {
        if (state.isPlaying) return;
        state.isPlaying = true;
        state.playbackId += 1;
        state.stopReason = null;
      })
      .addCase(listeningRequested, (state) => stopPlaying(state, 'stopped'))
      .addCase(renderFailed, (state) => stopPlaying(state, 'stopped'))
      .addCase(audioInterrupted, (state) => stopPlaying(state, 'interruption'))
      .addCase(foregroundChanged, (state, { payload: { isForeground } }) => {
        if (!isForeground) stopPlaying(state, 'background');
      }),
  selectors: {
    selectIsClickPlaying: (state) => state.isPlaying,
    selectMetronomeSettings: (state) => state.settings,
    selectMetronomeTempo: getTempo,
    selectHeardBeat: (state) => state.beat,
  },
});

export const {
  metronomeSettingsLoaded,
  settingsChanged,
  tempoStepped,
  tempoTyped,
  tempoSent,
  beatHeard,
  stopPressed,
  playbackFailed,
} = metronomeSlice.actions;
export const {
  selectIsClickPlaying,
  selectMetronomeSettings,
  selectMetronomeTempo,
  selectHeardBeat,
} = metronomeSlice.selectors;
