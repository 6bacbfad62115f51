import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Numerals } from '../../components/Numerals';
import { ShirtIcon } from '../../components/ShirtIcon';
import { formatScore } from '../../i18n/formatting';
import { describeResult } from '../../i18n/matchText';
import { getScore } from '../../match/score';

/** The score in the app bar, so that the effect of an edit is seen at once. */
export function ScoreLine({ match }) {
  const { colors } = useTheme();
  return (
    <View accessible aria-label={describeResult(match)} style={styles.line}>
      <ShirtIcon colour={match.homeColour} outlineColor={colors.onAppBarMuted} />
      <Numerals testID="log-score" size={28} color={colors.onAppBar}>
        {formatScore(getScore(match))}
      </Numerals>
      <ShirtIcon colour={match.awayColour} outlineColor={colors.onAppBarMuted} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 8, paddingRight: 12 },
});
