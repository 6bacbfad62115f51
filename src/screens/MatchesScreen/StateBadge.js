import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { useClockReading } from '../../hooks/useClockReading';
import { joinParts } from '../../i18n/formatting';
import { i18n } from '../../i18n/i18n';
import { getPeriodText, getStageName } from '../../i18n/periodText';
import { isRunning } from '../../match/clock';
import { isShootOutInProgress } from '../../match/shootOut';
import { limitedTextScale, RADII } from '../../theme/metrics';

/** Returns the match's state in words, without a ticking clock. */
export function getStateLabel(match) {
  if (isShootOutInProgress(match)) {
    return i18n.t('shootOut.title');
  }
  const isUnderWay = match.state === 'running' || match.state === 'break';
  return isUnderWay ? getStageName(match) : i18n.t(`match.states.${match.state}`);
}

function getBadgeColors(match, colors) {
  if (match.state === 'running' || match.state === 'break' || isShootOutInProgress(match)) {
    return { backgroundColor: colors.successTonal, color: colors.onSuccessTonal };
  }
  if (match.state === 'paused') {
    return { backgroundColor: colors.warningTonal, color: colors.onWarningTonal };
  }
  if (match.state === 'ready') {
    return { backgroundColor: colors.primary, color: colors.onPrimary };
  }
  return { backgroundColor: colors.tonal, color: colors.onTonal };
}

function RunningClockText({ match }) {
  const { text } = useClockReading(match);
  return joinParts([getPeriodText(match, match.currentPeriod, 'short'), text]);
}

export function StateBadge({ match }) {
  const { backgroundColor, color } = getBadgeColors(match, useTheme().colors);
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {isRunning(match) && <Icon source="play" size={14} color={color} />}
      <Text variant="labelSmall" style={[styles.text, { color }]} {...limitedTextScale}>
        {isRunning(match) ? <RunningClockText match={match} /> : getStateLabel(match)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.pill,
  },
  text: { fontVariant: ['tabular-nums'] },
});
