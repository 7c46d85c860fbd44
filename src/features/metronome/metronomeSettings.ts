import * as v from 'valibot';
import { MAX_BPM, MIN_BPM } from '../../tempo/tempoRange';

/** The inclusive range of each integer setting, shared by the schema and the steppers. */
export const SETTING_RANGES = {
  bpm: { min: MIN_BPM, max: MAX_BPM },
  beatsPerBar: { min: 1, max: 12 },
  clicksPerBeat: { min: 1, max: 4 },
  rampTargetBpm: { min: MIN_BPM, max: MAX_BPM },
  rampStepBpm: { min: 1, max: 20 },
  rampBarCount: { min: 1, max: 32 },
  playedBarCount: { min: 1, max: 16 },
  mutedBarCount: { min: 1, max: 16 },
  volume: { min: 0, max: 10 },
};

export type IntegerSettingName = keyof typeof SETTING_RANGES;

function createIntegerSchema(name: IntegerSettingName, defaultValue: number) {
  const { min, max } = SETTING_RANGES[name];
  return v.optional(
    v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max)),
    defaultValue,
  );
}

/** Everything that is persisted. Each field has a default, so a file that lacks one still parses. */
export const metronomeSettingsSchema = v.object({
  /** With a ramp, the tempo that it starts from. */
  bpm: createIntegerSchema('bpm', 120),
  accentFirst: v.optional(v.boolean(), true),
  beatsPerBar: createIntegerSchema('beatsPerBar', 4),
  /** 1 means no subdivisions. */
  clicksPerBeat: createIntegerSchema('clicksPerBeat', 1),
  hasRamp: v.optional(v.boolean(), false),
  rampTargetBpm: createIntegerSchema('rampTargetBpm', 140),
  rampStepBpm: createIntegerSchema('rampStepBpm', 5),
  rampBarCount: createIntegerSchema('rampBarCount', 4),
  hasSilentBars: v.optional(v.boolean(), false),
  playedBarCount: createIntegerSchema('playedBarCount', 3),
  mutedBarCount: createIntegerSchema('mutedBarCount', 1),
  volume: createIntegerSchema('volume', SETTING_RANGES.volume.max),
  hasVibration: v.optional(v.boolean(), false),
});

export type MetronomeSettings = v.InferOutput<typeof metronomeSettingsSchema>;

export const DEFAULT_METRONOME_SETTINGS: MetronomeSettings = v.getDefaults(metronomeSettingsSchema);
