import { usePreventRemove } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../app/hooks';
import { AnnouncedText } from '../../ui/AnnouncedText';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { requestConsent, selectDoesConsentApply } from '../ads/consent';
import { selectConsentChoice } from './settingsSlice';

export function PrivacySection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const doesConsentApply = useAppSelector(selectDoesConsentApply);
  const choice = useAppSelector(selectConsentChoice);
  const [formController, setFormController] = useState<AbortController | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  // The form is not a route, so Back would otherwise close Settings behind it.
  usePreventRemove(formController !== null, () => formController?.abort());

  async function openForm() {
    if (formController) return;
    const controller = new AbortController();
    setFormController(controller);
    const result = await dispatch(requestConsent(controller.signal));
    setFormController(null);
    setHasFailed(result.isErr() && result.error === 'unavailable');
  }

  if (!doesConsentApply) return null;
  return (
    <Section title={t('settings.privacy.title')}>
      <Text>{t(`settings.privacy.${choice ?? 'undecided'}`)}</Text>
      <Button
        testID="privacy-options"
        icon={ShieldCheck}
        label={t('settings.privacy.options')}
        onPress={openForm}
      />
      {hasFailed && (
        <AnnouncedText role="alert" tone="danger">
          {t('settings.privacy.unavailable')}
        </AnnouncedText>
      )}
    </Section>
  );
}
