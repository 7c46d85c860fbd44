import { arrangeBars, type ArrangementOptions } from './arrangement';
import { createBeatClock, type TempoOptions } from './beatClock';
import { isDrum, renderDrum } from './drumKit';
import { GROOVE_STYLES, type PartName } from './grooveStyles';
import { createHarmony, createInstrumentVoice, type Harmony, type Voice } from './instruments';
import { createRandom, type Random } from './random';
import {
  convertDecibelsToGain,
  generateSilence,
  mixInto,
  setPeak,
  type SignalOptions,
} from './signal';

export interface GrooveOptions extends SignalOptions, TempoOptions, ArrangementOptions {
  /** Chooses the kit, patterns, key, feel and mix, which are the same at every sample rate. */
  seed: number;
}

const PART_LEVELS_DB: Record<PartName, number> = {
  kick: 0,
  snare: -2,
  clap: -4,
  hat: -12,
  openHat: -14,
  crash: -12,
  tom: -6,
  percussion: -13,
  bass: -7,
  chord: -15,
  stab: -10,
  arpeggio: -15,
  melody: -13,
};
const PART_NAMES = Object.keys(PART_LEVELS_DB) as PartName[];
const LEVEL_SPREAD_DB = 4;
const OUTPUT_PEAK = 0.9;
const SIXTEENTH_BEATS = 0.25;
const SIDE_CHAIN_ATTACK_SECONDS = 0.004;

function createVoice(part: PartName, harmony: Harmony, random: Random, sampleRate: number): Voice {
  if (!isDrum(part)) return createInstrumentVoice(part, harmony, random, sampleRate);
  const hit = renderDrum(part, random, sampleRate);
  return () => hit;
}

function applySwing(beat: number, swing: number): number {
  const isSecondSixteenth = beat % (2 * SIXTEENTH_BEATS) === SIXTEENTH_BEATS;
  return isSecondSixteenth ? beat + swing * SIXTEENTH_BEATS : beat;
}

/** Lowers `samples` in place at each kick, as a side-chained compressor does. */
function applySideChain(
  samples: Float32Array,
  kickOffsets: number[],
  { bpm, sampleRate }: GrooveOptions,
  random: Random,
): void {
  const depth = random.uniform(0.4, 0.95);
  const attackLength = SIDE_CHAIN_ATTACK_SECONDS * sampleRate;
  const releaseLength = random.uniform(0.35, 0.9) * (60 / bpm) * sampleRate;
  for (const offset of kickOffsets) {
    const end = Math.min(releaseLength, samples.length - offset);
    for (let index = 0; index < end; index++) {
      const reduction = Math.min(index / attackLength, 1 - (index / releaseLength) ** 2);
      samples[offset + index] *= 1 - depth * reduction;
    }
  }
}

/** Synthesizes drums and accompaniment at an exact tempo. The first bar starts at 0 s. */
export function generateGroove(options: GrooveOptions): Float32Array {
  const { sampleRate } = options;
  const style = GROOVE_STYLES[options.style];
  const random = createRandom(options.seed);
  const clock = createBeatClock(options);
  const bars = arrangeBars(options, Math.ceil(clock.beatCount / style.beatsPerBar), random.fork());
  const harmony = createHarmony(random);
  const swing = !options.pattern && random.chance(0.6) ? random.uniform(0, style.maxSwing) : 0;
  const jitterSeconds = random.uniform(0.2, 1) * style.maxJitterSeconds;
  const velocitySpreadDb = random.uniform(0.2, 1.8);

  const drums = generateSilence(options);
  const instruments = generateSilence(options);
  const kickOffsets: number[] = [];

  function renderPart(part: PartName, partRandom: Random): void {
    const voice = createVoice(part, harmony, partRandom, sampleRate);
    const levelDb = PART_LEVELS_DB[part] + partRandom.uniform(-LEVEL_SPREAD_DB, LEVEL_SPREAD_DB);
    bars.forEach((bar, barIndex) => {
      bar.get(part)?.forEach((note, noteIndex) => {
        const beat = barIndex * style.beatsPerBar + applySwing(note.beat, swing);
        const seconds = partRandom.normal(clock.getSeconds(beat), jitterSeconds);
        const offset = Math.max(0, Math.round(seconds * sampleRate));
        const gain = convertDecibelsToGain(partRandom.normal(levelDb, velocitySpreadDb));
        const sound = voice(barIndex, noteIndex, (note.lengthBeats * 60) / options.bpm);
        mixInto(isDrum(part) ? drums : instruments, sound, offset, note.velocity * gain);
        if (part === 'kick' && note.velocity === 1) kickOffsets.push(offset);
      });
    });
  }

  for (const part of PART_NAMES) {
    // Forked for silent parts too, so that adding a break or fill leaves the other sounds as is.
    const partRandom = random.fork();
    if (bars.some((bar) => bar.get(part)?.length)) renderPart(part, partRandom);
  }
  if (!options.pattern && random.chance(style.sideChainProbability)) {
    applySideChain(instruments, kickOffsets, options, random);
  }
  mixInto(drums, instruments, 0, convertDecibelsToGain(random.uniform(-3, 6)));
  return setPeak(drums, OUTPUT_PEAK);
}
