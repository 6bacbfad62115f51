import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { contentColumn, GUTTER, RADII } from '../theme/metrics';

// Clears the main button at the bottom of every screen, and Live match's row of actions.
const BOTTOM_CLEARANCE = 135;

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
    <View aria-hidden={!isVisible} style={styles.column}>
      <View style={[styles.toast, { backgroundColor: colors.inverseSurface }]}>
        <Icon source={icon} size={22} color={colors.onInverseSurface} />
        <Text variant="titleSmall" style={[styles.text, { color: colors.onInverseSurface }]}>
          {text}
        </Text>
      </View>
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
  // A toast can lie over the pitch, where it must not swallow the swipe of the next goal.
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
  column: { ...contentColumn, paddingHorizontal: GUTTER, pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 14,
    borderRadius: RADII.surface,
  },
  text: { flexShrink: 1 },
});
