import { NavigationContainerRefContext } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { use } from 'react';
import { Button } from 'react-native';
import { pressControls } from '../../test/pressControls';
import { createFakeServices } from '../../test/standIns/fakeServices';
import { App } from './App';

function SystemBackButton() {
  const navigation = use(NavigationContainerRefContext)!;
  return <Button testID="system-back" title="Back" onPress={() => navigation.goBack()} />;
}

test('Back returns to Live instead of replaying every change of tab', async () => {
  jest.useFakeTimers();
  render(
    <App services={createFakeServices()}>
      <SystemBackButton />
    </App>,
  );
  await screen.findByTestId('live-toggle', {}, { timeout: 120_000 });
  await pressControls('tab-tap', 'tab-metronome', 'tab-tap', 'tab-metronome', 'system-back');
  expect(screen.getByTestId('tab-live')).toBeSelected();
});
