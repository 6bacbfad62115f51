import { requireNativeModule } from 'expo';

import { createBilling } from '../../src/services/billing.ios';
import { listCaptures, readSource } from './helpers/nativeSources';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const MODULE_SOURCE = readSource('modules/subscription-store/ios/SubscriptionStoreModule.swift');
const CLIENT_SOURCE = readSource('modules/subscription-store/ios/StoreKitClient.swift');
const ADAPTER_SOURCE = readSource('src/services/billing.ios.js');

const PLAN_ID = 'app.pushback.timer.pro.yearly';
const SAMPLE_VALUES = {
  productId: PLAN_ID,
  price: 14.99,
  displayPrice: '€ 14,99',
  isVerified: true,
  isRevoked: false,
  expiresAtMs: 4_000_000_000_000,
};

/** Returns a dictionary with exactly the keys that the Swift function `functionName` writes. */
function buildSwiftDictionary(functionName) {
  const [body] = CLIENT_SOURCE.match(new RegExp(`func ${functionName}\\([^]*?\\n  }\\n`));
  const keys = listCaptures(body, /"(\w+)"(?::|\] =)/g);
  return Object.fromEntries(keys.map((key) => [key, SAMPLE_VALUES[key]]));
}

function createBillingWith(nativeModule) {
  requireNativeModule.mockReturnValue(nativeModule);
  return createBilling();
}

test('requires the module by its Swift name', () => {
  createBillingWith({});

  expect(requireNativeModule.mock.lastCall).toEqual(listCaptures(MODULE_SOURCE, /Name\("(\w+)"/g));
});

test('calls exactly the functions that Swift defines', () => {
  expect(listCaptures(ADAPTER_SOURCE, /store\.(?!addListener)(\w+)\(/g)).toEqual(
    listCaptures(MODULE_SOURCE, /AsyncFunction\("(\w+)"/g),
  );
});

test.each([/Events\("(\w+)"/g, /sendEvent\("(\w+)"/g])('listens to the event of %s', (pattern) => {
  expect(listCaptures(ADAPTER_SOURCE, /addListener\('(\w+)'/g)).toEqual(
    listCaptures(MODULE_SOURCE, pattern),
  );
});

test('builds an offer from the product fields that Swift sends', async () => {
  const billing = createBillingWith({
    getProducts: async () => [buildSwiftDictionary('serializeProduct')],
  });

  expect(await billing.getOffers()).toEqual([
    { planId: PLAN_ID, period: 'year', price: 14.99, displayPrice: '€ 14,99' },
  ]);
});

test('gets the transaction fields from Swift that the entitlement depends on', () => {
  expect(buildSwiftDictionary('serializeTransaction')).toStrictEqual({
    productId: PLAN_ID,
    isVerified: true,
    isRevoked: false,
    expiresAtMs: 4_000_000_000_000,
  });
});

test('unlocks with the purchase result that Swift sends', async () => {
  const [, outcome, key] = CLIENT_SOURCE.match(/"outcome": "(\w+)", "(\w+)": serializeTransaction/);
  const billing = createBillingWith({
    purchase: async () => ({ outcome, [key]: buildSwiftDictionary('serializeTransaction') }),
  });

  expect(await billing.purchase(PLAN_ID)).toMatchObject({
    active: true,
    expiresAt: 4_000_000_000_000,
  });
});

test.each(listCaptures(CLIENT_SOURCE, /"outcome": "(?!success)(\w+)"/g))(
  'has a failure code for the Swift outcome %s',
  async (outcome) => {
    const billing = createBillingWith({ purchase: async () => ({ outcome }) });

    await expect(billing.purchase(PLAN_ID)).rejects.toMatchObject({
      code: expect.stringMatching(/^(cancelled|pending|refused|unavailable)$/),
    });
  },
);
