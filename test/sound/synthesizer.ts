import { generateSilence } from './signal';

export interface Timbre {
  attackSeconds: number;
  /** Time constant of the amplitude. */
  decaySeconds: number;
  /** Time constant with which the overtones fade, like a closing filter. */
  overtoneDecaySeconds: number;
  /** Harmonic n has the amplitude n ** -rolloff. */
  rolloff: number;
  /** 1 gives a sawtooth-like sound and 0 a square-like one. */
  evenHarmonicGain: number;
  /** Pitch offset of the second oscillator. */
  detuneSemitones: number;
}

/** Returns the sound of MIDI `pitches` held together. Callers must not modify it. */
export type Synthesizer = (pitches: number[], holdSeconds: number) => Float32Array;

const TABLE_LENGTH = 2048;
const MAX_HARMONIC_COUNT = 20;
const RELEASE_SECONDS = 0.03;
const SINE_TABLE = Float32Array.from({ length: TABLE_LENGTH }, (_, index) =>
  Math.sin((2 * Math.PI * index) / TABLE_LENGTH),
);

function getOrCreate<K, V>(cache: Map<K, V>, key: K, create: () => V): V {
  const value = cache.get(key) ?? create();
  cache.set(key, value);
  return value;
}

function createOvertoneTable(timbre: Timbre, harmonicCount: number): Float32Array {
  const table = new Float32Array(TABLE_LENGTH);
  for (let harmonic = 2; harmonic <= harmonicCount; harmonic++) {
    const gain = harmonic ** -timbre.rolloff * (harmonic % 2 === 0 ? timbre.evenHarmonicGain : 1);
    for (let index = 0; index < TABLE_LENGTH; index++) {
      table[index] += gain * SINE_TABLE[(harmonic * index) % TABLE_LENGTH];
    }
  }
  return table;
}

function applyEnvelope(samples: Float32Array, timbre: Timbre, sampleRate: number): void {
  const attackSlope = 1 / (timbre.attackSeconds * sampleRate);
  const releaseSlope = 1 / (RELEASE_SECONDS * sampleRate);
  const decay = Math.exp(-1 / (timbre.decaySeconds * sampleRate));
  for (let index = 0, gain = 1; index < samples.length; index++, gain *= decay) {
    const release = (samples.length - index) * releaseSlope;
    samples[index] *= gain * Math.min(1, index * attackSlope, release);
  }
}

/** Creates a band-limited wavetable synthesizer that renders each distinct note once. */
export function createSynthesizer(timbre: Timbre, sampleRate: number): Synthesizer {
  const overtoneTables = new Map<number, Float32Array>();
  const notes = new Map<string, Float32Array>();
  const overtoneDecay = Math.exp(-1 / (timbre.overtoneDecaySeconds * sampleRate));

  function addOscillator(samples: Float32Array, pitch: number, gain: number): void {
    const cyclesPerSample = (440 * 2 ** ((pitch - 69) / 12)) / sampleRate;
    const harmonicCount = Math.min(MAX_HARMONIC_COUNT, Math.floor(0.5 / cyclesPerSample));
    const overtones = getOrCreate(overtoneTables, harmonicCount, () =>
      createOvertoneTable(timbre, harmonicCount),
    );
    let overtoneGain = 1;
    for (let index = 0; index < samples.length; index++) {
      const phase = Math.floor(index * cyclesPerSample * TABLE_LENGTH) % TABLE_LENGTH;
      samples[index] += gain * (SINE_TABLE[phase] + overtoneGain * overtones[phase]);
      overtoneGain *= overtoneDecay;
    }
  }

  function renderNote(pitches: number[], holdSeconds: number): Float32Array {
    const samples = generateSilence({ durationSeconds: holdSeconds + RELEASE_SECONDS, sampleRate });
    const gain = 0.5 / Math.sqrt(pitches.length);
    for (const pitch of pitches) {
      addOscillator(samples, pitch, gain);
      addOscillator(samples, pitch + timbre.detuneSemitones, gain / 2);
    }
    applyEnvelope(samples, timbre, sampleRate);
    return samples;
  }

  return (pitches, holdSeconds) =>
    getOrCreate(notes, `${pitches.join()}/${holdSeconds.toFixed(2)}`, () =>
      renderNote(pitches, holdSeconds),
    );
}
