import { createContext, use, useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { DOUBLE_PRESS_TIMEOUT_MS } from './input';

const DOUBLE_PRESS_RADIUS = 32;

interface Press {
  screenName: string;
  pageX: number;
  pageY: number;
}

const RecentPressContext = createContext<{
  recentPress?: Press;
  setRecentPress?: (press: Press) => void;
}>({});

/** Shares the latest press among the DoublePressBoundary elements inside it. */
export function DoublePressProvider({ children }: PropsWithChildren) {
  const [recentPress, setRecentPress] = useState<Press>();
  useEffect(() => {
    if (!recentPress) return;
    const timeout = setTimeout(() => setRecentPress(undefined), DOUBLE_PRESS_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [recentPress]);
  const value = useMemo(() => ({ recentPress, setRecentPress }), [recentPress]);
  return <RecentPressContext value={value}>{children}</RecentPressContext>;
}

/**
 * Absorbs the second press of a double press that began on another screen, which would otherwise
 * activate whichever control is now under the finger. It must fill the window.
 */
export function DoublePressBoundary({
  screenName,
  children,
}: PropsWithChildren<{ screenName: string }>) {
  const { recentPress, setRecentPress } = use(RecentPressContext);

  function recordPress({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    setRecentPress?.({ screenName, pageX, pageY });
    return false;
  }

  return (
    <View style={styles.fill}>
      <View style={styles.fill} onStartShouldSetResponderCapture={recordPress}>
        {children}
      </View>
      {recentPress && recentPress.screenName !== screenName && (
        <View style={styles.overlay}>
          <View
            // A phone would otherwise omit a view that draws nothing.
            collapsable={false}
            // Keeps the focus in a text field that has just opened.
            onMouseDown={(event) => event.preventDefault()}
            style={[styles.pressBlocker, { left: recentPress.pageX, top: recentPress.pageY }]}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  pressBlocker: {
    position: 'absolute',
    width: 2 * DOUBLE_PRESS_RADIUS,
    height: 2 * DOUBLE_PRESS_RADIUS,
    margin: -DOUBLE_PRESS_RADIUS,
  },
});
