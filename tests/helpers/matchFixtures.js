import { buildDetails } from '../../dev/buildMatch';
import { addCard } from '../../src/match/cards';
import { createMatch } from '../../src/match/details';
import { getMatchMinute } from '../../src/match/matchMinute';
import { addGoal } from '../../src/match/score';
import { recordAttempt, startShootOut } from '../../src/match/shootOut';
import { endMatch, startClock, synchronizeClock } from '../../src/match/transitions';

// Local time, so that the formatted date is the same in every time zone.
export const START_MS = new Date(2027, 0, 10, 14, 30).getTime();

/** Converts seconds since START_MS into epoch milliseconds. */
export function toEpochMs(seconds) {
  return START_MS + Math.round(seconds * 1000);
}

/** Returns Riverside v Northgate, 4 × 15 minutes outdoors, unless `details` says otherwise. */
export function createReadyMatch(details) {
  return createMatch({ matchId: 'match-1', details: buildDetails(details), nowMs: START_MS });
}

/**
 * Applies each `[seconds, rule, fields]` of `steps` as the store does: the clock is synchronized
 * first. A step without a rule only lets time pass.
 */
export function applySteps(initialMatch, steps) {
  return steps.reduce((previousMatch, [seconds, rule, fields]) => {
    const nowMs = toEpochMs(seconds);
    const match = synchronizeClock(previousMatch, nowMs);
    const eventId = `event-${seconds}-${match.events.length}`;
    return rule ? rule(match, { eventId, ...fields, nowMs }) : match;
  }, initialMatch);
}

/** Starts a match at second 0 and applies `steps`. */
export function playMatch(steps = [], details = {}) {
  return applySteps(createReadyMatch(details), [[0, startClock], ...steps]);
}

/** Returns the steps that start periods 2 to `period`, each as the one before runs out. */
export function createStepsToPeriod(period, periodSeconds = 900) {
  return Array.from({ length: period - 1 }, (_, index) => [
    (index + 1) * periodSeconds,
    startClock,
  ]);
}

/** A rule that adds a 2-minute green card for home #7, unless `command` says otherwise. */
export function addDefaultCard(match, command) {
  return addCard(match, {
    cardId: `card-${match.cards.length + 1}`,
    team: 'home',
    colour: 'green',
    playerNumber: 7,
    durationSeconds: 120,
    matchMinute: getMatchMinute(match, command.nowMs),
    ...command,
  });
}

/**
 * Returns a 2–2 draw with a shoot-out that home starts, five attempts a side. `outcomes` has one
 * character for each attempt in order: "1" for scored and "0" for missed. Spaces are ignored.
 */
export function playShootOut(outcomes, format = {}) {
  return playMatch([
    ...['home', 'away', 'home', 'away'].map((team) => [60, addGoal, { team }]),
    [120, endMatch],
    [180, startShootOut, { firstTeam: 'home', attemptsPerTeam: 5, attemptSeconds: 8, ...format }],
    ...[...outcomes.replaceAll(' ', '')].map((outcome) => [
      240,
      recordAttempt,
      { isScored: outcome === '1' },
    ]),
  ]);
}

export function getEventsOfType(match, type) {
  return match.events.filter((event) => event.type === type);
}
