import {
  installFakeTimers,
  launchDriver,
  launchRunningMatch,
  waitSeconds,
} from '../../../tests/helpers/storeDriver';
import {
  attemptTimerStarted,
  clockPaused,
  clockStarted,
  cornerTimerStarted,
  cornerTimerStopped,
  matchEnded,
  shootOutStarted,
} from '../matchCommands';
import { settingsChanged } from '../settingsSlice';

installFakeTimers();

async function playShootOutAttempt(driver) {
  await driver.sendCommand(matchEnded);
  const format = { firstTeam: 'home', attemptsPerTeam: 5, attemptSeconds: 8 };
  await driver.sendCommand(shootOutStarted, format);
  await driver.sendCommand(attemptTimerStarted);
}

const pauseClock = (driver) => driver.sendCommand(clockPaused);
const startCorner = (driver) => driver.sendCommand(cornerTimerStarted);

// Each match has one period of 5 minutes unless its details differ. Alerts are `[type, seconds]`.
const SCENARIOS = [
  {
    title: 'a pause three times',
    act: pauseClock,
    expectedAlerts: [
      ['pause_reminder', 60],
      ['pause_reminder', 120],
      ['pause_reminder', 180],
    ],
  },
  {
    title: 'no pause with its reminder off',
    settings: { remindPaused: false },
    act: pauseClock,
    expectedAlerts: [],
  },
  { title: 'no last minute by default', expectedAlerts: [['period_end', 300]] },
  {
    title: 'the last minute with its reminder on',
    settings: { remindOneMinuteLeft: true },
    expectedAlerts: [
      ['one_minute_left', 240],
      ['period_end', 300],
    ],
  },
  {
    title: 'no last minute in a 1-minute period',
    settings: { remindOneMinuteLeft: true },
    details: { periodSeconds: 60 },
    expectedAlerts: [['period_end', 60]],
  },
  {
    title: 'the end of a break',
    details: { periodCount: 4 },
    expectedAlerts: [
      ['period_end', 300],
      ['break_over', 420],
    ],
  },
  {
    title: 'the end of half-time',
    details: { periodCount: 2 },
    expectedAlerts: [
      ['period_end', 300],
      ['break_over', 900],
    ],
  },
  {
    title: 'no end of a break with its reminder off',
    settings: { remindBreakOver: false },
    details: { periodCount: 4 },
    expectedAlerts: [['period_end', 300]],
  },
  {
    title: 'an outdoor penalty corner',
    act: startCorner,
    expectedAlerts: [
      ['corner_warning', 30],
      ['corner_end', 40],
      ['period_end', 300],
    ],
  },
  {
    title: 'an indoor penalty corner while paused',
    settings: { remindPaused: false },
    details: { variant: 'indoor' },
    act: (driver) => pauseClock(driver).then(() => startCorner(driver)),
    expectedAlerts: [
      ['corner_warning', 20],
      ['corner_end', 30],
    ],
  },
  {
    title: 'no penalty corner once its timer is stopped',
    act: (driver) => startCorner(driver).then(() => driver.sendCommand(cornerTimerStopped)),
    expectedAlerts: [['period_end', 300]],
  },
  {
    title: 'the end of a shoot-out attempt',
    act: playShootOutAttempt,
    expectedAlerts: [['attempt_end', 8]],
  },
];

async function launchScenario({ settings = {}, details, act }) {
  const driver = await launchDriver();
  await driver.dispatch(settingsChanged(settings));
  await driver.startMatch({ periodCount: 1, periodSeconds: 300, ...details });
  await act?.(driver);
  return driver;
}

test.each(SCENARIOS)('in the foreground signals $title', async (scenario) => {
  const driver = await launchScenario(scenario);

  await waitSeconds(1000);

  expect(driver.getAlarmTypes()).toEqual(scenario.expectedAlerts.map(([alertType]) => alertType));
});

test.each(SCENARIOS)('in the background notifies of $title', async (scenario) => {
  const driver = await launchScenario(scenario);

  await driver.enterBackground();
  await waitSeconds(1000);

  expect(driver.getFiredAlerts()).toEqual(scenario.expectedAlerts);
  expect(driver.getAlarmTypes()).toEqual([]);
});

test('shows one banner for three pause reminders, and stays paused', async () => {
  const driver = await launchRunningMatch();
  await pauseClock(driver);

  await waitSeconds(600);

  expect(driver.getBannerTitles()).toEqual(['The clock is still paused']);
  expect(driver.getMatch().state).toBe('paused');
});

test('does not repeat a reminder from the background on return', async () => {
  const driver = await launchRunningMatch();
  await pauseClock(driver);
  await driver.enterBackground();
  await waitSeconds(70);

  await driver.enterForeground();

  expect([...driver.getBannerTitles(), ...driver.getAlarmTypes()]).toEqual([]);
});

test('cancels the break reminder when the next period starts early', async () => {
  const driver = await launchRunningMatch({ periodCount: 2 });
  await waitSeconds(930);

  await driver.sendCommand(clockStarted);

  expect(driver.getPendingAlerts()).toEqual([['period_end', 1830]]);
});

test('runs the penalty corner timer without a banner or an effect on the clock', async () => {
  const driver = await launchRunningMatch();

  await startCorner(driver);
  await waitSeconds(40);

  expect([driver.getBannerTitles(), driver.getClock()]).toEqual([[], '14:20']);
});
