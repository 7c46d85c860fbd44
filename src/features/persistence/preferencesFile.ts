import { createSelector } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { metronomeSettingsSchema } from '../metronome/metronomeSettings';
import { metronomeSettingsLoaded, selectMetronomeSettings } from '../metronome/metronomeSlice';
import { settingsSchema } from '../settings/settingsSchema';
import { selectSettings, settingsLoaded } from '../settings/settingsSlice';
import type { StoredFile } from './storedFile';

const preferencesSchema = v.object({
  settings: v.optional(settingsSchema, {}),
  metronome: v.optional(metronomeSettingsSchema, {}),
});

const uncheckedObjectSchema = v.record(v.string(), v.unknown());

/** Relies on every field of `schema` having a default. */
function salvageFields<Section>(schema: v.GenericSchema<unknown, Section>, json: unknown): Section {
  const fields = v.is(uncheckedObjectSchema, json) ? Object.entries(json) : [];
  const validFields = fields.filter(([key, value]) => v.is(schema, { [key]: value }));
  return v.parse(schema, Object.fromEntries(validFields));
}

function salvageSections({ settings, metronome }: Record<string, unknown>) {
  return {
    settings: salvageFields(settingsSchema, settings),
    metronome: salvageFields(metronomeSettingsSchema, metronome),
  };
}

export const preferencesFile: StoredFile<v.InferOutput<typeof preferencesSchema>> = {
  name: 'preferences',
  version: 1,
  schema: preferencesSchema,
  salvageContent(json) {
    if (!v.is(uncheckedObjectSchema, json) || !(json.settings || json.metronome)) return null;
    return salvageSections(json);
  },
  selectContent: createSelector(
    [selectSettings, selectMetronomeSettings],
    (settings, metronome) => ({ settings, metronome }),
  ),
  createLoadActions: ({ settings, metronome }) => [
    settingsLoaded(settings),
    metronomeSettingsLoaded(metronome),
  ],
  // No field name occurs in both sections.
  splitContent: ({ settings, metronome }) => new Map(Object.entries({ ...settings, ...metronome })),
  joinRecords(records) {
    const fields = Object.fromEntries(records);
    return salvageSections({ settings: fields, metronome: fields });
  },
};
