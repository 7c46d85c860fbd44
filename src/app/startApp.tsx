import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { enableScreens } from 'react-native-screens';
import { App, type AppProps } from './App';

/** Called once by each entry point. */
export function startApp(props: AppProps): void {
  // Tabs are transparent, so inactive ones must be detached; this is opt-in outside phones.
  enableScreens();
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => <App {...props} />);
}
