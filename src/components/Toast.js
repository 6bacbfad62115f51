import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { GUTTER, MAX_CONTENT_WIDTH, RADII } from '../theme/metrics';

// Clears the main button at the bottom of every screen, and stays below Live match's cards.
const BOTTOM_CLEARANCE = 79;

export function showToast(text) {
  Toast.show({ type: 'info', text1: text });
}

export function showErrorToast(text) {
  Toast.show({ type: 'error', text1: text });
}

function ToastMessage({ icon, text, isVisible }) {
  const { colors } = useTheme();
  useAnnouncement(isVisible && text);
  return (
    <View
      aria-hidden={!isVisible}
      style={[styles.toast, { backgroundColor: colors.inverseSurface }]}
    >
      <Icon source={icon} size={22} color={colors.onInverseSurface} />
      <Text variant="titleSmall" style={[styles.text, { color: colors.onInverseSurface }]}>
        {text}
      </Text>
    </View>
  );
}

const TOAST_LAYOUTS = {
  info: ({ text1, isVisible }) => (
    <ToastMessage icon="check-circle-outline" text={text1} isVisible={isVisible} />
  ),
  error: ({ text1, isVisible }) => (
    <ToastMessage icon="alert-circle-outline" text={text1} isVisible={isVisible} />
  ),
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  // A toast lies over Live match's buttons, whose taps it must not swallow.
  return (
    <View style={styles.host}>
      <Toast
        config={TOAST_LAYOUTS}
        position="bottom"
        bottomOffset={Math.max(insets.bottom, GUTTER) + BOTTOM_CLEARANCE}
        swipeable={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { ...StyleSheet.absoluteFill, pointerEvents: 'none', overflow: 'hidden' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: MAX_CONTENT_WIDTH,
    marginHorizontal: 2 * GUTTER,
    paddingHorizontal: 16,
    paddingVertical: 14,
    borderRadius: RADII.surface,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
});
