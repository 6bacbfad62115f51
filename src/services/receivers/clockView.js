import { formatCountdown } from '../../i18n/formatting';

/**
 * A timer that the system animates while the app is suspended, or a fixed reading.
 *
 * @typedef {{ mode: 'fixed', text: string }
 *   | { mode: 'count_down', startMs: number, endMs: number }
 *   | { mode: 'count_up', startMs: number }} Timer
 *
 * @typedef {object} ClockView
 * @property {'ready' | 'running' | 'paused' | 'break' | 'timeUp'} phase
 * @property {string} caption
 * @property {Timer} timer
 * @property {{ id: string, colour: string, label: string, timer: Timer }[]} cards
 */

/**
 * Returns what a lock screen shows at `nowMs` and, if a countdown is in progress, what replaces it
 * at `expiresAtMs`. Both are sent at once because JavaScript does not run in the background.
 *
 * @param {import('../interfaces').CompanionState} state `state.match` is not null.
 * @returns {{ current: ClockView, expiresAtMs: number | null, expired: ClockView | null }}
 */
export function buildClockViews(state, nowMs) {
  const current = buildClockView(state, nowMs);
  if (current.timer.mode !== 'count_down') {
    return { current, expiresAtMs: null, expired: null };
  }
  const expiresAtMs = current.timer.endMs;
  return { current, expiresAtMs, expired: buildClockView(state, expiresAtMs) };
}

function buildClockView({ match, labels }, atMs) {
  if (match.state === 'running') {
    return buildRunningView(match, labels, atMs);
  }
  if (match.state === 'break') {
    return buildBreakView(match, atMs);
  }
  return {
    phase: match.state,
    caption: `${labels[match.state]} · ${match.periodLabel}`,
    timer: createFixedTimer(match.remainingMs),
    cards: buildStoppedCards(match.cards, 0),
  };
}

function buildRunningView(match, labels, atMs) {
  const { runningSinceMs, remainingMs } = match;
  if (atMs >= runningSinceMs + remainingMs) {
    return {
      phase: 'timeUp',
      caption: `${labels.timeUp} · ${match.periodLabel}`,
      timer: createFixedTimer(0),
      cards: buildStoppedCards(match.cards, remainingMs),
    };
  }
  return {
    phase: 'running',
    caption: match.periodLabel,
    timer: createCountdown(runningSinceMs, runningSinceMs + remainingMs),
    cards: match.cards
      .filter((card) => atMs < runningSinceMs + card.remainingMs)
      .map((card) =>
        buildCard(card, createCountdown(runningSinceMs, runningSinceMs + card.remainingMs)),
      ),
  };
}

function buildBreakView(match, atMs) {
  return {
    phase: 'break',
    caption: match.periodLabel,
    timer:
      atMs < match.breakEndsAtMs
        ? createCountdown(atMs, match.breakEndsAtMs)
        : { mode: 'count_up', startMs: match.breakEndsAtMs },
    cards: buildStoppedCards(match.cards, 0),
  };
}

function buildStoppedCards(cards, playedMs) {
  return cards
    .filter((card) => card.remainingMs > playedMs)
    .map((card) => buildCard(card, createFixedTimer(card.remainingMs - playedMs)));
}

function buildCard({ id, colour, label }, timer) {
  return { id, colour, label, timer };
}

function createCountdown(startMs, endMs) {
  return { mode: 'count_down', startMs, endMs };
}

// The minutes have no leading zero, like those of an iOS system timer.
function createFixedTimer(remainingMs) {
  return { mode: 'fixed', text: formatCountdown(remainingMs) };
}
