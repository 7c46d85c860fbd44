import { createBeatClock, type TempoOptions } from './beatClock';
import { generateSilence, mixInto, type SignalOptions } from './signal';

export interface ClickTrackOptions extends SignalOptions, TempoOptions {
  /** Amplitude of a click halfway between beats, relative to the beat's. The default is 0. */
  offBeatGain?: number;
}

const CLICK_AMPLITUDE = 0.8;
const CLICK_HZ = 1000;
const CLICK_SECONDS = 0.04;
const DECAY_SECONDS = 0.006;

/** Generates a click on every beat, the first at 0 s. */
export function generateClickTrack(options: ClickTrackOptions): Float32Array {
  const { sampleRate, offBeatGain = 0 } = options;
  const clock = createBeatClock(options);
  const click = generateSilence({ durationSeconds: CLICK_SECONDS, sampleRate }).map((_, index) => {
    const seconds = index / sampleRate;
    const envelope = CLICK_AMPLITUDE * Math.exp(-seconds / DECAY_SECONDS);
    return envelope * Math.sin(2 * Math.PI * CLICK_HZ * seconds);
  });

  const track = generateSilence(options);
  for (let beat = 0; beat < clock.beatCount; beat++) {
    mixInto(track, click, Math.round(clock.getSeconds(beat) * sampleRate));
    mixInto(track, click, Math.round(clock.getSeconds(beat + 0.5) * sampleRate), offBeatGain);
  }
  return track;
}
