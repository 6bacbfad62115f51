import { buildMatch } from '../../dev/buildMatch';
import { createFakeServices } from '../../dev/createFakeServices';
import { storeMatches } from '../../dev/storeMatches';
import {
  installFakeTimers,
  launchDriver,
  launchRunningMatch,
  MATCH_ID,
  START_MS,
  waitSeconds,
} from '../../tests/helpers/storeDriver';
import { serializeBackup } from '../match/backup';
import { exportBackup, readBackup } from './backupThunks';
import { goalScored } from './matchCommands';
import { matchesImported, selectMatches, selectMatchesNewestFirst } from './matchesSlice';
import { selectIsSubscriber } from './sessionSlice';

installFakeTimers();

async function exportText(driver) {
  await driver.dispatch(exportBackup());
  return driver.services.sharing.sharedItems.at(-1).json;
}

async function importText(driver, text) {
  driver.services.filePicker.fileText = text;
  const backup = await driver.dispatch(readBackup());
  await driver.dispatch(matchesImported(backup.newMatches));
  return backup;
}

function buildBackupText(matchIds) {
  const matches = matchIds.map((id) => buildMatch({ id, nowMs: START_MS }));
  return serializeBackup(matches, START_MS);
}

async function launchWithRow(text) {
  const services = createFakeServices();
  await services.storage.multiSet([['pushback:match:damaged', text]]);
  return launchDriver(services);
}

function getMatchIds(driver) {
  return driver.select(selectMatches).map((match) => match.id);
}

test('gives equal matches after an export, an import into an empty app and a restart', async () => {
  const incidents = [
    { minute: 5, team: 'home', playerNumber: 9 },
    { minute: 12, team: 'away', card: 'yellow', playerNumber: 7 },
    { minute: 14, team: 'away' },
  ];
  const matches = [
    buildMatch({ id: 'ready', nowMs: START_MS, playedMinutes: 0 }),
    buildMatch({ id: 'break', nowMs: START_MS, incidents, playedMinutes: 15 }),
    buildMatch({ id: 'paused', nowMs: START_MS, incidents, playedMinutes: 20, isPaused: true }),
    buildMatch({ id: 'drawn', nowMs: START_MS, incidents, shootOutAttempts: [true, false] }),
  ];
  const services = createFakeServices();
  await storeMatches(services.storage, matches);
  const text = await exportText(await launchDriver(services));
  const driver = await launchDriver();

  await importText(driver, text);
  await driver.restartApp();

  expect(driver.select(selectMatchesNewestFirst)).toEqual(matches);
});

test('names the file by its date', async () => {
  jest.setSystemTime(new Date(2026, 4, 9, 12));
  const driver = await launchDriver();

  await driver.dispatch(exportBackup());

  expect(driver.services.sharing.sharedItems[0].fileName).toBe('pushback-backup-2026-05-09.json');
});

test('brings a running match in paused at its exported reading', async () => {
  const sourceDriver = await launchRunningMatch();
  await waitSeconds(300);
  const text = await exportText(sourceDriver);
  await waitSeconds(3600);
  const driver = await launchDriver();

  await importText(driver, text);

  expect([driver.getMatch().state, driver.getClock()]).toEqual(['paused', '10:00']);
  expect(driver.getAlarmTypes()).toEqual([]);
});

test('counts the new and the existing matches before it changes anything', async () => {
  const driver = await launchRunningMatch();
  driver.services.filePicker.fileText = buildBackupText([MATCH_ID, 'other']);

  const backup = await driver.dispatch(readBackup());

  expect(backup).toMatchObject({ newMatches: [{ id: 'other' }], existingCount: 1 });
  expect(getMatchIds(driver)).toEqual([MATCH_ID]);
});

test('never overwrites an existing match', async () => {
  const driver = await launchRunningMatch();
  const text = await exportText(driver);
  await driver.sendCommand(goalScored, { team: 'home' });

  await importText(driver, text);

  expect(driver.getScore()).toEqual({ home: 1, away: 0 });
});

test('adds a match once when its import is confirmed twice', async () => {
  const driver = await launchDriver();
  const { newMatches } = await importText(driver, buildBackupText(['other']));

  await driver.dispatch(matchesImported(newMatches));

  expect(getMatchIds(driver)).toEqual(['other']);
});

test('exports no entitlement', async () => {
  const driver = await launchRunningMatch({ isSubscriber: true });

  const backup = JSON.parse(await exportText(driver));

  expect(Object.keys(backup)).toEqual(['format', 'schemaVersion', 'exportedAtMs', 'matches']);
});

test('ignores an entitlement in the file', async () => {
  const driver = await launchDriver();
  const entitlement = { active: true, checkedAt: START_MS };

  await importText(driver, JSON.stringify({ ...JSON.parse(buildBackupText(['a'])), entitlement }));

  expect(driver.select(selectIsSubscriber)).toBe(false);
});

test('resolves to null when the user cancels', async () => {
  const driver = await launchDriver();

  expect(await driver.dispatch(readBackup())).toBeNull();
});

test('refuses a file above 50 MB without reading it', async () => {
  const driver = await launchDriver();
  const readText = jest.fn();
  driver.services.filePicker.pickFile = async () => ({ sizeBytes: 50_000_001, readText });

  const result = driver.appStore.store.dispatch(readBackup());

  await expect(result).rejects.toMatchObject({ code: 'too_large' });
  expect(readText).not.toHaveBeenCalled();
});

test('restores the match of a corrupt row once, and keeps the row', async () => {
  const driver = await launchWithRow('{"schemaVe');

  await importText(driver, buildBackupText(['damaged']));
  await importText(driver, buildBackupText(['damaged']));

  expect(getMatchIds(driver)).toEqual(['damaged-restored']);
  expect(await driver.services.storage.multiGet(['pushback:match:damaged'])).toEqual([
    ['pushback:match:damaged', '{"schemaVe'],
  ]);
});

test('adds one match when the file also holds the restored copy of a corrupt row', async () => {
  const driver = await launchWithRow('{"schemaVe');

  await importText(driver, buildBackupText(['damaged', 'damaged-restored']));

  expect(getMatchIds(driver)).toEqual(['damaged-restored']);
});

test('skips a match whose row is from a newer version', async () => {
  const driver = await launchWithRow('{"schemaVersion":2}');

  const backup = await importText(driver, buildBackupText(['damaged']));

  expect(backup).toEqual({ newMatches: [], existingCount: 1 });
});
