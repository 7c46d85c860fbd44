import { err, ok } from 'neverthrow';
import { createConsentFormStore } from './consentFormStore';
import { getHouseBanner } from './houseBanners';
import { createLocalAdService } from './localAdService';

const TABS = ['Live', 'Tap', 'Metronome'] as const;

function createService({
  regionCode = 'US' as string | null,
  getNetworkStateAsync = async () => ({ isConnected: true }),
} = {}) {
  const formStore = createConsentFormStore();
  const service = createLocalAdService({
    localization: { getLocales: () => [{ regionCode } as any] },
    network: { getNetworkStateAsync, addNetworkStateListener: jest.fn() },
    showConsentForm: formStore.showForm,
  });
  return { service, formStore };
}

describe('getConsentStatus', () => {
  test.each(['DE', 'FR', 'GR', 'IE', 'NO', 'IS', 'LI', 'GB', 'RE', 'AX', '150', '001', '', null])(
    'requires consent in region %p',
    async (regionCode) => {
      const { service } = createService({ regionCode });
      expect(await service.getConsentStatus(null)).toEqual(ok('required'));
    },
  );

  test.each(['US', 'CH', 'BR', 'JP', '419'])('requires none in region %p', async (regionCode) => {
    const { service } = createService({ regionCode });
    expect(await service.getConsentStatus(null)).toEqual(ok('notRequired'));
  });

  test.each(['accepted', 'rejected'] as const)('is obtained once %s', async (choice) => {
    const { service } = createService({ regionCode: 'DE' });
    expect(await service.getConsentStatus(choice)).toEqual(ok('obtained'));
  });

  test('stays obtained outside the EEA, so that the choice can be withdrawn', async () => {
    const { service } = createService({ regionCode: 'US' });
    expect(await service.getConsentStatus('accepted')).toEqual(ok('obtained'));
  });
});

describe('showConsentForm', () => {
  test('returns the choice and closes the form', async () => {
    const { service, formStore } = createService();
    const result = service.showConsentForm(null);
    formStore.getOpenRequest()!.onChoose('rejected');
    expect(await result).toEqual(ok('rejected'));
    expect(formStore.getOpenRequest()).toBeNull();
  });

  test('dismisses the form when the signal aborts', async () => {
    const { service, formStore } = createService();
    const controller = new AbortController();
    const result = service.showConsentForm('accepted', controller.signal);
    controller.abort();
    expect(await result).toEqual(err('dismissed'));
    expect(formStore.getOpenRequest()).toBeNull();
  });
});

describe('loadBanner', () => {
  test('fails offline', async () => {
    const { service } = createService({
      getNetworkStateAsync: async () => ({ isConnected: false }),
    });
    expect(await service.loadBanner({ tab: null })).toEqual(err('offline'));
  });

  test('fails when the network state cannot be read', async () => {
    const { service } = createService({
      getNetworkStateAsync: () => Promise.reject(new Error('Access denied')),
    });
    expect(await service.loadBanner({ tab: null })).toEqual(err('unavailable'));
  });

  test('gives each tab its own banner, distinct from the general one', async () => {
    const { service } = createService();
    const results = await Promise.all([...TABS, null].map((tab) => service.loadBanner({ tab })));
    expect(new Set(results.map((result) => result._unsafeUnwrap().headline)).size).toBe(4);
  });
});

describe('getHouseBanner', () => {
  test.each(TABS)('the banner for %s leads to another screen', (tab) => {
    expect(getHouseBanner({ tab }, new Date(0)).destination).not.toBe(tab);
  });

  test('the general banner depends on the day', () => {
    expect(getHouseBanner({ tab: null }, new Date(2026, 0, 1))).not.toEqual(
      getHouseBanner({ tab: null }, new Date(2026, 0, 2)),
    );
  });
});
