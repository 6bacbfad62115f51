import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import { playGoalHaptic } from '../../../components/haptics';
import { ScoreStepper } from '../../../components/ScoreStepper';
import { TeamLabel } from '../../../components/TeamLabel';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useMatchCommand } from '../../../hooks/useMatchCommand';
import { getTeamName } from '../../../match/teams';
import { goalScored } from '../../../redux/matchCommands';
import { selectSettings, settingsChanged } from '../../../redux/settingsSlice';
import { limitedTextScale, RADII } from '../../../theme/metrics';
import { SwipePitch } from './SwipePitch';

const LONG_NAME_LENGTH = 14;

export function TeamPanel({ match, team }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNarrow, isShort } = useIsCompact();
  const dispatch = useDispatch();
  const dispatchCommand = useMatchCommand(match.id);
  const hasSeenSwipeHint = useSelector((state) => selectSettings(state).hasSeenSwipeHint);
  // Both panels use one name layout, so that their scores and pitches stay level.
  const hasLongName = Math.max(match.homeName.length, match.awayName.length) > LONG_NAME_LENGTH;

  const scoreGoal = useCallback(() => {
    dispatchCommand(goalScored, { team });
    dispatch(settingsChanged({ hasSeenSwipeHint: true }));
    playGoalHaptic();
  }, [dispatch, dispatchCommand, team]);

  return (
    <View style={[styles.panel, { backgroundColor: colors.surface }]}>
      <TeamLabel
        match={match}
        team={team}
        variant={hasLongName ? 'labelSmall' : 'titleMedium'}
        numberOfLines={hasLongName ? 2 : 1}
        style={[styles.name, { height: hasLongName ? 44 : 34 }]}
        {...limitedTextScale}
      />
      <View style={[styles.score, isNarrow && styles.narrowScore]}>
        <ScoreStepper match={match} team={team} size={isNarrow || isShort ? 48 : 66} />
      </View>
      <SwipePitch
        testID={`${team}-ball`}
        label={t('live.ball', { team: getTeamName(match, team) })}
        variant={match.variant}
        showsHint={!hasSeenSwipeHint}
        onGoal={scoreGoal}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, borderRadius: RADII.surface, overflow: 'hidden' },
  name: { flexShrink: 0, justifyContent: 'center', paddingHorizontal: 8, paddingTop: 4 },
  score: { paddingHorizontal: 8, paddingBottom: 6 },
  narrowScore: { paddingHorizontal: 4 },
});
