import { requireNativeModule } from 'expo';

import { createLockScreenNotification } from '../../src/services/receivers/lockScreenNotification';
import { START_MS } from './helpers/companionStates';
import { listCaptures, readSource } from './helpers/nativeSources';
import { buildRealState, MATCH_STATES } from './helpers/realStates';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), requireNativeModule: jest.fn() }));

const KOTLIN_DIRECTORY =
  'modules/lock-screen-notification/android/src/main/java/app/pushback/lockscreen';
const MODULE_SOURCE = readSource(`${KOTLIN_DIRECTORY}/LockScreenNotificationModule.kt`);
const NOTIFICATION_SOURCE = readSource(`${KOTLIN_DIRECTORY}/MatchNotification.kt`);

let nativeModule;

async function sendStatus(matchState) {
  await createLockScreenNotification().show(buildRealState(matchState));
  return JSON.parse(nativeModule.show.mock.lastCall[0]);
}

function listKeysReadFrom(variableName) {
  return listCaptures(NOTIFICATION_SOURCE, new RegExp(`${variableName}\\.\\w+\\("(\\w+)"`, 'g'));
}

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(START_MS);
  const functionNames = listCaptures(MODULE_SOURCE, /AsyncFunction(?:<\w+>)?\("(\w+)"/g);
  nativeModule = Object.fromEntries(functionNames.map((name) => [name, jest.fn()]));
  requireNativeModule.mockReturnValue(nativeModule);
});

test('requires the module by its Kotlin name', () => {
  createLockScreenNotification();

  expect(requireNativeModule.mock.lastCall).toEqual(listCaptures(MODULE_SOURCE, /Name\("(\w+)"/g));
});

test('hides the notification with a function that Kotlin defines', async () => {
  await createLockScreenNotification().show(buildRealState(null));

  expect(nativeModule.hide.mock.calls).toEqual([[]]);
});

test.each(MATCH_STATES)('sends the keys that Kotlin reads in the state %s', async (matchState) => {
  const status = await sendStatus(matchState);

  expect(Object.keys(status).sort()).toEqual(listKeysReadFrom('status'));
  expect(Object.keys(status.current).sort()).toEqual(listKeysReadFrom('content'));
});

test.each(['running', 'break'])('sends the expired content of the state %s', async (matchState) => {
  const { expired } = await sendStatus(matchState);

  expect(Object.keys(expired).sort()).toEqual(listKeysReadFrom('content'));
});

test('lets the chronometer and the notification expire when the period ends', async () => {
  expect(await sendStatus('running')).toMatchObject({
    title: 'Riverside 1–0 Northgate',
    current: { text: '1st quarter', chronometerBaseMs: START_MS + 30_000 },
    expiresAtMs: START_MS + 30_000,
  });
});
