import { AccessibilityInfo } from "react-native";

export function createScreenReader() {
  // Without the queue, VoiceOver cuts an announcement off when the next one is posted.
  function announce(text) {
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }

  return { announce };
}
