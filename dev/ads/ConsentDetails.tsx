import { useTranslation } from 'react-i18next';
import type { ConsentChoice } from '../../src/services/adService';
import { Section } from '../../src/ui/Section';
import { SwitchRow } from '../../src/ui/SwitchRow';
import { Text } from '../../src/ui/Text';

interface ConsentDetailsProps {
  choice: ConsentChoice;
  onChange: (choice: ConsentChoice) => void;
}

export function ConsentDetails({ choice, onChange }: ConsentDetailsProps) {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('ads.consent.optional')}>
        <SwitchRow
          testID="consent-matching"
          label={t('ads.consent.matching')}
          description={t('ads.consent.matchingDescription')}
          value={choice === 'accepted'}
          onChange={(isOn) => onChange(isOn ? 'accepted' : 'rejected')}
        />
      </Section>
      <Section title={t('ads.consent.essential')}>
        <Text>{t('ads.consent.storage')}</Text>
      </Section>
    </>
  );
}
