import * as v from 'valibot';
import { CONSENT_CHOICES, CONSENT_STATUSES } from '../../services/adService';
import { DEFAULT_SKIN_ID, SKIN_IDS } from '../../skins/skins';
import { PREFERRED_RANGE_IDS } from '../live/preferredRange';

/** Every field has a default, so that a file written before the field existed still opens. */
export const settingsSchema = v.object({
  skinId: v.optional(v.picklist(SKIN_IDS), DEFAULT_SKIN_ID),
  preferredRangeId: v.optional(v.picklist(PREFERRED_RANGE_IDS), 'auto'),
  consentStatus: v.optional(v.picklist(CONSENT_STATUSES), 'unknown'),
  consentChoice: v.optional(v.nullable(v.picklist(CONSENT_CHOICES)), null),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
