import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SecondaryText } from '../../../components/SecondaryText';
import { Section } from '../../../components/Section';
import { formatDayAndTime } from '../../../i18n/formatting';
import { describeRuleset } from '../../../i18n/matchText';
import { describeFormat } from '../../../i18n/periodText';
import { hasStarted } from '../../../match/details';

/** The details that the result panel does not show. */
export function DetailsCard({ match }) {
  const { t } = useTranslation();
  const details = [
    [t('form.rules'), describeRuleset(match)],
    [t('form.playingTime'), describeFormat(match)],
    [t('summary.started'), hasStarted(match) && formatDayAndTime(match.startedAtMs)],
    [t('form.notes'), match.notes],
  ].filter(([, value]) => value);

  return (
    <Section isPadded>
      {details.map(([label, value]) => (
        <View key={label} style={styles.row}>
          <SecondaryText variant="bodyMedium">{label}</SecondaryText>
          <Text variant="bodyMedium" style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 16 },
  value: { flexShrink: 1 },
});
