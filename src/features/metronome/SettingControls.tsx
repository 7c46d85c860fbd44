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

interface SettingControlProps<Name> {
  name: Name;
  description?: string;
  testID: string;
}

export function SettingStepper({ name, ...rowProps }: SettingControlProps<IntegerSettingName>) {
  return <StepperRow {...useSetting(name)} {...SETTING_RANGES[name]} {...rowProps} />;
}

type BooleanSettingName = Exclude<keyof MetronomeSettings, IntegerSettingName>;

export function SettingSwitch({ name, ...rowProps }: SettingControlProps<BooleanSettingName>) {
  return <SwitchRow {...useSetting(name)} {...rowProps} />;
}
