import type { Random } from './random';
import { createSynthesizer } from './synthesizer';

export type Instrument = 'bass' | 'chord' | 'stab' | 'arpeggio' | 'melody';

type Range = readonly [min: number, max: number];

interface InstrumentRanges {
  octave: number;
  attackSeconds: Range;
  decaySeconds: Range;
  /** Fraction of the time to the next note for which a note is held. */
  legato: Range;
  /** What a note may play: scale degrees above the root of the current chord. */
  voicings: number[][];
  /** Possible numbers of notes after which the sequence of voicings repeats. */
  sequenceLengths: number[];
}

const CHORD_VOICINGS = [
  [0, 2, 4],
  [0, 2, 4, 6],
  [0, 4, 7],
  [2, 4, 7],
];

const INSTRUMENTS: Record<Instrument, InstrumentRanges> = {
  bass: {
    octave: 0,
    attackSeconds: [0.002, 0.015],
    decaySeconds: [0.15, 1.5],
    legato: [0.45, 1],
    voicings: [[0], [0], [0], [0], [2], [4], [7]],
    sequenceLengths: [1, 2, 4, 8],
  },
  chord: {
    octave: 2,
    attackSeconds: [0.004, 0.12],
    decaySeconds: [0.4, 4],
    legato: [0.8, 1],
    voicings: CHORD_VOICINGS,
    sequenceLengths: [1],
  },
  stab: {
    octave: 2,
    attackSeconds: [0.001, 0.008],
    decaySeconds: [0.04, 0.2],
    legato: [0.3, 0.7],
    voicings: CHORD_VOICINGS,
    sequenceLengths: [1, 1, 2],
  },
  arpeggio: {
    octave: 2,
    attackSeconds: [0.001, 0.01],
    decaySeconds: [0.05, 0.4],
    legato: [0.5, 1.6],
    voicings: [[0], [2], [4], [7], [9], [11]],
    sequenceLengths: [3, 4, 4, 6, 8],
  },
  melody: {
    octave: 2,
    attackSeconds: [0.008, 0.07],
    decaySeconds: [0.3, 2],
    legato: [0.6, 1],
    voicings: [[2], [3], [4], [5], [6], [7], [8], [9]],
    sequenceLengths: [5, 7, 8],
  },
};

const SCALES = [
  [0, 2, 4, 5, 7, 9, 11],
  [0, 2, 3, 5, 7, 8, 10],
  [0, 2, 3, 5, 7, 9, 10],
];

// The scale degree of the chord's root in each bar.
const PROGRESSIONS = [
  [0],
  [0, 3],
  [0, 0, 5, 5],
  [0, 0, 3, 4],
  [0, 4, 5, 3],
  [0, 5, 2, 6],
  [0, 6, 5, 4],
  [1, 4, 0, 0],
];

/** Returns the MIDI pitch, in the bass octave, of a scale degree above the bar's chord root. */
export type Harmony = (barIndex: number, degree: number) => number;

export function createHarmony(random: Random): Harmony {
  const tonicPitch = random.integer(26, 38);
  const scale = random.pick(SCALES);
  const progression = random.pick(PROGRESSIONS);
  return (barIndex, degree) => {
    const step = progression[barIndex % progression.length] + degree;
    return tonicPitch + 12 * Math.floor(step / scale.length) + scale[step % scale.length];
  };
}

/** Returns the sound of a note, given the time until the part's next note. */
export type Voice = (barIndex: number, noteIndex: number, lengthSeconds: number) => Float32Array;

/** Creates an instrument with a random timbre and a random line over `harmony`. */
export function createInstrumentVoice(
  instrument: Instrument,
  harmony: Harmony,
  random: Random,
  sampleRate: number,
): Voice {
  const ranges = INSTRUMENTS[instrument];
  const decaySeconds = random.uniform(...ranges.decaySeconds);
  const synthesize = createSynthesizer(
    {
      attackSeconds: random.uniform(...ranges.attackSeconds),
      decaySeconds,
      overtoneDecaySeconds: decaySeconds * random.uniform(0.3, 3),
      rolloff: random.uniform(0.7, 2.1),
      evenHarmonicGain: random.uniform(0.1, 1),
      detuneSemitones: random.uniform(0, 0.12),
    },
    sampleRate,
  );
  const legato = random.uniform(...ranges.legato);
  const sequence = Array.from({ length: random.pick(ranges.sequenceLengths) }, () =>
    random.pick(ranges.voicings),
  );

  return (barIndex, noteIndex, lengthSeconds) => {
    const degrees = sequence[noteIndex % sequence.length];
    const pitches = degrees.map((degree) => harmony(barIndex, degree) + 12 * ranges.octave);
    return synthesize(pitches, legato * lengthSeconds);
  };
}
