import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver or TalkBack speak `message`. */
export function announceMessage(message) {
  if (Platform.OS === 'ios') {
    // Without `queue`, each announcement interrupts the previous one, so only a form's last error is spoken.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}
