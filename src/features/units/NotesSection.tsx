import { useTranslation } from 'react-i18next';
import { Section } from '../../ui/Section';
import { FigureRow } from './FigureRow';
import { getNoteLengthMs, type NoteModifier, type NoteValue } from './tempoUnits';

const NOTE_VALUES: NoteValue[] = ['quarter', 'eighth', 'sixteenth'];
const NOTE_MODIFIERS: NoteModifier[] = ['straight', 'dotted', 'triplet'];

export function NotesSection({ bpm }: { bpm: number }) {
  const { t } = useTranslation();
  return (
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
  );
}
