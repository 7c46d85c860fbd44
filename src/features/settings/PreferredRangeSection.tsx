import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../app/hooks';
import { ChoiceGroup } from '../../ui/ChoiceGroup';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { PREFERRED_RANGE_IDS, PREFERRED_RANGES } from '../live/preferredRange';
import { preferredRangeChosen, selectPreferredRangeId } from './settingsSlice';

export function PreferredRangeSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedId = useAppSelector(selectPreferredRangeId);
  const selectedRange = PREFERRED_RANGES[selectedId];
  const title = t('settings.preferredRange.title');
  const options = PREFERRED_RANGE_IDS.map((value) => {
    const range = PREFERRED_RANGES[value];
    const label = range
      ? t('settings.preferredRange.range', range)
      : t('settings.preferredRange.auto');
    return { value, label };
  });

  return (
    <Section title={title}>
      <ChoiceGroup
        testID="preferred-range"
        label={title}
        options={options}
        maxColumnCount={3}
        value={selectedId}
        onChange={(rangeId) => dispatch(preferredRangeChosen(rangeId))}
      />
      <Text tone="muted">
        {selectedRange
          ? t('settings.preferredRange.rangeDescription', selectedRange)
          : t('settings.preferredRange.autoDescription')}
      </Text>
    </Section>
  );
}
