import { startApp } from '../src/app/startApp';
import { createBrowserAppProps } from './browser/browserAppProps';
import { rewindHistory } from './browser/historyLinking';
import { registerServiceWorker } from './browser/serviceWorker';

async function startBrowserApp(): Promise<void> {
  await rewindHistory();
  const appProps = createBrowserAppProps();
  const demoTempo = new URLSearchParams(location.search).get('demo');

  // A release build drops this branch, and the demo with it.
  if (__DEV__ && demoTempo !== null) {
    const { addDemo } = await import('./demo/addDemo');
    startApp(addDemo(appProps, demoTempo));
  } else {
    startApp(appProps);
  }
}

if (!__DEV__) registerServiceWorker();
void startBrowserApp();
