import type { Random } from './random';

export interface Note {
  /** Position in the bar, in beats from 0. */
  beat: number;
  /** Beats until the next note or the end of the bar. */
  lengthBeats: number;
  velocity: number;
}

/** Returns the velocities of the notes that evenly divide one step. */
function parseStep(symbol: string, random: Random): number[] {
  switch (symbol) {
    case '.':
      return [];
    case 'x':
      return [1];
    case 'o':
      return [0.55];
    case 'g':
      return [0.22];
    case '?':
      return random.chance(0.4) ? [random.uniform(0.5, 0.9)] : [];
    case 'r':
      return new Array<number>(random.pick([2, 3, 4])).fill(0.65);
    default:
      throw new RangeError(`Rhythm symbol must be one of "xog?r.", got "${symbol}"`);
  }
}

/**
 * Parses step notation into the notes of each bar. `|` separates bars, and the symbols of a bar
 * divide it evenly: `x` full, `o` soft, `g` ghost note, `?` present for some seeds, `r` roll,
 * `.` rest. In four beats, `.x.x` and `....x.......x...` are the same backbeat.
 */
export function parseRhythm(rhythm: string, beatsPerBar: number, random: Random): Note[][] {
  return rhythm.split('|').map((bar) => {
    const stepBeats = beatsPerBar / bar.length;
    const onsets = [...bar].flatMap((symbol, stepIndex) =>
      parseStep(symbol, random).map((velocity, index, velocities) => ({
        beat: (stepIndex + index / velocities.length) * stepBeats,
        velocity,
      })),
    );
    return onsets.map((onset, index) => ({
      ...onset,
      lengthBeats: (onsets[index + 1]?.beat ?? beatsPerBar) - onset.beat,
    }));
  });
}
