import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getAnimatedStyle } from 'react-native-reanimated';
import { advanceTime } from '../../test/advanceTime';
import { pressControls } from '../../test/pressControls';
import { generateClickTrack } from '../../test/sound/clickTrack';
import { splitIntoFrames } from '../../test/sound/signal';
import { createFakeServices } from '../../test/standIns/fakeServices';
import { App } from './App';

const SAMPLE_RATE = 44_100;
const FRAME_MS = 17;
const FRAME_COUNT = 10;

const onCommit = jest.fn();
let services: ReturnType<typeof createFakeServices>;
/** Each yields one estimate. */
let hops: Float32Array[];

beforeEach(async () => {
  jest.useFakeTimers();
  services = createFakeServices();
  render(
    <Profiler id="app" onRender={onCommit}>
      <App services={services} />
    </Profiler>,
  );
  await screen.findByTestId('live-toggle', {}, { timeout: 120_000 });
});

function feedHops(count: number) {
  for (const hop of hops.splice(0, count)) {
    act(() => services.audioInput.feedSamples(hop, SAMPLE_RATE));
  }
}

/** Feeds the first half of a click track whose tempo moves from 120 to `endBpm`. */
async function startListening(endBpm: number) {
  const options = { bpm: 120, endBpm, durationSeconds: 30, sampleRate: SAMPLE_RATE };
  hops = splitIntoFrames(generateClickTrack(options), SAMPLE_RATE / 4);
  await pressControls('live-toggle');
  act(() => feedHops(hops.length / 2));
  await advanceTime(3000);
}

async function observeAnimation(testId: string) {
  onCommit.mockClear();
  const styles = new Set<string>();
  for (let frame = 0; frame < FRAME_COUNT; frame += 1) {
    await advanceTime(FRAME_MS);
    styles.add(JSON.stringify(getAnimatedStyle(screen.getByTestId(testId))));
  }
  return { positionCount: styles.size, commitCount: onCommit.mock.calls.length };
}

/** A view that renders receives a new props object. */
async function listRenderedTestIds(update: () => unknown): Promise<string[]> {
  const listProps = () =>
    screen.getAllByTestId(/./, { includeHiddenElements: true }).map((view) => view.props);
  const previousProps = new Set(listProps());
  await update();
  const newProps = listProps().filter((props) => !previousProps.has(props));
  return [...new Set(newProps.map((props) => props.testID))].sort();
}

function serializeShownValues(): string {
  const views = screen.getAllByTestId(/^live-(readout|rival|confidence)$/);
  return views.map(({ props }) => props['aria-valuenow'] ?? props.accessibilityLabel).join();
}

describe('moves in every frame without a React commit:', () => {
  const expected = { positionCount: FRAME_COUNT, commitCount: 0 };

  test('the needle', async () => {
    await startListening(126);
    feedHops(16);
    expect(await observeAnimation('gauge-needle')).toEqual(expected);
  });

  test('the trace', async () => {
    await pressControls('open-settings', 'skin-seismograph', 'go-back');
    await startListening(120);
    feedHops(1);
    expect(await observeAnimation('trace-paper')).toEqual(expected);
  });

  test('the pendulum', async () => {
    await pressControls('tab-metronome', 'metronome-toggle');
    await advanceTime(110);
    expect(await observeAnimation('pendulum')).toEqual(expected);
  });
});

test('an estimate that changes nothing on screen causes no commit', async () => {
  await startListening(120);
  const commitCounts = [];
  for (let index = 0; index < 12; index += 1) {
    const previousValues = serializeShownValues();
    onCommit.mockClear();
    feedHops(1);
    if (serializeShownValues() === previousValues) {
      commitCounts.push(onCommit.mock.calls.length);
    }
  }
  expect(new Set(commitCounts)).toEqual(new Set([0]));
});

test('a new tempo renders only the views that show it', async () => {
  await startListening(126);
  const testIds = await listRenderedTestIds(() => feedHops(8));
  // The confidence may or may not cross a segment meanwhile.
  expect(testIds.filter((testId) => testId !== 'live-confidence')).toEqual([
    'gauge-needle',
    'live-readout',
    'live-rival',
  ]);
});

test('a beat renders only the lamps and the rod', async () => {
  await pressControls('tab-metronome', 'metronome-toggle');
  await advanceTime(300);
  expect(await listRenderedTestIds(() => advanceTime(500))).toEqual([
    'beat-lamp-off',
    'beat-lamp-on',
    'pendulum',
  ]);
});
