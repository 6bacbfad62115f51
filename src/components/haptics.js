import * as Haptics from 'expo-haptics';

// Touch feedback is optional, so a device without it is not an error.
function ignoreError() {}

export function playTapHaptic() {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(ignoreError);
}

export function playGoalHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError);
}
