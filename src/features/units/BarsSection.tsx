import { useTranslation } from 'react-i18next';
import { Section } from '../../ui/Section';
import { FigureRow } from './FigureRow';
import { getBarsPerMinute } from './tempoUnits';

const BEATS_PER_BAR = [2, 3, 4] as const;

export function BarsSection({ bpm }: { bpm: number }) {
  const { t } = useTranslation();
  return (
    <Section title={t('units.bars.title')}>
      <FigureRow
        figures={BEATS_PER_BAR.map((beatsPerBar) => ({
          testID: `units-bars-${beatsPerBar}`,
          value: getBarsPerMinute(bpm, beatsPerBar).toFixed(1),
          caption: t(`units.bars.in${beatsPerBar}`),
        }))}
      />
    </Section>
  );
}
