import { findEvent, isPeriodEvent } from './events';
import { isPlayerNumber } from './integrity/valueChecks';
import { getMatchMinute, getPeriodMinuteRange, getPeriodOfMinute } from './matchMinute';
import { isInRange } from './numbers';

/**
 * Returns the minutes that `event` can be given: those that the match has reached, and for a
 * period row only those of its period. Its own minute stays valid after the clock is wound back.
 */
export function getEditableMinuteRange(match, event, nowMs) {
  const reachedMinute = Math.max(getMatchMinute(match, nowMs), event.matchMinute);
  if (!isPeriodEvent(event)) {
    return { min: 0, max: reachedMinute };
  }
  const { min, max } = getPeriodMinuteRange(match, event.period);
  return { min, max: Math.min(max, reachedMinute) };
}

function moveEvent(match, event, matchMinute) {
  const keepsPeriod = isPeriodEvent(event) || matchMinute === event.matchMinute;
  const period = keepsPeriod ? event.period : getPeriodOfMinute(match, matchMinute, event.period);
  return { ...event, matchMinute, period };
}

function editCard(card, { playerNumber, durationSeconds }) {
  return { ...card, playerNumber, durationSeconds: card.colour === 'red' ? null : durationSeconds };
}

/**
 * Sets an event's minute, the `playerNumber` of a goal or card, and a card's `durationSeconds`. A
 * minute or number outside its range changes nothing.
 */
export function editEvent(match, { eventId, matchMinute, playerNumber, durationSeconds, nowMs }) {
  const event = findEvent(match, eventId);
  if (!event || !isInRange(matchMinute, getEditableMinuteRange(match, event, nowMs))) {
    return match;
  }
  if ((event.delta === 1 || event.type === 'card') && !isPlayerNumber(playerNumber)) {
    return match;
  }
  const movedEvent = moveEvent(match, event, matchMinute);
  const editedEvent = event.delta === 1 ? { ...movedEvent, playerNumber } : movedEvent;
  return {
    ...match,
    events: match.events.map((other) => (other === event ? editedEvent : other)),
    cards: match.cards.map((card) =>
      card.eventId === eventId ? editCard(card, { playerNumber, durationSeconds }) : card,
    ),
  };
}
