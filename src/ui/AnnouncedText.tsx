import { useEffect, useRef, type ComponentProps } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { Text } from './Text';

interface AnnouncedTextProps extends ComponentProps<typeof Text> {
  children: string;
}

/** Text that a screen reader speaks when it changes or, with the alert role, when it appears. */
export function AnnouncedText(props: AnnouncedTextProps) {
  const { children: text, role } = props;
  const isAlert = role === 'alert';
  const announcedText = useRef(isAlert ? null : text);

  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios' && text !== announcedText.current) {
      AccessibilityInfo.announceForAccessibility(text);
    }
    announcedText.current = text;
  }, [text]);

  // React Native translates `aria-live` on a View but not on a Text.
  return <Text accessibilityLiveRegion={isAlert ? 'assertive' : 'polite'} {...props} />;
}
