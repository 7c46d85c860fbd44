import {
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type Theme,
} from '@react-navigation/native';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { selectIsLoading } from '../features/persistence/persistenceSlice';
import { selectSkinId } from '../features/settings/settingsSlice';
import type { Skin } from '../skins/skin';
import { SkinContext } from '../skins/SkinContext';
import { skins } from '../skins/skins';
import { SkinTransition } from '../ui/SkinTransition';
import { TextScaleContext } from '../ui/textScale';
import { ErrorBoundary } from './ErrorBoundary';
import { useAppSelector } from './hooks';
import { RootStack } from './RootStack';
import type { RootStackParamList } from './routes';

// The picker shows every skin at once, and a tap must restyle the app without a wait.
const FONTS = Object.fromEntries(
  Object.values(skins).flatMap((skin) => Object.entries(skin.fonts)),
);

function createNavigationTheme({ colorScheme, surfaces }: Skin): Theme {
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: surfaces.screen.color },
  };
}

export interface SkinnedRootProps {
  linking?: LinkingOptions<RootStackParamList>;
  /** For a renderer that does not apply the user's text size itself. */
  subscribeToTextScale?: (listener: (scale: number) => void) => () => void;
  /** The entry point's own views, drawn over the screens with the app's skin and strings. */
  children?: ReactNode;
}

export function SkinnedRoot({ linking, subscribeToTextScale, children }: SkinnedRootProps) {
  const skin = skins[useAppSelector(selectSkinId)];
  const theme = useMemo(() => createNavigationTheme(skin), [skin]);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const arePreferencesLoading = useAppSelector((state) => selectIsLoading(state, 'preferences'));
  const [textScale, setTextScale] = useState(1);
  useEffect(() => subscribeToTextScale?.(setTextScale), [subscribeToTextScale]);

  // The splash screen stays, so that the first frame has the saved skin.
  if (arePreferencesLoading) return null;
  // After a font error the app is still usable in the system font.
  if (!areFontsLoaded && !fontError) return null;

  return (
    <SkinContext value={skin}>
      <StatusBar style={skin.colorScheme === 'dark' ? 'light' : 'dark'} />
      <TextScaleContext value={textScale}>
        <ErrorBoundary>
          <NavigationContainer
            theme={theme}
            linking={linking}
            documentTitle={{ enabled: false }}
            onReady={SplashScreen.hide}
          >
            <RootStack />
            {children}
          </NavigationContainer>
        </ErrorBoundary>
      </TextScaleContext>
      <SkinTransition />
    </SkinContext>
  );
}
