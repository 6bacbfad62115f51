import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { CardIcon } from '../../components/CardIcon';
import { FieldError } from '../../components/FieldFrame';
import { Numerals } from '../../components/Numerals';
import { SecondaryText } from '../../components/SecondaryText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormErrors } from '../../hooks/useFormErrors';
import { formatMatchMinute } from '../../i18n/formatting';
import { getPlayerCards } from '../../match/cards';
import { findEvent } from '../../match/events';
import { parseDecimal, parseOptional } from '../../match/textInput';

function EarlierCards({ match, cards }) {
  const { t } = useTranslation();
  const earlierCards = cards.map(({ id, colour, eventId }) => {
    const minute = formatMatchMinute(findEvent(match, eventId).matchMinute);
    return { id, colour, minute, sentence: t(`cards.earlier.${colour}`, { minute }) };
  });
  useAnnouncement(earlierCards.map(({ sentence }) => sentence).join('. '));

  return (
    <View style={styles.earlierCards}>
      {earlierCards.map(({ id, colour, minute, sentence }) => (
        <View key={id} accessible aria-label={sentence} style={styles.earlierCard}>
          <CardIcon colour={colour} size={15} />
          <SecondaryText style={styles.earlierText}>
            {cards.length === 1 ? sentence : minute}
          </SecondaryText>
        </View>
      ))}
    </View>
  );
}

/** The number entered so far, with that player's earlier cards. */
export function PlayerLine({ match, form }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const errorText = useFormErrors(form)('playerNumber');
  const { team, isStaff } = form.values;
  const playerNumber = parseOptional(form.values.playerNumber, parseDecimal);

  return (
    <View style={styles.line}>
      <View style={styles.text}>
        <Text variant="titleSmall">
          {t(isStaff ? 'cards.teamStaff' : 'events.playerNumberField')}
        </Text>
        {errorText ? (
          <FieldError text={errorText} />
        ) : (
          <EarlierCards match={match} cards={getPlayerCards(match, team, playerNumber)} />
        )}
      </View>
      {isStaff ? (
        <Icon source="account-tie" size={40} color={colors.text} />
      ) : (
        <Numerals
          testID="player-number"
          size={50}
          isTrimmed
          color={playerNumber === null ? colors.outline : colors.text}
        >
          {playerNumber ?? '#'}
        </Numerals>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 2,
  },
  text: { flex: 1 },
  earlierCards: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  earlierCard: { flexDirection: 'row', alignItems: 'center', gap: 5, flexShrink: 1 },
  earlierText: { flexShrink: 1 },
});
