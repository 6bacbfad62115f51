import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { limitedTextScale, RADII } from '../theme/metrics';

export function FieldError({ text }) {
  const { colors } = useTheme();
  useAnnouncement(text);
  if (!text) {
    return null;
  }
  return (
    <Text role="alert" variant="bodySmall" style={{ color: colors.error }}>
      {text}
    </Text>
  );
}

/**
 * The outline and label that text fields, pickers and steppers share. The control inside carries
 * the accessible name. `surfaceColor` is the colour behind the field.
 */
export function FieldFrame({
  label,
  isFocused,
  hasError,
  isReadOnly,
  surfaceColor,
  style,
  children,
}) {
  const { colors } = useTheme();
  const focusColor = isFocused ? colors.primary : undefined;
  const stateColor = hasError ? colors.error : focusColor;
  const borderColor = stateColor ?? (isReadOnly ? colors.divider : colors.outline);

  return (
    <View style={[styles.frame, style]}>
      {children}
      <View style={[styles.outline, { borderColor, borderWidth: stateColor ? 2 : 1 }]} />
      <View aria-hidden style={styles.labelRow}>
        <Text
          variant="bodySmall"
          numberOfLines={1}
          style={[
            styles.label,
            {
              color: stateColor ?? colors.secondaryText,
              backgroundColor: surfaceColor ?? colors.surface,
            },
          ]}
          {...limitedTextScale}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 54, marginTop: 6, flexDirection: 'row', alignItems: 'center' },
  outline: { ...StyleSheet.absoluteFill, borderRadius: RADII.field, pointerEvents: 'none' },
  labelRow: {
    position: 'absolute',
    top: -12,
    left: 8,
    right: 0,
    height: 24,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  label: { paddingHorizontal: 4, fontSize: 13, flexShrink: 1 },
});
