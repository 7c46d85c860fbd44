import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform } from 'react-native';
import type { Vibrator } from '../../src/services/vibrator';

const IMPACT_STYLES = { normal: ImpactFeedbackStyle.Medium, strong: ImpactFeedbackStyle.Heavy };

export const phoneVibrator: Vibrator = {
  isAvailable: !(Platform.OS === 'ios' && Platform.isPad),
  // A pulse that the system refuses must not disturb the click.
  playPulse: (strength) => void impactAsync(IMPACT_STYLES[strength]).catch(() => undefined),
};
