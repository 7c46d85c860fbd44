import { useAppSelector } from '../../app/hooks';
import { InstrumentLayout } from '../../ui/InstrumentLayout';
import { useLayoutMode } from '../../ui/useLayoutMode';
import { ReadingActions } from '../readings/ReadingActions';
import { LiveInstruments } from './LiveInstruments';
import { LiveReadout } from './LiveReadout';
import { selectLiveTempo } from './liveSelectors';
import { LiveStatus } from './LiveStatus';
import { LiveToggle } from './LiveToggle';
import { MicrophoneNotice } from './MicrophoneNotice';
import { Rivals } from './Rivals';

/** Each part selects its own state, so an estimate renders only what shows it. */
export function LiveScreen() {
  const error = useAppSelector((state) => state.live.error);
  const { isTwoColumn, isShort } = useLayoutMode();
  // A phone in landscape has no room for the readout above the controls.
  const isReadoutUnderGauge = isTwoColumn && isShort;
  const instruments = (
    <>
      <LiveInstruments />
      {isReadoutUnderGauge && <LiveReadout />}
    </>
  );
  return (
    <InstrumentLayout
      instrument={error ? <MicrophoneNotice error={error} /> : instruments}
      minInstrumentHeight={0}
      footer={<LiveToggle />}
    >
      {!isReadoutUnderGauge && <LiveReadout />}
      <LiveStatus />
      <Rivals />
      <ReadingActions source="live" selectTempo={selectLiveTempo} />
    </InstrumentLayout>
  );
}
