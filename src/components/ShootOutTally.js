import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { TEAMS } from '../match/constants';
import {
  getAttemptTeam,
  getShootOutScore,
  getShootOutWinner,
  getTeamAttempts,
} from '../match/shootOut';
import { getTeamName } from '../match/teams';
import { Numerals } from './Numerals';
import { TeamLabel } from './TeamLabel';

/** `isScored` is undefined for an attempt that has not been taken. */
function AttemptMark({ isScored, isNext }) {
  const { colors } = useTheme();
  if (isScored === undefined) {
    return (
      <View
        style={[
          styles.mark,
          { borderWidth: isNext ? 3 : 1, borderColor: isNext ? colors.primary : colors.outline },
        ]}
      />
    );
  }
  return (
    <View style={[styles.mark, { backgroundColor: isScored ? colors.accent : colors.errorTonal }]}>
      <Icon
        source={isScored ? 'check-bold' : 'close'}
        size={17}
        color={isScored ? colors.onAccent : colors.onErrorTonal}
      />
    </View>
  );
}

function TeamTally({ match, team }) {
  const { t } = useTranslation();
  const { shootOut } = match;
  const attempts = getTeamAttempts(shootOut, team);
  const isDecided = getShootOutWinner(shootOut) !== null;
  const isNextTeam = !isDecided && getAttemptTeam(shootOut, shootOut.attempts.length) === team;
  const markCount = Math.max(shootOut.attemptsPerTeam, attempts.length + (isNextTeam ? 1 : 0));
  const score = getShootOutScore(shootOut)[team];
  const outcomes = attempts.map((isScored) => t(isScored ? 'shootOut.scored' : 'shootOut.missed'));

  return (
    <View
      accessible
      aria-label={[t('live.score', { team: getTeamName(match, team), score }), ...outcomes].join(
        ', ',
      )}
      style={styles.team}
    >
      <View style={styles.attempts}>
        <TeamLabel match={match} team={team} numberOfLines={1} />
        <View style={styles.marks}>
          {Array.from({ length: markCount }, (_, index) => (
            <AttemptMark
              key={index}
              isScored={attempts[index]}
              isNext={isNextTeam && index === attempts.length}
            />
          ))}
        </View>
      </View>
      <Numerals size={44}>{score}</Numerals>
    </View>
  );
}

/** Each team's shoot-out attempts and goals. */
export function ShootOutTally({ match }) {
  return (
    <View style={styles.tally}>
      {TEAMS.map((team) => (
        <TeamTally key={team} match={match} team={team} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tally: { gap: 14, paddingHorizontal: 16, paddingVertical: 14 },
  team: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  attempts: { flex: 1, gap: 7 },
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: 5 },
  mark: { width: 26, height: 26, borderRadius: 8, alignItems: 'center', justifyContent: 'center' },
});
