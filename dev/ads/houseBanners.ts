import { i18n } from '../../src/i18n/i18n';
import type { Banner, BannerRequest, BannerTab } from '../../src/services/adService';

// Each banner advertises a feature of this app.
const DESTINATIONS = {
  skins: 'Settings',
  csvFile: 'Saved',
  setList: 'Saved',
  speedUp: 'Metronome',
  detect: 'Live',
} as const;

type HouseBannerId = keyof typeof DESTINATIONS;

const GENERAL_BANNER_IDS: HouseBannerId[] = ['skins', 'csvFile'];
const BANNER_ID_BY_TAB: Record<BannerTab, HouseBannerId> = {
  Live: 'setList',
  Tap: 'speedUp',
  Metronome: 'detect',
};

/** The banner that matches `tab`; without a tab, the general banner of that day. */
export function getHouseBanner({ tab }: BannerRequest, date: Date): Banner {
  const id = tab
    ? BANNER_ID_BY_TAB[tab]
    : GENERAL_BANNER_IDS[date.getDate() % GENERAL_BANNER_IDS.length];
  return {
    headline: i18n.t(`ads.houseBanners.${id}.headline`),
    body: i18n.t(`ads.houseBanners.${id}.body`),
    destination: DESTINATIONS[id],
  };
}
