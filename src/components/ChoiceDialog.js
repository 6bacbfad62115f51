import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';

import { RADII, TOUCH_TARGET } from '../theme/metrics';
import { AppDialog, CancelButton } from './AppDialog';
import { SecondaryText } from './SecondaryText';

function ChoiceRow({ option, isSelected, onPress }) {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      role="radio"
      aria-label={option.label}
      aria-checked={isSelected}
      borderless
      onPress={onPress}
      style={[styles.row, isSelected && { backgroundColor: colors.tonal }]}
    >
      <View style={styles.rowContent}>
        {option.picture}
        <View style={styles.text}>
          <Text variant={isSelected ? 'titleMedium' : 'bodyLarge'}>{option.label}</Text>
          {option.description && <SecondaryText>{option.description}</SecondaryText>}
        </View>
        <Icon
          source={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          size={22}
          color={isSelected ? colors.primary : colors.outline}
        />
      </View>
    </TouchableRipple>
  );
}

/** Picks one of `options`, each `{ value, label, description?, picture? }`, with a single tap. */
export function ChoiceDialog({ title, options, selectedValue, onSelect, onClose }) {
  return (
    <AppDialog title={title} onDismiss={onClose} actions={<CancelButton onPress={onClose} />}>
      <View role="radiogroup" style={styles.list}>
        {options.map((option) => (
          <ChoiceRow
            key={option.value}
            option={option}
            isSelected={option.value === selectedValue}
            onPress={() => {
              onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -10 },
  row: { minHeight: TOUCH_TARGET, justifyContent: 'center', borderRadius: RADII.field },
  rowContent: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
  text: { flex: 1 },
});
