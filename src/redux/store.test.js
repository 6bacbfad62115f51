import { buildMatch } from '../../dev/buildMatch';
import { createFakeServices } from '../../dev/createFakeServices';
import { createMemoryStorage } from '../../dev/storage.fake';
import { storeMatches } from '../../dev/storeMatches';
import {
  installFakeTimers,
  launchDriver,
  launchRunningMatch,
  MATCH_ID,
  START_MS,
  waitSeconds,
} from '../../tests/helpers/storeDriver';
import { goalScored } from './matchCommands';
import { matchDeleted, selectMatches } from './matchesSlice';
import { appBackgrounded } from './sessionSlice';
import { selectSettings, settingsChanged } from './settingsSlice';

installFakeTimers();

test('does not dispatch, write, schedule or publish in a running minute with two cards', async () => {
  const driver = await launchRunningMatch({ isSubscriber: true });
  await driver.addCard();
  await driver.addCard({ playerNumber: 9 });
  const { storage, alerts, companion } = driver.services;
  const handleAction = jest.fn();
  driver.appStore.store.subscribe(handleAction);
  const spies = [
    handleAction,
    jest.spyOn(storage, 'multiSet'),
    jest.spyOn(alerts, 'schedule'),
    jest.spyOn(companion, 'publish'),
  ];

  await waitSeconds(60);

  expect(spies.map((spy) => spy.mock.calls.length)).toEqual([0, 0, 0, 0]);
});

test('writes one row under 20 kB for a goal with 2,000 stored matches', async () => {
  const services = createFakeServices();
  const incidents = [5, 20, 35, 50].map((minute) => ({ minute, team: 'home' }));
  const storedMatch = buildMatch({ id: 'stored', nowMs: START_MS, incidents });
  const matches = Array.from({ length: 2000 }, (_, index) => ({ ...storedMatch, id: `${index}` }));
  await storeMatches(services.storage, matches);
  const driver = await launchDriver(services);
  await driver.startMatch();
  const multiSet = jest.spyOn(services.storage, 'multiSet');

  await driver.sendCommand(goalScored, { team: 'home' });

  const writtenRows = multiSet.mock.calls.flatMap(([entries]) => entries);
  expect(driver.select(selectMatches)).toHaveLength(2001);
  expect(writtenRows.map(([key]) => key)).toEqual(['pushback:match:match']);
  expect(Buffer.byteLength(writtenRows[0][1])).toBeLessThan(20_000);
});

test('rewrites no match at launch', async () => {
  const driver = await launchRunningMatch();
  const multiSet = jest.spyOn(driver.services.storage, 'multiSet');

  await driver.restartApp({ closedSeconds: 10 });

  const writtenKeys = multiSet.mock.calls.flatMap(([entries]) => entries.map(([key]) => key));
  expect(writtenKeys).not.toContain('pushback:match:match');
});

test('stores a goal on entering the background, before any timer fires', async () => {
  const storage = createMemoryStorage();
  const driver = await launchDriver(createFakeServices(storage));
  await driver.startMatch();
  const { store } = driver.appStore;
  store.dispatch(goalScored({ matchId: MATCH_ID, eventId: 'last-goal', team: 'home' }));

  store.dispatch(appBackgrounded());
  jest.clearAllTimers();
  await waitSeconds(0);

  expect(storage.rows.get('pushback:match:match')).toContain('last-goal');
});

test('restores the match and the settings after a kill', async () => {
  const driver = await launchRunningMatch();
  await driver.sendCommand(goalScored, { team: 'away' });
  await driver.addCard();
  await driver.dispatch(settingsChanged({ appearance: 'dark' }));
  const expectedMatch = driver.getMatch();

  await driver.restartApp({ closedSeconds: 10 });

  expect(driver.getMatch()).toEqual(expectedMatch);
  expect(driver.select(selectSettings).appearance).toBe('dark');
});

test('removes the row of a deleted match and no other', async () => {
  const driver = await launchRunningMatch();
  await driver.createMatch({ matchId: 'other' });

  await driver.dispatch(matchDeleted({ matchId: MATCH_ID }));

  const keys = await driver.services.storage.getAllKeys();
  expect(keys.filter((key) => key.includes(':match:'))).toEqual(['pushback:match:other']);
});

test('leaves no timeout and no watch listener after stop', async () => {
  const driver = await launchRunningMatch({ isSubscriber: true });

  driver.appStore.stop();

  expect(jest.getTimerCount()).toBe(0);
  expect(driver.services.companion.injectCommand({})).toBeUndefined();
});
