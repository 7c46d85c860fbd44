import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { PermissionHelpSheet } from '../features/live/PermissionHelpSheet';
import { PracticeSheet } from '../features/metronome/PracticeSheet';
import { TempoEntrySheet } from '../features/metronome/TempoEntrySheet';
import { StorageNoticeLayout } from '../features/persistence/StorageNoticeLayout';
import { ClearReadingsSheet } from '../features/readings/ClearReadingsSheet';
import { EditReadingSheet } from '../features/readings/EditReadingSheet';
import { LabelReadingSheet } from '../features/readings/LabelReadingSheet';
import { SavedScreen } from '../features/readings/SavedScreen';
import { TransferReportSheet } from '../features/readings/TransferReportSheet';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { UnitsSheet } from '../features/units/UnitsSheet';
import type { RootStackParamList } from './routes';
import { RunningAudioBar } from './RunningAudioBar';
import { ScreenBoundary } from './ScreenBoundary';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

// Sheets are routes, so that the system's Back closes them.
const SHEET_OPTIONS = { presentation: 'transparentModal', animation: 'fade' } as const;

export function RootStack() {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <ScreenBoundary route={route}>
          <StorageNoticeLayout>{children}</StorageNoticeLayout>
          {route.name !== 'Tabs' && <RunningAudioBar />}
        </ScreenBoundary>
      )}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Saved" component={SavedScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Group
        screenOptions={SHEET_OPTIONS}
        screenLayout={({ route, children }) => (
          <ScreenBoundary route={route}>{children}</ScreenBoundary>
        )}
      >
        <Stack.Screen name="PermissionHelp" component={PermissionHelpSheet} />
        <Stack.Screen name="Practice" component={PracticeSheet} />
        <Stack.Screen name="TempoEntry" component={TempoEntrySheet} />
        <Stack.Screen name="LabelReading" component={LabelReadingSheet} />
        <Stack.Screen name="EditReading" component={EditReadingSheet} />
        <Stack.Screen name="ClearReadings" component={ClearReadingsSheet} />
        <Stack.Screen name="TransferReport" component={TransferReportSheet} />
        <Stack.Screen name="Units" component={UnitsSheet} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
