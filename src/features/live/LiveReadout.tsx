import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../app/hooks';
import { Readout } from '../../ui/Readout';
import { useUnitsAction } from '../units/useUnitsAction';
import { isConfident } from '../../tempo/tempoEstimate';
import { ConfidenceBar } from './ConfidenceBar';
import { formatReading } from './liveReading';
import { selectIsLastReadingShown, selectShownReading } from './liveSelectors';

export function LiveReadout() {
  const { t } = useTranslation();
  const value = useAppSelector((state) => {
    const reading = selectShownReading(state);
    return reading && formatReading(reading);
  });
  const isDimmed = useAppSelector(({ live }) => !live.reading || !isConfident(live.reading));
  const isLastReading = useAppSelector(selectIsLastReadingShown);
  const unitsAction = useUnitsAction(selectShownReading);
  return (
    <Readout
      testID="live-readout"
      value={value}
      isDimmed={isDimmed}
      qualifier={isLastReading ? t('live.last') : undefined}
      action={unitsAction}
    >
      <ConfidenceBar />
    </Readout>
  );
}
