/**
 * Returns the props that let a screen reader's double tap stand in for a gesture. VoiceOver calls
 * `onAccessibilityTap`, and TalkBack performs the 'activate' action.
 */
export function getActivationProps(label, onActivate) {
  return {
    accessibilityActions: [{ name: 'activate', label }],
    onAccessibilityAction: onActivate,
    onAccessibilityTap: onActivate,
  };
}
