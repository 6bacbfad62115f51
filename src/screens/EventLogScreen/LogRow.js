import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { CardIcon } from '../../components/CardIcon';
import { Numerals } from '../../components/Numerals';
import { SecondaryText } from '../../components/SecondaryText';
import { ShirtIcon } from '../../components/ShirtIcon';
import { describeEntry, getEntrySubtitle, getEntryTitle } from '../../i18n/eventText';
import { formatMatchMinute, joinParts } from '../../i18n/formatting';
import { getShirtColour } from '../../match/teams';
import { selectIsSubscriber } from '../../redux/sessionSlice';

const CLOCK_EVENT_ICONS = {
  period_start: 'play',
  period_end: 'flag-checkered',
  clock_adjustment: 'clock-edit-outline',
};

function EntryIcon({ match, entry: { event, card } }) {
  const { colors } = useTheme();
  if (card) {
    return <CardIcon colour={card.colour} size={24} />;
  }
  if (event.team) {
    return <ShirtIcon colour={getShirtColour(match, event.team)} size={24} />;
  }
  return <Icon source={CLOCK_EVENT_ICONS[event.type]} size={24} color={colors.secondaryText} />;
}

export function LogRow({ match, entry, isCancelled, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isSubscriber = useSelector(selectIsSubscriber);
  const cancelledText = isCancelled && t('events.cancelled');
  const subtitle = joinParts([getEntrySubtitle(match, entry), cancelledText]);
  const isQuiet = isCancelled || entry.event.team === null;

  return (
    <TouchableRipple
      role="button"
      aria-label={joinParts([describeEntry(match, entry), cancelledText])}
      onPress={onPress}
    >
      <View style={styles.row}>
        <Numerals
          size={22}
          color={isQuiet ? colors.secondaryText : colors.text}
          style={styles.minute}
        >
          {formatMatchMinute(entry.event.matchMinute)}
        </Numerals>
        <EntryIcon match={match} entry={entry} />
        <View style={styles.text}>
          <Text
            variant={isQuiet ? 'bodyLarge' : 'titleMedium'}
            style={[isQuiet && { color: colors.secondaryText }, isCancelled && styles.cancelled]}
          >
            {getEntryTitle(match, entry)}
          </Text>
          {subtitle !== '' && <SecondaryText>{subtitle}</SecondaryText>}
        </View>
        <Icon
          source={entry.card && !isSubscriber ? 'lock-outline' : 'pencil-outline'}
          size={18}
          color={colors.outline}
        />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingLeft: 4,
    paddingRight: 16,
    paddingVertical: 9,
  },
  minute: { width: 46, textAlign: 'right' },
  text: { flex: 1 },
  cancelled: { textDecorationLine: 'line-through' },
});
