import { ANALYSIS_RATE } from '../../../src/tempo/timeBase';
import { renderDrum, type Drum } from '../../../test/sound/drumKit';
import type { Random } from '../../../test/sound/random';
import { generateSilence } from '../../../test/sound/signal';

const DRUMS: Drum[] = ['kick', 'snare', 'clap', 'hat', 'tom', 'percussion'];

function renderBeep(random: Random): Float32Array {
  const frequency = 300 * 2 ** random.uniform(0, 3.8);
  const decaySeconds = 0.002 * 2 ** random.uniform(0, 4);
  const beep = generateSilence({ durationSeconds: 7 * decaySeconds, sampleRate: ANALYSIS_RATE });
  return beep.map((_, index) => {
    const seconds = index / ANALYSIS_RATE;
    return Math.exp(-seconds / decaySeconds) * Math.sin(2 * Math.PI * frequency * seconds);
  });
}

/** Returns one random beep or drum hit at ANALYSIS_RATE. */
export function renderHit(random: Random): Float32Array {
  return random.chance(0.6)
    ? renderBeep(random)
    : renderDrum(random.pick(DRUMS), random, ANALYSIS_RATE);
}
