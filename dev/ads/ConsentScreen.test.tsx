import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { i18n } from '../../src/i18n/i18n';
import type { ConsentChoice } from '../../src/services/adService';
import { ConsentScreen } from './ConsentScreen';

function renderScreen(storedChoice: ConsentChoice | null = null) {
  const request = { storedChoice, onChoose: jest.fn(), onDismiss: jest.fn() };
  render(
    <I18nextProvider i18n={i18n}>
      <ConsentScreen {...request} />
    </I18nextProvider>,
  );
  return request;
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function pressSystemBack() {
  fireEvent(screen.getByTestId('consent-form'), 'requestClose');
}

beforeEach(() => jest.useFakeTimers());

test.each([
  ['Accept', 'accepted'],
  ['Reject', 'rejected'],
])('one press of %s answers the form', (buttonName, expectedChoice) => {
  const { onChoose } = renderScreen();
  pressButton(buttonName);
  expect(onChoose).toHaveBeenCalledWith(expectedChoice);
});

test.each([
  [null, 'rejected'],
  ['accepted', 'accepted'],
] as const)('with stored choice %p, Manage starts from %p', (storedChoice, expectedChoice) => {
  const { onChoose } = renderScreen(storedChoice);
  pressButton('Manage');
  pressButton('Save choice');
  expect(onChoose).toHaveBeenCalledWith(expectedChoice);
});

test('Manage saves the switch', () => {
  const { onChoose } = renderScreen();
  pressButton('Manage');
  fireEvent.press(screen.getByRole('switch'));
  pressButton('Save choice');
  expect(onChoose.mock.calls).toEqual([['accepted']]);
});

test("the system's Back dismisses the form without a choice", () => {
  const { onChoose, onDismiss } = renderScreen();
  pressSystemBack();
  expect(onDismiss).toHaveBeenCalled();
  expect(onChoose).not.toHaveBeenCalled();
});

test("the system's Back returns from Manage to the question", () => {
  renderScreen();
  pressButton('Manage');
  pressSystemBack();
  expect(screen.getByRole('button', { name: 'Reject' })).toBeVisible();
});
