import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';

import { limitedTextScale, RADII } from '../theme/metrics';

/** A picture above a label, in a row of equal tiles. With `isSelected` defined it is a radio button. */
export function OptionTile({ label, picture, isSelected, isDense = false, onPress }) {
  const { colors } = useTheme();
  const isRadio = isSelected !== undefined;
  const stateStyle = isSelected
    ? { borderColor: colors.primary, backgroundColor: colors.tonal }
    : { borderColor: colors.divider };

  return (
    <TouchableRipple
      role={isRadio ? 'radio' : 'button'}
      aria-label={label}
      aria-checked={isSelected}
      borderless
      style={[styles.tile, stateStyle]}
      onPress={onPress}
    >
      <View style={[styles.content, isDense && styles.denseContent]}>
        {picture}
        <Text
          variant="titleSmall"
          style={[styles.label, isSelected && { color: colors.onTonal }]}
          {...limitedTextScale}
        >
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: 48,
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADII.field + 2,
  },
  content: { alignItems: 'center', gap: 5, paddingHorizontal: 6, paddingTop: 10, paddingBottom: 8 },
  denseContent: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingTop: 0,
    paddingBottom: 0,
    paddingHorizontal: 2,
  },
  label: { textAlign: 'center' },
});
