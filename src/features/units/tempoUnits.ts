export const MS_PER_MINUTE = 60_000;

/** A beat is taken to be a quarter note. */
const BEATS_BY_NOTE_VALUE = { quarter: 1, eighth: 1 / 2, sixteenth: 1 / 4 };
const FACTOR_BY_MODIFIER = { straight: 1, dotted: 3 / 2, triplet: 2 / 3 };

export type NoteValue = keyof typeof BEATS_BY_NOTE_VALUE;
export type NoteModifier = keyof typeof FACTOR_BY_MODIFIER;

export function getBarsPerMinute(bpm: number, beatsPerBar: number): number {
  return bpm / beatsPerBar;
}

export function getStepsPerMinute(bpm: number, stepsPerBeat: number): number {
  return Math.round(bpm * stepsPerBeat);
}

export function getNoteLengthMs(bpm: number, noteValue: NoteValue, modifier: NoteModifier): number {
  return (MS_PER_MINUTE / bpm) * BEATS_BY_NOTE_VALUE[noteValue] * FACTOR_BY_MODIFIER[modifier];
}
