import { getLogEntries, isPeriodEvent } from './events';
import { getCancelledEventIds } from './score';
import { getPeriodNumbers } from './statistics';

/**
 * Returns `{ period, entries }` for each period reached. An entry is `{ event, card, score }` for a
 * counted goal, a card or a clock adjustment, where `score` is the score after the event. A
 * cancelled goal and its correction are left out, so the running score only rises.
 */
export function getTimeline(match) {
  const cancelledEventIds = getCancelledEventIds(match);
  const periods = getPeriodNumbers(match)
    .slice(0, match.currentPeriod)
    .map((period) => ({ period, entries: [] }));
  let score = { home: 0, away: 0 };

  for (const { event, card } of getLogEntries(match)) {
    if (isPeriodEvent(event) || event.delta === -1 || cancelledEventIds.has(event.id)) {
      continue;
    }
    if (event.delta === 1) {
      score = { ...score, [event.team]: score[event.team] + 1 };
    }
    periods[event.period - 1].entries.push({ event, card, score });
  }
  return periods;
}
