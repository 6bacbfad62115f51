import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { limitedTextScale, RADII, TOUCH_TARGET } from '../theme/metrics';

/** A lasting message in the flow of a screen. `action` is an optional button. An error is also spoken. */
export function Notice({ icon, text, action, isError = false }) {
  const { colors } = useTheme();
  const color = isError ? colors.onErrorTonal : colors.onWarningTonal;
  const backgroundColor = isError ? colors.errorTonal : colors.warningTonal;
  useAnnouncement(useIsFocused() && isError && text);

  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <Icon source={icon} size={20} color={color} />
      <Text
        role="alert"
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
