import { ANALYSIS_RATE } from '../../../src/tempo/timeBase';
import { generateNoise } from '../../../test/sound/noise';
import type { Random } from '../../../test/sound/random';
import { generateSilence, mixInto, mixSignals, setLevel } from '../../../test/sound/signal';
import { generateSine } from '../../../test/sound/sine';
import type { Example } from './example';
import { renderHit } from './hits';
import { drawSeed, renderExamples, SYNTHETIC_SIGNAL, type RenderTask } from './rendering';

const DRY_PROBABILITY = 0.5;

function generateRandomHits(random: Random): Float32Array {
  const samples = generateSilence(SYNTHETIC_SIGNAL);
  const hits = Array.from({ length: random.integer(1, 5) }, () => renderHit(random));
  const meanInterval = ANALYSIS_RATE * 2 ** random.uniform(-3, 2);
  const drawInterval = () => Math.ceil(-meanInterval * Math.log(1 - random.uniform(0, 1)));
  for (let offset = drawInterval(); offset < samples.length; offset += drawInterval()) {
    mixInto(samples, random.pick(hits), offset, random.uniform(0.2, 1));
  }
  return samples;
}

function generateSteadyNoise(random: Random): Float32Array {
  return generateNoise({
    ...SYNTHETIC_SIGNAL,
    seed: drawSeed(random),
    levelDbfs: random.uniform(-70, -20),
    cutoffHz: random.chance(0.5) ? 100 * 2 ** random.uniform(0, 5) : undefined,
  });
}

/** A steady tone beats against the step rate, which leaves a faint but periodic ripple. */
function generateHum(random: Random): Float32Array {
  const frequencyHz = 45 * 2 ** random.uniform(0, 7);
  const hum = generateSine(frequencyHz, SYNTHETIC_SIGNAL);
  if (random.chance(0.5)) {
    mixInto(hum, generateSine(2 * frequencyHz, SYNTHETIC_SIGNAL), 0, random.uniform(0, 1));
  }
  return setLevel(hum, random.uniform(-55, -15));
}

/** Synthetic sound without a beat: any mix of randomly timed hits, noise and hum, or silence. */
export default function renderIrregularSounds(task: RenderTask): Promise<Example[]> {
  return renderExamples(task, DRY_PROBABILITY, (random) => {
    const layers = [generateSilence(SYNTHETIC_SIGNAL)];
    if (random.chance(0.55)) layers.push(generateRandomHits(random));
    if (random.chance(0.4)) layers.push(generateSteadyNoise(random));
    if (random.chance(0.6)) layers.push(generateHum(random));
    return { samples: mixSignals(...layers), bpm: null };
  });
}
