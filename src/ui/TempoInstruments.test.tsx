import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { i18n } from '../i18n/i18n';
import { seismograph } from '../skins/seismograph';
import { SkinContext } from '../skins/SkinContext';
import { TempoInstruments } from './TempoInstruments';

test.each([
  [66, 'row'],
  [130, 'column'],
] as const)('at a height of %i the gauge and the trace form a %s', (height, flexDirection) => {
  jest.useFakeTimers();
  render(
    <I18nextProvider i18n={i18n}>
      <SkinContext value={seismograph}>
        <TempoInstruments bpm={null} traceData={{ points: [], nowSeconds: 0, spanSeconds: 60 }} />
      </SkinContext>
    </I18nextProvider>,
  );
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 288, height } } });
  expect(screen.root).toHaveStyle({ flexDirection });
});
