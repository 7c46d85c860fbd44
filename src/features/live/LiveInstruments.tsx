import { useAppSelector } from '../../app/hooks';
import { Gauge } from '../../ui/Gauge';
import { selectShownReading } from './liveSelectors';

export function LiveInstruments() {
  const bpm = useAppSelector((state) => {
    const reading = selectShownReading(state);
    // Changes under 0.1 BPM are invisible, and would keep the needle's spring running.
    return reading && Number(reading.bpm.toFixed(1));
  });
  return <Gauge bpm={bpm} />;
}
