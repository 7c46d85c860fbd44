import { GROOVE_STYLES, type GrooveStyle, type PartName } from './grooveStyles';
import type { Random } from './random';
import { parseRhythm, type Note } from './rhythm';

/** One rhythm per part, in the notation of `parseRhythm`. */
export type GroovePattern = Partial<Record<PartName, string>>;

export interface ArrangementOptions {
  style: GrooveStyle;
  /** Plays only these parts, with no swing, pumping or random fills, in place of the style's own. */
  pattern?: GroovePattern;
  /** Indices, from 0, of bars in which only a sustained chord plays. */
  breakBars?: number[];
  /** Indices, from 0, of bars in which only a drum fill plays. */
  fillBars?: number[];
}

export type Bar = Map<PartName, Note[]>;

const BREAK_PATTERN: GroovePattern = { chord: 'x' };
const PHRASE_START_PATTERN: GroovePattern = { crash: 'x' };
const PHRASE_FILL_PROBABILITY = 0.6;

function pickPattern(style: GrooveStyle, random: Random): GroovePattern {
  const parts = Object.entries(GROOVE_STYLES[style].rhythms);
  return Object.fromEntries(parts.map(([part, rhythms]) => [part, random.pick(rhythms)]));
}

/** Snare and tom figures over the last `fillBeatCount` beats of a bar. */
function pickFillPattern(style: GrooveStyle, fillBeatCount: number, random: Random): GroovePattern {
  const figures = style === 'shuffle' ? ['xoo', 'x.x', 'xxx'] : ['xoxo', 'x.xx', 'x..x', '.xox'];
  const rest = '.'.repeat(figures[0].length);
  let snare = rest.repeat(GROOVE_STYLES[style].beatsPerBar - fillBeatCount);
  let tom = snare;
  for (let beat = 0; beat < fillBeatCount; beat++) {
    const figure = random.pick(figures);
    const isOnSnare = random.chance(0.55);
    snare += isOnSnare ? figure : rest;
    tom += isOnSnare ? rest : figure;
  }
  return { snare, tom };
}

/** Returns the notes of each part in each of `barCount` bars. */
export function arrangeBars(options: ArrangementOptions, barCount: number, random: Random): Bar[] {
  const { style, pattern, breakBars = [], fillBars = [] } = options;
  const { beatsPerBar } = GROOVE_STYLES[style];

  function createLoop(loopPattern: GroovePattern): (barIndex: number) => Bar {
    const parts = Object.entries(loopPattern).map(([part, rhythm]) => ({
      part: part as PartName,
      bars: parseRhythm(rhythm, beatsPerBar, random),
    }));
    return (barIndex) =>
      new Map(parts.map(({ part, bars }) => [part, bars[barIndex % bars.length]]));
  }

  function addPattern(bar: Bar, addedPattern: GroovePattern): Bar {
    createLoop(addedPattern)(0).forEach((notes, part) => {
      const earlierNotes = (bar.get(part) ?? []).filter((note) =>
        notes.every(({ beat }) => note.beat < beat),
      );
      bar.set(part, [...earlierNotes, ...notes]);
    });
    return bar;
  }

  const getLoopBar = createLoop(pattern ?? pickPattern(style, random));
  const hasPhraseFills = !pattern && random.chance(PHRASE_FILL_PROBABILITY);
  const barsPerPhrase = random.pick([4, 8, 8]);
  const phraseOffset = random.integer(0, barsPerPhrase);

  return Array.from({ length: barCount }, (_, barIndex) => {
    if (breakBars.includes(barIndex)) return addPattern(new Map(), BREAK_PATTERN);
    if (fillBars.includes(barIndex)) {
      return addPattern(new Map(), pickFillPattern(style, beatsPerBar, random));
    }
    const bar = getLoopBar(barIndex);
    if (!hasPhraseFills) return bar;

    const indexInPhrase = (barIndex + phraseOffset) % barsPerPhrase;
    if (indexInPhrase === 0) return addPattern(bar, PHRASE_START_PATTERN);
    if (indexInPhrase < barsPerPhrase - 1) return bar;
    return addPattern(bar, pickFillPattern(style, random.pick([1, 2]), random));
  });
}
