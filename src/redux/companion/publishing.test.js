import {
  installFakeTimers,
  launchRunningMatch,
  MATCH_ID,
  START_MS,
  waitSeconds,
} from '../../../tests/helpers/storeDriver';
import {
  attemptRecorded,
  attemptTimerStarted,
  clockAdjusted,
  clockPaused,
  clockStarted,
  goalScored,
  matchEnded,
  periodReopened,
  shootOutStarted,
  sidesSwapped,
} from '../matchCommands';
import { matchDeleted } from '../matchesSlice';
import { undoLastEvent } from '../matchThunks';

installFakeTimers();

function launchSubscriber(details) {
  return launchRunningMatch({ isSubscriber: true, ...details });
}

test('publishes what a receiver needs to count down by itself', async () => {
  const driver = await launchSubscriber();
  await waitSeconds(30);

  await driver.addCard({ cardId: 'card' });

  expect(driver.getPublishedState()).toMatchObject({
    status: 'match',
    labels: { pause: 'Pause' },
    refusals: { unknown_match: 'This match is no longer on the phone.' },
    match: {
      id: MATCH_ID,
      state: 'running',
      homeName: 'Riverside',
      awayName: 'Northgate',
      homeColour: expect.stringMatching(/^#[0-9A-F]{6}$/i),
      periodLabel: '1st quarter',
      remainingMs: 900_000,
      runningSinceMs: START_MS,
      breakEndsAtMs: null,
      cards: [{ id: 'card', colour: 'green', label: '#7 Northgate', remainingMs: 150_000 }],
    },
  });
});

test('removes a card when it expires', async () => {
  const driver = await launchSubscriber();
  await driver.addCard();

  await waitSeconds(120);

  expect(driver.getPublishedState().match.cards).toEqual([]);
});

test('publishes the end of the break when a period runs out', async () => {
  const driver = await launchSubscriber({ periodCount: 2 });

  await waitSeconds(900);

  expect(driver.getPublishedState().match).toMatchObject({
    state: 'break',
    periodLabel: 'Half-time',
    remainingMs: 0,
    runningSinceMs: null,
    breakEndsAtMs: START_MS + 1_500_000,
  });
});

test.each([
  ['End match', 'no_match', (driver) => driver.sendCommand(matchEnded)],
  ['full time', 'no_match', () => waitSeconds(900)],
  ['deletion', 'no_match', (driver) => driver.dispatch(matchDeleted({ matchId: MATCH_ID }))],
  ['a lapse', 'subscription_needed', (driver) => driver.expireSubscription()],
])('ends on %s with the status %s', async (_, status, act) => {
  const driver = await launchSubscriber({ periodCount: 1 });

  await act(driver);

  expect(driver.getPublishedState()).toMatchObject({ status, match: null });
});

test('publishes no match for a free user', async () => {
  const driver = await launchRunningMatch();

  await driver.sendCommand(goalScored, { team: 'home' });

  expect(driver.services.companion.publishedStates).toMatchObject([{ match: null }]);
});

test('publishes the same state once after a restart', async () => {
  const driver = await launchSubscriber();
  await driver.addCard();
  const expectedState = driver.getPublishedState();
  driver.services.companion.publishedStates = [];

  await driver.restartApp({ closedSeconds: 30 });

  expect(driver.services.companion.publishedStates).toEqual([expectedState]);
});

test('follows Undo', async () => {
  const driver = await launchSubscriber();
  await driver.sendCommand(goalScored, { team: 'home' });

  await driver.dispatch(undoLastEvent(MATCH_ID));

  expect(driver.getPublishedState().match.homeScore).toBe(0);
});

test('follows a clock adjustment', async () => {
  const driver = await launchSubscriber();
  await waitSeconds(270);
  await driver.addCard();
  await waitSeconds(30);

  await driver.sendCommand(clockAdjusted, { adjustmentMs: 40_000 });

  expect(driver.getPublishedState().match).toMatchObject({
    remainingMs: 560_000,
    runningSinceMs: START_MS + 300_000,
    cards: [{ remainingMs: 50_000 }],
  });
});

test('resumes when a finished match is reopened', async () => {
  const driver = await launchSubscriber();
  await waitSeconds(448);
  await driver.addCard();
  await waitSeconds(80);
  await driver.sendCommand(matchEnded);

  await driver.sendCommand(periodReopened);

  expect(driver.getPublishedState().match).toMatchObject({
    state: 'paused',
    remainingMs: 372_000,
    cards: [{ remainingMs: 40_000 }],
  });
});

test('publishes nothing when the sides are swapped', async () => {
  const driver = await launchSubscriber();
  const expectedState = driver.getPublishedState();

  await driver.sendCommand(sidesSwapped);

  expect(driver.getPublishedState()).toBe(expectedState);
});

test('stays ended during a shoot-out', async () => {
  const driver = await launchSubscriber();
  await driver.sendCommand(matchEnded);
  const expectedState = driver.getPublishedState();

  const format = { firstTeam: 'home', attemptsPerTeam: 5, attemptSeconds: 8 };
  await driver.sendCommand(shootOutStarted, format);
  await driver.sendCommand(attemptTimerStarted);
  await driver.sendCommand(attemptRecorded, { isScored: true });

  expect(driver.getPublishedState()).toBe(expectedState);
});

describe('with a second match', () => {
  async function launchTwoMatches() {
    const driver = await launchSubscriber();
    await waitSeconds(10);
    await driver.createMatch({ matchId: 'other' });
    await waitSeconds(10);
    return driver;
  }

  test('follows the running match before the ready one', async () => {
    const driver = await launchTwoMatches();

    expect(driver.getPublishedState().match.id).toBe(MATCH_ID);
  });

  test('stays with a match that is paused', async () => {
    const driver = await launchTwoMatches();

    await driver.sendCommand(clockPaused);

    expect(driver.getPublishedState().match.id).toBe(MATCH_ID);
  });

  test('follows the match that was started last', async () => {
    const driver = await launchTwoMatches();

    await driver.sendCommand(clockStarted, { matchId: 'other' });

    expect(driver.getPublishedState().match.id).toBe('other');
  });

  test('moves to the other match when the followed one finishes', async () => {
    const driver = await launchTwoMatches();

    await driver.sendCommand(matchEnded);

    expect(driver.getPublishedState().match.id).toBe('other');
  });
});
