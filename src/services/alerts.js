import * as Notifications from 'expo-notifications';
import { AppState, Linking } from 'react-native';
import { prepareNotificationRequest } from './notificationRequest';

// While the app is active, the in-app alarm replaces the notification. iOS also calls this handler
// while the app is inactive, such as under Control Centre, when no in-app alarm sounds.
async function handleNotification() {
  const shouldPresent = AppState.currentState !== 'active';
  return {
    shouldShowBanner: shouldPresent,
    shouldShowList: shouldPresent,
    shouldPlaySound: shouldPresent,
    shouldSetBadge: false,
  };
}

async function schedule(id, fireAtMs, title, body, options) {
  const { status } = await Notifications.getPermissionsAsync();
  if (status !== 'granted') {
    return null;
  }
  const request = await prepareNotificationRequest(id, fireAtMs, title, body, options);
  // iOS rejects a past date, so compare fireAtMs after the last await.
  if (fireAtMs <= Date.now()) {
    return null;
  }
  return Notifications.scheduleNotificationAsync(request);
}

function cancel(id) {
  return Notifications.cancelScheduledNotificationAsync(id);
}

async function cancelAll(matchId) {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  const nowMs = Date.now();
  await Promise.all(
    requests
      .filter(({ content }) => content.data?.matchId === matchId && content.data.fireAtMs > nowMs)
      .map(({ identifier }) => cancel(identifier)),
  );
}

function openSettings() {
  return Linking.openSettings();
}

/** @returns {import('./interfaces').Alerts} */
export function createAlerts() {
  let hasRequestedPermission = false;
  let lastOpenedKey = null;

  // Android 13 and later report the status 'denied' before the first request as well as after a
  // refusal, and canAskAgain stays true until the second refusal.
  function toAlertPermission({ status, canAskAgain }) {
    if (status === 'granted') {
      return 'granted';
    }
    return canAskAgain && !hasRequestedPermission ? 'undetermined' : 'denied';
  }

  async function getPermission() {
    return toAlertPermission(await Notifications.getPermissionsAsync());
  }

  async function requestPermission() {
    const response = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    hasRequestedPermission = true;
    return toAlertPermission(response);
  }

  function onOpen(listener) {
    function handleResponse({ notification: { request, date } }) {
      Notifications.clearLastNotificationResponse();
      // The tap that launches the app can arrive both as the last response and as an event.
      const key = `${request.identifier}@${date}`;
      const matchId = request.content.data?.matchId;
      if (matchId && key !== lastOpenedKey) {
        lastOpenedKey = key;
        listener(matchId);
      }
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const lastResponse = Notifications.getLastNotificationResponse();
    if (lastResponse) {
      handleResponse(lastResponse);
    }
    return () => subscription.remove();
  }

  Notifications.setNotificationHandler({ handleNotification });

  return { schedule, cancel, cancelAll, getPermission, requestPermission, openSettings, onOpen };
}
