import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';

import { CardIcon } from '../../../components/CardIcon';
import { Numerals } from '../../../components/Numerals';
import { SecondaryText } from '../../../components/SecondaryText';
import { SectionRow } from '../../../components/Section';
import { describeEntry, getEntryDetail, getEntryTitle } from '../../../i18n/eventText';
import { formatMatchMinute, formatScore, joinParts } from '../../../i18n/formatting';
import { getPeriodText } from '../../../i18n/periodText';
import { limitedTextScale, RADII, TOUCH_TARGET } from '../../../theme/metrics';

/** Flattens a timeline into list rows: `{ key, period, isEmpty }` headings and `{ key, entry }`. */
export function getTimelineRows(timeline) {
  return timeline.flatMap(({ period, entries }) => [
    { key: `period-${period}`, period, isEmpty: entries.length === 0 },
    ...entries.map((entry) => ({ key: entry.event.id, entry })),
  ]);
}

function PeriodHeading({ match, period, isEmpty }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      <View style={[styles.heading, { backgroundColor: colors.background }]}>
        <SecondaryText role="heading" variant="labelSmall">
          {getPeriodText(match, period, 'name')}
        </SecondaryText>
      </View>
      {isEmpty && <SecondaryText style={styles.note}>{t('summary.noEvents')}</SecondaryText>}
    </>
  );
}

function EntryMark({ entry: { card, score } }) {
  const { colors } = useTheme();
  if (card) {
    return <CardIcon colour={card.colour} size={22} />;
  }
  return (
    <View style={[styles.scorePill, { backgroundColor: colors.primary }]}>
      <Numerals size={19} color={colors.onPrimary} allowFontScaling {...limitedTextScale}>
        {formatScore(score)}
      </Numerals>
    </View>
  );
}

/** Home's entries are left of the minute and away's are right of it. */
function EntryContent({ match, entry }) {
  const { team, matchMinute } = entry.event;
  if (team === null) {
    const parts = [
      formatMatchMinute(matchMinute),
      getEntryTitle(match, entry),
      getEntryDetail(entry),
    ];
    return <SecondaryText style={styles.note}>{joinParts(parts)}</SecondaryText>;
  }
  const direction = team === 'home' && styles.reversed;
  return (
    <View style={[styles.entry, direction]}>
      <View style={styles.side} />
      <SecondaryText variant="labelMedium" style={styles.minute} {...limitedTextScale}>
        {formatMatchMinute(matchMinute)}
      </SecondaryText>
      <View style={[styles.side, direction]}>
        <EntryMark entry={entry} />
        <Text
          variant="bodyMedium"
          maxFontSizeMultiplier={1.6}
          style={[styles.detail, team === 'home' && styles.homeDetail]}
        >
          {getEntryDetail(entry)}
        </Text>
      </View>
    </View>
  );
}

export function TimelineRow({ match, row, isFirst, isLast, onEdit }) {
  const { entry } = row;
  return (
    <SectionRow isFirst={isFirst} isLast={isLast} hasDivider={false}>
      <View style={[isFirst && styles.firstRow, isLast && styles.lastRow]}>
        {entry ? (
          <TouchableRipple
            role="button"
            aria-label={describeEntry(match, entry)}
            style={styles.button}
            onPress={() => onEdit(entry.event.id)}
          >
            <EntryContent match={match} entry={entry} />
          </TouchableRipple>
        ) : (
          <PeriodHeading match={match} period={row.period} isEmpty={row.isEmpty} />
        )}
      </View>
    </SectionRow>
  );
}

const styles = StyleSheet.create({
  firstRow: { paddingTop: 12 },
  lastRow: { paddingBottom: 4 },
  heading: { alignItems: 'center', marginHorizontal: 12, paddingVertical: 5, borderRadius: 8 },
  note: { paddingHorizontal: 12, paddingVertical: 9, textAlign: 'center' },
  button: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  entry: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 10 },
  reversed: { flexDirection: 'row-reverse' },
  side: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  minute: { width: 48, textAlign: 'center' },
  scorePill: { paddingHorizontal: 10, paddingBottom: 2, paddingTop: 1, borderRadius: RADII.pill },
  detail: { flexShrink: 1 },
  homeDetail: { textAlign: 'right' },
});
