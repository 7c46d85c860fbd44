import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { createFakeServices } from '../../../test/standIns/fakeServices';
import type { ConsentStatus } from '../../services/adService';

async function openSettings(consentStatus: ConsentStatus = 'notRequired') {
  const services = createFakeServices();
  services.adService.consentStatus = consentStatus;
  await renderApp(services);
  await fireEventAsync.press(screen.getByTestId('open-settings'));
  return services;
}

beforeEach(() => jest.useFakeTimers());

test('states that all processing is on-device', async () => {
  await openSettings();
  expect(screen.getByText(/^All processing is on-device\./)).toBeVisible();
});

test('describes the chosen preferred range', async () => {
  await openSettings();
  await fireEventAsync.press(screen.getByRole('radio', { name: '90–180' }));
  expect(screen.getByRole('radio', { name: '90–180' })).toBeChecked();
  expect(screen.getByText(/between 90 and 180 BPM/)).toBeVisible();
});

test('offers no privacy options where consent does not apply', async () => {
  await openSettings('notRequired');
  expect(screen.queryByTestId('privacy-options')).toBeNull();
});

test.each([
  ['accepted', 'Ads match the tab you have open.'],
  ['rejected', 'You see the same ads as everyone else.'],
  ['unavailable', 'The privacy options could not be opened. Try again.'],
] as const)('reports a consent form that is %s', async (answer, expectedText) => {
  const { adService } = await openSettings('obtained');
  fireEvent.press(screen.getByTestId('privacy-options'));
  await act(async () => adService.answerConsentForm(answer));
  expect(screen.getByText(expectedText)).toBeVisible();
});
