import { sum } from 'd3-array';
import type { ClickSound } from '../../src/services/clickPlayer';
import { createFilter } from '../../test/sound/filters';
import { createRandom } from '../../test/sound/random';
import { generateSilence, setPeak } from '../../test/sound/signal';

/** Resonances of a small wooden case. Inharmonic and heavily damped, so that no pitch is heard. */
const CASE_MODES = [
  { frequencyHz: 610, decaySeconds: 0.006, amplitude: 0.45 },
  { frequencyHz: 1030, decaySeconds: 0.0055, amplitude: 0.8 },
  { frequencyHz: 1490, decaySeconds: 0.005, amplitude: -1 },
  { frequencyHz: 2170, decaySeconds: 0.004, amplitude: 0.9 },
  { frequencyHz: 2830, decaySeconds: 0.003, amplitude: -0.7 },
  { frequencyHz: 4090, decaySeconds: 0.002, amplitude: 0.5 },
];

/** The escapement striking the case: a burst of noise. */
const STRIKE = { centerHz: 3600, decaySeconds: 0.0015, amplitude: 4 };

const CLICK_VOICES = {
  accent: { frequencyRatio: 1.4, peak: 0.95, durationSeconds: 0.035 },
  beat: { frequencyRatio: 1, peak: 0.7, durationSeconds: 0.035 },
  subdivision: { frequencyRatio: 0.85, peak: 0.28, durationSeconds: 0.02 },
} satisfies Record<ClickSound, unknown>;

export function synthesizeClick(sound: ClickSound, sampleRate: number): Float32Array {
  const { frequencyRatio, peak, durationSeconds } = CLICK_VOICES[sound];
  const random = createRandom(1);
  const filterNoise = createFilter('bandPass', STRIKE.centerHz * frequencyRatio, sampleRate);
  const samples = generateSilence({ durationSeconds, sampleRate }).map((_zero, index) => {
    const seconds = index / sampleRate;
    const getEnvelope = (part: { amplitude: number; decaySeconds: number }) =>
      part.amplitude * Math.exp(-seconds / part.decaySeconds);
    const radiansPerHz = 2 * Math.PI * frequencyRatio * seconds;
    const strike = getEnvelope(STRIKE) * filterNoise(random.uniform(-1, 1));
    const resonance = sum(
      CASE_MODES,
      (mode) => getEnvelope(mode) * Math.sin(radiansPerHz * mode.frequencyHz),
    );
    const fadeOut = 1 - (seconds / durationSeconds) ** 2;
    return fadeOut * (strike + resonance);
  });
  return setPeak(samples, peak);
}
