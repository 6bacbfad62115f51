import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMatchCommand } from '../hooks/useMatchCommand';
import { getScore } from '../match/score';
import { getTeamName } from '../match/teams';
import { scoreCorrected } from '../redux/matchCommands';
import { playTapHaptic } from './haptics';
import { Numerals } from './Numerals';
import { RoundButton } from './RoundButton';

/** A team's score between its "−" and "+" corrections. `size` is the font size of one digit. */
export function ScoreStepper({ match, team, size }) {
  const { t } = useTranslation();
  const dispatchCommand = useMatchCommand(match.id);
  const score = getScore(match)[team];
  const teamName = getTeamName(match, team);
  const digitCount = String(score).length;

  function correctBy(delta) {
    playTapHaptic();
    dispatchCommand(scoreCorrected, { team, delta });
  }

  return (
    <View style={[styles.row, { height: Math.max(size, 48) }]}>
      <RoundButton
        icon="minus"
        label={t('live.subtractOne', { team: teamName })}
        disabled={score === 0}
        onPress={() => correctBy(-1)}
      />
      <Numerals
        testID={`${team}-score`}
        aria-label={t('live.score', { team: teamName, score })}
        size={Math.min(size, (size * 1.55) / digitCount)}
        isTrimmed
      >
        {score}
      </Numerals>
      <RoundButton
        icon="plus"
        label={t('live.addOne', { team: teamName })}
        onPress={() => correctBy(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
