import { clockPaused, goalScored } from '../../src/redux/matchCommands';
import { matchDeleted } from '../../src/redux/matchesSlice';
import { selectAlertPermission, selectFailingServices } from '../../src/redux/sessionSlice';
import { delayCalls, hangCalls, rejectCalls } from '../helpers/serviceFaults';
import {
  installFakeTimers,
  launchDriver,
  launchRunningMatch,
  MATCH_ID,
  waitSeconds,
} from '../helpers/storeDriver';

installFakeTimers();

function areAlertsFailing(driver) {
  return driver.select(selectFailingServices).alerts;
}

describe.each([
  ['schedule', 'rejects', rejectCalls],
  ['schedule', 'hangs', hangCalls],
  ['cancelAll', 'rejects', rejectCalls],
  ['cancelAll', 'hangs', hangCalls],
])('when %s %s', (methodName, _, injectFault) => {
  async function launchWithFault() {
    const driver = await launchDriver();
    const fault = injectFault(driver.services.alerts, methodName);
    await driver.startMatch({ periodCount: 1 });
    await waitSeconds(10);
    return { driver, fault };
  }

  test('the user is told', async () => {
    const { driver } = await launchWithFault();

    expect(areAlertsFailing(driver)).toBe(true);
  });

  test('the match goes on with its alarm in the app', async () => {
    const { driver } = await launchWithFault();

    await driver.sendCommand(goalScored, { team: 'home' });
    await waitSeconds(890);

    expect([driver.getScore().home, driver.getAlarmTypes()]).toEqual([1, ['period_end']]);
  });

  test('a retry schedules the alert and clears the notice', async () => {
    const { driver, fault } = await launchWithFault();

    fault.mockRestore();
    await waitSeconds(15);

    expect(driver.getPendingAlerts()).toEqual([['period_end', 900]]);
    expect(areAlertsFailing(driver)).toBe(false);
  });
});

test("retries the cancellation of a deleted match's alerts", async () => {
  const driver = await launchRunningMatch();
  const fault = rejectCalls(driver.services.alerts, 'cancelAll');
  await driver.dispatch(matchDeleted({ matchId: MATCH_ID }));

  fault.mockRestore();
  await waitSeconds(10);

  expect(driver.getPendingAlerts()).toEqual([]);
});

test('cancels an alert that a late schedule call adds after a Pause', async () => {
  const driver = await launchDriver();
  const fault = delayCalls(driver.services.alerts, 'schedule', 30);
  await driver.startMatch();
  fault.mockRestore();

  await driver.sendCommand(clockPaused);
  await waitSeconds(30);

  expect(driver.getPendingAlerts()).toEqual([
    ['pause_reminder', 60],
    ['pause_reminder', 120],
    ['pause_reminder', 180],
  ]);
});

test('schedules again an alert that a late cancelAll call removes', async () => {
  const driver = await launchDriver();
  await driver.createMatch({ periodCount: 1 });
  const fault = delayCalls(driver.services.alerts, 'cancelAll', 30);
  await driver.startMatch();
  fault.mockRestore();

  await waitSeconds(30);

  expect(driver.getPendingAlerts()).toEqual([['period_end', 900]]);
});

test("schedules a second match's alert while a call for the first hangs", async () => {
  const driver = await launchDriver();
  const fault = hangCalls(driver.services.alerts, 'schedule');
  await driver.startMatch();
  fault.mockRestore();

  await driver.startMatch({ matchId: 'other', periodCount: 1, periodSeconds: 60 });
  await waitSeconds(5);

  expect(driver.getPendingAlerts()).toContainEqual(['period_end', 60]);
});

test.each([
  ['rejects', rejectCalls],
  ['hangs', hangCalls],
])('schedules alerts when getPermission %s', async (_, injectFault) => {
  const driver = await launchDriver();
  driver.services.alerts.permission = 'granted';
  injectFault(driver.services.alerts, 'getPermission');

  await driver.startMatch({ periodCount: 1 });

  expect(driver.getPendingAlerts()).toEqual([['period_end', 900]]);
});

test('leaves the permission to be asked again when requestPermission rejects', async () => {
  const driver = await launchDriver();
  rejectCalls(driver.services.alerts, 'requestPermission');

  await driver.startMatch();

  expect(driver.select(selectAlertPermission)).toBe('undetermined');
  expect(driver.getMatch().state).toBe('running');
});

test('schedules the alerts when the permission is granted after Start', async () => {
  const driver = await launchDriver();
  delayCalls(driver.services.alerts, 'requestPermission', 30);
  await driver.startMatch({ periodCount: 1 });

  await waitSeconds(30);

  expect(driver.getPendingAlerts()).toEqual([['period_end', 900]]);
});
