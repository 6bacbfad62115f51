import { AccessibilityInfo } from 'react-native';

/** @returns {import('./interfaces').ScreenReader} */
export function createScreenReader() {
  return {
    // Without `queue`, VoiceOver cuts off the announcement in progress.
    announce: (text) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
  };
}
