import * as v from 'valibot';
import { DEFAULT_METRONOME_SETTINGS, metronomeSettingsSchema } from './metronomeSettings';

test('defaults to 120 BPM in four with an accent and no practice aid', () => {
  expect(DEFAULT_METRONOME_SETTINGS).toMatchObject({
    bpm: 120,
    beatsPerBar: 4,
    accentFirst: true,
    clicksPerBeat: 1,
    hasRamp: false,
    hasSilentBars: false,
    hasVibration: false,
  });
});

test('fills in the fields that an earlier file lacks', () => {
  const earlierSettings = { bpm: 96, accentFirst: false, beatsPerBar: 3 };
  expect(v.parse(metronomeSettingsSchema, earlierSettings)).toEqual({
    ...DEFAULT_METRONOME_SETTINGS,
    ...earlierSettings,
  });
});

test.each([{ bpm: 0 }, { bpm: 120.5 }, { bpm: '120' }, { beatsPerBar: 13 }, { rampStepBpm: 0 }])(
  'rejects %j',
  (settings) => {
    expect(v.safeParse(metronomeSettingsSchema, settings).success).toBe(false);
  },
);
