import { delayCalls } from '../../../tests/helpers/serviceFaults';
import {
  installFakeTimers,
  launchDriver,
  launchRunningMatch,
  MATCH_ID,
  waitSeconds,
} from '../../../tests/helpers/storeDriver';
import { dismissAlarms, raiseTestAlert } from '../alertThunks';
import { clockStarted } from '../matchCommands';
import { matchDeleted } from '../matchesSlice';
import { settingsChanged } from '../settingsSlice';

installFakeTimers();

test('sounds the alarm at the millisecond that the period ends', async () => {
  const driver = await launchRunningMatch();
  await waitSeconds(899.999);
  const earlierAlarmTypes = driver.getAlarmTypes();

  await waitSeconds(0.001);

  expect(earlierAlarmTypes).toEqual([]);
  expect(driver.getAlarmTypes()).toEqual(['period_end']);
});

test('keeps the banner until it is dismissed', async () => {
  const driver = await launchRunningMatch({ periodCount: 1 });

  await waitSeconds(10_800);

  expect(driver.getBannerTitles()).toEqual(['Time! End of match']);
});

test('plays one alarm and shows both banners when a card ends with the period', async () => {
  const driver = await launchRunningMatch({ periodSeconds: 120 });
  await driver.addCard();

  await waitSeconds(120);

  expect(driver.getAlarmTypes()).toEqual(['period_end']);
  expect(driver.getBannerTitles()).toEqual([
    'Time! End of 1st quarter',
    'Green card over: #7 Northgate may return',
  ]);
});

test('stops overlapping alarms with one tap', async () => {
  const driver = await launchRunningMatch({ periodSeconds: 120 });
  await driver.addCard({ durationSeconds: 90 });
  await waitSeconds(120);

  await driver.dispatch(dismissAlarms());

  expect(driver.getBannerTitles()).toEqual([]);
  expect(driver.services.alarm.isPlaying).toBe(false);
});

test("removes the period's banner on Start, but not a card's", async () => {
  const driver = await launchRunningMatch();
  await driver.addCard();
  await waitSeconds(900);

  await driver.sendCommand(clockStarted);

  expect(driver.getBannerTitles()).toEqual(['Green card over: #7 Northgate may return']);
});

test('removes the banners of a deleted match', async () => {
  const driver = await launchRunningMatch();
  await waitSeconds(900);

  await driver.dispatch(matchDeleted({ matchId: MATCH_ID }));

  expect(driver.getBannerTitles()).toEqual([]);
});

test('applies the sound and vibration settings to the alarm', async () => {
  const driver = await launchRunningMatch();
  await driver.dispatch(settingsChanged({ sound: false }));

  await waitSeconds(900);

  expect(driver.services.alarm.playedSignals).toEqual([
    { alertType: 'period_end', sound: false, vibration: true },
  ]);
});

test('plays the test alert with a banner', async () => {
  const driver = await launchDriver();

  await driver.dispatch(raiseTestAlert());

  expect(driver.getBannerTitles()).toEqual(['Test alert']);
  expect(driver.getAlarmTypes()).toEqual(['period_end']);
});

test.each([
  [120.5, ['card_expiry']],
  [121, []],
])('on a return at %s s to a card that expired at 120 s plays %j', async (seconds, alarmTypes) => {
  const driver = await launchRunningMatch();
  await driver.addCard();
  await driver.enterBackground();
  await waitSeconds(seconds);

  await driver.enterForeground();

  expect(driver.getAlarmTypes()).toEqual(alarmTypes);
  expect(driver.getBannerTitles()).toEqual(['Green card over: #7 Northgate may return']);
});

test('announces a card that expires while storage is loading', async () => {
  const driver = await launchRunningMatch();
  await driver.addCard();
  delayCalls(driver.services.storage, 'multiGet', 3);

  await driver.restartApp({ closedSeconds: 119 });
  await waitSeconds(3);

  expect(driver.getAlarmTypes()).toEqual(['card_expiry']);
});
