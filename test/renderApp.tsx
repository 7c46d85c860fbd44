import { render, screen } from '@testing-library/react-native';
import { App } from '../src/app/App';
import { createFakeServices } from './standIns/fakeServices';

/** Renders the whole app over stand-ins, and waits for the first screen. */
export async function renderApp(services = createFakeServices()) {
  render(<App services={services} />);
  await screen.findByTestId('live-toggle', {}, { timeout: 120_000 });
  return services;
}
