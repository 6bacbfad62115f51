import {
  installFakeTimers,
  launchRunningMatch,
  START_MS,
  waitSeconds,
} from '../../tests/helpers/storeDriver';
import {
  clockAdjusted,
  clockPaused,
  clockStarted,
  eventDeleted,
  eventEdited,
  matchEnded,
  periodEnded,
  periodReopened,
} from './matchCommands';

installFakeTimers();

function getCardAlertSeconds(driver) {
  return driver
    .getPendingAlerts()
    .filter(([alertType]) => alertType === 'card_expiry')
    .map(([, seconds]) => seconds);
}

function editDuration(driver, durationSeconds) {
  const fields = { eventId: 'card', matchMinute: 0, playerNumber: 7, durationSeconds };
  return driver.sendCommand(eventEdited, fields);
}

test('serves a card only while the clock runs', async () => {
  const driver = await launchRunningMatch();
  await driver.addCard();

  await waitSeconds(20);
  await driver.sendCommand(clockPaused);
  await waitSeconds(30);
  await driver.sendCommand(clockStarted);
  await waitSeconds(10);

  expect(driver.getCardSeconds()).toEqual([90]);
  expect(getCardAlertSeconds(driver)).toEqual([150]);
});

test('announces an expiry with the team, number and colour', async () => {
  const driver = await launchRunningMatch();
  await driver.addCard();

  await waitSeconds(120);

  expect(driver.getBannerTitles()).toEqual(['Green card over: #7 Northgate may return']);
  expect(driver.getAlarmTypes()).toEqual(['card_expiry']);
});

describe('a card given at 00:45', () => {
  async function launchWithLateCard() {
    const driver = await launchRunningMatch();
    await waitSeconds(855);
    await driver.addCard();
    return driver;
  }

  test('has no alert in this period', async () => {
    const driver = await launchWithLateCard();

    expect(getCardAlertSeconds(driver)).toEqual([]);
  });

  test('keeps 75 s through the break and a restart', async () => {
    const driver = await launchWithLateCard();

    await driver.restartApp({ closedSeconds: 145 });

    expect(driver.getCardSeconds()).toEqual([75]);
  });

  test('expires at 13:45 of the next period', async () => {
    const driver = await launchWithLateCard();
    await waitSeconds(145);

    await driver.sendCommand(clockStarted);
    await waitSeconds(75);

    expect(driver.getClock()).toBe('13:45');
    expect(driver.getFiredAlerts()).toContainEqual(['card_expiry', 1075]);
  });
});

test('does not serve the time that End period leaves unplayed', async () => {
  const driver = await launchRunningMatch();
  await driver.addCard({ colour: 'yellow', durationSeconds: 300 });
  await waitSeconds(60);

  await driver.sendCommand(periodEnded, { period: 1 });
  await driver.sendCommand(clockStarted);

  expect(driver.getCardSeconds()).toEqual([240]);
});

test('leaves 480 s when 5 minutes become 10 after 120 s served', async () => {
  const driver = await launchRunningMatch();
  await driver.addCard({ eventId: 'card', colour: 'yellow', durationSeconds: 300 });
  await waitSeconds(120);

  await editDuration(driver, 600);

  expect(driver.getCardSeconds()).toEqual([480]);
  expect(getCardAlertSeconds(driver)).toEqual([600]);
});

test.each([
  ['a shorter duration', (driver) => editDuration(driver, 60)],
  ['a clock adjustment', (driver) => driver.sendCommand(clockAdjusted, { adjustmentMs: 60_000 })],
])('announces a card that %s expires', async (_, expireCard) => {
  const driver = await launchRunningMatch();
  await driver.addCard({ eventId: 'card' });
  await waitSeconds(90);

  await expireCard(driver);

  expect(driver.getAlarmTypes()).toEqual(['card_expiry']);
  expect(getCardAlertSeconds(driver)).toEqual([]);
});

test('deletes the card and its alert with its event', async () => {
  const driver = await launchRunningMatch();
  await driver.addCard({ eventId: 'card' });

  await driver.sendCommand(eventDeleted, { eventId: 'card' });

  expect(driver.getMatch().cards).toEqual([]);
  expect(getCardAlertSeconds(driver)).toEqual([]);
});

test.each([{ eventId: 'card' }, { cardId: 'card' }])(
  'adds one card when Save repeats %j',
  async (fields) => {
    const driver = await launchRunningMatch();

    await driver.addCard(fields);
    await driver.addCard(fields);
    await driver.restartApp();

    expect(driver.getCardSeconds()).toEqual([120]);
  },
);

test('schedules no alert for a red card', async () => {
  const driver = await launchRunningMatch();

  await driver.addCard({ colour: 'red' });

  expect(getCardAlertSeconds(driver)).toEqual([]);
});

test.each(['yellow', 'red'])('keeps a player with a %s card suspended', async (colour) => {
  const driver = await launchRunningMatch();
  await driver.addCard();
  await driver.addCard({ colour, durationSeconds: 300 });

  await waitSeconds(120);

  const expectedTitle = 'Green card over: #7 Northgate is still suspended';
  expect(driver.getBannerTitles()).toEqual([expectedTitle]);
  expect(driver.services.alerts.getFiredAlerts()).toMatchObject([{ title: expectedTitle }]);
});

test('expires the cards silently when the match ends', async () => {
  const driver = await launchRunningMatch();
  await driver.addCard();

  await driver.sendCommand(matchEnded);
  await waitSeconds(200);

  expect(driver.getCardSeconds()).toEqual([0]);
  expect([...driver.getAlarmTypes(), ...driver.getFiredAlerts()]).toEqual([]);
});

test('keeps counting down and alerting after the subscription lapses', async () => {
  const driver = await launchRunningMatch({ isSubscriber: true });
  await driver.addCard();

  await driver.expireSubscription();
  await waitSeconds(120);

  expect(driver.getAlarmTypes()).toEqual(['card_expiry']);
});

test('moves a card and the alerts with 40 s of added play', async () => {
  const driver = await launchRunningMatch();
  await waitSeconds(270);
  await driver.addCard();
  await waitSeconds(30);

  await driver.sendCommand(clockAdjusted, { adjustmentMs: 40_000 });

  expect([driver.getClock(), driver.getCardSeconds()]).toEqual(['09:20', [50]]);
  expect(driver.getPendingAlerts()).toEqual([
    ['card_expiry', 350],
    ['period_end', 860],
    ['break_over', 980],
  ]);
});

test.each([
  ['an adjustment', (driver) => driver.sendCommand(clockAdjusted, { adjustmentMs: -60_000 })],
  [
    'a small step back of the device time',
    (driver) => {
      jest.setSystemTime(START_MS + 250_000);
      return driver.enterForeground();
    },
  ],
  [
    'a pause by a time change',
    (driver) => {
      jest.setSystemTime(START_MS - 3_600_000);
      return driver.sendCommand(clockStarted);
    },
  ],
])('counts a card down at once after %s winds back past its start', async (_, windBack) => {
  const driver = await launchRunningMatch();
  await waitSeconds(300);
  await driver.addCard();
  await waitSeconds(10);

  await windBack(driver);
  await waitSeconds(1);

  expect(driver.getCardSeconds()).toEqual([119]);
});

test('reopens paused at 06:12 with the card at 0:40', async () => {
  const driver = await launchRunningMatch();
  await waitSeconds(448);
  await driver.addCard();
  await waitSeconds(80);
  await driver.sendCommand(matchEnded);
  await waitSeconds(30);

  await driver.sendCommand(periodReopened);

  expect(driver.getMatch().state).toBe('paused');
  expect([driver.getClock(), driver.getCardSeconds()]).toEqual(['06:12', [40]]);
});
