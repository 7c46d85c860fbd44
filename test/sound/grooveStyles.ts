import type { Drum } from './drumKit';
import type { Instrument } from './instruments';

export type PartName = Drum | Instrument;

export interface StyleDefinition {
  /** The tempos at which the style is conventionally played and counted. */
  bpmRange: readonly [min: number, max: number];
  beatsPerBar: number;
  /** Largest delay of every second sixteenth, as a fraction of a sixteenth. 1/3 is a triplet. */
  maxSwing: number;
  /** Largest standard deviation of a note's time. */
  maxJitterSeconds: number;
  sideChainProbability: number;
  /** A seed picks one rhythm for each part. See `parseRhythm` for the notation. */
  rhythms: Partial<Record<PartName, string[]>>;
}

const SILENT = '.';
const WHOLE_NOTE = 'x';
const QUARTERS = 'xxxx';
const BACKBEAT = '.x.x';
const OFF_BEATS = '.x.x.x.x';
const EIGHTHS = 'xxxxxxxx';
const ACCENTED_EIGHTHS = 'xoxoxoxo';
const SIXTEENTHS = 'xxxxxxxxxxxxxxxx';
const ACCENTED_SIXTEENTHS = 'xgogxgogxgogxgog';
const TRESILLO = 'x..x..x.';
const DOUBLE_TRESILLO = 'x..x..x.x..x..x.';
const RANDOM_SIXTEENTHS = '?.??.???.???.???';
const RANDOM_TWO_BARS = '..??..?..??...?.|.?.?..??..?..???';
const MELODIES = [
  SILENT,
  'x.??x.?.|?.x?x...',
  '..x?x??.|x.......',
  'x..?..x...?.?.?.|x..?..?.x.......',
];

export const EVERY_THREE_EIGHTHS = 'x..x..x.|.x..x..x|..x..x..';
const EVERY_THREE_SIXTEENTHS = 'x..x..x..x..x..x|..x..x..x..x.x..';

const STYLES = {
  house: {
    bpmRange: [115, 132],
    beatsPerBar: 4,
    maxSwing: 0.3,
    maxJitterSeconds: 0.001,
    sideChainProbability: 0.7,
    rhythms: {
      kick: [QUARTERS, QUARTERS, 'xxxx|x...x...x...x.??'],
      clap: [BACKBEAT, BACKBEAT, '.x.x|....x.......x..?', SILENT],
      snare: [SILENT, SILENT, BACKBEAT, '.......g.g.....g'],
      hat: [SILENT, EIGHTHS, 'ogxgogxgogxgogxg', '..x?..x?.?x?..x?'],
      openHat: [OFF_BEATS, OFF_BEATS, SILENT],
      percussion: [SILENT, RANDOM_SIXTEENTHS, RANDOM_TWO_BARS],
      bass: [OFF_BEATS, EIGHTHS, DOUBLE_TRESILLO, 'x.??..x?..x?.?x.', TRESILLO],
      chord: [SILENT, WHOLE_NOTE, WHOLE_NOTE, 'x..x....'],
      stab: [SILENT, OFF_BEATS, EVERY_THREE_EIGHTHS, EVERY_THREE_SIXTEENTHS, RANDOM_TWO_BARS],
      arpeggio: [SILENT, SILENT, SIXTEENTHS, EIGHTHS],
      melody: [SILENT, ...MELODIES],
    },
  },
  techno: {
    bpmRange: [122, 152],
    beatsPerBar: 4,
    maxSwing: 0.12,
    maxJitterSeconds: 0.0005,
    sideChainProbability: 0.7,
    rhythms: {
      kick: [QUARTERS, QUARTERS, 'x.ggx.ggx.ggx.gg', 'xxxx|x...x...x..?x.?.'],
      clap: [SILENT, BACKBEAT, '...x'],
      hat: [SIXTEENTHS, 'goxggoxggoxggoxg', OFF_BEATS, '??x???x???x???x?'],
      openHat: [OFF_BEATS, OFF_BEATS, 'oxoxoxox', SILENT],
      tom: [SILENT, SILENT, RANDOM_TWO_BARS],
      percussion: [SILENT, RANDOM_SIXTEENTHS, EVERY_THREE_SIXTEENTHS],
      bass: ['.xxx.xxx.xxx.xxx', '..xx..xx..xx..xx', OFF_BEATS, WHOLE_NOTE, RANDOM_SIXTEENTHS],
      chord: [SILENT, WHOLE_NOTE],
      stab: [SILENT, EVERY_THREE_EIGHTHS, EVERY_THREE_SIXTEENTHS, RANDOM_TWO_BARS],
      arpeggio: [SILENT, SIXTEENTHS, 'x?x??x?x?xx??x??'],
    },
  },
  trap: {
    bpmRange: [126, 165],
    beatsPerBar: 4,
    maxSwing: 0,
    maxJitterSeconds: 0.001,
    sideChainProbability: 0.2,
    rhythms: {
      kick: ['x..?...?|.?x..?..', 'x.....x.....?...|x..?..?...x...?.', 'x....?..|x.?x..?.'],
      snare: ['..x.', '..x.|........x.....??', '........x.....?.|..?.....x....?..'],
      clap: ['..x.', SILENT],
      hat: [EIGHTHS, 'xxxxxxrx|xxxrxxrr', 'xxrxxxxx|xxxxxrxx', 'x.x.x?x.x.x?x.xx|xxxxxxrr'],
      openHat: [SILENT, '.?...?..|...x....'],
      percussion: [SILENT, SILENT, RANDOM_TWO_BARS],
      bass: ['x..?...?|..x..?..', 'x..x....|x....x..', WHOLE_NOTE, TRESILLO],
      chord: [SILENT, WHOLE_NOTE, 'xx'],
      stab: [SILENT, SILENT, QUARTERS, TRESILLO],
      arpeggio: [SILENT, EIGHTHS, QUARTERS, 'x?xx?xx?'],
      melody: [...MELODIES, 'xxx?xx|xx?x..'],
    },
  },
  reggaeton: {
    bpmRange: [84, 108],
    beatsPerBar: 4,
    maxSwing: 0.06,
    maxJitterSeconds: 0.001,
    sideChainProbability: 0.3,
    rhythms: {
      kick: [QUARTERS],
      snare: ['...x..x....x..x.', '...o..x....o..x.', '...x..x....x..x.|...x..x....x.?x?'],
      hat: [SILENT, EIGHTHS, ACCENTED_EIGHTHS, ACCENTED_SIXTEENTHS],
      percussion: [SILENT, '...x..x....x..x.', RANDOM_TWO_BARS],
      bass: [DOUBLE_TRESILLO, TRESILLO, QUARTERS, 'xx'],
      chord: [SILENT, WHOLE_NOTE, 'xx'],
      stab: [SILENT, DOUBLE_TRESILLO, OFF_BEATS, TRESILLO],
      arpeggio: [SILENT, SILENT, EIGHTHS, DOUBLE_TRESILLO],
      melody: [...MELODIES, 'x?x?x?xx?x?.x...'],
    },
  },
  drumAndBass: {
    bpmRange: [160, 180],
    beatsPerBar: 4,
    maxSwing: 0.1,
    maxJitterSeconds: 0.002,
    sideChainProbability: 0.4,
    rhythms: {
      kick: ['x....x..', 'x....x..|x?...x.?', 'x.x.......x?....', 'x....x..|x..x....'],
      snare: [BACKBEAT, '....x..g.g..x...', '....x..o.o..x..g', '.x.x|....x..g.g....x.'],
      hat: [EIGHTHS, ACCENTED_EIGHTHS, ACCENTED_SIXTEENTHS, 'x.x.x.x?x?x.x.x?', OFF_BEATS],
      openHat: [SILENT, SILENT, QUARTERS, '.?.?.?.?'],
      percussion: [SILENT, SILENT, RANDOM_TWO_BARS],
      bass: [WHOLE_NOTE, TRESILLO, 'x..?.x..|x.?..?.?', 'x....x..'],
      chord: [SILENT, WHOLE_NOTE, 'x..x....'],
      stab: [SILENT, SILENT, EVERY_THREE_EIGHTHS, '.?.?..?.|?..?.?..'],
      arpeggio: [SILENT, SILENT, EIGHTHS],
      melody: [SILENT, ...MELODIES],
    },
  },
  rock: {
    bpmRange: [84, 168],
    beatsPerBar: 4,
    maxSwing: 0.05,
    maxJitterSeconds: 0.008,
    sideChainProbability: 0,
    rhythms: {
      kick: ['x.x.', 'x...xx..', 'x..?x?..|x?.?x?.?', 'x..xx...', QUARTERS],
      snare: [BACKBEAT, BACKBEAT, '.x.x|....x..g....x.?.'],
      hat: [EIGHTHS, ACCENTED_EIGHTHS, ACCENTED_EIGHTHS, QUARTERS],
      openHat: [SILENT, SILENT, QUARTERS, '.|.......x'],
      bass: [EIGHTHS, QUARTERS, 'x..xx..?', 'x?x?x?x?'],
      chord: [WHOLE_NOTE, ACCENTED_EIGHTHS, 'x.xo.oxo', TRESILLO],
      stab: [SILENT, SILENT, EIGHTHS, BACKBEAT],
      arpeggio: [SILENT, SILENT, EIGHTHS],
      melody: MELODIES,
    },
  },
  hipHop: {
    bpmRange: [76, 104],
    beatsPerBar: 4,
    maxSwing: 0.33,
    maxJitterSeconds: 0.005,
    sideChainProbability: 0.2,
    rhythms: {
      kick: ['x......?x.x.....', 'x.?....x..x....?|x..?...?.?x..?..', 'x..x..?...x..?..'],
      snare: [BACKBEAT, BACKBEAT, '....x..g....x..g'],
      clap: [SILENT, BACKBEAT],
      hat: [EIGHTHS, ACCENTED_EIGHTHS, 'x.x?x.x?x.x?x.x?', ACCENTED_SIXTEENTHS],
      openHat: [SILENT, '...?...x'],
      bass: ['x......?x.x.....', 'x..?..?...x...?.', WHOLE_NOTE],
      chord: [SILENT, WHOLE_NOTE, 'x..x....'],
      stab: [SILENT, QUARTERS, RANDOM_TWO_BARS],
      arpeggio: [SILENT, SILENT, EIGHTHS],
      melody: [...MELODIES, '?xx?x?x??xx?x...|.?x?xx?x?x??x.?.'],
    },
  },
  funk: {
    bpmRange: [90, 124],
    beatsPerBar: 4,
    maxSwing: 0.25,
    maxJitterSeconds: 0.007,
    sideChainProbability: 0,
    rhythms: {
      kick: ['x.x...?...x..?..', 'x..?..x.?.x.....', 'x......xx.?....?', QUARTERS],
      snare: ['....x..g.g.gx..g', '.g..x..g.g..x.g.', BACKBEAT],
      hat: [ACCENTED_SIXTEENTHS, ACCENTED_EIGHTHS, 'x.xox.xox.xox.xo'],
      openHat: [SILENT, '.?.?.?.?'],
      percussion: [SILENT, RANDOM_SIXTEENTHS],
      bass: ['x..?..x?.?x..???', 'x.?x..?.x?.?..x.|x..?.?x...??.?x?'],
      chord: [SILENT, SILENT, WHOLE_NOTE],
      stab: ['g?ggx?g?g?ggx?g?', RANDOM_SIXTEENTHS, BACKBEAT, OFF_BEATS],
      melody: MELODIES,
    },
  },
  shuffle: {
    bpmRange: [72, 150],
    beatsPerBar: 4,
    maxSwing: 0,
    maxJitterSeconds: 0.009,
    sideChainProbability: 0,
    rhythms: {
      kick: ['x.x.', QUARTERS, 'x....?x....?'],
      snare: [BACKBEAT, '..gx.g..gx.g', '.g.x...g.x..'],
      hat: ['x.ox.ox.ox.o', 'x..x.ox..x.o', 'xooxooxooxoo'],
      bass: [QUARTERS, 'x.ox.ox.ox.o', 'x....ox....o'],
      chord: [SILENT, WHOLE_NOTE, 'x.ox.ox.ox.o'],
      stab: [SILENT, '..x..x..x..x', BACKBEAT, 'x....x......'],
      melody: [SILENT, 'x.??.?x.....|..??.?x.?...', '..x???x.....|x'],
    },
  },
  waltz: {
    bpmRange: [84, 180],
    beatsPerBar: 3,
    maxSwing: 0,
    maxJitterSeconds: 0.011,
    sideChainProbability: 0,
    rhythms: {
      kick: [SILENT, 'o..'],
      snare: [SILENT, '.gg', '.oo'],
      hat: [SILENT, '.xx', 'x.xox.'],
      bass: [WHOLE_NOTE, 'x|x.?'],
      chord: [SILENT, WHOLE_NOTE],
      stab: ['.xx', '.xo'],
      arpeggio: [SILENT, SILENT, 'xoxoxo'],
      melody: ['x.?|x??', 'x..?x.|x', 'xxx|x.?'],
    },
  },
} satisfies Record<string, StyleDefinition>;

export type GrooveStyle = keyof typeof STYLES;

export const GROOVE_STYLES: Record<GrooveStyle, StyleDefinition> = STYLES;
export const GROOVE_STYLE_NAMES = Object.keys(STYLES) as GrooveStyle[];
