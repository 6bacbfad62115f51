import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';

import { getShirtColour, getTeamName } from '../match/teams';
import { limitedTextScale, TOUCH_TARGET } from '../theme/metrics';
import { ShirtIcon } from './ShirtIcon';

/** Returns the options of a SegmentedControl for `teams`. */
export function getTeamOptions(match, teams) {
  return teams.map((team) => ({
    value: team,
    label: getTeamName(match, team),
    picture: <ShirtIcon colour={getShirtColour(match, team)} />,
  }));
}

/** Picks one of `options`, each `{ value, label, picture? }`. */
export function SegmentedControl({
  options,
  selectedValue,
  onSelect,
  disabled = false,
  hasError = false,
}) {
  const { colors } = useTheme();
  const borderColor = disabled ? colors.divider : colors.outline;

  function renderSegment({ value, label, picture }, index) {
    const isSelected = value === selectedValue;
    const unselectedColor = disabled ? colors.secondaryText : colors.text;
    return (
      <TouchableRipple
        key={value}
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        disabled={disabled}
        onPress={() => onSelect(value)}
        style={[
          styles.segment,
          index > 0 && { borderLeftWidth: 1, borderColor },
          isSelected && { backgroundColor: colors.tonal },
        ]}
      >
        <View style={styles.content}>
          {picture}
          <Text
            variant="labelLarge"
            numberOfLines={1}
            {...limitedTextScale}
            style={[styles.label, { color: isSelected ? colors.onTonal : unselectedColor }]}
          >
            {label}
          </Text>
        </View>
      </TouchableRipple>
    );
  }

  return (
    <View
      role="radiogroup"
      style={[styles.control, { borderColor: hasError ? colors.error : borderColor }]}
    >
      {options.map(renderSegment)}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', borderWidth: 1, borderRadius: 25, overflow: 'hidden' },
  segment: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 10,
  },
  label: { flexShrink: 1, minWidth: 0 },
});
