import { describeCardHolder } from '../../i18n/eventText';
import { i18n } from '../../i18n/i18n';
import { getStageName } from '../../i18n/periodText';
import { getActiveCards, getCardRemainingMs } from '../../match/cards';
import { getBreakEndsAtMs, getRemainingMs } from '../../match/clock';
import { getScore } from '../../match/score';
import { getShirtTextColor, SHIRT_COLORS } from '../../theme/shirtColors';

function buildCompanionMatch(match, nowMs) {
  const score = getScore(match);
  // Readings are taken at runningSince, so the state does not change as the clock ticks.
  const readingAtMs = match.runningSince ?? nowMs;
  const getReadingMs = (card) =>
    getCardRemainingMs(match, card, nowMs) +
    getRemainingMs(match, readingAtMs) -
    getRemainingMs(match, nowMs);

  return {
    id: match.id,
    state: match.state,
    homeName: match.homeName,
    awayName: match.awayName,
    homeColour: SHIRT_COLORS[match.homeColour],
    awayColour: SHIRT_COLORS[match.awayColour],
    homeTextColour: getShirtTextColor(match.homeColour),
    awayTextColour: getShirtTextColor(match.awayColour),
    homeScore: score.home,
    awayScore: score.away,
    periodLabel: getStageName(match),
    remainingMs: match.state === 'break' ? 0 : getRemainingMs(match, readingAtMs),
    runningSinceMs: match.runningSince,
    breakEndsAtMs: getBreakEndsAtMs(match),
    cards: getActiveCards(match, nowMs).map((card) => ({
      id: card.id,
      colour: card.colour,
      label: describeCardHolder(match, card),
      remainingMs: getReadingMs(card),
    })),
  };
}

/** Returns the CompanionState for the followed `match`, which is null when there is none. */
export function buildCompanionState({ match, isSubscriber, nowMs }) {
  const text = {
    labels: i18n.t('companion.labels', { returnObjects: true }),
    refusals: i18n.t('companion.refusals', { returnObjects: true }),
  };
  if (!isSubscriber) {
    return { status: 'subscription_needed', match: null, ...text };
  }
  if (match === null) {
    return { status: 'no_match', match: null, ...text };
  }
  return { status: 'match', match: buildCompanionMatch(match, nowMs), ...text };
}
