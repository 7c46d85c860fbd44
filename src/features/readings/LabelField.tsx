import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../ui/metrics';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { getLabelLength, MAX_LABEL_LENGTH } from './label';
import type { LabelDraft } from './useLabelDraft';

interface LabelFieldProps {
  draft: LabelDraft;
  autoFocus: boolean;
  onSubmit: () => void;
}

export function LabelField({ draft, autoFocus, onSubmit }: LabelFieldProps) {
  const { t } = useTranslation();
  const length = getLabelLength(draft.text);
  return (
    <View style={styles.container}>
      <TextField
        testID="label-input"
        label={t('readings.labelField')}
        placeholder={t('readings.labelPlaceholder')}
        value={draft.text}
        onChangeText={draft.changeText}
        onSubmitEditing={onSubmit}
        autoFocus={autoFocus}
        // Names of artists and records are not dictionary words.
        autoCorrect={false}
        autoComplete="off"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <Text
        variant="caption"
        tone={length < MAX_LABEL_LENGTH ? 'muted' : 'danger'}
        style={styles.counter}
      >
        {t('readings.labelLength', { length, maxLength: MAX_LABEL_LENGTH })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  counter: { alignSelf: 'flex-end' },
});
