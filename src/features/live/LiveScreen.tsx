import { useAppSelector } from '../../app/hooks';
import { InstrumentLayout } from '../../ui/InstrumentLayout';
import { ReadingActions } from '../readings/ReadingActions';
import { LiveInstruments } from './LiveInstruments';
import { LiveReadout } from './LiveReadout';
import { selectShownReading } from './liveSelectors';
import { LiveStatus } from './LiveStatus';
import { LiveToggle } from './LiveToggle';
import { MicrophoneNotice } from './MicrophoneNotice';
import { Rivals } from './Rivals';

/** Each part selects its own state, so an estimate renders only what shows it. */
export function LiveScreen() {
  const error = useAppSelector((state) => state.live.error);
  return (
    <InstrumentLayout
      instrument={error ? <MicrophoneNotice error={error} /> : <LiveInstruments />}
      footer={<LiveToggle />}
    >
      <LiveReadout />
      <LiveStatus />
      <Rivals />
      <ReadingActions source="live" selectTempo={selectShownReading} />
    </InstrumentLayout>
  );
}
