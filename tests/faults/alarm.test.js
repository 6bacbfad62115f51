import { dismissAlarms, raiseTestAlert } from '../../src/redux/alertThunks';
import { selectFailingServices } from '../../src/redux/sessionSlice';
import { delayCalls, hangCalls, rejectCalls } from '../helpers/serviceFaults';
import { installFakeTimers, launchRunningMatch, waitSeconds } from '../helpers/storeDriver';

installFakeTimers();

describe.each([
  ['rejects', rejectCalls],
  ['hangs', hangCalls],
  ['answers late', (alarm, methodName) => delayCalls(alarm, methodName, 8)],
])('when play %s', (_, injectFault) => {
  async function playPeriodWithFault() {
    const driver = await launchRunningMatch();
    const fault = injectFault(driver.services.alarm, 'play');
    await waitSeconds(910);
    return { driver, fault };
  }

  test('the period ends with its banner, and the user is told', async () => {
    const { driver } = await playPeriodWithFault();

    expect(driver.getMatch().state).toBe('break');
    expect(driver.getBannerTitles()).toEqual(['Time! End of 1st quarter']);
    expect(driver.select(selectFailingServices).alarm).toBe(true);
  });

  test('the banner can be dismissed', async () => {
    const { driver } = await playPeriodWithFault();

    await driver.dispatch(dismissAlarms());

    expect(driver.getBannerTitles()).toEqual([]);
  });

  test('the next alarm that plays clears the notice', async () => {
    const { driver, fault } = await playPeriodWithFault();
    fault.mockRestore();

    await driver.dispatch(raiseTestAlert());

    expect(driver.select(selectFailingServices).alarm).toBe(false);
  });
});
