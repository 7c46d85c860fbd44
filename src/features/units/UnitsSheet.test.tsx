import { NavigationContainer } from '@react-navigation/native';
import { configureStore } from '@reduxjs/toolkit';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { range } from 'd3-array';
import { I18nextProvider } from 'react-i18next';
import { Provider } from 'react-redux';
import { createReading } from '../../../test/readings/createReadings';
import { rootReducer } from '../../app/rootReducer';
import type { RootScreenProps, RootStackParamList } from '../../app/routes';
import { i18n } from '../../i18n/i18n';
import type { Reading } from '../readings/reading';
import { readingsSlice } from '../readings/readingsSlice';
import { UnitsSheet } from './UnitsSheet';

function renderSheet(params: RootStackParamList['Units'], items: Reading[] = []) {
  const preloadedState = { readings: { ...readingsSlice.getInitialState(), items } };
  const props = { route: { params }, navigation: {} } as RootScreenProps<'Units'>;
  render(
    <Provider store={configureStore({ reducer: rootReducer, preloadedState })}>
      <I18nextProvider i18n={i18n}>
        <NavigationContainer>
          <UnitsSheet {...props} />
        </NavigationContainer>
      </I18nextProvider>
    </Provider>,
  );
}

test.each([
  ['bars-2', '60.0'],
  ['bars-3', '40.0'],
  ['bars-4', '30.0'],
  ['steps-1', '120'],
  ['steps-2', '240'],
  ['quarter-straight', '500.0'],
  ['quarter-dotted', '750.0'],
  ['quarter-triplet', '333.3'],
  ['eighth-dotted', '375.0'],
  ['sixteenth-triplet', '83.3'],
])('at 120 BPM, %s is %s', (figure, expected) => {
  renderSheet({ bpm: 120 });
  expect(screen.getByTestId(`units-${figure}`)).toHaveTextContent(expected);
});

test('derives the figures from the rounded tempo in its title', () => {
  renderSheet({ bpm: 120.04 });
  expect(screen.getByText('120.0 BPM')).toBeOnTheScreen();
  expect(screen.getByTestId('units-quarter-straight')).toHaveTextContent('500.0');
});

test.each([
  [125, '+2.4%', 'Speed up from 125.0 to 128.0'],
  [130, '−1.5%', 'Slow down from 130.0 to 128.0'],
  [128, '0.0%', 'Leave at 128.0'],
  [63, '+1.6%', 'Speed up from 63.0 to 64.0 (half time)'],
])('a saved %d matches 128 at %s', (savedBpm, expectedPercent, expectedInstruction) => {
  renderSheet({ bpm: 128 }, [createReading(0, { label: 'Opener', bpm: savedBpm })]);
  expect(screen.getByTestId('units-match')).toHaveTextContent(
    `Opener${expectedPercent}${expectedInstruction}`,
  );
});

test('pitching this track instead reverses the direction', () => {
  renderSheet({ bpm: 128 }, [createReading(0, { label: 'Opener', bpm: 125 })]);
  fireEvent.press(screen.getByTestId('units-pitched-current'));
  expect(screen.getByText('−2.3%')).toBeOnTheScreen();
  expect(screen.getByText('Slow down from 128.0 to 125.0')).toBeOnTheScreen();
});

test('does not match a saved reading with itself', () => {
  const reading = createReading(0, { label: 'Peak', bpm: 128 });
  renderSheet({ bpm: 128, readingId: reading.id }, [
    reading,
    createReading(1, { label: 'Opener', bpm: 125 }),
  ]);
  expect(screen.getByTestId('units-match')).toHaveTextContent(/^Opener/);
});

test('names an unlabelled reading by its tempo', () => {
  renderSheet({ bpm: 128 }, [createReading(0, { label: '', bpm: 125 })]);
  expect(screen.getByTestId('units-match')).toHaveTextContent(/^125\.0 BPM/);
});

test('suggests saving when there are no readings', () => {
  renderSheet({ bpm: 128 });
  expect(screen.getByText(/^Save other tracks/)).toBeOnTheScreen();
});

test('says when no reading is near', () => {
  renderSheet({ bpm: 128 }, [createReading(0, { label: 'Ballad', bpm: 90 })]);
  expect(screen.getByText(/^No saved reading is within 8%/)).toBeOnTheScreen();
});

test('shows 10,000 matches a page at a time', () => {
  renderSheet(
    { bpm: 128 },
    range(10_000).map((index) => createReading(index, { bpm: 126 })),
  );
  expect(screen.getAllByTestId('units-match')).toHaveLength(20);
  fireEvent.press(screen.getByTestId('units-more'));
  expect(screen.getAllByTestId('units-match')).toHaveLength(40);
});

test.each([
  [87.5, 'Send 175 to metronome'],
  [110, 'Send 220 to metronome'],
  [165, 'Send 165 to metronome'],
])('at %d BPM offers "%s"', (bpm, expectedName) => {
  renderSheet({ bpm });
  expect(screen.getByTestId('units-send')).toHaveAccessibleName(expectedName);
});
