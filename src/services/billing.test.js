// The extension selects the Android implementation under the iOS preset too.
import { createBilling } from './billing.js';

test.each(['getOffers', 'purchase', 'restore', 'getEntitlement'])(
  'reports %s as unavailable',
  async (method) => {
    await expect(createBilling()[method]()).rejects.toMatchObject({ code: 'unavailable' });
  },
);

test('lets an entitlement listener unsubscribe', () => {
  expect(createBilling().onEntitlementChange(jest.fn())).not.toThrow();
});
