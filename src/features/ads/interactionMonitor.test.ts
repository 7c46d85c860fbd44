import fc from 'fast-check';
import { createInteractionMonitor, IDLE_DELAY_MS, type InputSource } from './interactionMonitor';

const SOURCES: InputSource[] = ['pointer', 'key'];
const MAX_TAP_GAP_MS = 2000;

const eventsArbitrary = fc.array(
  fc.record({
    method: fc.constantFrom('recordPress', 'recordRelease'),
    source: fc.constantFrom(...SOURCES),
    delayMs: fc.nat(2 * IDLE_DELAY_MS),
  }),
);

beforeEach(() => jest.useFakeTimers());

/** Runs `check` on monitors that have each received a random sequence of events. */
function checkAfterAnyEvents(
  check: (monitor: ReturnType<typeof createInteractionMonitor>, onChange: jest.Mock) => void,
) {
  const property = fc.property(eventsArbitrary, (events) => {
    const onChange = jest.fn();
    const monitor = createInteractionMonitor(onChange);
    for (const { method, source, delayMs } of events) {
      monitor[method](source);
      jest.advanceTimersByTime(delayMs);
    }
    onChange.mockClear();
    check(monitor, onChange);
  });
  fc.assert(property, { seed: 1 });
}

test('is never idle between the taps of a run', () => {
  checkAfterAnyEvents((monitor, onChange) => {
    for (let tapIndex = 0; tapIndex < 4; tapIndex += 1) {
      monitor.recordPress('pointer');
      monitor.recordRelease('pointer');
      jest.advanceTimersByTime(MAX_TAP_GAP_MS);
    }
    expect(onChange).not.toHaveBeenCalledWith(false);
  });
});

test('is never idle while a key is held, whatever the pointer does', () => {
  checkAfterAnyEvents((monitor, onChange) => {
    monitor.recordPress('key');
    monitor.recordRelease('pointer');
    jest.runAllTimers();
    expect(onChange.mock.calls).toEqual([[true]]);
  });
});

test('becomes idle after every source is released', () => {
  checkAfterAnyEvents((monitor, onChange) => {
    monitor.recordPress('pointer');
    SOURCES.forEach(monitor.recordRelease);
    jest.advanceTimersByTime(IDLE_DELAY_MS);
    expect(onChange.mock.calls).toEqual([[true], [false]]);
  });
});
