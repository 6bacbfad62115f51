import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import { playGoalHaptic } from '../../../components/haptics';
import { ScoreStepper } from '../../../components/ScoreStepper';
import { TeamLabel } from '../../../components/TeamLabel';
import { useWindowClass } from '../../../hooks/useWindowClass';
import { useMatchCommand } from '../../../hooks/useMatchCommand';
import { getTeamName } from '../../../match/teams';
import { goalScored } from '../../../redux/matchCommands';
import { selectSettings, settingsChanged } from '../../../redux/settingsSlice';
import { limitedTextScale, RADII } from '../../../theme/metrics';
import { SwipePitch } from './SwipePitch';

const LONG_NAME_LENGTH = 14;

/** Both panels take their layout from the longer name, so that their scores and pitches stay level. */
function getLayout(match, { isNarrow, isShort, isTablet }) {
  const hasLongName = Math.max(match.homeName.length, match.awayName.length) > LONG_NAME_LENGTH;
  if (isTablet) {
    return {
      variant: hasLongName ? 'titleMedium' : 'titleLarge',
      lineCount: 2,
      nameHeight: 60,
      scoreSize: 120,
    };
  }
  if (isShort) {
    return {
      variant: hasLongName ? 'labelSmall' : 'titleSmall',
      lineCount: 1,
      nameHeight: 28,
      scoreSize: 46,
    };
  }
  const scoreSize = isNarrow ? 46 : 66;
  return hasLongName
    ? { variant: 'labelSmall', lineCount: 2, nameHeight: 46, scoreSize }
    : { variant: 'titleMedium', lineCount: 1, nameHeight: 34, scoreSize };
}

export function TeamPanel({ match, team }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const windowClass = useWindowClass();
  const dispatch = useDispatch();
  const dispatchCommand = useMatchCommand(match.id);
  const hasSeenSwipeHint = useSelector((state) => selectSettings(state).hasSeenSwipeHint);
  const { variant, lineCount, nameHeight, scoreSize } = getLayout(match, windowClass);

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
        variant={variant}
        numberOfLines={lineCount}
        style={[styles.name, { height: nameHeight }]}
        {...limitedTextScale}
      />
      <View style={[styles.score, windowClass.isNarrow && styles.narrowScore]}>
        <ScoreStepper match={match} team={team} size={scoreSize} />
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
