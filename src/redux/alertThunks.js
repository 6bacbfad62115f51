import { i18n } from '../i18n/i18n';
import { bannerRaised, bannersDismissed } from './bannersSlice';
import { alertPermissionReceived, reportServiceHealth } from './sessionSlice';
import { selectSettings } from './settingsSlice';
import { withTimeout } from './withTimeout';

const ALARM_TIMEOUT_MS = 5000;

export function playAlarm(alertType) {
  return async (dispatch, getState, { alarm }) => {
    const { sound, vibration } = selectSettings(getState());
    try {
      await withTimeout(alarm.play({ alertType, sound, vibration }), ALARM_TIMEOUT_MS);
      dispatch(reportServiceHealth('alarm', false));
    } catch {
      dispatch(reportServiceHealth('alarm', true));
    }
  };
}

export function dismissAlarms() {
  return (dispatch, getState, { alarm }) => {
    dispatch(bannersDismissed());
    alarm.stop();
  };
}

export function raiseTestAlert() {
  return (dispatch) => {
    const alertType = 'period_end';
    const text = { title: i18n.t('alerts.testTitle'), body: i18n.t('alerts.testBody') };
    dispatch(bannerRaised({ id: 'test', matchId: null, alertType, ...text }));
    dispatch(playAlarm(alertType));
  };
}

/** Reads the notification permission, and with `shouldRequest` asks for it if still undetermined. */
export function refreshAlertPermission({ shouldRequest = false } = {}) {
  return async (dispatch, getState, { alerts }) => {
    try {
      const permission = await alerts.getPermission();
      const isRequested = shouldRequest && permission === 'undetermined';
      dispatch(
        alertPermissionReceived(isRequested ? await alerts.requestPermission() : permission),
      );
    } catch {
      // The last known permission stands. Only the alert queue reports the service's health.
    }
  };
}
