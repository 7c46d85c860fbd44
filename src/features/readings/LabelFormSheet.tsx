import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../app/hooks';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { spacing } from '../../ui/metrics';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useLayoutMode } from '../../ui/useLayoutMode';
import { getLabelLength, MAX_LABEL_LENGTH } from './label';
import type { Reading } from './reading';
import { ReadingOrigin } from './ReadingOrigin';
import type { LabelDraft } from './useLabelDraft';

interface LabelFormSheetProps {
  testID: string;
  title: string;
  reading: Reading;
  draft: LabelDraft;
  /** Shown beside Done. */
  secondaryButton?: ReactNode;
  /** Shown under the field. */
  children?: ReactNode;
}

export function LabelFormSheet({
  testID,
  title,
  reading,
  draft,
  secondaryButton,
  children,
}: LabelFormSheetProps) {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  // Above a landscape keyboard, a fixed footer would leave no room for the field.
  const isFooterFixed = !useLayoutMode().isTwoColumn;
  const length = getLabelLength(draft.text);
  const footer = (
    <ButtonRow>
      {secondaryButton}
      <Button testID="label-done" variant="primary" label={t('common.done')} onPress={goBack} />
    </ButtonRow>
  );
  return (
    <Sheet testID={testID} title={title} onDismiss={goBack} footer={isFooterFixed && footer}>
      <View style={styles.field}>
        <TextField
          testID="label-input"
          label={t('readings.labelField')}
          placeholder={t('readings.labelPlaceholder')}
          value={draft.text}
          onChangeText={draft.changeText}
          onSubmitEditing={goBack}
          // A labelled reading is mostly opened for its buttons, which a keyboard would push away.
          autoFocus={reading.label === ''}
          // Names of artists and records are not dictionary words.
          autoCorrect={false}
          autoComplete="off"
          autoCapitalize="words"
          enterKeyHint="done"
        />
        <View style={styles.details}>
          <ReadingOrigin reading={reading} />
          <Text variant="caption" tone={length < MAX_LABEL_LENGTH ? 'muted' : 'danger'}>
            {t('readings.labelLength', { length, maxLength: MAX_LABEL_LENGTH })}
          </Text>
        </View>
      </View>
      {children}
      {!isFooterFixed && footer}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
