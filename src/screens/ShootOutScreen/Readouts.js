import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { Numerals } from '../../components/Numerals';
import { ShirtIcon } from '../../components/ShirtIcon';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useNow } from '../../hooks/useNow';
import { useWindowClass } from '../../hooks/useWindowClass';
import { formatCountdown, formatScore } from '../../i18n/formatting';
import {
  getAttemptRemainingMs,
  getAttemptTeam,
  getShootOutScore,
  isSuddenDeath,
} from '../../match/shootOut';
import { getShirtColour, getTeamName } from '../../match/teams';
import { limitedTextScale } from '../../theme/metrics';

function useNumeralSize() {
  return Math.min((useWindowDimensions().height - 380) * 0.42, 190);
}

/** The panel's frame: a team's shirt and `title` above the numerals, and `caption` below them. */
function Readout({ match, team, title, caption, children }) {
  const { colors } = useTheme();
  const size = useNumeralSize();
  const { isShort } = useWindowClass();
  useAnnouncement(`${title}. ${caption}`);

  return (
    <View style={styles.readout}>
      <View style={styles.titleRow}>
        <ShirtIcon
          colour={getShirtColour(match, team)}
          size={isShort ? 22 : 30}
          outlineColor={colors.onAppBarMuted}
        />
        <Text
          testID="shoot-out-title"
          variant={isShort ? 'titleMedium' : 'titleLarge'}
          style={[styles.title, { color: colors.onAppBar }]}
          {...limitedTextScale}
        >
          {title}
        </Text>
      </View>
      <View style={[styles.numerals, { height: size * 0.98 }]}>{children}</View>
      <Text
        variant="titleMedium"
        style={[styles.title, { color: colors.onAppBarMuted }]}
        {...limitedTextScale}
      >
        {caption}
      </Text>
    </View>
  );
}

function AttemptTimer({ shootOut }) {
  const { colors } = useTheme();
  const nowMs = useNow(shootOut.attemptEndsAtMs, { stopsAtAnchor: true });
  const remainingMs = getAttemptRemainingMs(shootOut, nowMs);
  return (
    <Numerals
      testID="attempt-clock"
      role="timer"
      size={useNumeralSize()}
      color={remainingMs === 0 ? colors.pausedClock : colors.onAppBar}
      isTrimmed
    >
      {formatCountdown(remainingMs)}
    </Numerals>
  );
}

export function AttemptReadout({ match }) {
  const { t } = useTranslation();
  const { shootOut } = match;
  const attemptIndex = shootOut.attempts.length;
  const team = getAttemptTeam(shootOut, attemptIndex);
  const caption = isSuddenDeath(shootOut)
    ? t('shootOut.suddenDeath')
    : t('shootOut.attempt', {
        number: Math.floor(attemptIndex / 2) + 1,
        total: shootOut.attemptsPerTeam,
      });

  return (
    <Readout match={match} team={team} title={getTeamName(match, team)} caption={caption}>
      <AttemptTimer shootOut={shootOut} />
    </Readout>
  );
}

export function WinnerReadout({ match, winner }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Readout
      match={match}
      team={winner}
      title={getTeamName(match, winner)}
      caption={t('shootOut.winner')}
    >
      <Numerals size={useNumeralSize() * 0.85} color={colors.onAppBar} isTrimmed>
        {formatScore(getShootOutScore(match.shootOut))}
      </Numerals>
    </Readout>
  );
}

const styles = StyleSheet.create({
  readout: { alignItems: 'center', paddingHorizontal: 20, paddingBottom: 16 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flexShrink: 1, textAlign: 'center' },
  numerals: { justifyContent: 'center' },
});
