import { InstrumentLayout } from '../../ui/InstrumentLayout';
import { COMPACT_FONT_SCALE_LIMIT } from '../../ui/metrics';
import { useTextScale } from '../../ui/textScale';
import { ReadingActions } from '../readings/ReadingActions';
import { TapPad } from './TapPad';
import { TapReadout } from './TapReadout';
import { selectTapTempo } from './tapSelectors';
import { TapStatus } from './TapStatus';

const MIN_PAD_HEIGHT = 150;

export function TapScreen() {
  // Large status text above the pad would push the pad off a small screen.
  const isTextLarge = useTextScale() > COMPACT_FONT_SCALE_LIMIT;
  return (
    <InstrumentLayout
      leading={
        <>
          <TapReadout />
          {!isTextLarge && <TapStatus />}
        </>
      }
      instrument={<TapPad />}
      minInstrumentHeight={MIN_PAD_HEIGHT}
    >
      {isTextLarge && <TapStatus />}
      <ReadingActions source="tap" selectTempo={selectTapTempo} />
    </InstrumentLayout>
  );
}
