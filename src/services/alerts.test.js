import * as Notifications from 'expo-notifications';
import { AppState, Linking } from 'react-native';
import { createAlerts } from './alerts';

jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  AndroidAudioUsage: { ALARM: 4 },
  AndroidImportance: { HIGH: 6 },
  AndroidNotificationPriority: { MAX: 'max' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
}));

const GRANTED = { status: 'granted', canAskAgain: true };

let pendingRequests;
let responseListeners;
let lastResponse;

function scheduleAlert(alerts, { id = 'period', fireAtMs = 60_000, matchId = 'match-1' } = {}) {
  const options = { matchId, alertType: 'period_end', sound: true, vibration: true };
  return alerts.schedule(id, fireAtMs, 'Time!', 'Riverside – Northgate', options);
}

function getPendingIds() {
  return [...pendingRequests.keys()];
}

function tapNotification({ date = 60_000, data = { matchId: 'match-1' } } = {}) {
  const response = { notification: { date, request: { identifier: 'period', content: { data } } } };
  lastResponse = response;
  responseListeners.forEach((listener) => listener(response));
}

beforeEach(() => {
  jest.useFakeTimers({ now: 10_000 });
  jest.clearAllMocks();
  pendingRequests = new Map();
  responseListeners = new Set();
  lastResponse = null;
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) => {
    pendingRequests.set(request.identifier, request);
    return request.identifier;
  });
  Notifications.cancelScheduledNotificationAsync.mockImplementation(async (identifier) => {
    pendingRequests.delete(identifier);
  });
  Notifications.getAllScheduledNotificationsAsync.mockImplementation(async () => [
    ...pendingRequests.values(),
  ]);
  Notifications.addNotificationResponseReceivedListener.mockImplementation((listener) => {
    responseListeners.add(listener);
    return { remove: () => responseListeners.delete(listener) };
  });
  Notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
  Notifications.clearLastNotificationResponse.mockImplementation(() => {
    lastResponse = null;
  });
});

afterEach(() => {
  jest.useRealTimers();
});

describe('schedule', () => {
  test('schedules a notification under the given id', async () => {
    await expect(scheduleAlert(createAlerts())).resolves.toBe('period');

    expect(pendingRequests.get('period')).toMatchObject({
      content: { title: 'Time!', body: 'Riverside – Northgate' },
      trigger: { type: 'date', date: 60_000 },
    });
  });

  test.each(['denied', 'undetermined'])('schedules nothing with permission %s', async (status) => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status, canAskAgain: true });

    await expect(scheduleAlert(createAlerts())).resolves.toBeNull();

    expect(getPendingIds()).toEqual([]);
  });

  test.each([9_999, 10_000])('skips an alert for %i ms at 10000 ms', async (fireAtMs) => {
    await expect(scheduleAlert(createAlerts(), { fireAtMs })).resolves.toBeNull();

    expect(getPendingIds()).toEqual([]);
  });

  test('skips an alert that becomes due during the permission check', async () => {
    const schedulePromise = scheduleAlert(createAlerts(), { fireAtMs: 10_050 });

    jest.setSystemTime(10_100);

    await expect(schedulePromise).resolves.toBeNull();
  });
});

describe('cancellation', () => {
  test('cancels one alert by its id', async () => {
    const alerts = createAlerts();
    await scheduleAlert(alerts, { id: 'period' });
    await scheduleAlert(alerts, { id: 'card' });

    await alerts.cancel('card');

    expect(getPendingIds()).toEqual(['period']);
  });

  test("cancels all of one match's alerts and no others", async () => {
    const alerts = createAlerts();
    await scheduleAlert(alerts, { id: 'period' });
    await scheduleAlert(alerts, { id: 'card' });
    await scheduleAlert(alerts, { id: 'other', matchId: 'match-10' });

    await alerts.cancelAll('match-1');

    expect(getPendingIds()).toEqual(['other']);
  });

  test('cancels alerts from before a restart', async () => {
    await scheduleAlert(createAlerts());

    await createAlerts().cancelAll('match-1');

    expect(getPendingIds()).toEqual([]);
  });

  test('leaves a due alert to be delivered', async () => {
    const alerts = createAlerts();
    await scheduleAlert(alerts, { fireAtMs: 60_200 });
    jest.setSystemTime(60_200);

    await alerts.cancelAll('match-1');

    expect(getPendingIds()).toEqual(['period']);
  });

  test('makes one native call for a match without alerts', async () => {
    pendingRequests.set('foreign', { identifier: 'foreign', content: { data: null } });

    await createAlerts().cancelAll('match-1');

    expect(Notifications.getAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
    expect(Notifications.cancelScheduledNotificationAsync).not.toHaveBeenCalled();
  });
});

describe('permission', () => {
  test.each([
    ['granted', true, 'granted'],
    ['undetermined', true, 'undetermined'],
    ['denied', true, 'undetermined'],
    ['denied', false, 'denied'],
  ])('reports status %s with canAskAgain %s as %s', async (status, canAskAgain, expected) => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });

    await expect(createAlerts().getPermission()).resolves.toBe(expected);
  });

  test('requests alerts and sounds, without badges', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue(GRANTED);

    await expect(createAlerts().requestPermission()).resolves.toBe('granted');

    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });

  test('reports a first refusal as denied although Android would ask again', async () => {
    const refusal = { status: 'denied', canAskAgain: true };
    Notifications.requestPermissionsAsync.mockResolvedValue(refusal);
    Notifications.getPermissionsAsync.mockResolvedValue(refusal);
    const alerts = createAlerts();

    await expect(alerts.requestPermission()).resolves.toBe('denied');
    await expect(alerts.getPermission()).resolves.toBe('denied');
  });

  test('opens the system settings', async () => {
    await createAlerts().openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('foreground delivery', () => {
  test.each([
    ['active', false],
    ['inactive', true],
  ])('presents a notification while the app is %s: %s', async (appState, isPresented) => {
    createAlerts();
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
    AppState.currentState = appState;

    await expect(handleNotification()).resolves.toEqual({
      shouldShowBanner: isPresented,
      shouldShowList: isPresented,
      shouldPlaySound: isPresented,
      shouldSetBadge: false,
    });
  });
});

describe('onOpen', () => {
  const listener = jest.fn();

  test('reports the match of a tapped notification', () => {
    createAlerts().onOpen(listener);

    tapNotification();

    expect(listener.mock.calls).toEqual([['match-1']]);
  });

  test('reports the tap that launched the app', () => {
    tapNotification();

    createAlerts().onOpen(listener);

    expect(listener.mock.calls).toEqual([['match-1']]);
  });

  test('reports the launching tap once when it also arrives as an event', () => {
    tapNotification();
    createAlerts().onOpen(listener);

    tapNotification();

    expect(listener.mock.calls).toEqual([['match-1']]);
  });

  test('does not repeat a tap after the JavaScript reloads', () => {
    tapNotification();
    createAlerts().onOpen(() => {});

    createAlerts().onOpen(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  test('reports a later notification that reuses the id', () => {
    createAlerts().onOpen(listener);

    tapNotification({ date: 60_000 });
    tapNotification({ date: 960_000 });

    expect(listener.mock.calls).toEqual([['match-1'], ['match-1']]);
  });

  test('ignores a notification without a match', () => {
    createAlerts().onOpen(listener);

    tapNotification({ data: null });

    expect(listener).not.toHaveBeenCalled();
  });

  test('stops reporting after unsubscribing', () => {
    const unsubscribe = createAlerts().onOpen(listener);

    unsubscribe();
    tapNotification();

    expect(listener).not.toHaveBeenCalled();
  });
});
