import { range } from 'd3-array';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../app/hooks';
import { useSkin } from '../../skins/SkinContext';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '../../ui/metrics';
import { Text } from '../../ui/Text';

const SEGMENT_COUNT = 20;

export const ConfidenceBar = memo(function ConfidenceBar() {
  const { t } = useTranslation();
  const { readout, surfaces } = useSkin();
  const litCount = useAppSelector(({ live }) =>
    Math.round((live.reading?.confidence ?? 0) * SEGMENT_COUNT),
  );
  return (
    <View
      testID="live-confidence"
      accessible
      role="progressbar"
      aria-label={t('live.confidence')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={(100 * litCount) / SEGMENT_COUNT}
      style={styles.row}
    >
      <Text variant="caption" tone="muted" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {t('live.confidence')}
      </Text>
      <View style={styles.bar}>
        {range(SEGMENT_COUNT).map((index) => (
          <View
            key={index}
            style={[
              styles.segment,
              {
                backgroundColor: index < litCount ? surfaces.display.textColor : readout.unlitColor,
              },
            ]}
          />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingBottom: 2 },
  bar: { flex: 1, flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 7, borderRadius: 1 },
});
