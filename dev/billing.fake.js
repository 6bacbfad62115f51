import { createListenerSet } from './listenerSet';

const DAY_MS = 86_400_000;
const PURCHASE_DELAY_MS = 500;
const SLOW_DELAY_MS = 20_000;
const STORAGE_KEY = 'dev:last-purchase';

const OFFERS = [
  { planId: 'pro.yearly', period: 'year', price: 14.99, displayPrice: '€14.99' },
  { planId: 'pro.monthly', period: 'month', price: 1.99, displayPrice: '€1.99' },
];

function createBillingError(code) {
  return Object.assign(new Error(`Fake store failure: code=${code}`), { code });
}

function waitFor(delayMs) {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/**
 * A store with two plans. Set `failureCode` to 'cancelled', 'refused' or 'pending' to fail a
 * purchase, or to 'unavailable' to fail every call; set `isSlow` to answer after 20 s. The last
 * purchase is kept in `storage`, so that it survives a reload as it would in a real store.
 */
export function createFakeBilling(storage) {
  const changeListeners = createListenerSet();

  async function connectToStore() {
    if (fake.isSlow) {
      await waitFor(SLOW_DELAY_MS);
    }
    if (fake.failureCode === 'unavailable') {
      throw createBillingError('unavailable');
    }
  }

  async function readEntitlement() {
    const [[, text]] = await storage.multiGet([STORAGE_KEY]);
    const { productId = null, expiresAt = null } = JSON.parse(text ?? '{}');
    return { active: expiresAt > Date.now(), productId, expiresAt, checkedAt: Date.now() };
  }

  async function storePurchase(productId, expiresAt) {
    await storage.multiSet([[STORAGE_KEY, JSON.stringify({ productId, expiresAt })]]);
    return readEntitlement();
  }

  function storePlan(planId) {
    const { period } = OFFERS.find((offer) => offer.planId === planId);
    return storePurchase(planId, Date.now() + (period === 'year' ? 365 : 30) * DAY_MS);
  }

  const fake = {
    failureCode: null,
    isSlow: false,

    async getOffers() {
      await connectToStore();
      return OFFERS;
    },
    async purchase(planId) {
      await waitFor(PURCHASE_DELAY_MS);
      await connectToStore();
      if (fake.failureCode !== null) {
        throw createBillingError(fake.failureCode);
      }
      return storePlan(planId);
    },
    async restore() {
      await connectToStore();
      const entitlement = await readEntitlement();
      return entitlement.active ? entitlement : null;
    },
    async getEntitlement() {
      await connectToStore();
      return readEntitlement();
    },
    onEntitlementChange: changeListeners.subscribe,

    /** Starts a subscription from outside the app, as a renewal or an approved purchase does. */
    async grantSubscription() {
      changeListeners.emit(await storePlan(OFFERS[0].planId));
    },
    async expireSubscription() {
      changeListeners.emit(await storePurchase(OFFERS[0].planId, Date.now()));
    },
  };
  return fake;
}
