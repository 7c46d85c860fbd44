import Metronome from 'lucide-react-native/icons/metronome';
import { useTranslation } from 'react-i18next';
import { MAX_BPM } from '../../tempo/tempoRange';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Section';
import { useSendToMetronome } from '../metronome/useSendToMetronome';
import { FigureRow } from './FigureRow';
import { getStepsPerMinute } from './tempoUnits';

const STEPS_PER_BEAT = [1, 2] as const;

export function StepsSection({ bpm }: { bpm: number }) {
  const { t } = useTranslation();
  const sendToMetronome = useSendToMetronome();
  // Runners take two steps to each beat of a slow song.
  const doubleCadence = getStepsPerMinute(bpm, 2);
  const runningCadence = doubleCadence <= MAX_BPM ? doubleCadence : getStepsPerMinute(bpm, 1);
  return (
    <Section title={t('units.steps.title')}>
      <FigureRow
        figures={STEPS_PER_BEAT.map((stepsPerBeat) => ({
          testID: `units-steps-${stepsPerBeat}`,
          value: String(getStepsPerMinute(bpm, stepsPerBeat)),
          caption: t(`units.steps.perBeat${stepsPerBeat}`),
        }))}
      />
      <Button
        testID="units-send"
        icon={Metronome}
        label={t('units.steps.send', { value: runningCadence })}
        onPress={() => sendToMetronome(runningCadence)}
      />
    </Section>
  );
}
