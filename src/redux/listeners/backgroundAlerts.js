import { describeAlert } from '../../i18n/alertText';
import { getPendingAlerts } from '../../match/alerts';
import { diffMatches } from '../diffMatches';
import { selectAlertingMatches, selectMatchById, selectMatches } from '../matchesSlice';
import { appForegrounded, reportServiceHealth, selectAlertPermission } from '../sessionSlice';
import { selectSettings } from '../settingsSlice';
import { createAlertQueue } from './alertQueue';

function getScheduleRequests(state, matchId) {
  const match = selectMatchById(state, matchId);
  if (!match) {
    return [];
  }
  const settings = selectSettings(state);
  const { sound, vibration } = settings;
  return getPendingAlerts(match, settings, Date.now()).map((alert) => {
    const { title, body } = describeAlert(match, alert);
    const options = { matchId, alertType: alert.alertType, sound, vibration };
    return [alert.id, alert.fireAtMs, title, body, options];
  });
}

/**
 * Keeps the local notifications equal to the alerts that the state implies. Returns
 * `{ flush, stop }`; `flush` resolves once the service has answered for the current state.
 */
export function startBackgroundAlerts({ store, services, startListening }) {
  const queue = createAlertQueue({
    alerts: services.alerts,
    getRequests: (matchId) => getScheduleRequests(store.getState(), matchId),
    onFailureChange: (isFailing) => store.dispatch(reportServiceHealth('alerts', isFailing)),
  });

  function replaceAllAlerts() {
    queue.forceReplacement(selectAlertingMatches(store.getState()).map((match) => match.id));
  }

  startListening({
    predicate: (_, state, previousState) => selectMatches(state) !== selectMatches(previousState),
    effect(_, { getState, getOriginalState }) {
      const previousMatches = selectMatches(getOriginalState());
      const { changedMatches, removedIds } = diffMatches(
        previousMatches,
        selectMatches(getState()),
      );
      queue.forceReplacement(removedIds);
      queue.enqueueMatches(changedMatches.map((match) => match.id));
    },
  });
  startListening({
    predicate: (action, state, previousState) =>
      appForegrounded.match(action) ||
      selectSettings(state) !== selectSettings(previousState) ||
      selectAlertPermission(state) !== selectAlertPermission(previousState),
    effect: replaceAllAlerts,
  });

  replaceAllAlerts();
  return { flush: queue.flush, stop: queue.stop };
}
