import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { createInteractionMonitor } from './interactionMonitor';

const IsInteractingContext = createContext(false);

/** Observes the keyboard, and the touches and mouse buttons inside it, without handling them. */
export function InteractionBoundary({ children }: PropsWithChildren) {
  const { device } = useServices();
  const [isInteracting, setIsInteracting] = useState(false);
  const [monitor] = useState(() => createInteractionMonitor(setIsInteracting));

  useEffect(
    () =>
      device.subscribeToKeyActivity((isKeyDown) =>
        isKeyDown ? monitor.recordPress('key') : monitor.recordRelease('key'),
      ),
    [device, monitor],
  );

  function recordTouches({ nativeEvent }: GestureResponderEvent) {
    if (nativeEvent.touches.length > 0) monitor.recordPress('pointer');
    else monitor.recordRelease('pointer');
  }

  return (
    <View
      testID="interaction-boundary"
      style={styles.fill}
      onTouchStart={recordTouches}
      onTouchMove={recordTouches}
      onTouchEnd={recordTouches}
      onTouchCancel={() => monitor.recordRelease('pointer')}
      onPointerDown={() => monitor.recordPress('pointer')}
      onPointerUp={() => monitor.recordRelease('pointer')}
      // The button may be released outside this view.
      onPointerLeave={() => monitor.recordRelease('pointer')}
    >
      <IsInteractingContext value={isInteracting}>{children}</IsInteractingContext>
    </View>
  );
}

/** Follows `value`, except while the user interacts with the enclosing InteractionBoundary. */
export function useValueWhenIdle<Value>(value: Value): Value {
  const isInteracting = use(IsInteractingContext);
  const [idleValue, setIdleValue] = useState(value);
  if (!isInteracting && idleValue !== value) setIdleValue(value);
  return idleValue;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
