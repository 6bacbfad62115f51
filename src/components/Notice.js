import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { limitedTextScale, RADII, TOUCH_TARGET } from '../theme/metrics';

/** A lasting message in the flow of a screen. `action` is an optional button. */
export function Notice({ icon, text, action, isError = false, style }) {
  const { colors } = useTheme();
  const color = isError ? colors.onErrorTonal : colors.onWarningTonal;
  const backgroundColor = isError ? colors.errorTonal : colors.warningTonal;

  return (
    <View style={[styles.notice, { backgroundColor }, style]}>
      <Icon source={icon} size={20} color={color} />
      <Text
        role="alert"
        aria-live="polite"
        variant="labelSmall"
        style={[styles.text, { color }]}
        {...limitedTextScale}
      >
        {text}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    borderRadius: RADII.field,
  },
  text: { flex: 1, paddingHorizontal: 10, paddingVertical: 6 },
});
