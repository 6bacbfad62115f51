import { buildMatch } from '../../dev/buildMatch';
import { createFakeServices } from '../../dev/createFakeServices';
import { createMemoryStorage } from '../../dev/storage.fake';
import { storeMatches } from '../../dev/storeMatches';
import { goalScored } from '../../src/redux/matchCommands';
import { matchDeleted, selectMatches } from '../../src/redux/matchesSlice';
import { serializeRow } from '../../src/redux/persistence/rowFormat';
import { selectIsSubscriber } from '../../src/redux/sessionSlice';
import { selectSettings, settingsChanged } from '../../src/redux/settingsSlice';
import { readRetried, selectIsLoaded, selectStorageStatus } from '../../src/redux/storageSlice';
import { delayCalls, hangCalls, rejectCalls } from '../helpers/serviceFaults';
import {
  installFakeTimers,
  launchDriver,
  MATCH_ID,
  START_MS,
  waitSeconds,
} from '../helpers/storeDriver';

const OLD_KEY = 'pushback:match:old';
const OLD_MATCH = buildMatch({ id: 'old', nowMs: START_MS - 86_400_000 });

let rows;
let services;

installFakeTimers();

beforeEach(async () => {
  const storage = createMemoryStorage();
  const runningMatch = buildMatch({ id: MATCH_ID, nowMs: START_MS, playedMinutes: 5 });
  await storeMatches(storage, [OLD_MATCH, runningMatch]);
  rows = storage.rows;
  services = createFakeServices(storage);
  services.alerts.permission = 'granted';
});

function getLoadStatus(driver) {
  return {
    isLoaded: driver.select(selectIsLoaded),
    hasReadFailed: driver.select(selectStorageStatus).hasReadFailed,
  };
}

function getMatchIds(driver) {
  return driver.select(selectMatches).map((match) => match.id);
}

describe.each(['getAllKeys', 'multiGet'])('when %s rejects', (methodName) => {
  test('reports the failure instead of loading an empty list', async () => {
    rejectCalls(services.storage, methodName);

    const driver = await launchDriver(services);

    expect(getLoadStatus(driver)).toEqual({ isLoaded: false, hasReadFailed: true });
  });

  test('writes nothing, whatever is dispatched', async () => {
    const expectedRows = new Map(rows);
    rejectCalls(services.storage, methodName);
    const driver = await launchDriver(services);

    await driver.dispatch(settingsChanged({ sound: false }));
    await driver.dispatch(matchDeleted({ matchId: 'old' }));
    await driver.enterBackground();
    await waitSeconds(60);

    expect(rows).toEqual(expectedRows);
  });

  test('loads on Retry, with the clock still right', async () => {
    const fault = rejectCalls(services.storage, methodName);
    const driver = await launchDriver(services);
    await waitSeconds(60);
    fault.mockRestore();

    await driver.dispatch(readRetried());

    expect(getLoadStatus(driver)).toEqual({ isLoaded: true, hasReadFailed: false });
    expect([getMatchIds(driver), driver.getClock()]).toEqual([[MATCH_ID, 'old'], '09:00']);
  });

  test('reports a Retry that fails too', async () => {
    rejectCalls(services.storage, methodName);
    const driver = await launchDriver(services);

    await driver.dispatch(readRetried());

    expect(getLoadStatus(driver)).toEqual({ isLoaded: false, hasReadFailed: true });
  });
});

test('leaves the pending notifications alone while the read fails', async () => {
  const driver = await launchDriver(services);
  services.storage.failsReads = true;

  await driver.restartApp();

  expect(driver.getPendingAlerts()).toContainEqual(['period_end', 600]);
});

describe('a slow read', () => {
  test.each([
    [9.999, { isLoaded: false, hasReadFailed: false }],
    [10, { isLoaded: false, hasReadFailed: true }],
    [30, { isLoaded: true, hasReadFailed: false }],
  ])('of 30 s has after %s s the status %j', async (seconds, expectedStatus) => {
    delayCalls(services.storage, 'multiGet', 30);
    const driver = await launchDriver(services);

    await waitSeconds(seconds);

    expect(getLoadStatus(driver)).toEqual(expectedStatus);
  });

  test('that never answers is replaced by Retry', async () => {
    const fault = hangCalls(services.storage, 'multiGet');
    const driver = await launchDriver(services);
    await waitSeconds(10);
    fault.mockRestore();

    await driver.dispatch(readRetried());

    expect(getMatchIds(driver)).toEqual([MATCH_ID, 'old']);
  });

  test.each([
    ['answers', (staleRows) => staleRows],
    ['rejects', () => Promise.reject(new Error('Injected failure: methodName=multiGet'))],
  ])('that %s after a successful Retry changes nothing', async (_, settleRead) => {
    const staleRows = [...rows];
    jest.spyOn(services.storage, 'multiGet').mockImplementationOnce(async () => {
      await new Promise((resolve) => setTimeout(resolve, 30_000));
      return settleRead(staleRows);
    });
    const driver = await launchDriver(services);
    await driver.dispatch(readRetried());
    await driver.sendCommand(goalScored, { team: 'home' });

    await waitSeconds(30);

    expect(getLoadStatus(driver)).toEqual({ isLoaded: true, hasReadFailed: false });
    expect(driver.getScore().home).toBe(1);
  });
});

describe.each([
  ['omits a row', (entries) => entries.filter(([key]) => key !== OLD_KEY)],
  ['has no text for a row', (entries) => [...entries, [OLD_KEY, null]]],
])('a partial read that %s', (_, damageEntries) => {
  beforeEach(() => {
    jest.spyOn(services.storage, 'multiGet').mockResolvedValueOnce(damageEntries([...rows]));
  });

  test('loads the others and reports that row', async () => {
    const driver = await launchDriver(services);

    expect(getMatchIds(driver)).toEqual([MATCH_ID]);
    expect(driver.select(selectStorageStatus).unreadableMatches).toEqual([
      { matchId: 'old', cause: 'missing' },
    ]);
  });

  test('loses nothing at the next launch', async () => {
    const driver = await launchDriver(services);
    await driver.sendCommand(goalScored, { team: 'home' });

    await driver.restartApp();

    expect([driver.getMatch('old'), driver.getScore().home]).toEqual([OLD_MATCH, 1]);
  });
});

test('loses no row that the key list omitted', async () => {
  jest.spyOn(services.storage, 'getAllKeys').mockResolvedValueOnce([]);
  const driver = await launchDriver(services);
  await driver.createMatch({ matchId: 'new' });

  await driver.restartApp();

  expect(getMatchIds(driver)).toEqual(['new', MATCH_ID, 'old']);
});

describe.each([
  ['is truncated', 'corrupt', serializeRow(OLD_MATCH).slice(0, 100)],
  ['is empty', 'corrupt', ''],
  ['is null', 'corrupt', 'null'],
  ['has no version', 'corrupt', JSON.stringify(OLD_MATCH)],
  ['has an invalid field', 'corrupt', serializeRow({ ...OLD_MATCH, events: [null] })],
  ['holds another id', 'corrupt', serializeRow({ ...OLD_MATCH, id: MATCH_ID })],
  ['is from a newer version', 'newer_version', '{"schemaVersion":2,"data":{}}'],
])('a row that %s', (_, cause, text) => {
  beforeEach(() => {
    rows.set(OLD_KEY, text);
  });

  test(`is reported as ${cause} while the others load`, async () => {
    const driver = await launchDriver(services);

    expect(getMatchIds(driver)).toEqual([MATCH_ID]);
    expect(driver.select(selectStorageStatus).unreadableMatches).toEqual([
      { matchId: 'old', cause },
    ]);
  });

  test('is kept as it is', async () => {
    const driver = await launchDriver(services);

    await driver.sendCommand(goalScored, { team: 'home' });
    await driver.dispatch(matchDeleted({ matchId: MATCH_ID }));

    expect(rows.get(OLD_KEY)).toBe(text);
  });
});

describe.each([
  ['are truncated', '{"schemaVersion":1,"da'],
  ['have an invalid value', serializeRow({ sound: 'loud' })],
  ['are from a newer version', '{"schemaVersion":2,"data":{"sound":false}}'],
])('settings that %s', (_, text) => {
  beforeEach(() => {
    rows.set('pushback:settings', text);
  });

  test('are reported, and the match runs with the defaults', async () => {
    const driver = await launchDriver(services);

    expect(driver.select(selectStorageStatus).hasUnreadableSettings).toBe(true);
    expect([driver.select(selectSettings).sound, driver.getClock()]).toEqual([true, '10:00']);
    expect(rows.get('pushback:settings')).toBe(text);
  });

  test('are copied before a change replaces them', async () => {
    const driver = await launchDriver(services);

    await driver.dispatch(settingsChanged({ appearance: 'dark' }));
    await driver.restartApp();

    expect(rows.get('pushback:settings:unreadable')).toBe(text);
    expect(driver.select(selectSettings).appearance).toBe('dark');
  });
});

test('gives a setting that the stored row lacks its default', async () => {
  rows.set('pushback:settings', serializeRow({ sound: false }));

  const driver = await launchDriver(services);

  expect(driver.select(selectSettings)).toMatchObject({ sound: false, vibration: true });
  expect(driver.select(selectStorageStatus).hasUnreadableSettings).toBe(false);
});

test('grants nothing for an unreadable entitlement', async () => {
  rows.set('pushback:entitlement', serializeRow({ active: 'true', checkedAt: START_MS }));
  services.billing.failureCode = 'unavailable';

  const driver = await launchDriver(services);

  expect(driver.select(selectIsSubscriber)).toBe(false);
});
