import { useTranslation } from 'react-i18next';
import { Section } from '../../ui/Section';
import { FigureRow } from './FigureRow';
import { getBarsPerMinute, getNoteLengthMs, getStepsPerMinute } from './tempoUnits';

const BEATS_PER_BAR = [2, 3, 4] as const;
const STEPS_PER_BEAT = [1, 2] as const;
const NOTE_VALUES = ['quarter', 'eighth', 'sixteenth'] as const;
const NOTE_MODIFIERS = ['straight', 'dotted', 'triplet'] as const;

export function ConversionSections({ bpm }: { bpm: number }) {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('units.bars.title')}>
        <FigureRow
          figures={BEATS_PER_BAR.map((beatsPerBar) => ({
            testID: `units.bars.in${beatsPerBar}`,
            value: getBarsPerMinute(bpm, beatsPerBar).toFixed(1),
            caption: t(`units.bars.in${beatsPerBar}`),
          }))}
        />
      </Section>
      <Section title={t('units.steps.title')}>
        <FigureRow
          figures={STEPS_PER_BEAT.map((stepsPerBeat) => ({
            testID: `units.steps.perBeat${stepsPerBeat}`,
            value: getStepsPerMinute(bpm, stepsPerBeat).toFixed(0),
            caption: t(`units.steps.perBeat${stepsPerBeat}`),
          }))}
        />
      </Section>
      <Section title={t('units.notes.title')}>
        {NOTE_VALUES.map((noteValue) => (
          <FigureRow
            key={noteValue}
            valueVariant="heading"
            figures={NOTE_MODIFIERS.map((modifier) => ({
              testID: `units-${noteValue}-${modifier}`,
              value: getNoteLengthMs(bpm, noteValue, modifier).toFixed(1),
              caption: t(`units.notes.${modifier}`, { note: t(`units.notes.${noteValue}`) }),
            }))}
          />
        ))}
      </Section>
    </>
  );
}
