import { clampBpm, MAX_BPM, MIN_BPM } from '../../../src/tempo/tempoRange';
import { ANALYSIS_RATE, convertBpmToLag } from '../../../src/tempo/timeBase';
import type { Random } from '../../../test/sound/random';
import { generateSilence, mixInto } from '../../../test/sound/signal';
import type { Example } from './example';
import { renderHit } from './hits';
import { renderExamples, SYNTHETIC_SIGNAL, type RenderTask } from './rendering';

const DRY_PROBABILITY = 0.65;
const HALF_STEP_PROBABILITY = 0.3;

function drawTempo(random: Random): number {
  const bpm = MIN_BPM * (MAX_BPM / MIN_BPM) ** random.uniform(0, 1);
  if (!random.chance(HALF_STEP_PROBABILITY)) return bpm;
  // The hardest case: at a period of n + 1/2 steps, equal clicks have alternating features.
  const period = convertBpmToLag(bpm);
  return clampBpm((bpm * period) / (Math.floor(period) + random.normal(0.5, 0.03)));
}

/** Metronomes over the whole range, some with an accented first beat or faint off-beats. */
export default function renderMetronomes(task: RenderTask): Promise<Example[]> {
  return renderExamples(task, DRY_PROBABILITY, (random) => {
    const bpm = drawTempo(random);
    const beatLength = (60 * ANALYSIS_RATE) / bpm;
    const beatsPerBar = random.pick([3, 4, 4]);
    const click = renderHit(random);
    const accent = random.chance(0.15) ? renderHit(random) : click;
    const accentGain = random.chance(0.2) ? random.uniform(1, 2) : 1;
    const offBeatGain = bpm < 140 && random.chance(0.35) ? random.uniform(0.05, 0.35) : 0;

    const samples = generateSilence(SYNTHETIC_SIGNAL);
    const firstOffset = random.chance(0.3) ? 0 : random.uniform(0, beatLength);
    for (let beat = 0; beat * beatLength < samples.length; beat++) {
      const offset = firstOffset + beat * beatLength;
      if (beat % beatsPerBar === 0) mixInto(samples, accent, Math.round(offset), accentGain);
      else mixInto(samples, click, Math.round(offset));
      mixInto(samples, click, Math.round(offset + beatLength / 2), offBeatGain);
    }
    return { samples, bpm };
  });
}
