import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../app/hooks';
import type { RootScreenProps } from '../../app/routes';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { SETTING_RANGES } from './metronomeSettings';
import { selectMetronomeTempo, tempoTyped } from './metronomeSlice';
import { parseTempo } from './parseTempo';

export function TempoEntrySheet({ navigation }: RootScreenProps<'TempoEntry'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentBpm = useAppSelector(selectMetronomeTempo);
  const [text, setText] = useState(String(currentBpm));
  const [isInvalid, setIsInvalid] = useState(false);

  function changeText(newText: string) {
    setText(newText);
    setIsInvalid(false);
  }

  function submitTempo() {
    const bpm = parseTempo(text);
    if (bpm === null) return setIsInvalid(true);
    dispatch(tempoTyped(bpm));
    navigation.goBack();
  }

  return (
    <Sheet
      testID="tempo-entry"
      title={t('metronome.entry.title')}
      onDismiss={navigation.goBack}
      footer={
        <Button
          testID="tempo-done"
          variant="primary"
          label={t('metronome.entry.submit')}
          onPress={submitTempo}
        />
      }
    >
      <TextField
        testID="tempo-input"
        label={t('metronome.entry.label', SETTING_RANGES.bpm)}
        error={isInvalid ? t('metronome.entry.error', SETTING_RANGES.bpm) : undefined}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitTempo}
        inputMode="decimal"
        enterKeyHint="done"
        autoComplete="off"
        autoFocus
        selectTextOnFocus
        // The keyboard stays open after an error. react-native-web has no `submitBehavior`.
        blurOnSubmit={false}
      />
    </Sheet>
  );
}
