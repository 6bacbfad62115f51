import { getMatchMinute } from './matchMinute';

export const EVENT_TYPES = [
  'goal',
  'correction',
  'card',
  'period_start',
  'period_end',
  'clock_adjustment',
];

export function findEvent(match, eventId) {
  return match.events.find((event) => event.id === eventId);
}

export function isPeriodEvent(event) {
  return event.type === 'period_start' || event.type === 'period_end';
}

/** A period can end without a command that could supply an id, so these ids are derived. */
export function getPeriodEventId(type, period) {
  return `${type}-${period}`;
}

/** Appends an event at the clock's reading at `nowMs`, unless its id is already in the log. */
export function appendEvent(match, fields, nowMs) {
  if (findEvent(match, fields.id)) {
    return match;
  }
  const event = {
    team: null,
    delta: 0,
    period: match.currentPeriod,
    matchMinute: getMatchMinute(match, nowMs),
    createdAt: nowMs,
    ...fields,
  };
  return { ...match, events: [...match.events, event] };
}

/** Deletes an event, together with its card and the correction that cancels it. */
export function deleteEvent(match, { eventId }) {
  if (!findEvent(match, eventId)) {
    return match;
  }
  return {
    ...match,
    events: match.events.filter(
      (event) => event.id !== eventId && event.cancelledEventId !== eventId,
    ),
    cards: match.cards.filter((card) => card.eventId !== eventId),
  };
}

/** Returns the event that Undo removes: the goal, correction or card that was recorded last. */
export function findUndoableEvent(match, { includeCards }) {
  return match.events.findLast(
    (event) => event.delta !== 0 || (includeCards && event.type === 'card'),
  );
}

/**
 * Returns the log in order of period, minute and insertion, as `{ event, card }` entries. `card` is
 * undefined unless the event is a card.
 */
export function getLogEntries(match) {
  const cardsByEventId = new Map(match.cards.map((card) => [card.eventId, card]));
  return [...match.events]
    .sort((first, second) => first.period - second.period || first.matchMinute - second.matchMinute)
    .map((event) => ({ event, card: cardsByEventId.get(event.id) }));
}
