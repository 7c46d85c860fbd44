import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { TransferReport } from '../features/readings/csv/transferReport';

export type TabParamList = {
  Live: undefined;
  Tap: undefined;
  Metronome: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Saved: undefined;
  Settings: undefined;
  PermissionHelp: undefined;
  Practice: undefined;
  TempoEntry: undefined;
  LabelReading: { readingId: string };
  EditReading: { readingId: string };
  ClearReadings: undefined;
  TransferReport: TransferReport;
  /** `readingId` is the saved reading that `bpm` comes from, if any. */
  Units: { bpm: number; readingId?: string };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
