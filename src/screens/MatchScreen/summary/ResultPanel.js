import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { Numerals } from '../../../components/Numerals';
import { ScrollingPanel } from '../../../components/ScrollingPanel';
import { ShirtIcon } from '../../../components/ShirtIcon';
import { useWindowClass } from '../../../hooks/useWindowClass';
import { formatScore } from '../../../i18n/formatting';
import {
  describeConditions,
  describeResult,
  describeShootOutResult,
} from '../../../i18n/matchText';
import { getScore } from '../../../match/score';
import { getShirtColour, getTeamName } from '../../../match/teams';
import { limitedTextScale } from '../../../theme/metrics';

// Longer names get half of the panel each, below the score.
const MAX_BESIDE_NAME_LENGTH = 11;

export function ResultPanel({ match }) {
  const { colors } = useTheme();
  const { isNarrow } = useWindowClass();
  const scoreText = formatScore(getScore(match));
  const shootOutText = describeShootOutResult(match);
  const areNamesBeside =
    !isNarrow &&
    scoreText.length === 3 &&
    Math.max(match.homeName.length, match.awayName.length) <= MAX_BESIDE_NAME_LENGTH;

  function renderName(team, style) {
    return (
      <Text
        variant={isNarrow ? 'titleSmall' : 'titleMedium'}
        style={[styles.centered, { color: colors.onAppBar }, style]}
        {...limitedTextScale}
      >
        {getTeamName(match, team)}
      </Text>
    );
  }

  function renderTeam(team) {
    return (
      <View style={styles.team}>
        <ShirtIcon
          colour={getShirtColour(match, team)}
          size={44}
          outlineColor={colors.onAppBarMuted}
        />
        {areNamesBeside && renderName(team)}
      </View>
    );
  }

  return (
    <ScrollingPanel>
      <View accessible aria-label={describeResult(match)}>
        <View style={styles.scoreRow}>
          {renderTeam('home')}
          <Numerals
            testID="final-score"
            size={isNarrow ? 68 : 84}
            color={colors.onAppBar}
            isTrimmed
            style={styles.score}
          >
            {scoreText}
          </Numerals>
          {renderTeam('away')}
        </View>
        {!areNamesBeside && (
          <View style={styles.nameRow}>
            {renderName('home', styles.halfName)}
            {renderName('away', styles.halfName)}
          </View>
        )}
        {shootOutText !== '' && (
          <Text
            variant="titleMedium"
            style={[styles.centered, styles.shootOut, { color: colors.accent }]}
          >
            {shootOutText}
          </Text>
        )}
      </View>
      <Text
        variant="bodyMedium"
        style={[styles.centered, styles.conditions, { color: colors.onAppBarMuted }]}
      >
        {describeConditions(match)}
      </Text>
    </ScrollingPanel>
  );
}

const styles = StyleSheet.create({
  scoreRow: { minHeight: 72, flexDirection: 'row', alignItems: 'center', gap: 6 },
  score: { letterSpacing: 3 },
  team: { flex: 1, alignItems: 'center', gap: 4 },
  nameRow: { flexDirection: 'row', gap: 16, marginTop: 4 },
  halfName: { flex: 1, minWidth: 0 },
  centered: { textAlign: 'center' },
  shootOut: { marginTop: 4 },
  conditions: { marginTop: 12 },
});
