import { getPeriodEndsAtMs, getTotalPlayedMs, isRunning } from './clock';
import { SECOND_MS } from './constants';
import { isFinished } from './details';
import { appendEvent, findEvent } from './events';
import { isPlayerNumber } from './integrity/valueChecks';
import { getMatchMinute, getPeriodOfMinute } from './matchMinute';
import { clampToRange } from './numbers';

export function findCardOfEvent(match, eventId) {
  return match.cards.find((card) => card.eventId === eventId);
}

export function getDefaultCardSeconds(match, colour) {
  if (colour === 'red') {
    return null;
  }
  return colour === 'green' ? match.greenSeconds : match.yellowSeconds;
}

/**
 * Adds a card that is served from `nowMs`. `matchMinute` is a record only, and a `playerNumber` of
 * null means team staff. A number outside the limit changes nothing.
 */
export function addCard(match, command) {
  const { cardId, eventId, team, colour, playerNumber, durationSeconds, nowMs } = command;
  const isDuplicate = findEvent(match, eventId) || match.cards.some((card) => card.id === cardId);
  if (isDuplicate || !isPlayerNumber(playerNumber)) {
    return match;
  }
  const card = {
    id: cardId,
    eventId,
    team,
    colour,
    playerNumber,
    durationSeconds: colour === 'red' ? null : durationSeconds,
    startPlayedMs: getTotalPlayedMs(match, nowMs),
  };
  const currentMinute = getMatchMinute(match, nowMs);
  const matchMinute = Math.min(command.matchMinute, currentMinute);
  const period =
    matchMinute === currentMinute
      ? match.currentPeriod
      : getPeriodOfMinute(match, matchMinute, match.currentPeriod);
  const fields = { id: eventId, type: 'card', team, period, matchMinute };
  return { ...appendEvent(match, fields, nowMs), cards: [...match.cards, card] };
}

/** Returns the suspension still to be served: 0 for a red card and in a finished match. */
export function getCardRemainingMs(match, card, nowMs) {
  if (card.durationSeconds === null || isFinished(match)) {
    return 0;
  }
  const durationMs = card.durationSeconds * SECOND_MS;
  const servedMs = getTotalPlayedMs(match, nowMs) - card.startPlayedMs;
  return clampToRange(durationMs - servedMs, 0, durationMs);
}

export function getCardState(match, card, nowMs) {
  if (card.colour === 'red') {
    return 'permanent';
  }
  return getCardRemainingMs(match, card, nowMs) > 0 ? 'active' : 'expired';
}

/** Returns the active cards, soonest expiry first. */
export function getActiveCards(match, nowMs) {
  const getRemainingMs = (card) => getCardRemainingMs(match, card, nowMs);
  return match.cards
    .filter((card) => getRemainingMs(card) > 0)
    .sort((first, second) => getRemainingMs(first) - getRemainingMs(second));
}

/** Returns the instant at which `card` expires in the current run of the clock, or null. */
export function getCardExpiresAtMs(match, card) {
  if (!isRunning(match) || card.durationSeconds === null) {
    return null;
  }
  const expiryPlayedMs = card.startPlayedMs + card.durationSeconds * SECOND_MS;
  const delayMs = expiryPlayedMs - getTotalPlayedMs(match, match.runningSince);
  const expiresAtMs = match.runningSince + delayMs;
  return delayMs > 0 && expiresAtMs <= getPeriodEndsAtMs(match) ? expiresAtMs : null;
}

/** Returns a player's cards. Staff have no number, so their cards are never related. */
export function getPlayerCards(match, team, playerNumber) {
  if (playerNumber === null) {
    return [];
  }
  return match.cards.filter((card) => card.team === team && card.playerNumber === playerNumber);
}

/** Returns whether no card keeps the holder of `card` off the pitch at `nowMs`. */
export function canPlayerReturn(match, card, nowMs) {
  return getPlayerCards(match, card.team, card.playerNumber).every(
    (playerCard) => getCardState(match, playerCard, nowMs) === 'expired',
  );
}

/** Restarts the cards that began after the clock's current reading, once it was wound back. */
export function clampCardStarts(match, nowMs) {
  const playedMs = getTotalPlayedMs(match, nowMs);
  if (match.cards.every((card) => card.startPlayedMs <= playedMs)) {
    return match;
  }
  const cards = match.cards.map((card) =>
    card.startPlayedMs > playedMs ? { ...card, startPlayedMs: playedMs } : card,
  );
  return { ...match, cards };
}
