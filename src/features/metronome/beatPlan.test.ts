import fc from 'fast-check';
import { changeTempo, createStartPosition, getBeatTime, planBeat, type BeatPlan } from './beatPlan';
import {
  DEFAULT_METRONOME_SETTINGS,
  SETTING_RANGES,
  type MetronomeSettings,
} from './metronomeSettings';
import { getRampDurationSeconds } from './rampDuration';

fc.configureGlobal({ seed: 1, numRuns: 100 });

const anySettings = fc.record({
  ...Object.fromEntries(
    Object.entries(SETTING_RANGES).map(([name, range]) => [name, fc.integer(range)]),
  ),
  accentFirst: fc.boolean(),
  hasRamp: fc.boolean(),
  hasSilentBars: fc.boolean(),
}) as fc.Arbitrary<MetronomeSettings>;

function planBeats(changes: Partial<MetronomeSettings>, beatCount: number): BeatPlan[] {
  const settings = { ...DEFAULT_METRONOME_SETTINGS, ...changes };
  const beats = [planBeat(settings, createStartPosition(settings.bpm, 0))];
  while (beats.length < beatCount) beats.push(planBeat(settings, beats.at(-1)!.nextPosition));
  return beats;
}

const getSounds = (beats: BeatPlan[]) =>
  beats.flatMap((beat) => beat.clicks.map((click) => click.sound));
const getTempos = (beats: BeatPlan[]) => beats.map((beat) => beat.position.bpm);
const getTimes = (beats: BeatPlan[]) => beats.map((beat) => beat.timeSeconds);

test('accents the first beat of each bar', () => {
  expect(getSounds(planBeats({ beatsPerBar: 3 }, 4))).toEqual(['accent', 'beat', 'beat', 'accent']);
});

test('accents nothing with the accent off', () => {
  expect(getSounds(planBeats({ accentFirst: false }, 8))).not.toContain('accent');
});

test('accumulates no rounding error in ten hours', () => {
  expect(planBeats({ bpm: 137 }, 137 * 600 + 1).at(-1)!.timeSeconds).toBe(36_000);
});

test.each([
  [90, 102, [90, 90, 95, 95, 100, 100, 102, 102, 102]],
  [102, 90, [102, 102, 97, 97, 92, 92, 90, 90, 90]],
])('ramps from %i to %i without passing the target', (bpm, rampTargetBpm, expectedTempos) => {
  const ramp = { hasRamp: true, rampTargetBpm, rampStepBpm: 5, rampBarCount: 2 };
  expect(getTempos(planBeats({ bpm, beatsPerBar: 1, ...ramp }, 9))).toEqual(expectedTempos);
});

test('alternates played and muted bars, subdivisions included', () => {
  const silentBars = { hasSilentBars: true, playedBarCount: 2, mutedBarCount: 1 };
  const beats = planBeats({ beatsPerBar: 2, clicksPerBeat: 3, ...silentBars }, 8);
  expect(beats.map((beat) => beat.clicks.length)).toEqual([3, 3, 3, 3, 0, 0, 3, 3]);
});

test('starts a new bar when the bar becomes shorter than the position in it', () => {
  const { position } = planBeats({ beatsPerBar: 12 }, 8).at(-1)!;
  const { nextPosition } = planBeat({ ...DEFAULT_METRONOME_SETTINGS, beatsPerBar: 3 }, position);
  expect(nextPosition.indexInBar).toBe(0);
});

test('a tempo change moves neither the beat nor its bar position', () => {
  fc.assert(
    fc.property(
      anySettings,
      fc.nat(200),
      fc.integer(SETTING_RANGES.bpm),
      (settings, index, bpm) => {
        const { position, timeSeconds } = planBeats(settings, index + 1)[index];
        const changedPosition = changeTempo(position, bpm);
        expect(getBeatTime(changedPosition)).toBe(timeSeconds);
        expect(changedPosition.indexInBar).toBe(position.indexInBar);
      },
    ),
  );
});

test('silent bars and subdivisions move no beat', () => {
  fc.assert(
    fc.property(anySettings, (settings) => {
      const plainBeats = planBeats({ ...settings, hasSilentBars: false, clicksPerBeat: 1 }, 200);
      expect(getTimes(planBeats(settings, 200))).toEqual(getTimes(plainBeats));
    }),
  );
});

test('a ramp reaches its target at the time that the Practice sheet states', () => {
  fc.assert(
    fc.property(anySettings, (otherSettings) => {
      const settings = { ...otherSettings, hasRamp: true };
      let position = createStartPosition(settings.bpm, 0);
      while (position.bpm !== settings.rampTargetBpm) {
        position = planBeat(settings, position).nextPosition;
      }
      expect(getBeatTime(position)).toBeCloseTo(getRampDurationSeconds(settings), 6);
    }),
  );
});
