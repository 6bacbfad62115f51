import { getPeriodMs } from '../clock';
import { CARD_COLOURS, LIMITS, TEAMS } from '../constants';
import { EVENT_TYPES, isPeriodEvent } from '../events';
import { getPeriodMinuteRange } from '../matchMinute';
import { sumValues } from '../numbers';
import { isDuration, isId, isInteger, isObject, isPlayerNumber, isTimestamp } from './valueChecks';

function hasValidEventContent(event) {
  if (event.type === 'goal' || (event.type === 'correction' && event.delta === 1)) {
    return event.delta === 1 && TEAMS.includes(event.team) && isPlayerNumber(event.playerNumber);
  }
  if (event.type === 'correction') {
    return event.delta === -1 && TEAMS.includes(event.team);
  }
  if (event.type === 'card') {
    return event.delta === 0 && TEAMS.includes(event.team);
  }
  const hasValidAdjustment = isPeriodEvent(event) || Number.isSafeInteger(event.adjustmentMs);
  return event.delta === 0 && event.team === null && hasValidAdjustment;
}

function isValidEvent(event, minuteRangesByPeriod) {
  return (
    isObject(event) &&
    isId(event.id) &&
    EVENT_TYPES.includes(event.type) &&
    minuteRangesByPeriod.has(event.period) &&
    isInteger(event.matchMinute, minuteRangesByPeriod.get(event.period)) &&
    isTimestamp(event.createdAt) &&
    hasValidEventContent(event)
  );
}

function isValidCard(card, playedRange) {
  return (
    isObject(card) &&
    isId(card.id) &&
    CARD_COLOURS.includes(card.colour) &&
    isPlayerNumber(card.playerNumber) &&
    isInteger(card.startPlayedMs, playedRange) &&
    (card.colour === 'red'
      ? card.durationSeconds === null
      : isDuration(card.durationSeconds, LIMITS.cardMinutes))
  );
}

/** Checks events and cards, and that each −1 and each card refers to one event of its team. */
export function findInvalidLogField(match) {
  const { events, cards } = match;
  if (!Array.isArray(events)) return 'events';
  if (!Array.isArray(cards)) return 'cards';

  const minuteRangesByPeriod = new Map();
  for (let period = 1; period <= match.currentPeriod; period += 1) {
    minuteRangesByPeriod.set(period, getPeriodMinuteRange(match, period));
  }
  const playedRange = { min: 0, max: sumValues(match.earlierPeriodsPlayedMs) + getPeriodMs(match) };
  // An entry becomes null once a correction or a card has referred to it.
  const eventsById = new Map();
  let cardEventCount = 0;

  for (let index = 0; index < events.length; index += 1) {
    const event = events[index];
    if (!isValidEvent(event, minuteRangesByPeriod) || eventsById.has(event.id)) {
      return `events[${index}]`;
    }
    if (event.delta === -1) {
      const goal = eventsById.get(event.cancelledEventId);
      if (goal?.delta !== 1 || goal.team !== event.team) return `events[${index}]`;
      eventsById.set(goal.id, null);
    } else if (event.cancelledEventId !== undefined) {
      return `events[${index}]`;
    }
    eventsById.set(event.id, event);
    cardEventCount += event.type === 'card' ? 1 : 0;
  }

  for (let index = 0; index < cards.length; index += 1) {
    const card = cards[index];
    const event = isValidCard(card, playedRange) ? eventsById.get(card.eventId) : null;
    if (event?.type !== 'card' || event.team !== card.team) return `cards[${index}]`;
    eventsById.set(event.id, null);
  }
  return new Set(cards.map((card) => card.id)).size === cardEventCount ? null : 'cards';
}
