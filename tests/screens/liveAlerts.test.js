import { act, screen } from '@testing-library/react-native';

import { buildTestMatch, launchIntoLiveMatch, waitInBackground } from '../helpers/appScenarios';
import { advanceTime, launchApp } from '../helpers/launchApp';
import { getAlarmTypes, getClockText } from '../helpers/screenReadings';
import { rejectCalls } from '../helpers/serviceFaults';
import { getControl, press, swipeBall } from '../helpers/userActions';

const THREE_SECONDS_LEFT = 14.95;
const TIME_UP = 'Time! End of 1st quarter';
const ALERTS_OFF = 'Background alerts are off. Keep the app open.';

function launchWithPermission(permission) {
  return launchIntoLiveMatch({ arrange: ({ alerts }) => Object.assign(alerts, { permission }) });
}

describe('the banner', () => {
  test('appears with one alarm over another screen, and names the match', async () => {
    const matches = [buildTestMatch({ playedMinutes: THREE_SECONDS_LEFT })];
    const { alarm } = await launchApp({ matches });
    await press('Settings');

    await advanceTime(3000);

    expect(screen.getByText(TIME_UP)).toBeOnTheScreen();
    expect(screen.getByText('Riverside v Northgate')).toBeOnTheScreen();
    expect(alarm.playedSignals).toEqual([
      { alertType: 'period_end', sound: true, vibration: true },
    ]);
  });

  test('stays until it is dismissed', async () => {
    await launchIntoLiveMatch({ playedMinutes: THREE_SECONDS_LEFT });
    await advanceTime(3000);

    await waitInBackground(100_000);

    expect(screen.getByText(TIME_UP)).toBeOnTheScreen();
  });

  test('stops overlapping alarms with one tap', async () => {
    const card = { minute: 12.98, team: 'away', card: 'green', playerNumber: 7 };
    const { alarm } = await launchIntoLiveMatch({
      playedMinutes: THREE_SECONDS_LEFT,
      incidents: [card],
    });
    await advanceTime(3000);
    expect(getAlarmTypes(alarm)).toEqual(['card_expiry', 'period_end']);

    await press('OK');

    expect(screen.queryByText(/^(Time!|Green card over)/)).not.toBeOnTheScreen();
    expect(alarm.isPlaying).toBe(false);
  });

  test('reminds of a clock that is still paused, without starting it', async () => {
    await launchIntoLiveMatch({ isPaused: true });
    await waitInBackground(58_000);

    await advanceTime(2000);

    expect(screen.getByText('The clock is still paused')).toBeOnTheScreen();
    expect(getClockText()).toBe('10:00');
  });
});

describe('notices', () => {
  test('shows none while everything works', async () => {
    await launchIntoLiveMatch();

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('links to the system settings when permission is denied', async () => {
    const { alerts } = await launchWithPermission('denied');

    await press('Open system settings');

    expect(screen.getByText(ALERTS_OFF)).toBeOnTheScreen();
    expect(alerts.openSettingsCount).toBe(1);
  });

  test('says so when the system settings do not open', async () => {
    const { alerts } = await launchWithPermission('denied');
    rejectCalls(alerts, 'openSettings');

    await press('Open system settings');

    expect(screen.getByText(/^Could not open the settings/)).toBeOnTheScreen();
  });

  test('removes the notice and schedules the period end once permission is granted', async () => {
    const { alerts } = await launchWithPermission('denied');

    alerts.permission = 'granted';
    await waitInBackground(5000);

    expect(screen.queryByText(ALERTS_OFF)).not.toBeOnTheScreen();
    expect(alerts.getPendingAlerts().map((alert) => alert.title)).toContain(TIME_UP);
  });

  test('offers the permission request when it has never been made', async () => {
    await launchWithPermission('undetermined');

    await press('Allow');

    expect(screen.queryByText(ALERTS_OFF)).not.toBeOnTheScreen();
  });

  test('says that background alerts could not be set', async () => {
    await launchIntoLiveMatch({ arrange: ({ alerts }) => rejectCalls(alerts, 'schedule') });

    expect(screen.getByText(/^Background alerts could not be set/)).toBeOnTheScreen();
  });

  test('says that the alarm could not play, beside the banner', async () => {
    const { alarm } = await launchIntoLiveMatch({ playedMinutes: THREE_SECONDS_LEFT });
    rejectCalls(alarm, 'play');

    await advanceTime(3000);

    expect(screen.getByText('The alarm could not play. Watch the clock.')).toBeOnTheScreen();
    expect(screen.getByText(TIME_UP)).toBeOnTheScreen();
  });

  test('says that the watch or lock screen could not be updated', async () => {
    const { companion } = await launchIntoLiveMatch({ isSubscriber: true });
    rejectCalls(companion, 'publish');

    await swipeBall('home');

    expect(screen.getByText('The watch or lock screen could not be updated.')).toBeOnTheScreen();
  });
});

describe('a tapped notification', () => {
  const tapNotification = (alerts, matchId) => act(async () => alerts.tapAlert({ matchId }));

  test('opens its match from another screen', async () => {
    const matches = [
      buildTestMatch({ playedMinutes: 5 }),
      buildTestMatch({ id: 'other', playedMinutes: 2, details: { homeName: 'Oakfield' } }),
    ];
    const { alerts } = await launchApp({ matches });
    await press(/^Riverside 0–0/);

    await tapNotification(alerts, 'other');

    expect(getControl('Score for Oakfield')).toBeOnTheScreen();
    expect(getClockText()).toBe('13:00');
  });

  test('returns to a match that is already open, without opening it twice', async () => {
    const { alerts } = await launchIntoLiveMatch();
    await press('Event log');

    await tapNotification(alerts, 'match');
    await press('Back');

    expect(getControl('New match')).toBeOnTheScreen();
  });

  test('says that its match has been deleted', async () => {
    const { alerts } = await launchApp();

    await tapNotification(alerts, 'deleted');

    expect(screen.getByText('This match is no longer on this phone.')).toBeOnTheScreen();
  });
});
