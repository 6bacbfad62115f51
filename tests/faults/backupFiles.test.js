import { buildMatch } from '../../dev/buildMatch';
import { serializeBackup } from '../../src/match/backup';
import { exportBackup, readBackup } from '../../src/redux/backupThunks';
import { selectMatches } from '../../src/redux/matchesSlice';
import { delayCalls, hangCalls, rejectCalls } from '../helpers/serviceFaults';
import {
  installFakeTimers,
  launchRunningMatch,
  START_MS,
  waitSeconds,
} from '../helpers/storeDriver';

const BACKUP_TEXT = serializeBackup([buildMatch({ id: 'other', nowMs: START_MS })], START_MS);

installFakeTimers();

/** Starts `thunk`, and after 60 s returns its value, its error or 'unsettled'. */
async function getOutcome(driver, thunk) {
  let outcome = 'unsettled';
  const setOutcome = (value) => (outcome = value);
  driver.appStore.store.dispatch(thunk).then(setOutcome, setOutcome);
  await waitSeconds(60);
  return outcome;
}

function getMatchState(driver) {
  return { matchCount: driver.select(selectMatches).length, clock: driver.getClock() };
}

test.each([
  ['rejects', rejectCalls, expect.any(Error)],
  ['hangs', hangCalls, 'unsettled'],
])('changes nothing when pickFile %s', async (_, injectFault, expectedOutcome) => {
  const driver = await launchRunningMatch();
  injectFault(driver.services.filePicker, 'pickFile');

  const outcome = await getOutcome(driver, readBackup());

  expect(outcome).toEqual(expectedOutcome);
  expect(getMatchState(driver)).toEqual({ matchCount: 1, clock: '14:00' });
});

test.each([
  ['rejects', rejectCalls, undefined],
  ['hangs', hangCalls, 'timeout'],
  ['answers late', (file, methodName) => delayCalls(file, methodName, 45), 'timeout'],
])('rejects and changes nothing when readText %s', async (_, injectFault, expectedCode) => {
  const driver = await launchRunningMatch();
  const file = { sizeBytes: BACKUP_TEXT.length, readText: async () => BACKUP_TEXT };
  injectFault(file, 'readText');
  driver.services.filePicker.pickFile = async () => file;

  const outcome = await getOutcome(driver, readBackup());

  expect([outcome instanceof Error, outcome.code]).toEqual([true, expectedCode]);
  expect(getMatchState(driver)).toEqual({ matchCount: 1, clock: '14:00' });
});

test('lets the user take longer than the read timeout to pick a file', async () => {
  const driver = await launchRunningMatch();
  driver.services.filePicker.fileText = BACKUP_TEXT;
  delayCalls(driver.services.filePicker, 'pickFile', 45);

  const outcome = await getOutcome(driver, readBackup());

  expect(outcome).toMatchObject({ newMatches: [{ id: 'other' }] });
});

test('rejects an export when the share sheet fails', async () => {
  const driver = await launchRunningMatch();
  driver.services.sharing.isFailing = true;

  const outcome = await getOutcome(driver, exportBackup());

  expect(outcome).toEqual(expect.any(Error));
  expect(getMatchState(driver)).toEqual({ matchCount: 1, clock: '14:00' });
});
