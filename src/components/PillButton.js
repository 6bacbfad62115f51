import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';

import { DISABLED_OPACITY, limitedTextScale, RADII, TOUCH_TARGET } from '../theme/metrics';

const SIZES = {
  regular: { minHeight: TOUCH_TARGET, borderRadius: 28, iconSize: 20, variant: 'labelLarge' },
  large: { minHeight: 56, borderRadius: 32, iconSize: 22, variant: 'titleMedium' },
  hero: { minHeight: 72, borderRadius: RADII.surface + 4, iconSize: 32, variant: 'headlineSmall' },
};

function getModeColors(mode, colors) {
  switch (mode) {
    case 'filled':
      return { backgroundColor: colors.primary, color: colors.onPrimary };
    case 'tonal':
      return { backgroundColor: colors.tonal, color: colors.onTonal };
    case 'accent':
      return { backgroundColor: colors.accent, color: colors.onAccent };
    case 'warning':
      return { backgroundColor: colors.pausedClock, color: colors.onPausedClock };
    case 'danger':
      return { backgroundColor: colors.error, color: colors.onError };
    case 'outlined':
      return { borderColor: colors.outline, color: colors.primary };
    default:
      return { color: colors.primary };
  }
}

/**
 * The app's button. Unlike Paper's, its label wraps, which long translations and large text need.
 * `mode` is 'filled', 'tonal', 'accent', 'warning', 'danger', 'outlined' or 'text'. `isLocked` marks
 * a subscriber feature, and `isDense` suits a row of buttons that cannot grow.
 */
export function PillButton({
  label,
  icon,
  onPress,
  mode = 'filled',
  size = 'regular',
  disabled = false,
  isLoading = false,
  isLocked = false,
  isDense = false,
  labelStyle,
  style,
  ...touchableProps
}) {
  const { t } = useTranslation();
  const { color, backgroundColor, borderColor } = getModeColors(mode, useTheme().colors);
  const { minHeight, borderRadius, iconSize, variant } = SIZES[size];
  const shownIcon = isLocked ? 'lock-outline' : icon;

  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      accessibilityHint={isLocked ? t('common.needsPro') : undefined}
      borderless
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        { minHeight, borderRadius, backgroundColor },
        borderColor && { borderColor, borderWidth: 1 },
        disabled && !isLoading && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      <View style={[styles.content, isDense && styles.denseContent]}>
        {isLoading && <ActivityIndicator size={iconSize} color={color} />}
        {!isLoading && shownIcon && <Icon source={shownIcon} size={iconSize} color={color} />}
        <Text
          variant={variant}
          style={[styles.label, { color }, labelStyle]}
          {...(isDense && { numberOfLines: 2, ...limitedTextScale })}
        >
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 76, justifyContent: 'center', overflow: 'hidden' },
  disabled: { opacity: DISABLED_OPACITY },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 4,
  },
  denseContent: { gap: 6, paddingHorizontal: 10, paddingVertical: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
});
