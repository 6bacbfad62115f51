import { goalScored, matchEnded } from '../../src/redux/matchCommands';
import { selectFailingServices } from '../../src/redux/sessionSlice';
import { delayCalls, hangCalls, rejectCalls } from '../helpers/serviceFaults';
import {
  installFakeTimers,
  launchDriver,
  launchRunningMatch,
  MATCH_ID,
  waitSeconds,
} from '../helpers/storeDriver';

installFakeTimers();

function isCompanionFailing(driver) {
  return driver.select(selectFailingServices).companion;
}

describe.each([
  ['rejects', rejectCalls],
  ['hangs', hangCalls],
  ['answers late', (companion, methodName) => delayCalls(companion, methodName, 8)],
])('when publish %s', (_, injectFault) => {
  async function scoreWithFault() {
    const driver = await launchRunningMatch({ isSubscriber: true });
    const fault = injectFault(driver.services.companion, 'publish');
    await driver.sendCommand(goalScored, { team: 'home' });
    await waitSeconds(10);
    return { driver, fault };
  }

  test('the user is told', async () => {
    const { driver } = await scoreWithFault();

    expect(isCompanionFailing(driver)).toBe(true);
  });

  test('the match is still stored, and the watch still controls it', async () => {
    const { driver } = await scoreWithFault();

    await driver.services.companion.injectCommand({ id: 'tap', matchId: MATCH_ID, type: 'pause' });
    await driver.restartApp();

    expect([driver.getScore().home, driver.getMatch().state]).toEqual([1, 'paused']);
  });

  test('returning to the app publishes the state and clears the notice', async () => {
    const { driver, fault } = await scoreWithFault();
    fault.mockRestore();

    await driver.enterForeground();

    expect(driver.getPublishedState().match.homeScore).toBe(1);
    expect(isCompanionFailing(driver)).toBe(false);
  });
});

test('reports nothing when a publish times out after a later one succeeded', async () => {
  const driver = await launchRunningMatch({ isSubscriber: true });
  const fault = hangCalls(driver.services.companion, 'publish');
  await driver.sendCommand(goalScored, { team: 'home' });
  fault.mockRestore();

  await driver.sendCommand(goalScored, { team: 'home' });
  await waitSeconds(10);

  expect([driver.getPublishedState().match.homeScore, isCompanionFailing(driver)]).toEqual([
    2,
    false,
  ]);
});

test('ends the lock screen on the next foreground when ending it failed', async () => {
  const driver = await launchRunningMatch({ isSubscriber: true });
  const fault = rejectCalls(driver.services.companion, 'publish');
  await driver.sendCommand(matchEnded);
  fault.mockRestore();

  await driver.enterForeground();

  expect(driver.getPublishedState().match).toBeNull();
});

test('reports nothing to a free user', async () => {
  const driver = await launchDriver();
  rejectCalls(driver.services.companion, 'publish');

  await driver.restartApp();
  await driver.startMatch();

  expect(isCompanionFailing(driver)).toBe(false);
});
