import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../app/hooks';
import { Button } from '../../ui/Button';
import { ChoiceGroup } from '../../ui/ChoiceGroup';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { formatBpm } from '../readings/reading';
import { selectAllReadings } from '../readings/readingsSlice';
import { findPitchMatches, MAX_PITCH_PERCENT, type PitchedTrack } from './pitchMatching';
import { PitchMatchRow } from './PitchMatchRow';

const PITCHED_TRACKS: PitchedTrack[] = ['saved', 'current'];
const PAGE_SIZE = 20;

interface PitchSectionProps {
  bpm: number;
  /** The saved reading that `bpm` comes from, which is not matched with itself. */
  readingId?: string;
}

export function PitchSection({ bpm, readingId }: PitchSectionProps) {
  const { t } = useTranslation();
  const readings = useAppSelector(selectAllReadings);
  const [pitchedTrack, setPitchedTrack] = useState<PitchedTrack>('saved');
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const candidates = useMemo(
    () => readings.filter(({ id }) => id !== readingId),
    [readings, readingId],
  );
  const matches = useMemo(
    () => findPitchMatches(bpm, candidates, pitchedTrack),
    [bpm, candidates, pitchedTrack],
  );

  if (candidates.length === 0) {
    return (
      <Section title={t('units.pitch.title')}>
        <Text tone="muted">{t('units.pitch.noReadings')}</Text>
      </Section>
    );
  }

  return (
    <Section title={t('units.pitch.title')}>
      <ChoiceGroup
        testID="units-pitched"
        label={t('units.pitch.pitchedTrack')}
        options={PITCHED_TRACKS.map((value) => ({
          value,
          label: t(`units.pitch.${value}.option`),
        }))}
        value={pitchedTrack}
        onChange={setPitchedTrack}
      />
      <Text tone="muted">
        {matches.length === 0
          ? t('units.pitch.noMatches', { limit: MAX_PITCH_PERCENT })
          : t(`units.pitch.${pitchedTrack}.explanation`, { value: formatBpm(bpm) })}
      </Text>
      {matches.slice(0, rowLimit).map((match) => (
        <PitchMatchRow key={match.reading.id} {...match} pitchedTrack={pitchedTrack} />
      ))}
      {matches.length > rowLimit && (
        <Button
          testID="units-more"
          label={t('units.pitch.showMore', { remaining: matches.length - rowLimit })}
          onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
