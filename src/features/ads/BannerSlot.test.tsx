import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Provider } from 'react-redux';
import { advanceTime } from '../../../test/advanceTime';
import type { FakeAdService } from '../../../test/standIns/fakeAdService';
import { createFakeServices } from '../../../test/standIns/fakeServices';
import { createAppStore } from '../../app/store';
import { i18n } from '../../i18n/i18n';
import type { ConsentStatus } from '../../services/adService';
import { ServicesContext } from '../../services/ServicesContext';
import { consentStatusReceived } from '../settings/settingsSlice';
import { BannerSlot } from './BannerSlot';
import { requestConsent } from './consent';
import { InteractionBoundary } from './InteractionBoundary';
import { IDLE_DELAY_MS } from './interactionMonitor';

async function renderSlot(
  answers: Partial<Pick<FakeAdService, 'consentStatus' | 'bannerResult'>>,
  storedStatus: ConsentStatus = 'unknown',
) {
  const services = createFakeServices();
  const store = createAppStore(services);
  const adService = Object.assign(services.adService, answers);
  store.dispatch(consentStatusReceived(storedStatus));
  await renderAsync(
    <ServicesContext value={services}>
      <Provider store={store}>
        <I18nextProvider i18n={i18n}>
          <NavigationContainer>
            <InteractionBoundary>
              <BannerSlot openTab="Tap" />
            </InteractionBoundary>
          </NavigationContainer>
        </I18nextProvider>
      </Provider>
    </ServicesContext>,
  );
  return { adService, store };
}

function isSlotShown(): boolean {
  return screen.queryByTestId('ad-slot') !== null;
}

function fireTouchEvent(eventName: string, remainingTouchCount: number) {
  const nativeEvent = { touches: Array(remainingTouchCount).fill({}) };
  fireEvent(screen.getByTestId('interaction-boundary'), eventName, { nativeEvent });
}

beforeEach(() => jest.useFakeTimers());

describe.each(['success', 'error', 'noAnswer'] as const)(
  'with banner result %s',
  (bannerResult) => {
    test.each(['obtained', 'notRequired'] as const)(
      'status %s requests a banner without a form',
      async (consentStatus) => {
        const { adService } = await renderSlot({ consentStatus, bannerResult });
        await advanceTime(6000);
        expect(adService.consentFormCount).toBe(0);
        expect(adService.bannerRequests).toHaveLength(1);
        expect(isSlotShown()).toBe(bannerResult === 'success');
      },
    );

    test.each(['required', 'unknown', 'error', 'noAnswer'] as const)(
      'status %s requests no banner, whatever status was stored',
      async (consentStatus) => {
        const { adService } = await renderSlot({ consentStatus, bannerResult }, 'notRequired');
        await advanceTime(6000);
        expect(adService.bannerRequests).toEqual([]);
        expect(isSlotShown()).toBe(false);
      },
    );

    test.each([
      ['accepted', [{ tab: 'Tap' }]],
      ['rejected', [{ tab: null }]],
      ['dismissed', []],
      ['unavailable', []],
    ] as const)('a required form that is %s leads to requests %j', async (answer, expected) => {
      const { adService } = await renderSlot({ consentStatus: 'required', bannerResult });
      await act(async () => adService.answerConsentForm(answer));
      await advanceTime(6000);
      expect(adService.bannerRequests).toEqual(expected);
      expect(isSlotShown()).toBe(bannerResult === 'success' && expected.length > 0);
    });
  },
);

test('withdrawing consent requests a general banner', async () => {
  const { adService, store } = await renderSlot({ consentStatus: 'required' });
  await act(async () => adService.answerConsentForm('accepted'));
  void store.dispatch(requestConsent());
  await act(async () => adService.answerConsentForm('rejected'));
  expect(adService.bannerRequests).toEqual([{ tab: 'Tap' }, { tab: null }]);
});

test.each([
  [4999, true],
  [5000, false],
])('a banner that loads after %i ms is shown: %p', async (delayMs, expected) => {
  const { adService } = await renderSlot({ bannerResult: 'noAnswer' });
  await advanceTime(delayMs);
  await act(async () => adService.answerBannerRequests('success'));
  expect(isSlotShown()).toBe(expected);
});

describe('connectivity', () => {
  test('going offline collapses the slot', async () => {
    const { adService } = await renderSlot({ bannerResult: 'success' });
    act(() => adService.setConnected(false));
    expect(isSlotShown()).toBe(false);
  });

  test('a banner that loads after going offline is not shown', async () => {
    const { adService } = await renderSlot({ bannerResult: 'noAnswer' });
    act(() => adService.setConnected(false));
    await act(async () => adService.answerBannerRequests('success'));
    expect(isSlotShown()).toBe(false);
  });

  test('going online repeats a failed request', async () => {
    const { adService } = await renderSlot({ bannerResult: 'error' });
    adService.bannerResult = 'success';
    await act(async () => adService.setConnected(true));
    expect(isSlotShown()).toBe(true);
  });
});

describe('a banner that loads during a touch', () => {
  beforeEach(async () => {
    const { adService } = await renderSlot({ bannerResult: 'noAnswer' });
    fireTouchEvent('touchStart', 1);
    await act(async () => adService.answerBannerRequests('success'));
  });

  test('waits between the taps of a run', async () => {
    fireTouchEvent('touchEnd', 0);
    await advanceTime(2000);
    expect(isSlotShown()).toBe(false);
  });

  test('waits while one of two fingers stays down', async () => {
    fireTouchEvent('touchStart', 2);
    fireTouchEvent('touchEnd', 1);
    await advanceTime(60_000);
    expect(isSlotShown()).toBe(false);
  });

  test.each(['touchEnd', 'touchCancel'])('appears once idle after %s', async (eventName) => {
    fireTouchEvent(eventName, 0);
    await advanceTime(IDLE_DELAY_MS);
    expect(isSlotShown()).toBe(true);
  });
});

test('going offline during a touch leaves the slot open', async () => {
  const { adService } = await renderSlot({ bannerResult: 'success' });
  fireTouchEvent('touchStart', 1);
  act(() => adService.setConnected(false));
  await advanceTime(60_000);
  expect(isSlotShown()).toBe(true);
});
