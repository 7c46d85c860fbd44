import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../app/hooks';
import { StepperRow } from '../../ui/StepperRow';
import { SwitchRow } from '../../ui/SwitchRow';
import {
  SETTING_RANGES,
  type IntegerSettingName,
  type MetronomeSettings,
} from './metronomeSettings';
import { selectMetronomeSettings, settingsChanged } from './metronomeSlice';

/** The props that connect a control to the setting `name`. */
export function useSetting<Name extends keyof MetronomeSettings>(name: Name) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const labelKey: keyof MetronomeSettings = name;
  return {
    label: t(`metronome.settings.${labelKey}`),
    value: useAppSelector((state) => selectMetronomeSettings(state)[name]),
    onChange: (value: MetronomeSettings[Name]) => void dispatch(settingsChanged({ [name]: value })),
  };
}

export function SettingStepper({ name, testID }: { name: IntegerSettingName; testID: string }) {
  return <StepperRow {...useSetting(name)} {...SETTING_RANGES[name]} testID={testID} />;
}

interface SettingSwitchProps {
  name: Exclude<keyof MetronomeSettings, IntegerSettingName>;
  description?: string;
  testID: string;
}

export function SettingSwitch({ name, ...rowProps }: SettingSwitchProps) {
  return <SwitchRow {...useSetting(name)} {...rowProps} />;
}
