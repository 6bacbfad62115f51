import { randomUUID } from 'expo-crypto';

import { delayCalls } from '../../../tests/helpers/serviceFaults';
import {
  installFakeTimers,
  launchDriver,
  launchRunningMatch,
  MATCH_ID,
  START_MS,
  waitSeconds,
} from '../../../tests/helpers/storeDriver';
import { clockPaused, matchEnded, sidesSwapped } from '../matchCommands';
import { undoLastEvent } from '../matchThunks';

const ACCEPTED = { accepted: true, reason: null };

installFakeTimers();

function sendWatchCommand(driver, type, fields) {
  const command = { id: randomUUID(), matchId: MATCH_ID, type, ...fields };
  return driver.services.companion.injectCommand(command);
}

function launchSubscriber() {
  return launchRunningMatch({ isSubscriber: true });
}

describe('a match of 2 × 15 driven only from the watch', () => {
  async function playMatch() {
    const driver = await launchDriver();
    await driver.grantSubscription();
    await driver.createMatch({ periodCount: 2 });
    await driver.enterBackground();
    const script = [
      [0, 'start'],
      [100, 'goal', 'home'],
      [20, 'pause'],
      [30, 'start'],
      [1080, 'start'],
      [130, 'goal', 'away'],
      [780, 'goal', 'home'],
    ];
    for (const [delaySeconds, type, team] of script) {
      await waitSeconds(delaySeconds);
      await sendWatchCommand(driver, type, { team });
    }
    return driver;
  }

  test('has the right log', async () => {
    const driver = await playMatch();

    const rows = driver
      .getMatch()
      .events.map((event) => [event.type, event.team, event.matchMinute]);
    expect(rows).toEqual([
      ['period_start', null, 0],
      ['goal', 'home', 2],
      ['period_end', null, 15],
      ['period_start', null, 15],
      ['goal', 'away', 18],
      ['period_end', null, 30],
      ['goal', 'home', 30],
    ]);
  });

  test('publishes one state per change', async () => {
    const driver = await playMatch();

    const rows = driver.services.companion.publishedStates.map(({ status, match }) =>
      match
        ? [match.state, match.periodLabel, match.homeScore, match.awayScore, match.remainingMs]
        : status,
    );
    expect(rows).toEqual([
      'subscription_needed',
      'no_match',
      ['ready', '1st half', 0, 0, 900_000],
      ['running', '1st half', 0, 0, 900_000],
      ['running', '1st half', 1, 0, 900_000],
      ['paused', '1st half', 1, 0, 780_000],
      ['running', '1st half', 1, 0, 780_000],
      ['running', '2nd half', 1, 0, 900_000],
      ['running', '2nd half', 1, 1, 900_000],
      'no_match',
    ]);
  });

  test('notifies of the end of each half', async () => {
    const driver = await playMatch();

    expect(driver.getFiredAlerts()).toEqual([
      ['period_end', 930],
      ['period_end', 2130],
    ]);
  });
});

test.each([
  null,
  'start',
  {},
  { matchId: MATCH_ID, type: 'pause' },
  { id: 1, matchId: MATCH_ID, type: 'pause' },
  { id: 'a', type: 'pause' },
  { id: 'a', matchId: MATCH_ID, type: 'toggle' },
  { id: 'a', matchId: MATCH_ID, type: 'goal' },
  { id: 'a', matchId: MATCH_ID, type: 'goal', team: 'left' },
])('refuses %j as malformed', async (command) => {
  const driver = await launchSubscriber();
  const expectedMatch = driver.getMatch();

  const reply = await driver.services.companion.injectCommand(command);

  expect(reply).toEqual({ accepted: false, reason: 'malformed_command' });
  expect(driver.getMatch()).toBe(expectedMatch);
});

test('refuses a command for an unknown match', async () => {
  const driver = await launchSubscriber();

  const reply = await sendWatchCommand(driver, 'pause', { matchId: 'unknown' });

  expect(reply).toEqual({ accepted: false, reason: 'unknown_match' });
});

test('refuses a command without a subscription', async () => {
  const driver = await launchRunningMatch();

  const reply = await sendWatchCommand(driver, 'pause');

  expect(reply).toEqual({ accepted: false, reason: 'subscription_needed' });
  expect(driver.getMatch().state).toBe('running');
});

test('refuses a command once the cached entitlement has aged in a suspended app', async () => {
  const driver = await launchSubscriber();
  await driver.enterBackground();
  jest.setSystemTime(START_MS + 604_800_001);

  const reply = await sendWatchCommand(driver, 'start');

  expect(reply).toEqual({ accepted: false, reason: 'subscription_needed' });
});

test('refuses Start in a finished match', async () => {
  const driver = await launchSubscriber();
  await driver.sendCommand(matchEnded);

  const reply = await sendWatchCommand(driver, 'start');

  expect(reply).toEqual({ accepted: false, reason: 'invalid_state' });
});

test('refuses a Pause just after time ran out, and does not start the next period', async () => {
  const driver = await launchSubscriber();
  await driver.enterBackground();
  await waitSeconds(900.2);

  const reply = await sendWatchCommand(driver, 'pause');

  expect(reply).toEqual({ accepted: false, reason: 'invalid_state' });
  expect(driver.getPublishedState().match).toMatchObject({ state: 'break', periodLabel: 'Break' });
  expect(driver.getMatch().currentPeriod).toBe(1);
});

test('shows no banner for a period whose successor the watch has started', async () => {
  const driver = await launchSubscriber();
  await driver.enterBackground();
  await waitSeconds(1000);
  await sendWatchCommand(driver, 'start');

  await driver.enterForeground();

  expect(driver.getBannerTitles()).toEqual([]);
});

test('scores for home when the sides are swapped', async () => {
  const driver = await launchSubscriber();
  await driver.sendCommand(sidesSwapped);

  await sendWatchCommand(driver, 'goal', { team: 'home' });

  expect(driver.getPublishedState().match).toMatchObject({ homeName: 'Riverside', homeScore: 1 });
});

describe('a repeated id', () => {
  const sendGoal = (driver) => sendWatchCommand(driver, 'goal', { id: 'tap', team: 'home' });

  test('counts once and gets the same reply', async () => {
    const driver = await launchSubscriber();

    const replies = await Promise.all([sendGoal(driver), sendGoal(driver)]);

    expect(replies).toEqual([ACCEPTED, ACCEPTED]);
    expect(driver.getScore().home).toBe(1);
  });

  test('counts once across a restart', async () => {
    const driver = await launchSubscriber();
    await sendGoal(driver);
    await driver.restartApp();

    await sendGoal(driver);

    expect(driver.getScore().home).toBe(1);
  });

  test('does not bring back an undone goal', async () => {
    const driver = await launchSubscriber();
    await sendGoal(driver);
    await driver.dispatch(undoLastEvent(MATCH_ID));

    await sendGoal(driver);

    expect(driver.getScore().home).toBe(0);
  });

  test('does not resume a clock that was paused in between', async () => {
    const driver = await launchSubscriber();
    await sendWatchCommand(driver, 'start', { id: 'tap' });
    await driver.sendCommand(clockPaused);

    await sendWatchCommand(driver, 'start', { id: 'tap' });

    expect(driver.getMatch().state).toBe('paused');
  });
});

describe('a command that wakes the app', () => {
  async function wakeWithGoal(readDelaySeconds) {
    const driver = await launchSubscriber();
    delayCalls(driver.services.storage, 'multiGet', readDelaySeconds);
    await driver.restartApp({ isForeground: false });
    const reply = sendWatchCommand(driver, 'goal', { team: 'away' });
    await waitSeconds(readDelaySeconds + 1);
    return { driver, reply: await reply };
  }

  test('waits for storage to load', async () => {
    const { driver, reply } = await wakeWithGoal(2);

    expect(reply).toEqual(ACCEPTED);
    expect(driver.getScore().away).toBe(1);
  });

  test('is refused, not queued, when storage takes more than 3 s', async () => {
    const { driver, reply } = await wakeWithGoal(4);

    expect(reply).toEqual({ accepted: false, reason: 'storage_unavailable' });
    expect(driver.getScore().away).toBe(0);
  });
});

describe('before the reply lets the system suspend the app', () => {
  test('the goal is stored', async () => {
    const driver = await launchSubscriber();
    delayCalls(driver.services.storage, 'multiSet', 0.2);

    const rowsAtReply = sendWatchCommand(driver, 'goal', { id: 'tap', team: 'home' }).then(() =>
      driver.services.storage.multiGet(['pushback:match:match']),
    );
    await waitSeconds(1);

    expect((await rowsAtReply)[0][1]).toContain('watch-tap');
  });

  test('the end of the period is scheduled', async () => {
    const driver = await launchSubscriber();
    await driver.sendCommand(clockPaused);
    delayCalls(driver.services.alerts, 'schedule', 0.2);

    const alertsAtReply = sendWatchCommand(driver, 'start').then(driver.getPendingAlerts);
    await waitSeconds(1);

    expect(await alertsAtReply).toContainEqual(['period_end', 900]);
  });
});
