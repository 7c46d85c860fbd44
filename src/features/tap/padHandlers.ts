import type { ViewProps } from 'react-native';
import { ACTIVATION_KEYS } from '../../ui/input';

const PRIMARY_BUTTON = 0;

/**
 * View props that call `onTap` with the event's own timestamp at each press. Pressable is
 * unsuitable: it ignores a finger that lands while another is down.
 */
export function createPadHandlers(onTap: (timestampMs: number) => void): ViewProps {
  return {
    onTouchStart: (event) => onTap(event.timeStamp),
    onPointerDown({ nativeEvent: { pointerType, button }, timeStamp }) {
      if (pointerType !== 'touch' && button === PRIMARY_BUTTON) onTap(timeStamp);
    },
    onKeyDown(event) {
      if (!ACTIVATION_KEYS.includes(event.key)) return;
      // Suppresses the click that the key would produce.
      event.preventDefault();
      if (!event.repeat) onTap(event.timeStamp);
    },
    // A click with no click count comes from a screen reader, or from a key on Android.
    // VoiceOver on iOS sends a touch instead.
    onClick({ nativeEvent, timeStamp }) {
      if (!nativeEvent.detail) onTap(timeStamp);
    },
    // A ScrollView that takes over a sliding finger receives all later fingers too.
    // Returning true from the grant blocks Android's native scrolling.
    onStartShouldSetResponder: () => true,
    onResponderGrant: () => true,
    onResponderTerminationRequest: () => false,
  };
}
