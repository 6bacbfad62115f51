import { buildMatch } from '../../dev/buildMatch';
import { createFakeServices } from '../../dev/createFakeServices';
import { storeMatches } from '../../dev/storeMatches';
import { createWatch } from '../../src/services/receivers/watch';
import { launchStore } from '../helpers/launchStore';
import { START_MS } from './helpers/companionStates';
import { listCaptures, readSource } from './helpers/nativeSources';
import { nativeWatch, resetNativeWatch, sendFromWatch } from './helpers/watchConnectivity';

jest.mock('react-native-watch-connectivity', () =>
  require('./helpers/watchConnectivity').loadWatchConnectivity(),
);

const COMMAND_SOURCE = readSource('targets/watch/Command.swift');
const CONNECTION_SOURCE = readSource('targets/watch/PhoneConnection.swift');

/** Builds the message of the Swift enum case `caseName`, taking every key from the Swift source. */
function buildSwiftMessage(caseName, matchId = 'match-1') {
  const findCapture = (pattern) => COMMAND_SOURCE.match(pattern)[1];
  const caseFields = findCapture(new RegExp(`case \\.${caseName}:\\s+return \\[(.+)\\]`));
  return {
    [findCapture(/"(\w+)": fields/)]: {
      ...JSON.parse(`{${caseFields}}`),
      [findCapture(/fields\["(\w+)"\] = UUID/)]: 'E621E1F8-C36C-495A-93FC-0C247A3E6E5F',
      [findCapture(/fields\["(\w+)"\] = matchId/)]: matchId,
    },
    [findCapture(/"(\w+)": expiresAt/)]: START_MS + 6000,
  };
}

/** Returns the services of a subscriber with one stored match and the real watch adapter. */
async function createServices(playedMinutes) {
  const services = createFakeServices();
  await services.billing.grantSubscription();
  await storeMatches(services.storage, [
    buildMatch({ id: 'match-1', nowMs: START_MS, playedMinutes }),
  ]);
  const watch = createWatch();
  return { ...services, companion: { publish: watch.show, onCommand: watch.onCommand } };
}

async function sendMessage(message) {
  const reply = sendFromWatch(message);
  await jest.advanceTimersByTimeAsync(0);
  return reply;
}

function getWatchState() {
  return JSON.parse(nativeWatch.updateApplicationContext.mock.lastCall[0].stateJson);
}

beforeEach(() => {
  jest.useFakeTimers({ now: START_MS });
  resetNativeWatch();
});

afterEach(() => jest.clearAllTimers());

test.each([
  ['start', 0, { state: 'running' }],
  ['pause', 5, { state: 'paused' }],
  ['homeGoal', 5, { homeScore: 1, awayScore: 0 }],
  ['awayGoal', 5, { homeScore: 0, awayScore: 1 }],
])('applies the Swift command %s', async (caseName, playedMinutes, expectedMatch) => {
  await launchStore(await createServices(playedMinutes));

  const reply = await sendMessage(buildSwiftMessage(caseName));

  expect(reply).toEqual({ accepted: true });
  expect(getWatchState().match).toMatchObject(expectedMatch);
});

test('starts the next period when a start follows a time-up in the background', async () => {
  await launchStore(await createServices(15 - 1 / 60));
  jest.setSystemTime(START_MS + 2000);

  await sendMessage(buildSwiftMessage('start'));

  expect(getWatchState().match).toMatchObject({ state: 'running', periodLabel: '2nd quarter' });
});

test('refuses with the reply keys that the watch reads', async () => {
  await launchStore(await createServices(5));

  const reply = await sendMessage(buildSwiftMessage('pause', 'deleted-match'));

  expect(Object.keys(reply).sort()).toEqual(listCaptures(CONNECTION_SOURCE, /reply\["(\w+)"\]/g));
  expect(getWatchState().refusals[reply.reason]).toEqual(expect.any(String));
});

test('discards a command after the expiry that Swift sends', async () => {
  await launchStore(await createServices(5));
  jest.setSystemTime(START_MS + 6001);

  const reply = await sendMessage(buildSwiftMessage('homeGoal'));

  expect(reply).toEqual({ accepted: false });
  expect(getWatchState().match.homeScore).toBe(0);
});
