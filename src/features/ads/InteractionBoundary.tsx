import { createContext, use, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { createInteractionMonitor } from './interactionMonitor';

const IsInteractingContext = createContext(false);

/** Observes the touches, mouse buttons and keys inside it, without handling any of them. */
export function InteractionBoundary({ children }: PropsWithChildren) {
  const [isInteracting, setIsInteracting] = useState(false);
  const [monitor] = useState(() => createInteractionMonitor(setIsInteracting));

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
      onKeyDownCapture={() => monitor.recordPress('key')}
      onKeyUpCapture={() => monitor.recordRelease('key')}
      // After these two events the release may go to another view.
      onPointerLeave={() => monitor.recordRelease('pointer')}
      onBlur={() => monitor.recordRelease('key')}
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
