// Bundled for Chromium: the real slice, scheduler and ClickPlayer over an OfflineAudioContext.
import { configureStore, createListenerMiddleware, type UnknownAction } from '@reduxjs/toolkit';
import { CLICK_SAMPLE_RATE, createClickPlayer } from '../../dev/click/clickPlayer';
import { SOUND_ASSETS } from '../../dev/click/soundAssets';
import { clickRequested } from '../../src/app/audioEvents';
import { addClickPlaybackListeners } from '../../src/features/metronome/clickPlayback';
import type { MetronomeSettings } from '../../src/features/metronome/metronomeSettings';
import { metronomeSlice, settingsChanged } from '../../src/features/metronome/metronomeSlice';
import { createTempoDetector } from '../../src/tempo/tempoDetector';
import type { TempoEstimate } from '../../src/tempo/tempoEstimate';
import { createOnsetFinder, type Onset } from './clickOnsets';

export interface Scenario {
  settings: Partial<MetronomeSettings>;
  durationSeconds: number;
  /** JavaScript runs only at multiples of this interval; in between it is stalled. */
  stallSeconds?: number;
  /** In order of time. Play is pressed at 0. */
  events?: { seconds: number; action: UnknownAction }[];
}

/** Moves the page's timers onto the audio clock. Returns the function that fires the due ones. */
function installAudioClockTimers(context: BaseAudioContext): () => void {
  const timers = new Set<{ dueSeconds: number; callback: () => void }>();
  Object.assign(globalThis, {
    setTimeout(callback: () => void, delayMs: number) {
      const timer = { dueSeconds: context.currentTime + delayMs / 1000, callback };
      timers.add(timer);
      return timer;
    },
    clearTimeout: (timer: any) => timers.delete(timer),
  });
  return () => {
    for (const timer of [...timers].filter(({ dueSeconds }) => dueSeconds <= context.currentTime)) {
      timers.delete(timer);
      timer.callback();
    }
  };
}

function createMetronomeStore(context: any) {
  const clickPlayer = createClickPlayer({
    createContext: () => context,
    // The bundler's binary loader makes each asset a Uint8Array.
    loadSound: (sound) => context.decodeAudioData((SOUND_ASSETS[sound] as any).slice().buffer),
    acquireSession: () => () => undefined,
  });
  const { middleware, startListening } = createListenerMiddleware({ extra: { clickPlayer } });
  addClickPlaybackListeners(startListening as any);
  return configureStore({
    reducer: { metronome: metronomeSlice.reducer },
    middleware: () => [middleware] as any,
  });
}

async function renderSamples(scenario: Scenario): Promise<Float32Array> {
  const { settings, durationSeconds, stallSeconds = 0.02, events = [] } = scenario;
  const context = new OfflineAudioContext({
    length: durationSeconds * CLICK_SAMPLE_RATE,
    sampleRate: CLICK_SAMPLE_RATE,
  });
  const pauseRenderingAt = context.suspend.bind(context);
  const resumeRendering = context.resume.bind(context);
  // Rendering goes on after Stop, so a click that was left in the queue appears in the samples.
  Object.assign(context, { resume: async () => undefined, suspend: async () => undefined });

  const fireDueTimers = installAudioClockTimers(context);
  const store = createMetronomeStore(context);
  const flushMicrotasks = () => (globalThis as any).scheduler.yield();
  const firstSourceCreation = new Promise<void>((resolve) => {
    const createBufferSource = context.createBufferSource.bind(context);
    context.createBufferSource = () => {
      resolve();
      return createBufferSource();
    };
  });
  store.dispatch(settingsChanged(settings));
  store.dispatch(clickRequested());
  await firstSourceCreation;

  const pendingEvents = [...events];
  for (let step = 1; step < Math.floor(durationSeconds / stallSeconds); step++) {
    void pauseRenderingAt(step * stallSeconds).then(async () => {
      while (pendingEvents[0]?.seconds <= context.currentTime) {
        store.dispatch(pendingEvents.shift()!.action);
      }
      fireDueTimers();
      await flushMicrotasks();
      await resumeRendering();
    });
  }
  return (await context.startRendering()).getChannelData(0);
}

export async function renderOnsets(scenario: Scenario): Promise<Onset[]> {
  const onsets: Onset[] = [];
  createOnsetFinder(onsets, CLICK_SAMPLE_RATE)(await renderSamples(scenario), 0);
  return onsets;
}

export async function detectRenderedTempo(scenario: Scenario): Promise<TempoEstimate> {
  const estimates: TempoEstimate[] = [];
  const detector = createTempoDetector((estimate) => estimates.push(estimate));
  detector.processFrame(await renderSamples(scenario), CLICK_SAMPLE_RATE);
  return estimates.at(-1)!;
}
