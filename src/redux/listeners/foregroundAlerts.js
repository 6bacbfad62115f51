import { isAnyOf } from '@reduxjs/toolkit';

import { createCardAlert, getImpliedAlerts } from '../../match/alerts';
import { getActiveCards, getCardState } from '../../match/cards';
import { getPeriodEndsAtMs, isRunning } from '../../match/clock';
import { synchronizeClock } from '../../match/transitions';
import { clockAdjusted, eventEdited } from '../matchCommands';
import {
  clocksSynchronized,
  selectAlertingMatches,
  selectMatchById,
  selectMatches,
  selectUnfinishedMatches,
} from '../matchesSlice';
import {
  appBackgrounded,
  appForegrounded,
  selectForegroundSinceMs,
  selectIsForeground,
} from '../sessionSlice';
import { selectSettings } from '../settingsSlice';
import { announceAlerts } from './announceAlerts';

// A timeout runs on a monotonic clock, so a change of the device time is noticed only on waking.
const MAX_DELAY_MS = 5000;

function selectImpliedAlerts(state) {
  return selectAlertingMatches(state).flatMap((match) =>
    getImpliedAlerts(match, selectSettings(state)),
  );
}

/** Returns an alert for each card that a clock adjustment or a shorter duration has expired. */
function getSkippedCardAlerts(previousMatch, match, nowMs) {
  const activeIds = getActiveCards(previousMatch, nowMs).map((card) => card.id);
  return match.cards
    .filter((card) => activeIds.includes(card.id) && getCardState(match, card, nowMs) === 'expired')
    .map((card) => createCardAlert(match, card, nowMs));
}

/**
 * Runs the one app-wide timeout, which ends periods and announces alerts whichever screen is open.
 * It runs only in the foreground, and dispatches only when something is due.
 */
export function startForegroundAlerts({ store, startListening }) {
  // A period that ran out while the app was closed still gets its banner. An alert that came due
  // while storage was loading had its notification suppressed, so it is still to be announced.
  const launchedAtMs = selectForegroundSinceMs(store.getState()) ?? Date.now();
  let upcomingAlerts = selectImpliedAlerts(store.getState()).filter(
    (alert) => alert.alertType === 'period_end' || alert.fireAtMs > launchedAtMs,
  );
  let timeoutId;

  function getRunningMatches() {
    return selectUnfinishedMatches(store.getState()).filter(isRunning);
  }

  function handleTimeout() {
    const nowMs = Date.now();
    const isDue =
      upcomingAlerts.some((alert) => alert.fireAtMs <= nowMs) ||
      getRunningMatches().some((match) => synchronizeClock(match, nowMs) !== match);
    if (isDue) {
      store.dispatch(clocksSynchronized());
    } else {
      restartTimeout();
    }
  }

  function restartTimeout() {
    clearTimeout(timeoutId);
    const deadlinesMs = [
      ...upcomingAlerts.map((alert) => alert.fireAtMs),
      ...getRunningMatches().map(getPeriodEndsAtMs),
    ];
    if (deadlinesMs.length > 0 && selectIsForeground(store.getState())) {
      const delayMs = Math.min(...deadlinesMs) - Date.now();
      timeoutId = setTimeout(handleTimeout, Math.min(delayMs, MAX_DELAY_MS));
    }
  }

  // Alerts are taken from the state before the action, so a Pause that arrives just after time ran
  // out still sounds the alarm.
  function processDueAlerts(nowMs) {
    const dueAlerts = upcomingAlerts.filter((alert) => alert.fireAtMs <= nowMs);
    upcomingAlerts = selectImpliedAlerts(store.getState()).filter(
      (alert) => alert.fireAtMs > nowMs,
    );
    restartTimeout();
    store.dispatch(announceAlerts(dueAlerts));
  }

  startListening({
    predicate: (action, state, previousState) =>
      clocksSynchronized.match(action) ||
      selectMatches(state) !== selectMatches(previousState) ||
      selectSettings(state) !== selectSettings(previousState),
    effect: (action) => processDueAlerts(action.payload?.nowMs ?? Date.now()),
  });
  startListening({
    matcher: isAnyOf(clockAdjusted, eventEdited),
    effect({ payload: { matchId, nowMs } }, { getState, getOriginalState }) {
      const match = selectMatchById(getState(), matchId);
      if (match) {
        const previousMatch = selectMatchById(getOriginalState(), matchId);
        store.dispatch(announceAlerts(getSkippedCardAlerts(previousMatch, match, nowMs)));
      }
    },
  });
  startListening({
    actionCreator: appForegrounded,
    effect: () => store.dispatch(clocksSynchronized()),
  });
  startListening({ actionCreator: appBackgrounded, effect: restartTimeout });

  if (selectIsForeground(store.getState())) {
    store.dispatch(clocksSynchronized());
  }
  return () => clearTimeout(timeoutId);
}
