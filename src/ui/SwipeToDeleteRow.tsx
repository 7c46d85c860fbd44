import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from './Icon';
import { spacing } from './metrics';
import { Surface } from './Surface';
import { Touchable } from './Touchable';

const ACTIVATION_DISTANCE = 12;
const DELETE_DISTANCE = 96;
/** A flick counts for the distance that it would cover in this time. */
const FLICK_PROJECTION_SECONDS = 0.05;
const SETTLE_ANIMATION = { duration: 140 };

interface SwipeToDeleteRowProps {
  testID: string;
  label: string;
  /** Names the action that a screen reader offers in place of the swipe. */
  deleteLabel: string;
  onPress: () => void;
  onDelete: () => void;
  children: ReactNode;
}

/** A pressable list row that one swipe to either side deletes. */
export function SwipeToDeleteRow({
  testID,
  label,
  deleteLabel,
  onPress,
  onDelete,
  children,
}: SwipeToDeleteRowProps) {
  const { width } = useWindowDimensions();
  const [isSwiping, setIsSwiping] = useState(false);
  // `translationX` counts from activation, which a busy thread delays until late in the swipe.
  const startX = useSharedValue(0);
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const swipe = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onBegin(({ absoluteX }) => startX.set(absoluteX))
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(({ absoluteX }) => offset.set(absoluteX - startX.get()))
    .onEnd(({ absoluteX, velocityX }, isCompleted) => {
      const deltaX = absoluteX - startX.get();
      const direction = Math.sign(deltaX);
      const flickDistance = Math.max(0, direction * velocityX * FLICK_PROJECTION_SECONDS);
      const isDeleted = isCompleted && Math.abs(deltaX) + flickDistance >= DELETE_DISTANCE;
      offset.set(
        withTiming(isDeleted ? direction * width : 0, SETTLE_ANIMATION, () => {
          if (isDeleted) scheduleOnRN(onDelete);
          else scheduleOnRN(setIsSwiping, false);
        }),
      );
    });

  return (
    <View>
      {isSwiping && (
        <Surface name="activeButton" style={[StyleSheet.absoluteFill, styles.backdrop]}>
          <Icon glyph={Trash} />
          <Icon glyph={Trash} />
        </Surface>
      )}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={offsetStyle}>
          <Touchable
            testID={testID}
            aria-label={label}
            accessibilityActions={[{ name: 'delete', label: deleteLabel }]}
            onAccessibilityAction={({ nativeEvent }) => {
              if (nativeEvent.actionName === 'delete') onDelete();
            }}
            // A browser ends a mouse drag with a click.
            disabled={isSwiping}
            isDimmedWhenDisabled={false}
            onPress={onPress}
          >
            {children}
          </Touchable>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xl,
  },
});
