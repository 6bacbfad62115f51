import { getCardExpiresAtMs } from './cards';
import { getBreakMs, getPeriodEndsAtMs, getPeriodMs, isLastPeriod, isRunning } from './clock';
import { MINUTE_MS } from './constants';
import { isFinished } from './details';
import { CORNER_WARNING_MS } from './penaltyCorner';
import { getShootOut } from './shootOut';

const PAUSE_REMINDER_MINUTES = [1, 2, 3];

function createAlert(match, alertType, key, fireAtMs) {
  const id = `${match.id}:${alertType}:${key}`;
  return { id, matchId: match.id, alertType, fireAtMs, period: match.currentPeriod };
}

export function createCardAlert(match, card, fireAtMs) {
  return { ...createAlert(match, 'card_expiry', card.id, fireAtMs), cardId: card.id };
}

function getPeriodAlerts(match, { remindOneMinuteLeft }) {
  if (!isRunning(match)) {
    return [];
  }
  const endsAtMs = getPeriodEndsAtMs(match);
  const alerts = [createAlert(match, 'period_end', match.currentPeriod, endsAtMs)];
  if (remindOneMinuteLeft && getPeriodMs(match) > MINUTE_MS) {
    alerts.push(createAlert(match, 'one_minute_left', match.currentPeriod, endsAtMs - MINUTE_MS));
  }
  return alerts;
}

function getCardAlerts(match) {
  return match.cards.flatMap((card) => {
    const expiresAtMs = getCardExpiresAtMs(match, card);
    // At full time every card expires silently.
    const isAtFullTime = isLastPeriod(match) && expiresAtMs === getPeriodEndsAtMs(match);
    return expiresAtMs === null || isAtFullTime ? [] : [createCardAlert(match, card, expiresAtMs)];
  });
}

// No code runs when a period ends in the background, so this alert exists from the Start onwards.
function getBreakAlerts(match, { remindBreakOver }) {
  const hasBreak = match.state === 'break' || (isRunning(match) && !isLastPeriod(match));
  if (!remindBreakOver || !hasBreak || getBreakMs(match) === 0) {
    return [];
  }
  const startsAtMs = getPeriodEndsAtMs(match) ?? match.stoppedAtMs;
  return [createAlert(match, 'break_over', match.currentPeriod, startsAtMs + getBreakMs(match))];
}

function getPauseAlerts(match, { remindPaused }) {
  if (!remindPaused || match.state !== 'paused') {
    return [];
  }
  return PAUSE_REMINDER_MINUTES.map((minutes) =>
    createAlert(match, 'pause_reminder', minutes, match.stoppedAtMs + minutes * MINUTE_MS),
  );
}

function getCornerAlerts(match) {
  if (match.cornerEndsAtMs === null) {
    return [];
  }
  return [
    createAlert(match, 'corner_warning', 1, match.cornerEndsAtMs - CORNER_WARNING_MS),
    createAlert(match, 'corner_end', 1, match.cornerEndsAtMs),
  ];
}

function getShootOutAlerts(match) {
  const attemptEndsAtMs = getShootOut(match)?.attemptEndsAtMs;
  return attemptEndsAtMs ? [createAlert(match, 'attempt_end', 1, attemptEndsAtMs)] : [];
}

/**
 * Returns every alert that the match's state implies, past ones included, as
 * `{ id, matchId, alertType, fireAtMs, period, cardId? }`. `reminders` holds the three reminder
 * settings. An id is stable, so rescheduling replaces an alert.
 */
export function getImpliedAlerts(match, reminders) {
  if (isFinished(match)) {
    return [...getCornerAlerts(match), ...getShootOutAlerts(match)];
  }
  return [
    ...getPeriodAlerts(match, reminders),
    ...getCardAlerts(match),
    ...getBreakAlerts(match, reminders),
    ...getPauseAlerts(match, reminders),
    ...getCornerAlerts(match),
  ];
}

export function getPendingAlerts(match, reminders, nowMs) {
  return getImpliedAlerts(match, reminders).filter((alert) => alert.fireAtMs > nowMs);
}
