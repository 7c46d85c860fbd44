const EU_MEMBERS =
  'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK';
const EU_TERRITORIES = 'AX EA GF GP IC MF MQ RE YT';
const OTHER_EEA_MEMBERS = 'IS LI NO';
const UNITED_KINGDOM = 'GB';
/** Codes for areas that overlap the above, or for no area: `en-150` is European English. */
const UNSPECIFIC_REGIONS = '001 039 150 151 154 155 EU EZ UN ZZ';

const CONSENT_REGION_CODES = new Set(
  [EU_MEMBERS, EU_TERRITORIES, OTHER_EEA_MEMBERS, UNITED_KINGDOM, UNSPECIFIC_REGIONS].flatMap(
    (codes) => codes.split(' '),
  ),
);

/** True in the EEA and the UK, and where the locale does not rule them out. */
export function isConsentRegion(regionCode: string | null): boolean {
  return !regionCode || CONSENT_REGION_CODES.has(regionCode);
}
