import { CARD_COLOURS } from './constants';
import { hasStarted } from './details';
import { getCountedGoals } from './score';

export function getPeriodNumbers(match) {
  return Array.from({ length: match.periodCount }, (_, index) => index + 1);
}

/** Returns the team's goals in each period; null for a period that was not played. */
export function getGoalsPerPeriod(match, team) {
  const countedGoals = getCountedGoals(match);
  // A result can be entered without ever starting the clock; its goals are in period 1.
  const playedPeriodCount = hasStarted(match) || countedGoals.length > 0 ? match.currentPeriod : 0;
  return getPeriodNumbers(match).map((period) =>
    period > playedPeriodCount
      ? null
      : countedGoals.filter((goal) => goal.team === team && goal.period === period).length,
  );
}

/** Returns the team's number of cards by colour: `{ green, yellow, red }`. */
export function getCardCounts(match, team) {
  const countCards = (colour) =>
    match.cards.filter((card) => card.team === team && card.colour === colour).length;
  return Object.fromEntries(CARD_COLOURS.map((colour) => [colour, countCards(colour)]));
}
