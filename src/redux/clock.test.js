import {
  installFakeTimers,
  launchRunningMatch,
  START_MS,
  waitSeconds,
} from '../../tests/helpers/storeDriver';
import { clockPaused, clockStarted, matchEnded, periodEnded } from './matchCommands';

installFakeTimers();

function getPeriodEnds(driver) {
  return driver.getMatch().events.filter((event) => event.type === 'period_end');
}

test('loses nothing in twenty runs of 10.9 s', async () => {
  const driver = await launchRunningMatch();

  for (let runCount = 0; runCount < 20; runCount += 1) {
    await driver.sendCommand(clockStarted);
    await waitSeconds(10.9);
    await driver.sendCommand(clockPaused);
    await waitSeconds(3.3);
  }

  expect(driver.getMatch().periodElapsedMs).toBe(218_000);
});

test.each([
  [0.999, '15:00'],
  [1, '14:59'],
  [899.999, '00:01'],
])('after %s s shows %s', async (seconds, expectedClock) => {
  const driver = await launchRunningMatch();

  await waitSeconds(seconds);

  expect(driver.getClock()).toBe(expectedClock);
});

test('keeps running while the app is closed', async () => {
  const driver = await launchRunningMatch();
  await waitSeconds(300);

  await driver.restartApp({ closedSeconds: 60 });

  expect([driver.getMatch().state, driver.getClock()]).toEqual(['running', '09:00']);
});

describe.each([
  ['relaunched', (driver) => driver.restartApp({ closedSeconds: 10_800 })],
  [
    'brought to the foreground',
    async (driver) => {
      await driver.enterBackground();
      await waitSeconds(10_800);
      await driver.enterForeground();
    },
  ],
])('%s 3 hours after Start', (_, reopenApp) => {
  test('has ended the period once, at its true instant', async () => {
    const driver = await launchRunningMatch();

    await reopenApp(driver);

    expect(driver.getMatch()).toMatchObject({ state: 'break', currentPeriod: 1 });
    expect(getPeriodEnds(driver)).toMatchObject([{ createdAt: START_MS + 900_000 }]);
  });

  test('shows the banner without a second alarm', async () => {
    const driver = await launchRunningMatch();

    await reopenApp(driver);

    expect(driver.getBannerTitles()).toEqual(['Time! End of 1st quarter']);
    expect(driver.getAlarmTypes()).toEqual([]);
  });
});

test('goes to the break and sounds the alarm on a Pause 0.2 s after time ran out', async () => {
  const driver = await launchRunningMatch();
  jest.setSystemTime(START_MS + 900_200);

  await driver.sendCommand(clockPaused);

  expect(driver.getMatch().state).toBe('break');
  expect(driver.getAlarmTypes()).toEqual(['period_end']);
});

test('never starts by itself, even after a break of 0', async () => {
  const driver = await launchRunningMatch({ breakSeconds: 0 });

  await waitSeconds(2000);

  expect(driver.getMatch()).toMatchObject({ state: 'break', currentPeriod: 1 });
});

test('begins the next period on Start from a break', async () => {
  const driver = await launchRunningMatch();
  await waitSeconds(1000);

  await driver.sendCommand(clockStarted);

  expect([driver.getMatch().currentPeriod, driver.getClock()]).toEqual([2, '15:00']);
});

test.each([
  ['Start while running', 10, clockStarted],
  ['Pause in a break', 910, clockPaused],
])('changes nothing on %s', async (_, seconds, createCommand) => {
  const driver = await launchRunningMatch();
  await waitSeconds(seconds);
  const expectedMatch = driver.getMatch();

  await driver.sendCommand(createCommand);

  expect(driver.getMatch()).toBe(expectedMatch);
});

test('logs one period end when End period is confirmed after time ran out', async () => {
  const driver = await launchRunningMatch();
  await waitSeconds(897 + 5);

  await driver.sendCommand(periodEnded, { period: 1 });

  expect(getPeriodEnds(driver)).toHaveLength(1);
});

test('logs a period end at minute 20 on End match after 5:00 of the 2nd quarter', async () => {
  const driver = await launchRunningMatch();
  await waitSeconds(900);
  await driver.sendCommand(clockStarted);
  await waitSeconds(300);

  await driver.sendCommand(matchEnded);

  expect(getPeriodEnds(driver).map((event) => event.matchMinute)).toEqual([15, 20]);
});

test('logs no period end on End match in a break', async () => {
  const driver = await launchRunningMatch();
  await waitSeconds(910);

  await driver.sendCommand(matchEnded);

  expect(driver.getMatch().state).toBe('finished');
  expect(getPeriodEnds(driver)).toHaveLength(1);
});

test('finishes the match when the last period runs out', async () => {
  const driver = await launchRunningMatch({ periodCount: 1 });

  await waitSeconds(900);

  expect(driver.getMatch()).toMatchObject({ state: 'finished', finishedAt: START_MS + 900_000 });
  expect(driver.getBannerTitles()).toEqual(['Time! End of match']);
});

describe('when the device time changes in the foreground', () => {
  test('pauses at the last saved reading within 5 s of a step back', async () => {
    const driver = await launchRunningMatch();
    await waitSeconds(60);
    await driver.sendCommand(clockPaused);
    await driver.sendCommand(clockStarted);
    await waitSeconds(30);

    jest.setSystemTime(START_MS - 3_600_000);
    await waitSeconds(5);

    expect(driver.getMatch()).toMatchObject({ state: 'paused', isPausedByTimeChange: true });
    expect(driver.getClock()).toBe('14:00');
  });

  test('still sounds the alarm after a step back', async () => {
    const driver = await launchRunningMatch();
    jest.setSystemTime(START_MS - 3_600_000);
    await waitSeconds(5);
    await driver.sendCommand(clockStarted);

    await waitSeconds(900);

    expect(driver.getAlarmTypes()).toEqual(['period_end']);
  });

  test('ends the period within 5 s of a step past its end', async () => {
    const driver = await launchRunningMatch();

    jest.setSystemTime(START_MS + 910_000);
    await waitSeconds(5);

    expect(driver.getMatch().state).toBe('break');
    expect(driver.getAlarmTypes()).toEqual(['period_end']);
  });
});

describe('with two matches running', () => {
  async function launchTwoMatches() {
    const driver = await launchRunningMatch();
    await waitSeconds(100);
    await driver.startMatch({ matchId: 'other', homeName: 'Ajax', periodCount: 1 });
    return driver;
  }

  test('schedules the alerts of each', async () => {
    const driver = await launchTwoMatches();

    expect(driver.services.alerts.getPendingAlerts()).toMatchObject([
      { matchId: 'match', alertType: 'period_end', body: 'Riverside v Northgate' },
      { matchId: 'match', alertType: 'break_over' },
      { matchId: 'other', alertType: 'period_end', body: 'Ajax v Northgate' },
    ]);
  });

  test('leaves the clock and alerts of one alone when the other is paused', async () => {
    const driver = await launchTwoMatches();

    await driver.sendCommand(clockPaused);
    await waitSeconds(200);

    expect([driver.getClock(), driver.getClock('other')]).toEqual(['13:20', '11:40']);
    expect(driver.getPendingAlerts()).toEqual([['period_end', 1000]]);
  });

  test('ends each at its own instant', async () => {
    const driver = await launchTwoMatches();

    await waitSeconds(910);

    expect(driver.getMatch().stoppedAtMs).toBe(START_MS + 900_000);
    expect(driver.getMatch('other').finishedAt).toBe(START_MS + 1_000_000);
    expect(driver.getBannerTitles()).toEqual(['Time! End of 1st quarter', 'Time! End of match']);
  });
});
