import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { PillButton } from '../../../components/PillButton';
import { Section } from '../../../components/Section';
import { ShootOutTally } from '../../../components/ShootOutTally';
import { joinParts } from '../../../i18n/formatting';
import { describeShootOutResult } from '../../../i18n/matchText';
import { isDrawn, isShootOutInProgress } from '../../../match/shootOut';
import { GUTTER } from '../../../theme/metrics';

/** After a draw: the offer of a shoot-out, the way back into one, or its attempts once decided. */
export function ShootOutCard({ match }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openShootOut = () => navigation.navigate('ShootOut', { matchId: match.id });

  if (!isDrawn(match)) {
    return null;
  }
  if (match.shootOut === null || isShootOutInProgress(match)) {
    return (
      <PillButton
        mode="accent"
        icon="bullseye-arrow"
        label={t(match.shootOut === null ? 'shootOut.offer' : 'shootOut.continue')}
        style={styles.offer}
        onPress={openShootOut}
      />
    );
  }
  return (
    <Section>
      <TouchableRipple
        role="button"
        aria-label={joinParts([t('shootOut.title'), describeShootOutResult(match)])}
        onPress={openShootOut}
      >
        <ShootOutTally match={match} />
      </TouchableRipple>
    </Section>
  );
}

const styles = StyleSheet.create({
  offer: { marginTop: GUTTER },
});
