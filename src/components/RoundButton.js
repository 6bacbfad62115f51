import { StyleSheet } from 'react-native';
import { Icon, TouchableRipple, useTheme } from 'react-native-paper';

import { DISABLED_OPACITY, TOUCH_TARGET } from '../theme/metrics';

/** A 48 dp icon button. It is tonal unless `color` is given, which leaves it without a background. */
export function RoundButton({ icon, label, onPress, color, disabled = false, ...touchableProps }) {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        !color && { backgroundColor: colors.tonal },
        disabled && styles.disabled,
      ]}
      {...touchableProps}
    >
      <Icon source={icon} size={24} color={color ?? colors.onTonal} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  disabled: { opacity: DISABLED_OPACITY },
});
