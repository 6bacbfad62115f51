import { delayCalls } from '../../../tests/helpers/serviceFaults';
import {
  installFakeTimers,
  launchDriver,
  launchRunningMatch,
  MATCH_ID,
  waitSeconds,
} from '../../../tests/helpers/storeDriver';
import {
  attemptRecorded,
  attemptTimerStarted,
  clockPaused,
  clockStarted,
  detailsUpdated,
  goalScored,
  matchEnded,
  shootOutStarted,
} from '../matchCommands';
import { matchDeleted } from '../matchesSlice';
import { selectAlertPermission } from '../sessionSlice';
import { settingsChanged } from '../settingsSlice';

installFakeTimers();

test('schedules the end of the period on Start', async () => {
  const driver = await launchRunningMatch({ periodCount: 1 });

  expect(driver.services.alerts.getPendingAlerts()).toEqual([
    {
      id: 'match:period_end:1',
      matchId: 'match',
      alertType: 'period_end',
      fireAtMs: Date.UTC(2026, 2, 28, 14, 15),
      title: 'Time! End of match',
      body: 'Riverside v Northgate',
      sound: true,
      vibration: true,
    },
  ]);
});

test('moves the alert by the length of a pause and keeps its id', async () => {
  const driver = await launchRunningMatch({ periodCount: 1 });
  await driver.sendCommand(clockPaused);
  await waitSeconds(30);

  await driver.sendCommand(clockStarted);

  expect(driver.getPendingAlerts()).toEqual([['period_end', 930]]);
  expect(driver.services.alerts.getPendingAlerts()[0].id).toBe('match:period_end:1');
});

test('leaves the period to the notification in the background', async () => {
  const driver = await launchRunningMatch();
  await driver.enterBackground();

  await waitSeconds(900);

  expect(driver.getFiredAlerts()).toEqual([['period_end', 900]]);
  expect(driver.getAlarmTypes()).toEqual([]);
  expect(driver.getMatch().state).toBe('running');
});

test('does not call the service for a goal', async () => {
  const driver = await launchRunningMatch();
  const cancelAll = jest.spyOn(driver.services.alerts, 'cancelAll');

  await driver.sendCommand(goalScored, { team: 'home' });

  expect(cancelAll).not.toHaveBeenCalled();
});

test('has no period or card alert after Pause, Resume, Pause with a slow service', async () => {
  const driver = await launchRunningMatch();
  await driver.dispatch(settingsChanged({ remindPaused: false }));
  await driver.addCard();
  delayCalls(driver.services.alerts, 'schedule', 1);

  await driver.sendCommand(clockPaused);
  await driver.sendCommand(clockStarted);
  await driver.sendCommand(clockPaused);
  await waitSeconds(10);

  expect(driver.getPendingAlerts()).toEqual([]);
});

test('has no alert after a match is deleted during an unfinished schedule call', async () => {
  const driver = await launchDriver();
  delayCalls(driver.services.alerts, 'schedule', 1);
  await driver.startMatch();

  await driver.dispatch(matchDeleted({ matchId: MATCH_ID }));
  await waitSeconds(10);

  expect(driver.getPendingAlerts()).toEqual([]);
});

test('schedules the alerts again at launch', async () => {
  const driver = await launchRunningMatch({ periodCount: 1 });
  await driver.services.alerts.cancelAll(MATCH_ID);

  await driver.restartApp();

  expect(driver.getPendingAlerts()).toEqual([['period_end', 900]]);
});

test("cancels a shoot-out attempt's alert that was scheduled before a restart", async () => {
  const driver = await launchRunningMatch();
  await driver.sendCommand(matchEnded);
  const format = { firstTeam: 'home', attemptsPerTeam: 5, attemptSeconds: 8 };
  await driver.sendCommand(shootOutStarted, format);
  await driver.sendCommand(attemptTimerStarted);
  await driver.restartApp();

  await driver.sendCommand(attemptRecorded, { isScored: true });

  expect(driver.getPendingAlerts()).toEqual([]);
});

test.each([
  { sound: false, vibration: true },
  { sound: true, vibration: false },
  { sound: false, vibration: false },
])('applies %j to a pending notification', async (settings) => {
  const driver = await launchRunningMatch({ periodCount: 1 });

  await driver.dispatch(settingsChanged(settings));

  expect(driver.services.alerts.getPendingAlerts()).toMatchObject([settings]);
});

test.each(['<b>A&B</b>', 'A$&B', '{{count}}', '{{awayName}}', '$t(common.ok)'])(
  'names a team renamed to %s as typed',
  async (homeName) => {
    const driver = await launchRunningMatch({ periodCount: 1 });
    await driver.addCard({ team: 'home' });

    await driver.sendCommand(detailsUpdated, { details: { homeName } });

    expect(driver.services.alerts.getPendingAlerts()).toMatchObject([
      { body: `${homeName} v Northgate` },
      { title: `Green card over: #7 ${homeName} may return` },
    ]);
  },
);

describe('when the permission is denied', () => {
  async function launchWithoutPermission() {
    const driver = await launchDriver();
    driver.services.alerts.permissionAnswer = 'denied';
    await driver.startMatch({ periodCount: 1 });
    return driver;
  }

  test('still sounds the alarm in the app', async () => {
    const driver = await launchWithoutPermission();

    await waitSeconds(900);

    expect(driver.select(selectAlertPermission)).toBe('denied');
    expect([driver.getFiredAlerts(), driver.getAlarmTypes()]).toEqual([[], ['period_end']]);
  });

  test('schedules what is due on returning from the system settings', async () => {
    const driver = await launchWithoutPermission();
    await driver.enterBackground();
    driver.services.alerts.permission = 'granted';

    await driver.enterForeground();

    expect(driver.select(selectAlertPermission)).toBe('granted');
    expect(driver.getPendingAlerts()).toEqual([['period_end', 900]]);
  });
});
