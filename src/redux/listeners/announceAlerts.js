import { describeAlert } from '../../i18n/alertText';
import { isFinished } from '../../match/details';
import { playAlarm } from '../alertThunks';
import { bannerRaised } from '../bannersSlice';
import { selectMatchById } from '../matchesSlice';
import { selectForegroundSinceMs } from '../sessionSlice';

// iOS delivers a notification up to a second late, and by then the foreground suppresses it.
const DELIVERY_DELAY_MS = 1000;

// Only these still matter after the umpire returns to the app. They are in order of urgency.
const LASTING_TYPES = ['period_end', 'card_expiry'];
// These timers show their own countdown, and a banner would cover the controls.
const SIGNAL_ONLY_TYPES = ['corner_warning', 'corner_end', 'attempt_end'];

function isStillRelevant(match, alert) {
  if (match === undefined) {
    return false;
  }
  if (alert.alertType === 'period_end') {
    // The watch can start the next period before the app has noticed the end of this one.
    return alert.period === match.currentPeriod;
  }
  if (alert.alertType !== 'card_expiry') {
    return true;
  }
  return !isFinished(match) && match.cards.some((card) => card.id === alert.cardId);
}

/** Returns the instant after which a due alert had no notification to signal it. */
function selectAudibleAfterMs(state, nowMs) {
  const foregroundSinceMs = selectForegroundSinceMs(state);
  // foregroundSinceMs lies in the future once the device time has been set back.
  return foregroundSinceMs === null
    ? Infinity
    : Math.min(foregroundSinceMs, nowMs) - DELIVERY_DELAY_MS;
}

function getMostUrgentType(alerts) {
  const alertTypes = alerts.map((alert) => alert.alertType);
  return LASTING_TYPES.find((alertType) => alertTypes.includes(alertType)) ?? alertTypes.at(-1);
}

/**
 * Raises the banners of alerts that have come due, and plays one alarm for those that came due in
 * the foreground. In the background the notification was the alarm.
 */
export function announceAlerts(dueAlerts) {
  return (dispatch, getState) => {
    const audibleAfterMs = selectAudibleAfterMs(getState(), Date.now());
    const audibleAlerts = [];

    for (const alert of dueAlerts) {
      const { id, matchId, alertType, fireAtMs } = alert;
      const match = selectMatchById(getState(), matchId);
      if (!isStillRelevant(match, alert)) {
        continue;
      }
      const isAudible = fireAtMs > audibleAfterMs;
      if (isAudible) {
        audibleAlerts.push(alert);
      }
      if (isAudible ? !SIGNAL_ONLY_TYPES.includes(alertType) : LASTING_TYPES.includes(alertType)) {
        dispatch(bannerRaised({ id, matchId, alertType, ...describeAlert(match, alert) }));
      }
    }

    if (audibleAlerts.length > 0) {
      dispatch(playAlarm(getMostUrgentType(audibleAlerts)));
    }
  };
}
