import { InstrumentLayout } from '../../ui/InstrumentLayout';
import { BeatLamps } from './BeatLamps';
import { MetronomeKeys } from './MetronomeKeys';
import { MetronomeReadout } from './MetronomeReadout';
import { MetronomeStatus } from './MetronomeStatus';
import { Pendulum } from './Pendulum';
import { PracticeButton } from './PracticeButton';

export function MetronomeScreen() {
  return (
    <InstrumentLayout
      instrument={
        <>
          <Pendulum />
          <BeatLamps />
        </>
      }
      footer={<MetronomeKeys />}
    >
      <MetronomeReadout />
      <MetronomeStatus />
      <PracticeButton />
    </InstrumentLayout>
  );
}
