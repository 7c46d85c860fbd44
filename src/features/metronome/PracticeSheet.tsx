import { range } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../app/hooks';
import type { RootScreenProps } from '../../app/routes';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ChoiceGroup } from '../../ui/ChoiceGroup';
import { spacing } from '../../ui/metrics';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { BarSettings } from './BarSettings';
import { SETTING_RANGES } from './metronomeSettings';
import { selectMetronomeSettings } from './metronomeSlice';
import { PlayToggle } from './PlayToggle';
import { getRampDurationSeconds } from './rampDuration';
import { SettingStepper, SettingSwitch, useSetting } from './SettingControls';

function SubdivisionChoice() {
  const { t } = useTranslation();
  const setting = useSetting('clicksPerBeat');
  const { min, max } = SETTING_RANGES.clicksPerBeat;
  const options = range(min, max + 1).map((value) => ({
    value,
    label: value === 1 ? t('metronome.practice.noSubdivisions') : String(value),
  }));
  return (
    <View style={styles.choice}>
      <Text aria-hidden variant="label">
        {setting.label}
      </Text>
      <ChoiceGroup {...setting} testID="subdivisions" options={options} />
    </View>
  );
}

function RampDuration() {
  const { t } = useTranslation();
  const settings = useAppSelector(selectMetronomeSettings);
  const totalSeconds = Math.round(getRampDurationSeconds(settings));
  return (
    <Text testID="ramp-duration" variant="caption" tone="muted">
      {settings.bpm === settings.rampTargetBpm
        ? t('metronome.practice.rampAtTarget')
        : t('metronome.practice.rampDuration', {
            targetBpm: settings.rampTargetBpm,
            minutes: Math.floor(totalSeconds / 60),
            seconds: totalSeconds % 60,
          })}
    </Text>
  );
}

function RampCard() {
  const { t } = useTranslation();
  const hasRamp = useSetting('hasRamp').value;
  const description = t('metronome.practice.rampDescription');
  return (
    <Card>
      <SettingSwitch name="hasRamp" testID="ramp-switch" description={description} />
      {hasRamp && (
        <>
          <SettingStepper name="bpm" testID="ramp-start" />
          <SettingStepper name="rampTargetBpm" testID="ramp-target" />
          <SettingStepper name="rampStepBpm" testID="ramp-step" />
          <SettingStepper name="rampBarCount" testID="ramp-bars" />
          <RampDuration />
        </>
      )}
    </Card>
  );
}

function SilentBarsCard() {
  const { t } = useTranslation();
  const hasSilentBars = useSetting('hasSilentBars').value;
  const description = t('metronome.practice.silentBarsDescription');
  return (
    <Card>
      <SettingSwitch name="hasSilentBars" testID="silent-bars-switch" description={description} />
      {hasSilentBars && (
        <>
          <SettingStepper name="playedBarCount" testID="played-bars" />
          <SettingStepper name="mutedBarCount" testID="muted-bars" />
        </>
      )}
    </Card>
  );
}

export function PracticeSheet({ navigation }: RootScreenProps<'Practice'>) {
  const { t } = useTranslation();
  const { vibrator } = useServices();
  return (
    <Sheet
      testID="practice-sheet"
      title={t('metronome.practice.title')}
      onDismiss={navigation.goBack}
      hasFixedHeight
      footer={
        <View style={styles.footer}>
          <PlayToggle testID="practice-toggle" style={styles.footerButton} />
          <Button
            testID="practice-done"
            label={t('common.done')}
            onPress={navigation.goBack}
            style={styles.footerButton}
          />
        </View>
      }
    >
      <Card>
        <BarSettings />
        <SubdivisionChoice />
      </Card>
      <RampCard />
      <SilentBarsCard />
      <Card>
        <SettingStepper name="volume" testID="volume" />
        {vibrator.isAvailable && <SettingSwitch name="hasVibration" testID="vibration-switch" />}
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choice: { gap: spacing.sm },
  footer: { flexDirection: 'row', gap: spacing.sm },
  footerButton: { flex: 1 },
});
