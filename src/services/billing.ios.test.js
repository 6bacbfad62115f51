import { requireNativeModule } from 'expo';

import { flushPromises } from '../../tests/native/helpers/appState';
import { createBilling } from './billing.ios';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const NOW_MS = 1_800_000_000_000;
const MONTHLY = 'app.pushback.timer.pro.monthly';
const YEARLY = 'app.pushback.timer.pro.yearly';
const TRANSACTION = {
  productId: YEARLY,
  isVerified: true,
  isRevoked: false,
  expiresAtMs: 1_830_000_000_000,
};
const ACTIVE = { active: true, productId: YEARLY, expiresAt: 1_830_000_000_000, checkedAt: NOW_MS };
const INACTIVE = { active: false, productId: null, expiresAt: null, checkedAt: NOW_MS };

let store;
let billing;

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);
  store = Object.assign(new globalThis.expo.EventEmitter(), {
    getProducts: jest.fn().mockResolvedValue([]),
    purchase: jest.fn(),
    sync: jest.fn().mockResolvedValue({ outcome: 'success' }),
    getCurrentEntitlements: jest.fn().mockResolvedValue([]),
  });
  requireNativeModule.mockReturnValue(store);
  billing = createBilling();
});

describe('getOffers', () => {
  test('lists the monthly plan first, at the prices of the store', async () => {
    store.getProducts.mockResolvedValue([
      { productId: YEARLY, price: 14.99, displayPrice: '€ 14,99' },
      { productId: MONTHLY, price: 1.99, displayPrice: '€ 1,99' },
    ]);

    expect(await billing.getOffers()).toEqual([
      { planId: MONTHLY, period: 'month', price: 1.99, displayPrice: '€ 1,99' },
      { planId: YEARLY, period: 'year', price: 14.99, displayPrice: '€ 14,99' },
    ]);
    expect(store.getProducts).toHaveBeenCalledWith([MONTHLY, YEARLY]);
  });

  test('is unavailable when the store has neither product', async () => {
    await expect(billing.getOffers()).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('is unavailable when the request fails', async () => {
    store.getProducts.mockRejectedValue(new Error('offline'));

    await expect(billing.getOffers()).rejects.toMatchObject({ code: 'unavailable' });
  });
});

describe('getEntitlement', () => {
  test('is active for a verified transaction', async () => {
    store.getCurrentEntitlements.mockResolvedValue([TRANSACTION]);

    expect(await billing.getEntitlement()).toEqual(ACTIVE);
  });

  test('stays active in the billing grace period', async () => {
    store.getCurrentEntitlements.mockResolvedValue([{ ...TRANSACTION, expiresAtMs: NOW_MS - 1 }]);

    expect(await billing.getEntitlement()).toMatchObject({ active: true });
  });

  test.each([
    ['unverified', { isVerified: false }],
    ['refunded', { isRevoked: true }],
    ['for another product', { productId: 'other' }],
  ])('is inactive for a transaction that is %s', async (description, overrides) => {
    store.getCurrentEntitlements.mockResolvedValue([{ ...TRANSACTION, ...overrides }]);

    expect(await billing.getEntitlement()).toEqual(INACTIVE);
  });

  test('rejects instead of answering inactive when the store fails', async () => {
    store.getCurrentEntitlements.mockRejectedValue(new Error('failed'));

    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'unavailable' });
  });
});

describe('purchase', () => {
  test('unlocks before the current entitlements list the transaction', async () => {
    store.purchase.mockResolvedValue({ outcome: 'success', transaction: TRANSACTION });

    expect(await billing.purchase(YEARLY)).toEqual(ACTIVE);
    expect(store.purchase).toHaveBeenCalledWith(YEARLY);
  });

  test.each([
    ['unverified', { isVerified: false }],
    ['expired', { expiresAtMs: NOW_MS - 1 }],
  ])('is refused when its transaction is %s', async (description, overrides) => {
    const transaction = { ...TRANSACTION, ...overrides };
    store.purchase.mockResolvedValue({ outcome: 'success', transaction });

    await expect(billing.purchase(YEARLY)).rejects.toMatchObject({ code: 'refused' });
  });

  test.each([
    ['cancelled', 'cancelled'],
    ['pending', 'pending'],
    ['unreachable', 'unavailable'],
    ['product_not_found', 'unavailable'],
    ['failed', 'refused'],
  ])('maps the outcome %s to the code %s', async (outcome, code) => {
    store.purchase.mockResolvedValue({ outcome });

    await expect(billing.purchase(YEARLY)).rejects.toMatchObject({ code });
  });
});

describe('restore', () => {
  test('returns the entitlement that the sync has brought in', async () => {
    store.sync.mockImplementation(async () => {
      store.getCurrentEntitlements.mockResolvedValue([TRANSACTION]);
      return { outcome: 'success' };
    });

    expect(await billing.restore()).toEqual(ACTIVE);
  });

  test('returns null when there is nothing to restore', async () => {
    expect(await billing.restore()).toBeNull();
  });

  test('reports a cancelled sign-in', async () => {
    store.sync.mockResolvedValue({ outcome: 'cancelled' });

    await expect(billing.restore()).rejects.toMatchObject({ code: 'cancelled' });
  });
});

describe('onEntitlementChange', () => {
  test.each([
    ['a renewal or an approved purchase', [TRANSACTION], ACTIVE],
    ['a refund', [], INACTIVE],
  ])('reports %s', async (description, transactions, expectedEntitlement) => {
    const listener = jest.fn();
    billing.onEntitlementChange(listener);
    store.getCurrentEntitlements.mockResolvedValue(transactions);

    store.emit('onTransactionUpdate');
    await flushPromises();

    expect(listener.mock.calls).toEqual([[expectedEntitlement]]);
  });

  test('stops after the listener has unsubscribed', async () => {
    const listener = jest.fn();
    const unsubscribe = billing.onEntitlementChange(listener);

    unsubscribe();
    store.emit('onTransactionUpdate');
    await flushPromises();

    expect(listener).not.toHaveBeenCalled();
  });
});
