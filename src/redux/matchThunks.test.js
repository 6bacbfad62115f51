import {
  installFakeTimers,
  launchDriver,
  launchRunningMatch,
  MATCH_ID,
} from '../../tests/helpers/storeDriver';
import { goalScored, scoreCorrected } from './matchCommands';
import { selectMatches } from './matchesSlice';
import { undoLastEvent } from './matchThunks';
import { selectAlertPermission } from './sessionSlice';

installFakeTimers();

describe('saving a new match', () => {
  test('creates one match on a double tap', async () => {
    const driver = await launchDriver();

    await Promise.all([driver.createMatch(), driver.createMatch()]);

    expect(driver.select(selectMatches)).toHaveLength(1);
  });

  test('requests the notification permission, which the launch does not', async () => {
    const driver = await launchDriver();
    const permissionAtLaunch = driver.select(selectAlertPermission);

    await driver.createMatch();

    expect(permissionAtLaunch).toBe('undetermined');
    expect(driver.select(selectAlertPermission)).toBe('granted');
  });

  test('requests no permission while another match is running', async () => {
    const driver = await launchRunningMatch();
    driver.services.alerts.permission = 'undetermined';

    await driver.createMatch({ matchId: 'other' });

    expect(driver.services.alerts.permission).toBe('undetermined');
  });
});

describe('undo', () => {
  test('removes a goal without a log row, and returns it', async () => {
    const driver = await launchRunningMatch();
    await driver.sendCommand(goalScored, { team: 'home' });

    const entry = await driver.dispatch(undoLastEvent(MATCH_ID));

    expect(entry.event).toMatchObject({ type: 'goal', team: 'home' });
    expect(driver.getEventTypes()).toEqual(['period_start']);
  });

  test('brings back the goal that a correction cancelled', async () => {
    const driver = await launchRunningMatch();
    await driver.sendCommand(goalScored, { team: 'home' });
    await driver.sendCommand(scoreCorrected, { team: 'home', delta: -1 });

    await driver.dispatch(undoLastEvent(MATCH_ID));

    expect(driver.getScore()).toEqual({ home: 1, away: 0 });
  });

  test("removes a subscriber's card", async () => {
    const driver = await launchRunningMatch({ isSubscriber: true });
    await driver.addCard();

    const entry = await driver.dispatch(undoLastEvent(MATCH_ID));

    expect(entry.card).toMatchObject({ colour: 'green', playerNumber: 7 });
    expect(driver.getMatch().cards).toEqual([]);
  });

  test('skips a card after the subscription lapses', async () => {
    const driver = await launchRunningMatch({ isSubscriber: true });
    await driver.sendCommand(goalScored, { team: 'home' });
    await driver.addCard();
    await driver.expireSubscription();

    await driver.dispatch(undoLastEvent(MATCH_ID));

    expect(driver.getEventTypes()).toEqual(['period_start', 'card']);
  });

  test.each([MATCH_ID, 'unknown'])('returns null with nothing to undo in %s', async (matchId) => {
    const driver = await launchRunningMatch();

    expect(await driver.dispatch(undoLastEvent(matchId))).toBeNull();
  });
});
