import { useAppSelector } from '../../app/hooks';
import { Readout } from '../../ui/Readout';
import { formatBpm } from '../readings/reading';
import { UnitsHint } from '../units/UnitsHint';
import { useUnitsAction } from '../units/useUnitsAction';
import { selectTapEstimate, selectTapTempo } from './tapSelectors';

export function TapReadout() {
  const { state, bpm } = useAppSelector(selectTapEstimate);
  const unitsAction = useUnitsAction(selectTapTempo);
  return (
    <Readout
      testID="tap-readout"
      value={bpm === null ? null : formatBpm(bpm)}
      isDimmed={state === 'provisional'}
      action={unitsAction}
    >
      <UnitsHint isVisible={bpm !== null} />
    </Readout>
  );
}
