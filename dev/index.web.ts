import { startApp } from '../src/app/startApp';
import { createBrowserAppProps } from './browser/browserAppProps';
import { registerServiceWorker } from './browser/serviceWorker';

if (!__DEV__) registerServiceWorker();

const appProps = createBrowserAppProps();
const demoTempo = new URLSearchParams(location.search).get('demo');

// A release build drops this branch, and the demo with it.
if (__DEV__ && demoTempo !== null) {
  void import('./demo/addDemo').then(({ addDemo }) => startApp(addDemo(appProps, demoTempo)));
} else {
  startApp(appProps);
}
