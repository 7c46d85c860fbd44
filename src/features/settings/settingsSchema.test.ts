import * as v from 'valibot';
import { settingsSchema } from './settingsSchema';

test('fills missing fields with their defaults', () => {
  expect(v.parse(settingsSchema, { skinId: 'dark' })).toEqual({
    skinId: 'dark',
    preferredRangeId: 'auto',
    consentStatus: 'unknown',
    consentChoice: null,
  });
});

test.each(Object.keys(settingsSchema.entries))('rejects an unlisted value of %s', (field) => {
  expect(v.is(settingsSchema, { [field]: 'unlisted' })).toBe(false);
});
