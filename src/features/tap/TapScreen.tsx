import { InstrumentLayout } from '../../ui/InstrumentLayout';
import { ReadingActions } from '../readings/ReadingActions';
import { TapPad } from './TapPad';
import { TapReadout } from './TapReadout';
import { selectTapTempo } from './tapSelectors';
import { TapStatus } from './TapStatus';

export function TapScreen() {
  return (
    <InstrumentLayout
      leading={
        <>
          <TapReadout />
          <TapStatus />
        </>
      }
      instrument={<TapPad />}
    >
      <ReadingActions source="tap" selectTempo={selectTapTempo} />
    </InstrumentLayout>
  );
}
