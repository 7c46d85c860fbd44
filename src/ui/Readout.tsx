import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from './Icon';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from './metrics';
import { SevenSegmentDigits } from './SevenSegmentDigits';
import { Surface } from './Surface';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useLayoutMode } from './useLayoutMode';

const NO_VALUE_TEXT = '---';
const DIGITS_SHARE_OF_WINDOW_HEIGHT = 0.135;
const MIN_DIGITS_HEIGHT = 60;

interface ReadoutProps {
  testID: string;
  /** The formatted tempo, or null for "---". */
  value: string | null;
  isDimmed?: boolean;
  /** False for a readout that only shows whole numbers. */
  hasDecimalDigit?: boolean;
  /** A short word shown and spoken with the value, such as "Last". */
  qualifier?: string;
  /** What pressing the readout does. It is available while there is a value. */
  action?: { label: string; icon: LucideIcon; onPress: () => void };
  /** Shown under the digits. */
  children?: ReactNode;
}

export function Readout({
  testID,
  value,
  isDimmed = false,
  hasDecimalDigit = true,
  qualifier,
  action,
  children,
}: ReadoutProps) {
  const { t } = useTranslation();
  const { isTwoColumn } = useLayoutMode();
  const windowHeight = useWindowDimensions().height;
  const digitsHeight = Math.max(MIN_DIGITS_HEIGHT, windowHeight * DIGITS_SHARE_OF_WINDOW_HEIGHT);
  const availableAction = value === null ? undefined : action;
  const spokenValue = value === null ? t('common.noReading') : t('common.spokenBpm', { value });
  return (
    <Touchable
      testID={testID}
      aria-label={[spokenValue, qualifier, availableAction?.label].filter(Boolean).join(', ')}
      disabled={!availableAction}
      isDimmedWhenDisabled={false}
      onPress={availableAction?.onPress}
      style={isTwoColumn && styles.stretched}
    >
      <Surface name="display" style={styles.panel}>
        <View style={styles.row}>
          <View style={[styles.digits, { minHeight: digitsHeight }]}>
            <SevenSegmentDigits
              text={value ?? NO_VALUE_TEXT}
              hasDecimalDigit={hasDecimalDigit}
              isDimmed={isDimmed || value === null}
            />
          </View>
          <View style={styles.legend}>
            <LegendText>{t('common.bpm')}</LegendText>
            {qualifier && <LegendText>{qualifier}</LegendText>}
            <View style={styles.actionIcon}>
              {availableAction && <Icon glyph={availableAction.icon} size={18} />}
            </View>
          </View>
        </View>
        {children}
      </Surface>
    </Touchable>
  );
}

function LegendText({ children }: { children: string }) {
  return (
    <Text variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  stretched: { flexGrow: 1 },
  panel: { flexGrow: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  row: { flexGrow: 1, flexDirection: 'row' },
  digits: { flex: 1, marginTop: 2, marginLeft: spacing.lg },
  legend: { minWidth: 36, alignItems: 'flex-end', paddingVertical: spacing.xs },
  actionIcon: { marginTop: 'auto' },
});
