import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';

import { CardIcon } from '../../../components/CardIcon';
import { SecondaryText } from '../../../components/SecondaryText';
import { Section } from '../../../components/Section';
import { ShirtIcon } from '../../../components/ShirtIcon';
import { TeamLabel } from '../../../components/TeamLabel';
import { getPeriodText } from '../../../i18n/periodText';
import { CARD_COLOURS, TEAMS } from '../../../match/constants';
import { getCardCounts, getGoalsPerPeriod, getPeriodNumbers } from '../../../match/statistics';
import { getShirtColour, getTeamName } from '../../../match/teams';
import { limitedTextScale, MAX_CONTENT_WIDTH } from '../../../theme/metrics';

const CELL_WIDTH = 31;
// The gutters and padding around the table, and the least that a shirt and name need.
const RESERVED_WIDTH = 52 + 110;

function getCells(t, match, team) {
  const cardCounts = getCardCounts(match, team);
  return [
    ...getGoalsPerPeriod(match, team).map((count, index) => ({
      name: getPeriodText(match, index + 1, 'name'),
      count,
    })),
    ...CARD_COLOURS.map((colour) => ({
      name: t(`cards.names.${colour}`),
      count: cardCounts[colour],
    })),
  ];
}

function TeamRow({ match, team, showsName, cellStyle }) {
  const { t } = useTranslation();
  const cells = getCells(t, match, team);
  const spokenCells = cells.map(({ name, count }) => `${name}: ${count ?? t('summary.notPlayed')}`);

  return (
    <View
      accessible
      aria-label={[getTeamName(match, team), ...spokenCells].join(', ')}
      style={styles.row}
    >
      {showsName ? (
        <TeamLabel
          match={match}
          team={team}
          variant="titleSmall"
          numberOfLines={1}
          style={styles.name}
          {...limitedTextScale}
        />
      ) : (
        <View style={styles.shirt}>
          <ShirtIcon colour={getShirtColour(match, team)} />
        </View>
      )}
      {cells.map(({ name, count }) => (
        <View key={name} style={cellStyle}>
          <Text variant="labelLarge" {...limitedTextScale}>
            {count ?? '–'}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Goals per period and cards per colour. Where the names do not fit, the shirts stand for them. */
export function StatisticsTable({ match }) {
  const { width } = useWindowDimensions();
  const columnCount = match.periodCount + CARD_COLOURS.length;
  const showsName = columnCount * CELL_WIDTH + RESERVED_WIDTH <= Math.min(width, MAX_CONTENT_WIDTH);
  const cellStyle = [styles.cell, showsName ? { width: CELL_WIDTH } : { flex: 1 }];

  return (
    <Section style={styles.table}>
      <View aria-hidden style={styles.row}>
        <View style={showsName ? styles.name : styles.shirt} />
        {getPeriodNumbers(match).map((period) => (
          <View key={period} style={cellStyle}>
            <SecondaryText variant="labelSmall" allowFontScaling={false}>
              {getPeriodText(match, period, 'short')}
            </SecondaryText>
          </View>
        ))}
        {CARD_COLOURS.map((colour) => (
          <View key={colour} style={cellStyle}>
            <CardIcon colour={colour} size={16} />
          </View>
        ))}
      </View>
      {TEAMS.map((team) => (
        <TeamRow key={team} match={match} team={team} showsName={showsName} cellStyle={cellStyle} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  table: { paddingVertical: 8, paddingLeft: 14, paddingRight: 8 },
  row: { minHeight: 29, flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
  shirt: { width: 24 },
  cell: { alignItems: 'center' },
});
