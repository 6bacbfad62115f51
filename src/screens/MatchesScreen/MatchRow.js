import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';

import { Numerals } from '../../components/Numerals';
import { SecondaryText } from '../../components/SecondaryText';
import { TeamLabel } from '../../components/TeamLabel';
import { formatDayAndTime, joinParts } from '../../i18n/formatting';
import { describeResult } from '../../i18n/matchText';
import { TEAMS } from '../../match/constants';
import { getMatchDateMs } from '../../match/details';
import { getResult } from '../../match/result';
import { getStateLabel, StateBadge } from './StateBadge';

function TeamLine({ match, team, result: { score, shootOutScore, winner } }) {
  const { colors } = useTheme();
  const hasLost = winner !== null && winner !== team;
  return (
    <View style={styles.line}>
      <TeamLabel
        match={match}
        team={team}
        variant={hasLost ? 'bodyLarge' : 'titleMedium'}
        style={styles.team}
      />
      <Numerals
        size={26}
        allowFontScaling
        maxFontSizeMultiplier={1.6}
        color={hasLost ? colors.secondaryText : colors.text}
      >
        {shootOutScore ? `${score[team]} (${shootOutScore[team]})` : score[team]}
      </Numerals>
    </View>
  );
}

export function MatchRow({ match, onDelete }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const result = getResult(match);
  const caption = joinParts([
    formatDayAndTime(getMatchDateMs(match)),
    t(`variants.${match.variant}`),
  ]);

  return (
    <TouchableRipple
      testID={`row-${match.id}`}
      role="button"
      aria-label={joinParts([describeResult(match), getStateLabel(match), caption])}
      accessibilityActions={[{ name: 'delete', label: t('match.deleteAction') }]}
      onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete()}
      onPress={() => navigation.navigate('Match', { matchId: match.id })}
      onLongPress={onDelete}
    >
      <View style={styles.row}>
        <View style={[styles.line, styles.captionLine]}>
          <SecondaryText style={styles.caption}>{caption}</SecondaryText>
          <StateBadge match={match} />
        </View>
        {TEAMS.map((team) => (
          <TeamLine key={team} match={match} team={team} result={result} />
        ))}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 16, paddingTop: 12, paddingBottom: 10 },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 12 },
  team: { paddingVertical: 3 },
  captionLine: { marginBottom: 3 },
  caption: { flexShrink: 1 },
});
