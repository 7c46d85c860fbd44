import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { PermissionHelpSheet } from '../features/live/PermissionHelpSheet';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { UnitsSheet } from '../features/units/UnitsSheet';
import { FocusBoundary } from './FocusBoundary';
import type { RootStackParamList } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

// Sheets are routes, so that the system's Back closes them.
const SHEET_OPTIONS = { presentation: 'transparentModal', animation: 'fade' } as const;

export function RootStack() {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <FocusBoundary>{children}</FocusBoundary>}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Group screenOptions={SHEET_OPTIONS}>
        <Stack.Screen name="PermissionHelp" component={PermissionHelpSheet} />
        <Stack.Screen name="Units" component={UnitsSheet} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
