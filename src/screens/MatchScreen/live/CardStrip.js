import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';

import { EventDialog } from '../../../components/eventDialog/EventDialog';
import { useWindowClass } from '../../../hooks/useWindowClass';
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

/** The active cards. On a phone, more than two scroll sideways, soonest expiry first. */
export function CardStrip({ match }) {
  // An expiry leaves the match unchanged but raises a banner, which runs this selector again.
  const cards = useSelector(() => getActiveCards(match, Date.now()), shallowEqual);
  const { isNarrow, isTablet } = useWindowClass();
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

  function renderCards() {
    if (cards.length <= 2) {
      const renderSlot = (card) =>
        card ? renderCard(card, styles.slot) : <View key="empty" style={styles.slot} />;
      return <View style={styles.row}>{getSlots(match, cards).map(renderSlot)}</View>;
    }
    if (isTablet) {
      return (
        <View style={styles.grid}>{cards.map((card) => renderCard(card, styles.gridCard))}</View>
      );
    }
    // The width leaves part of the third card in view, which shows that the strip scrolls.
    return (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroll}
        contentContainerStyle={styles.scrollContent}
      >
        {cards.map((card) => renderCard(card, { width: isNarrow ? 128 : 160 }))}
      </ScrollView>
    );
  }

  return (
    <>
      {cards.length > 0 && renderCards()}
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
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  gridCard: { width: '32.4%' },
});
