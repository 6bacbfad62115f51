import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { getShirtColour, getTeamName } from '../match/teams';
import { ShirtIcon } from './ShirtIcon';

/** A team's shirt and name. */
export function TeamLabel({ match, team, variant = 'titleMedium', style, ...textProps }) {
  return (
    <View style={[styles.label, style]}>
      <ShirtIcon colour={getShirtColour(match, team)} />
      <Text variant={variant} numberOfLines={2} style={styles.name} {...textProps}>
        {getTeamName(match, team)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 8, flexShrink: 1 },
  name: { flexShrink: 1, minWidth: 0 },
});
