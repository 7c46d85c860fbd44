import { createFilter, type Filter } from './filters';
import type { Random } from './random';
import { generateSilence, mixInto, mixSignals, setPeak } from './signal';

// After six time constants a sound has decayed by 52 dB.
const TIME_CONSTANT_COUNT = 6;

function renderDecay(decaySeconds: number, sampleRate: number, getSample: () => number) {
  const durationSeconds = TIME_CONSTANT_COUNT * decaySeconds;
  const samples = generateSilence({ durationSeconds, sampleRate });
  const decay = Math.exp(-1 / (decaySeconds * sampleRate));
  for (let index = 0, envelope = 1; index < samples.length; index++, envelope *= decay) {
    samples[index] = envelope * getSample();
  }
  return samples;
}

/** A sine whose pitch falls from `sweepRatio` times `pitchHz` to `pitchHz`. */
function renderMembrane(
  { pitchHz, sweepRatio, decaySeconds }: Record<'pitchHz' | 'sweepRatio' | 'decaySeconds', number>,
  sampleRate: number,
) {
  const sweepDecay = Math.exp(-1 / (0.018 * sampleRate));
  let sweep = sweepRatio - 1;
  let phase = 0;
  return renderDecay(decaySeconds, sampleRate, () => {
    phase += (2 * Math.PI * pitchHz * (1 + sweep)) / sampleRate;
    sweep *= sweepDecay;
    return Math.sin(phase);
  });
}

function renderBurst(filter: Filter, decaySeconds: number, random: Random, sampleRate: number) {
  // Forked so that the number of samples, and thus the sample rate, does not affect later choices.
  const noise = random.fork();
  return renderDecay(decaySeconds, sampleRate, () => filter(noise.uniform(-1, 1)));
}

function renderKick(random: Random, sampleRate: number) {
  const body = renderMembrane(
    {
      pitchHz: random.uniform(42, 72),
      sweepRatio: random.uniform(1.8, 5.5),
      decaySeconds: random.uniform(0.035, 0.13),
    },
    sampleRate,
  );
  const filter = createFilter('bandPass', random.uniform(900, 4000), sampleRate);
  const beater = renderBurst(filter, random.uniform(0.002, 0.01), random, sampleRate);
  const drive = random.uniform(0.7, 3);
  const kick = mixSignals(body, setPeak(beater, random.uniform(0.1, 0.7)));
  return kick.map((sample) => Math.tanh(drive * sample));
}

function renderSnare(random: Random, sampleRate: number) {
  const shell = renderMembrane(
    {
      pitchHz: random.uniform(150, 280),
      sweepRatio: random.uniform(1, 1.6),
      decaySeconds: random.uniform(0.02, 0.06),
    },
    sampleRate,
  );
  const filter = createFilter('bandPass', random.uniform(1200, 4000), sampleRate);
  const wires = renderBurst(filter, random.uniform(0.025, 0.1), random, sampleRate);
  return mixSignals(shell, setPeak(wires, random.uniform(0.8, 2.5)));
}

function renderClap(random: Random, sampleRate: number) {
  const filter = createFilter('bandPass', random.uniform(900, 2000), sampleRate);
  const spacing = Math.round(random.uniform(0.007, 0.012) * sampleRate);
  const clap = generateSilence({ durationSeconds: 0.5, sampleRate });
  [0.003, 0.003, random.uniform(0.025, 0.075)].forEach((decaySeconds, index) => {
    mixInto(clap, renderBurst(filter, decaySeconds, random, sampleRate), index * spacing);
  });
  return clap;
}

function renderCymbal(decaySeconds: number, random: Random, sampleRate: number) {
  const filter = createFilter('highPass', random.uniform(2500, 7500), sampleRate);
  return renderBurst(filter, decaySeconds, random, sampleRate);
}

function renderTom(random: Random, sampleRate: number) {
  const head = renderMembrane(
    { pitchHz: random.uniform(80, 200), sweepRatio: 1.5, decaySeconds: random.uniform(0.06, 0.15) },
    sampleRate,
  );
  const stick = renderBurst(createFilter('bandPass', 1500, sampleRate), 0.012, random, sampleRate);
  return mixSignals(head, setPeak(stick, 0.5));
}

/** Two inharmonic partials: a conga, cowbell, rim or clave, depending on pitch and decay. */
function renderPercussion(random: Random, sampleRate: number) {
  const pitchHz = 190 * 2 ** random.uniform(0, 3.2);
  const decaySeconds = random.uniform(0.01, 0.06);
  const partials = [1, random.uniform(1.4, 2.2)].map((ratio) =>
    renderMembrane({ pitchHz: ratio * pitchHz, sweepRatio: 1.03, decaySeconds }, sampleRate),
  );
  return mixSignals(...partials);
}

const DRUM_RENDERERS = {
  kick: renderKick,
  snare: renderSnare,
  clap: renderClap,
  hat: (random, sampleRate) => renderCymbal(random.uniform(0.008, 0.035), random, sampleRate),
  openHat: (random, sampleRate) => renderCymbal(random.uniform(0.05, 0.14), random, sampleRate),
  crash: (random, sampleRate) => renderCymbal(random.uniform(0.25, 0.5), random, sampleRate),
  tom: renderTom,
  percussion: renderPercussion,
} satisfies Record<string, (random: Random, sampleRate: number) => Float32Array>;

export type Drum = keyof typeof DRUM_RENDERERS;

export function isDrum(name: string): name is Drum {
  return name in DRUM_RENDERERS;
}

/** Renders one hit of a randomly tuned drum, with a peak of 1. */
export function renderDrum(drum: Drum, random: Random, sampleRate: number): Float32Array {
  return setPeak(DRUM_RENDERERS[drum](random, sampleRate), 1);
}
