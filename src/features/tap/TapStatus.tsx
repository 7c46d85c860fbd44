import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../app/hooks';
import { MAX_BPM, MIN_BPM } from '../../tempo/tempoRange';
import { Button } from '../../ui/Button';
import { spacing } from '../../ui/metrics';
import { ReservedText } from '../../ui/ReservedText';
import { formatBpm } from '../readings/reading';
import { formatMargin, type RunFit } from './runFit';
import { selectRunFit, selectTapEstimate } from './tapSelectors';
import { resetPressed, selectTapCount } from './tapSlice';

const WIDEST_FIT: RunFit = { bpm: 200, marginBpm: 0.4, tapCount: 200 };

function formatFit(t: TFunction, { bpm, marginBpm, tapCount }: RunFit): string {
  return t('tap.fit', { value: formatBpm(bpm), margin: formatMargin(marginBpm), tapCount });
}

export function TapStatus() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const tapCount = useAppSelector(selectTapCount);
  const { state } = useAppSelector(selectTapEstimate);
  const fit = useAppSelector(selectRunFit);
  return (
    <View style={styles.row}>
      <View style={styles.lines}>
        <ReservedText
          testID="tap-status"
          variant="label"
          longestText={t('tap.status.tooSlow', { tapCount: WIDEST_FIT.tapCount })}
        >
          {t(`tap.status.${tapCount === 1 ? 'firstTap' : state}`, { tapCount })}
        </ReservedText>
        <ReservedText
          testID="tap-detail"
          variant="caption"
          tone="muted"
          longestText={formatFit(t, WIDEST_FIT)}
        >
          {typeof fit === 'string'
            ? t(`tap.hints.${fit}`, { min: MIN_BPM, max: MAX_BPM })
            : formatFit(t, fit)}
        </ReservedText>
      </View>
      <Button
        testID="tap-reset"
        label={t('tap.reset')}
        disabled={tapCount === 0}
        style={styles.reset}
        onPress={() => dispatch(resetPressed())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  reset: { minWidth: 80 },
  lines: { flex: 1, gap: 2, paddingLeft: spacing.xs },
});
