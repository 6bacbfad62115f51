import { purchasePlan } from '../../src/redux/billingThunks';
import { selectIsSubscriber } from '../../src/redux/sessionSlice';
import { delayCalls, hangCalls, rejectCalls } from '../helpers/serviceFaults';
import { installFakeTimers, launchRunningMatch, waitSeconds } from '../helpers/storeDriver';

installFakeTimers();

test.each([
  ['rejects', rejectCalls],
  ['hangs', hangCalls],
  ['answers late', (billing, methodName) => delayCalls(billing, methodName, 600)],
])('launches with the cached entitlement when getEntitlement %s', async (_, injectFault) => {
  const driver = await launchRunningMatch({ isSubscriber: true });
  injectFault(driver.services.billing, 'getEntitlement');

  await driver.restartApp({ closedSeconds: 60 });

  expect([driver.select(selectIsSubscriber), driver.getClock()]).toEqual([true, '14:00']);
  expect(driver.getPublishedState().status).toBe('match');
});

test('keeps a purchase when an earlier refresh answers "inactive" after it', async () => {
  const driver = await launchRunningMatch();
  const staleEntitlement = await driver.services.billing.getEntitlement();
  driver.services.billing.getEntitlement = async () => staleEntitlement;
  delayCalls(driver.services.billing, 'getEntitlement', 10);
  await driver.enterForeground();

  driver.appStore.store.dispatch(purchasePlan('pro.monthly'));
  await waitSeconds(10);

  expect(driver.select(selectIsSubscriber)).toBe(true);
});

test.each([
  ['hangs', (billing) => hangCalls(billing, 'purchase')],
  [
    'is refused late',
    (billing) => Object.assign(billing, { isSlow: true, failureCode: 'refused' }),
  ],
])('times out and lets the match go on when a purchase %s', async (_, injectFault) => {
  const driver = await launchRunningMatch();
  injectFault(driver.services.billing);

  const failure = driver.appStore.store
    .dispatch(purchasePlan('pro.monthly'))
    .catch((error) => error);
  await waitSeconds(900);

  expect(await failure).toMatchObject({ code: 'timeout' });
  expect(driver.select(selectIsSubscriber)).toBe(false);
  expect(driver.getAlarmTypes()).toEqual(['period_end']);
});
