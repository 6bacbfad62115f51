import {
  installFakeTimers,
  launchDriver,
  START_MS,
  waitSeconds,
} from '../../tests/helpers/storeDriver';
import { loadOffers, purchasePlan, restorePurchases } from './billingThunks';
import { entitlementReceived, selectEntitlement } from './entitlementSlice';
import { selectIsSubscriber } from './sessionSlice';

const WEEK_SECONDS = 604_800;

installFakeTimers();

/** Dispatches `thunk`, and after `seconds` returns its value, its error code or 'unsettled'. */
async function getOutcomeAfter(driver, thunk, seconds) {
  let outcome = 'unsettled';
  driver.appStore.store.dispatch(thunk).then(
    (value) => (outcome = value),
    (error) => (outcome = error.code),
  );
  await waitSeconds(seconds);
  return outcome;
}

async function launchOfflineSubscriber() {
  const driver = await launchDriver();
  await driver.grantSubscription();
  driver.services.billing.failureCode = 'unavailable';
  return driver;
}

test('loads the two plans', async () => {
  const driver = await launchDriver();

  const offers = await driver.dispatch(loadOffers());

  expect(offers.map((offer) => offer.planId)).toEqual(['pro.yearly', 'pro.monthly']);
});

test('unlocks on a purchase', async () => {
  const driver = await launchDriver();

  const outcome = await getOutcomeAfter(driver, purchasePlan('pro.monthly'), 1);

  expect([outcome, driver.select(selectIsSubscriber)]).toEqual([true, true]);
});

test.each(['cancelled', 'unavailable', 'refused', 'pending'])(
  'rejects a purchase with %s and keeps the entitlement',
  async (failureCode) => {
    const driver = await launchDriver();
    const expectedEntitlement = driver.select(selectEntitlement);
    driver.services.billing.failureCode = failureCode;

    const outcome = await getOutcomeAfter(driver, purchasePlan('pro.monthly'), 1);

    expect(outcome).toBe(failureCode);
    expect(driver.select(selectEntitlement)).toBe(expectedEntitlement);
  },
);

test('unlocks when a pending purchase is approved', async () => {
  const driver = await launchDriver();
  driver.services.billing.failureCode = 'pending';
  await getOutcomeAfter(driver, purchasePlan('pro.monthly'), 1);

  await driver.grantSubscription();

  expect(driver.select(selectIsSubscriber)).toBe(true);
});

describe.each([
  ['offers', loadOffers()],
  ['purchase', purchasePlan('pro.monthly')],
  ['restore', restorePurchases()],
])('a slow %s request', (_, thunk) => {
  test.each([
    [14.999, 'unsettled'],
    [15, 'timeout'],
  ])('after %s s gives %s', async (seconds, expectedOutcome) => {
    const driver = await launchDriver();
    driver.services.billing.isSlow = true;

    expect(await getOutcomeAfter(driver, thunk, seconds)).toBe(expectedOutcome);
  });
});

test('unlocks when a purchase succeeds after the timeout', async () => {
  const driver = await launchDriver();
  driver.services.billing.isSlow = true;

  const outcome = await getOutcomeAfter(driver, purchasePlan('pro.monthly'), 21);

  expect([outcome, driver.select(selectIsSubscriber)]).toEqual(['timeout', true]);
});

test('restores an earlier purchase', async () => {
  const driver = await launchDriver();
  await driver.grantSubscription();
  await driver.dispatch(entitlementReceived({ active: false, checkedAt: START_MS }));

  const isRestored = await driver.dispatch(restorePurchases());

  expect([isRestored, driver.select(selectIsSubscriber)]).toEqual([true, true]);
});

test('has nothing to restore without a purchase', async () => {
  const driver = await launchDriver();

  expect(await driver.dispatch(restorePurchases())).toBe(false);
});

describe.each([
  [WEEK_SECONDS, true],
  [WEEK_SECONDS + 0.001, false],
])('%s s after the last answer of the store', (seconds, isSubscriber) => {
  test(`an open app has isSubscriber=${isSubscriber}`, async () => {
    const driver = await launchOfflineSubscriber();

    await waitSeconds(seconds);

    expect(driver.select(selectIsSubscriber)).toBe(isSubscriber);
  });

  test(`a relaunched app has isSubscriber=${isSubscriber}`, async () => {
    const driver = await launchOfflineSubscriber();

    await driver.restartApp({ closedSeconds: seconds });

    expect(driver.select(selectIsSubscriber)).toBe(isSubscriber);
  });
});

test('does not move checkedAt while the store is unreachable', async () => {
  const driver = await launchOfflineSubscriber();
  await waitSeconds(3600);

  await driver.enterForeground();

  expect(driver.select(selectEntitlement).checkedAt).toBe(START_MS);
});

test('unlocks again when the store answers after the 7 days', async () => {
  const driver = await launchOfflineSubscriber();
  await waitSeconds(2 * WEEK_SECONDS);
  driver.services.billing.failureCode = null;

  await driver.enterForeground();

  expect(driver.select(selectIsSubscriber)).toBe(true);
});

test.each([
  ['launch', (driver) => driver.restartApp()],
  ['foreground', (driver) => driver.enterForeground()],
])('applies an inactive answer on %s at once', async (_, reopenApp) => {
  const driver = await launchDriver();
  await driver.grantSubscription();
  const lapsedEntitlement = { active: false, productId: null, expiresAt: null, checkedAt: 1 };
  jest.spyOn(driver.services.billing, 'getEntitlement').mockResolvedValue(lapsedEntitlement);

  await reopenApp(driver);

  expect(driver.select(selectIsSubscriber)).toBe(false);
});

test('locks at once when the store reports a lapse', async () => {
  const driver = await launchDriver();
  await driver.grantSubscription();

  await driver.expireSubscription();

  expect(driver.select(selectIsSubscriber)).toBe(false);
});
