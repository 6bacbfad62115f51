import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';

import { RADII, TOUCH_TARGET } from '../theme/metrics';

/** A compact choice or suggestion. Paper's Chip is 32 dp high, which is too small for a wet thumb. */
export function Chip({ label, picture, isSelected = false, onPress, ...touchableProps }) {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      onPress={onPress}
      style={styles.target}
      {...touchableProps}
    >
      <View style={[styles.chip, { backgroundColor: isSelected ? colors.primary : colors.tonal }]}>
        {picture}
        <Text
          variant="labelMedium"
          style={{ color: isSelected ? colors.onPrimary : colors.onTonal }}
        >
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: RADII.field,
  },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 13,
    borderRadius: RADII.field,
  },
});
