import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { pairs } from 'd3-array';
import { getAnimatedStyle } from 'react-native-reanimated';
import { advanceTime } from '../../../test/advanceTime';
import { pressControls } from '../../../test/pressControls';
import { renderApp } from '../../../test/renderApp';
import { DEFAULT_SKIN_ID, skins } from '../../skins/skins';

const FIRST_CLICK_MS = 100;
const { swingDegrees } = skins[DEFAULT_SKIN_ID].metronome;

let services: Awaited<ReturnType<typeof renderApp>>;

beforeEach(async () => {
  jest.useFakeTimers();
  services = await renderApp();
  await pressControls('tab-metronome');
});

/** React renders only between `act` calls, so a long wait is split into short ones. */
async function advanceInSteps(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 50) await advanceTime(50);
}

async function typeTempo(text: string) {
  await pressControls('metronome-readout');
  fireEvent.changeText(screen.getByTestId('tempo-input'), text);
  await pressControls('tempo-done');
}

async function holdKey(testId: string, duration: number) {
  const user = userEvent.setup({
    advanceTimers: (durationMs) => (durationMs ? advanceInSteps(durationMs) : advanceTime(0)),
  });
  await user.longPress(screen.getByTestId(testId), { duration });
}

function getShownTempo(): number {
  const readout = screen.getByTestId('metronome-readout', { includeHiddenElements: true });
  return Number.parseFloat(readout.props.accessibilityLabel);
}

function getTransform(testId: string) {
  return (getAnimatedStyle(screen.getByTestId(testId)) as any).transform[0];
}

/** From -1 at the far left to 1 at the far right. */
function getSwing(): number {
  return Number.parseFloat(getTransform('pendulum').rotate) / swingDegrees;
}

function expectSwing(expectedSwing: number) {
  expect(Math.abs(getSwing() - expectedSwing)).toBeLessThan(0.12);
}

function expectStatus(text: string) {
  expect(screen.getByTestId('metronome-status')).toHaveTextContent(text);
}

describe('the keys', () => {
  test.each([
    [350, 121],
    [450, 121],
    [550, 122],
    [1350, 130],
  ])('plus held for %i ms gives %i and then stays', async (durationMs, expectedBpm) => {
    await holdKey('metronome-plus', durationMs);
    await advanceInSteps(300);
    expect(getShownTempo()).toBe(expectedBpm);
  });

  test('plus held up to 220 while playing never restarts the beat', async () => {
    await typeTempo('205');
    await pressControls('metronome-toggle');
    await holdKey('metronome-plus', 2600);
    const tempos = pairs(services.clickPlayer.getPlayedClicks(), (previousClick, click) =>
      Math.round(60 / (click.timeSeconds - previousClick.timeSeconds)),
    );
    expect(tempos).toEqual([205, 205, 208, 211, 214, 217, 220, 220]);
    expect(screen.getByTestId('metronome-plus')).toBeDisabled();
  });
});

test('a typed tempo that is not allowed says what is, and changes nothing', async () => {
  await typeTempo('500');
  expect(screen.getByText('Enter a number from 40 to 220, such as 128.')).toBeOnTheScreen();
  expect(getShownTempo()).toBe(120);
});

describe('the pendulum', () => {
  test.each([0, 200])(
    'starts at the centre and crosses it on each click heard %i ms late',
    async (latencyMs) => {
      services.clickPlayer.latencySeconds = latencyMs / 1000;
      await pressControls('metronome-toggle');
      await advanceInSteps(FIRST_CLICK_MS + latencyMs);
      for (const expectedSwing of [0, 1, 0, -1, 0, 1]) {
        expectSwing(expectedSwing);
        await advanceInSteps(250);
      }
    },
  );

  test('returns to the centre after Stop', async () => {
    await pressControls('metronome-toggle');
    await advanceInSteps(FIRST_CLICK_MS + 250);
    await pressControls('metronome-toggle');
    await advanceInSteps(300);
    expect(getSwing()).toBeCloseTo(0);
  });

  test('goes on through a silent bar', async () => {
    await pressControls('open-practice', 'silent-bars-switch');
    await pressControls('played-bars-minus', 'played-bars-minus');
    await pressControls('practice-toggle', 'practice-done');
    await advanceInSteps(FIRST_CLICK_MS + 2250);
    expectStatus('Silent bar. Keep the beat.');
    expectSwing(1);
  });

  test('has its weight lower at a faster tempo', async () => {
    await advanceInSteps(200);
    const layout = { width: 260, height: 300 };
    fireEvent(screen.getByTestId('pendulum'), 'layout', { nativeEvent: { layout } });
    await advanceInSteps(200);
    const initialY = getTransform('pendulum-weight').translateY;
    await typeTempo('200');
    await advanceInSteps(200);
    expect(getTransform('pendulum-weight').translateY).toBeGreaterThan(initialY);
  });
});

test('lights the lamp of the beat that is heard', async () => {
  await pressControls('metronome-toggle');
  await advanceInSteps(FIRST_CLICK_MS + 1050);
  const lamps = screen.getAllByTestId(/^beat-lamp/, { includeHiddenElements: true });
  const states = lamps.map((lamp) => lamp.props.testID.replace('beat-lamp-', ''));
  expect(states).toEqual(['off', 'off', 'on', 'off']);
});

test('says so when the audio cannot start', async () => {
  services.clickPlayer.canOpen = false;
  await pressControls('metronome-toggle');
  expectStatus("Can't play sound. Press Play to retry.");
  expect(screen.getByTestId('metronome-toggle')).toHaveAccessibleName('Play');
});

describe('Practice', () => {
  test('the tab names the aids that are on', async () => {
    await pressControls('open-practice', 'beats-per-bar-minus', 'subdivisions-2', 'ramp-switch');
    await pressControls('silent-bars-switch', 'volume-minus', 'vibration-switch', 'practice-done');
    expect(screen.getByTestId('open-practice')).toHaveAccessibleName(
      'Practice, 3 beats per bar, 2 clicks per beat, Ramp to 140, Play 3, mute 1, Volume 9, Vibration',
    );
  });

  test('Stop says how far the ramp got', async () => {
    await pressControls('open-practice', 'ramp-switch', 'practice-toggle', 'practice-done');
    await advanceTime(9000);
    expectStatus('Speeding up to 140');
    await pressControls('metronome-toggle');
    expectStatus('The ramp stopped at 125.');
  });

  test('offers no vibration on a device without it', async () => {
    services.vibrator.isAvailable = false;
    await pressControls('open-practice');
    expect(screen.getByTestId('volume-value')).toBeOnTheScreen();
    expect(screen.queryByTestId('vibration-switch')).toBeNull();
  });
});
