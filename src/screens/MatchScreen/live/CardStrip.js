import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';

import { EventDialog } from '../../../components/eventDialog/EventDialog';
import { getActiveCards } from '../../../match/cards';
import { getDisplayedTeams } from '../../../match/teams';
import { GUTTER } from '../../../theme/metrics';
import { CardTimer } from './CardTimer';

/** Returns the two slots for up to two cards: each under its own team, unless they share one. */
function getSlots(match, cards) {
  const isSameTeam = cards.length === 2 && cards[0].team === cards[1].team;
  return isSameTeam
    ? cards
    : getDisplayedTeams(match).map((team) => cards.find((card) => card.team === team));
}

/** The active cards. More than two scroll sideways, soonest expiry first. */
export function CardStrip({ match }) {
  // An expiry leaves the match unchanged but raises a banner, which runs this selector again.
  const cards = useSelector(() => getActiveCards(match, Date.now()), shallowEqual);
  const [editedEventId, setEditedEventId] = useState(null);

  function renderCard(card, style) {
    return (
      <CardTimer
        key={card.id}
        match={match}
        card={card}
        style={style}
        onPress={() => setEditedEventId(card.eventId)}
      />
    );
  }

  return (
    <>
      {cards.length > 2 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scroll}
          contentContainerStyle={styles.scrollContent}
        >
          {cards.map((card) => renderCard(card, styles.scrolledCard))}
        </ScrollView>
      )}
      {cards.length > 0 && cards.length <= 2 && (
        <View style={styles.row}>
          {getSlots(match, cards).map((card) =>
            card ? renderCard(card, styles.slot) : <View key="empty" style={styles.slot} />,
          )}
        </View>
      )}
      {editedEventId && (
        <EventDialog match={match} eventId={editedEventId} onClose={() => setEditedEventId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  slot: { flex: 1 },
  scroll: { flexGrow: 0, marginHorizontal: -GUTTER },
  scrollContent: { gap: 8, paddingHorizontal: GUTTER },
  scrolledCard: { width: 158 },
});
