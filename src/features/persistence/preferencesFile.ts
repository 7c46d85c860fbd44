import { createSelector } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { mergeRecords } from '../../storage/mergeRecords';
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

export const preferencesFile: StoredFile<v.InferOutput<typeof preferencesSchema>> = {
  name: 'preferences',
  version: 1,
  schema: preferencesSchema,
  salvageContent(json) {
    if (!v.is(uncheckedObjectSchema, json) || !(json.settings || json.metronome)) return null;
    return {
      settings: salvageFields(settingsSchema, json.settings),
      metronome: salvageFields(metronomeSettingsSchema, json.metronome),
    };
  },
  selectContent: createSelector(
    [selectSettings, selectMetronomeSettings],
    (settings, metronome) => ({ settings, metronome }),
  ),
  createLoadActions: ({ settings, metronome }) => [
    settingsLoaded(settings),
    metronomeSettingsLoaded(metronome),
  ],
  mergeContent({ base, local, stored }) {
    const mergeSection = <Name extends keyof typeof base>(name: Name) =>
      mergeRecords({ base: base[name], local: local[name], stored: stored[name] });
    return { settings: mergeSection('settings'), metronome: mergeSection('metronome') };
  },
  compactChanges: (changes) => changes,
};
