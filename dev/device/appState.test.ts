import { EventEmitter } from 'node:events';
import { createForegroundSubscriber } from './appState';

function subscribeToFakeAppState() {
  const emitter = new EventEmitter();
  const listener = jest.fn();
  const unsubscribe = createForegroundSubscriber({
    addEventListener(type, handler) {
      emitter.on(type, handler);
      return { remove: () => void emitter.off(type, handler) };
    },
  })(listener);
  const emitStatuses = (...statuses: string[]) =>
    statuses.forEach((status) => emitter.emit('change', status));
  return { listener, unsubscribe, emitStatuses };
}

it('reports leaving and returning', () => {
  const { listener, emitStatuses } = subscribeToFakeAppState();
  emitStatuses('inactive', 'background', 'active');
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('stays in the foreground under an iOS system dialog', () => {
  const { listener, emitStatuses } = subscribeToFakeAppState();
  emitStatuses('inactive', 'active');
  expect(listener.mock.calls).toEqual([[true]]);
});

it('reports nothing after unsubscribing', () => {
  const { listener, unsubscribe, emitStatuses } = subscribeToFakeAppState();
  unsubscribe();
  emitStatuses('background');
  expect(listener).not.toHaveBeenCalled();
});
