import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AnnouncedText } from './AnnouncedText';
import { RepeatButton } from './RepeatButton';
import { SettingRow } from './SettingRow';

interface StepperRowProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  /** The parts get the suffixes `-minus`, `-value` and `-plus`. */
  testID: string;
}

export function StepperRow({ label, value, min, max, onChange, testID }: StepperRowProps) {
  const { t } = useTranslation();
  return (
    <SettingRow label={label}>
      <View style={styles.stepper}>
        <RepeatButton
          testID={`${testID}-minus`}
          icon={Minus}
          label={t('common.decrease', { label })}
          disabled={value <= min}
          onStep={() => onChange(Math.max(min, value - 1))}
        />
        <AnnouncedText testID={`${testID}-value`} variant="heading" style={styles.value}>
          {String(value)}
        </AnnouncedText>
        <RepeatButton
          testID={`${testID}-plus`}
          icon={Plus}
          label={t('common.increase', { label })}
          disabled={value >= max}
          onStep={() => onChange(Math.min(max, value + 1))}
        />
      </View>
    </SettingRow>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 52, paddingHorizontal: 6, textAlign: 'center' },
});
