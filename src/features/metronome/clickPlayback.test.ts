import { pairs } from 'd3-array';
import { createFakeServices } from '../../../test/standIns/fakeServices';
import { clickRequested, foregroundChanged, listeningRequested } from '../../app/audioEvents';
import { createAppStore, type AppStore } from '../../app/store';
import {
  selectMetronomeTempo,
  settingsChanged,
  stopPressed,
  tempoSent,
  tempoStepped,
  tempoTyped,
} from './metronomeSlice';

let services: ReturnType<typeof createFakeServices>;
let store: AppStore;

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
  store = createAppStore(services);
});

async function dispatchAndWait(action: { type: string }, durationMs = 0) {
  store.dispatch(action);
  await jest.advanceTimersByTimeAsync(durationMs);
}

const playFor = (durationMs: number) => dispatchAndWait(clickRequested(), durationMs);
const getMetronomeState = () => store.getState().metronome;
const getShownTempo = () => selectMetronomeTempo(store.getState());

function getIntervalTempos(): number[] {
  return pairs(services.clickPlayer.getPlayedClicks(), (previousClick, click) =>
    Math.round(60 / (click.timeSeconds - previousClick.timeSeconds)),
  );
}

describe('stopping', () => {
  test('Stop while the output opens plays nothing', async () => {
    store.dispatch(clickRequested());
    await Promise.resolve();
    await dispatchAndWait(stopPressed(), 2000);
    expect(services.clickPlayer).toMatchObject({ isOpen: false, clicks: [] });
  });

  test('starting Live stops the click', async () => {
    await playFor(0);
    await dispatchAndWait(listeningRequested());
    expect(services.clickPlayer.isOpen).toBe(false);
    expect(services.audioInput.listeners.size).toBe(1);
  });

  test('starting the click stops Live', async () => {
    await dispatchAndWait(listeningRequested());
    await playFor(0);
    expect(services.clickPlayer.isOpen).toBe(true);
    expect(services.audioInput.listeners.size).toBe(0);
  });

  test('does not resume after the background', async () => {
    await playFor(0);
    await dispatchAndWait(foregroundChanged({ isForeground: false }));
    await dispatchAndWait(foregroundChanged({ isForeground: true }), 2000);
    expect(services.clickPlayer.isOpen).toBe(false);
    expect(getMetronomeState().stopReason).toBe('background');
  });

  test('a stopped audio clock is an error', async () => {
    await playFor(1000);
    services.clickPlayer.freezeClock();
    await jest.advanceTimersByTimeAsync(3500);
    expect(services.clickPlayer.isOpen).toBe(false);
    expect(getMetronomeState().stopReason).toBe('error');
  });

  test('keeps the screen awake only while playing', async () => {
    await playFor(0);
    expect(services.device.isKeptAwake).toBe(true);
    await dispatchAndWait(stopPressed());
    expect(services.device.isKeptAwake).toBe(false);
  });
});

test('a tempo change at 40 BPM, with nothing queued, keeps the next beat', async () => {
  store.dispatch(tempoTyped(40));
  await playFor(200);
  await dispatchAndWait(tempoTyped(120), 2000);
  expect(getIntervalTempos()).toEqual([40, 120]);
});

test('half the volume, set while playing, gives a quarter of the gain', async () => {
  await playFor(0);
  await dispatchAndWait(settingsChanged({ volume: 5 }));
  expect(services.clickPlayer.gain).toBe(0.25);
});

test('Send rounds the tempo, turns the ramp and silent bars off and does not play', () => {
  store.dispatch(settingsChanged({ hasRamp: true, hasSilentBars: true, clicksPerBeat: 2 }));
  store.dispatch(tempoSent(174.96));
  expect(getMetronomeState()).toMatchObject({
    isPlaying: false,
    settings: { bpm: 175, hasRamp: false, hasSilentBars: false, clicksPerBeat: 2 },
  });
});

describe('a ramp from 60 BPM that steps to 70 at 2.1 s', () => {
  beforeEach(() => {
    const ramp = { hasRamp: true, rampTargetBpm: 200, rampStepBpm: 10, rampBarCount: 1 };
    store.dispatch(settingsChanged({ bpm: 60, beatsPerBar: 2, ...ramp }));
  });

  test('shows the step when it is heard', async () => {
    await playFor(2090);
    expect(getShownTempo()).toBe(60);
    await jest.advanceTimersByTimeAsync(20);
    expect(getShownTempo()).toBe(70);
  });

  test('returns to its start on Stop', async () => {
    await playFor(2500);
    await dispatchAndWait(stopPressed());
    expect(getShownTempo()).toBe(60);
  });

  test('continues from a tempo changed with plus, and keeps its start', async () => {
    await playFor(2500);
    await dispatchAndWait(tempoStepped(1), 2200);
    expect(getIntervalTempos()).toEqual([60, 60, 70, 71, 81]);
    expect(getMetronomeState().settings.bpm).toBe(60);
  });

  test('starts again from a typed tempo', async () => {
    await playFor(2500);
    await dispatchAndWait(tempoTyped(90), 1800);
    expect(getIntervalTempos()).toEqual([60, 60, 70, 90, 100]);
    expect(getMetronomeState().settings.bpm).toBe(90);
  });

  test('continues through a change of another setting', async () => {
    await playFor(2000);
    await dispatchAndWait(settingsChanged({ volume: 5 }), 2700);
    expect(getIntervalTempos()).toEqual([60, 60, 70, 70, 80]);
  });

  test('holds the tempo shown when it is switched off', async () => {
    await playFor(3700);
    await dispatchAndWait(settingsChanged({ hasRamp: false }), 2000);
    expect(getIntervalTempos()).toEqual([60, 60, 70, 70, 70, 70]);
  });

  test('keeps a typed tempo on screen when an earlier beat is heard late', async () => {
    services.clickPlayer.latencySeconds = 0.2;
    await playFor(2200);
    await dispatchAndWait(tempoTyped(150), 200);
    expect(getShownTempo()).toBe(150);
  });
});

describe('vibration', () => {
  test('is off by default', async () => {
    await playFor(2000);
    expect(services.vibrator.pulses).toEqual([]);
  });

  test('marks beats and the accent, but not subdivisions', async () => {
    store.dispatch(settingsChanged({ hasVibration: true, beatsPerBar: 3, clicksPerBeat: 2 }));
    await playFor(2000);
    expect(services.vibrator.pulses).toEqual(['strong', 'normal', 'normal', 'strong']);
  });

  test('pauses in a silent bar', async () => {
    store.dispatch(settingsChanged({ hasVibration: true, hasSilentBars: true, playedBarCount: 1 }));
    await playFor(4000);
    expect(services.vibrator.pulses).toHaveLength(4);
  });

  test('skips a beat that a stall made late', async () => {
    store.dispatch(settingsChanged({ hasVibration: true }));
    await playFor(0);
    // The synchronous call runs no promise callback, so the scheduler does not wake.
    jest.advanceTimersByTime(300);
    await jest.advanceTimersByTimeAsync(400);
    expect(services.vibrator.pulses).toEqual(['normal']);
  });
});

test('announces only the final tempo of a held key', async () => {
  for (let step = 0; step < 5; step++) await dispatchAndWait(tempoStepped(1), 100);
  await jest.advanceTimersByTimeAsync(1000);
  expect(services.device.announcements).toEqual(['125 beats per minute']);
});
