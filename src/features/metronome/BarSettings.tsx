import { SettingStepper, SettingSwitch } from './SettingControls';

/** Two rows for a card or sheet, shared by Settings and Practice. */
export function BarSettings() {
  return (
    <>
      <SettingStepper name="beatsPerBar" testID="beats-per-bar" />
      <SettingSwitch name="accentFirst" testID="accent-switch" />
    </>
  );
}
