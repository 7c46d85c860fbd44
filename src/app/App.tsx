import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { startPersistence } from '../features/persistence/startPersistence';
import { i18n } from '../i18n/i18n';
import type { Services } from '../services/services';
import { ServicesContext } from '../services/ServicesContext';
import { DoublePressProvider } from '../ui/DoublePressBoundary';
import { foregroundChanged } from './audioEvents';
import { SkinnedRoot, type SkinnedRootProps } from './SkinnedRoot';
import { createAppStore } from './store';

export interface AppProps extends SkinnedRootProps {
  services: Services;
}

export function App({ services, ...rootProps }: AppProps) {
  const [store] = useState(() => createAppStore(services));

  useEffect(() => startPersistence(store, services), [services, store]);
  useEffect(
    () =>
      services.device.subscribeToForeground((isForeground) =>
        store.dispatch(foregroundChanged({ isForeground })),
      ),
    [services, store],
  );

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <DoublePressProvider>
                <SkinnedRoot {...rootProps} />
              </DoublePressProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </Provider>
    </ServicesContext>
  );
}
