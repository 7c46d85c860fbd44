import { useWindowDimensions } from 'react-native';
import { InstrumentLayout } from '../../ui/InstrumentLayout';
import { COMPACT_FONT_SCALE_LIMIT } from '../../ui/metrics';
import { ReadingActions } from '../readings/ReadingActions';
import { TapPad } from './TapPad';
import { TapReadout } from './TapReadout';
import { selectTapTempo } from './tapSelectors';
import { TapStatus } from './TapStatus';

export function TapScreen() {
  // Large status text above the pad would push the pad off a small screen.
  const isTextLarge = useWindowDimensions().fontScale > COMPACT_FONT_SCALE_LIMIT;
  return (
    <InstrumentLayout
      leading={
        <>
          <TapReadout />
          {!isTextLarge && <TapStatus />}
        </>
      }
      instrument={<TapPad />}
    >
      {isTextLarge && <TapStatus />}
      <ReadingActions source="tap" selectTempo={selectTapTempo} />
    </InstrumentLayout>
  );
}
