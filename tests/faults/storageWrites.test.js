import { buildMatch } from '../../dev/buildMatch';
import { goalScored } from '../../src/redux/matchCommands';
import { matchDeleted, matchesImported, selectMatches } from '../../src/redux/matchesSlice';
import { selectStorageStatus } from '../../src/redux/storageSlice';
import { delayCalls, hangCalls, rejectCalls } from '../helpers/serviceFaults';
import {
  installFakeTimers,
  launchRunningMatch,
  MATCH_ID,
  START_MS,
  waitSeconds,
} from '../helpers/storeDriver';

installFakeTimers();

function scoreGoal(driver) {
  return driver.sendCommand(goalScored, { team: 'home' });
}

function hasWriteFailed(driver) {
  return driver.select(selectStorageStatus).hasWriteFailed;
}

/** Makes `storage` reject, as one transaction, any write that would exceed `maxRowCount` rows. */
function limitRowCount(storage, maxRowCount) {
  const { multiSet } = storage;
  jest.spyOn(storage, 'multiSet').mockImplementation(async (entries) => {
    const keys = new Set([...(await storage.getAllKeys()), ...entries.map(([key]) => key)]);
    if (keys.size > maxRowCount) {
      throw new Error(`Database is full: maxRowCount=${maxRowCount}`);
    }
    return multiSet(entries);
  });
}

describe('when writes are rejected', () => {
  async function launchWithUnsavedGoal() {
    const driver = await launchRunningMatch();
    driver.services.storage.failsWrites = true;
    await scoreGoal(driver);
    return driver;
  }

  test('the match goes on and the notice lasts', async () => {
    const driver = await launchWithUnsavedGoal();

    await waitSeconds(900);

    expect([driver.getScore().home, driver.getAlarmTypes()]).toEqual([1, ['period_end']]);
    expect(hasWriteFailed(driver)).toBe(true);
  });

  test('a retry stores every change and clears the notice', async () => {
    const driver = await launchWithUnsavedGoal();
    await scoreGoal(driver);
    await driver.createMatch({ matchId: 'other' });
    driver.services.storage.failsWrites = false;

    await waitSeconds(2);
    const isNoticeShown = hasWriteFailed(driver);
    await driver.restartApp();

    expect(isNoticeShown).toBe(false);
    expect([driver.getScore().home, driver.getMatch('other').state]).toEqual([2, 'ready']);
  });

  test('entering the background retries at once', async () => {
    const driver = await launchWithUnsavedGoal();
    driver.services.storage.failsWrites = false;

    await driver.enterBackground();
    await driver.restartApp();

    expect(driver.getScore().home).toBe(1);
  });

  test('a kill leaves the last stored version', async () => {
    const driver = await launchWithUnsavedGoal();

    await driver.restartApp({ closedSeconds: 60 });

    expect([driver.getScore().home, driver.getClock()]).toEqual([0, '14:00']);
  });

  test('a retry does not bring back a deleted match', async () => {
    const driver = await launchWithUnsavedGoal();
    await driver.dispatch(matchDeleted({ matchId: MATCH_ID }));
    driver.services.storage.failsWrites = false;

    await waitSeconds(2);
    await driver.restartApp();

    expect(driver.select(selectMatches)).toEqual([]);
  });
});

test('stores a goal while the removal of another match keeps failing', async () => {
  const driver = await launchRunningMatch();
  await driver.createMatch({ matchId: 'other' });
  rejectCalls(driver.services.storage, 'multiRemove');
  await driver.dispatch(matchDeleted({ matchId: 'other' }));

  await scoreGoal(driver);
  const isNoticeShown = hasWriteFailed(driver);
  await driver.restartApp();

  expect([isNoticeShown, driver.getScore().home]).toEqual([true, 1]);
});

describe('when an import does not fit on the disk', () => {
  async function launchWithUnsavedImport() {
    const driver = await launchRunningMatch();
    await driver.createMatch({ matchId: 'other' });
    const { storage } = driver.services;
    limitRowCount(storage, (await storage.getAllKeys()).length);
    await driver.dispatch(matchesImported([buildMatch({ id: 'imported', nowMs: START_MS })]));
    return driver;
  }

  test('a goal in the match in play is still stored', async () => {
    const driver = await launchWithUnsavedImport();

    await scoreGoal(driver);
    const isNoticeShown = hasWriteFailed(driver);
    await driver.restartApp();

    expect([isNoticeShown, driver.getScore().home]).toEqual([true, 1]);
  });

  test('deleting a match makes room for it', async () => {
    const driver = await launchWithUnsavedImport();

    await driver.dispatch(matchDeleted({ matchId: 'other' }));
    const isNoticeShown = hasWriteFailed(driver);
    await driver.restartApp();

    expect([isNoticeShown, driver.getMatch('imported').state]).toEqual([false, 'finished']);
  });
});

describe('when a write stalls', () => {
  test.each([
    [4.999, false],
    [5, true],
    [20, false],
  ])('for 20 s, after %s s hasWriteFailed is %s', async (seconds, expectedValue) => {
    const driver = await launchRunningMatch();
    delayCalls(driver.services.storage, 'multiSet', 20);
    await scoreGoal(driver);

    await waitSeconds(seconds);

    expect(hasWriteFailed(driver)).toBe(expectedValue);
  });

  test('the match goes on', async () => {
    const driver = await launchRunningMatch();
    hangCalls(driver.services.storage, 'multiSet');

    await scoreGoal(driver);
    await scoreGoal(driver);
    await waitSeconds(900);

    expect([driver.getScore().home, driver.getMatch().state]).toEqual([2, 'break']);
  });

  test('the watch still gets its reply', async () => {
    const driver = await launchRunningMatch({ isSubscriber: true });
    hangCalls(driver.services.storage, 'multiSet');

    const command = { id: 'tap', matchId: MATCH_ID, type: 'pause' };
    const reply = driver.services.companion.injectCommand(command);
    await waitSeconds(1);

    expect(await reply).toEqual({ accepted: true, reason: null });
  });
});

describe('when a later write would complete before an earlier one', () => {
  async function launchWithSlowGoal() {
    const driver = await launchRunningMatch();
    const fault = delayCalls(driver.services.storage, 'multiSet', 8);
    await scoreGoal(driver);
    fault.mockRestore();
    return driver;
  }

  test('the latest version is the one stored', async () => {
    const driver = await launchWithSlowGoal();

    await scoreGoal(driver);
    await waitSeconds(10);
    await driver.restartApp();

    expect(driver.getScore().home).toBe(2);
  });

  test('a deleted match stays deleted', async () => {
    const driver = await launchWithSlowGoal();

    await driver.dispatch(matchDeleted({ matchId: MATCH_ID }));
    await waitSeconds(10);
    await driver.restartApp();

    expect(driver.select(selectMatches)).toEqual([]);
  });
});
