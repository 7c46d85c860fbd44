import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useAppDispatch, useAppSelector } from '../../app/hooks';
import { Button } from '../../ui/Button';
import { MIN_TARGET_SIZE, spacing } from '../../ui/metrics';
import { Text } from '../../ui/Text';
import { formatBpm } from '../readings/reading';
import { selectShownReading } from './liveSelectors';
import { rivalChosen } from './liveSlice';

const SLOT_INDICES = [0, 1];

function haveSameLabels(firstRivals: number[] = [], secondRivals: number[] = []): boolean {
  return shallowEqual(firstRivals.map(formatBpm), secondRivals.map(formatBpm));
}

export function Rivals() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentRivals = useAppSelector(
    (state) => selectShownReading(state)?.rivals,
    haveSameLabels,
  );
  // The values are frozen from touch-down to release.
  const [pressedRivals, setPressedRivals] = useState<number[]>();
  const rivals = pressedRivals ?? currentRivals ?? [];

  return (
    <View style={styles.row}>
      <Text tone="muted" style={styles.label}>
        {t('live.rivals')}
      </Text>
      {SLOT_INDICES.map((index) => {
        const rival = rivals.at(index);
        if (rival === undefined) {
          return <Button key={index} aria-hidden disabled label="–" style={styles.slot} />;
        }
        return (
          <Button
            key={index}
            testID="live-rival"
            label={formatBpm(rival)}
            aria-label={t('live.useRival', { value: formatBpm(rival) })}
            onPressIn={() => setPressedRivals(rivals)}
            onPressOut={() => setPressedRivals(undefined)}
            onPress={() => dispatch(rivalChosen(rival))}
            style={styles.slot}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: MIN_TARGET_SIZE },
  label: { flex: 3, paddingLeft: spacing.xs },
  slot: { flexGrow: 2, flexBasis: 16 },
});
