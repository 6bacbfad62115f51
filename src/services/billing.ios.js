import { requireNativeModule } from 'expo';

import { createBillingError } from './billingError';

const PLANS = [
  { planId: 'app.pushback.timer.pro.monthly', period: 'month' },
  { planId: 'app.pushback.timer.pro.yearly', period: 'year' },
];
const PLAN_IDS = PLANS.map((plan) => plan.planId);

const ERROR_CODE_BY_OUTCOME = {
  cancelled: 'cancelled',
  pending: 'pending',
  unreachable: 'unavailable',
  product_not_found: 'unavailable',
  failed: 'refused',
};

/**
 * Billing on StoreKit 2, through modules/subscription-store.
 *
 * @returns {import('./interfaces').Billing}
 */
export function createBilling() {
  const store = requireNativeModule('SubscriptionStore');

  async function getOffers() {
    const products = await store.getProducts(PLAN_IDS).catch(rejectAsUnavailable);
    const offers = PLANS.flatMap((plan) => {
      const product = products.find(({ productId }) => productId === plan.planId);
      return product ? [{ ...plan, price: product.price, displayPrice: product.displayPrice }] : [];
    });
    if (offers.length === 0) {
      throw createBillingError('unavailable', `The App Store has no product among ${PLAN_IDS}.`);
    }
    return offers;
  }

  async function getEntitlement() {
    return buildEntitlement(await store.getCurrentEntitlements().catch(rejectAsUnavailable));
  }

  async function purchase(planId) {
    const { outcome, transaction } = await store.purchase(planId).catch(rejectAsUnavailable);
    assertSuccess(outcome, `Purchasing ${planId}`);

    // The current entitlements can lag behind a purchase, but a purchase can also return an old,
    // expired transaction.
    const entitlement =
      transaction.expiresAtMs > Date.now()
        ? buildEntitlement([transaction])
        : await getEntitlement();
    if (!entitlement.active) {
      throw createBillingError('refused', `Purchasing ${planId} gave no valid transaction.`);
    }
    return entitlement;
  }

  async function restore() {
    const { outcome } = await store.sync().catch(rejectAsUnavailable);
    assertSuccess(outcome, 'Restoring purchases');
    const entitlement = await getEntitlement();
    return entitlement.active ? entitlement : null;
  }

  function onEntitlementChange(listener) {
    const subscription = store.addListener('onTransactionUpdate', () => {
      getEntitlement().then(listener, (error) =>
        console.warn('Reading the entitlement after a transaction update failed.', error),
      );
    });
    return () => subscription.remove();
  }

  return { getOffers, purchase, restore, getEntitlement, onEntitlementChange };
}

function rejectAsUnavailable(cause) {
  throw createBillingError('unavailable', 'The App Store request failed.', cause);
}

function assertSuccess(outcome, operation) {
  if (outcome !== 'success') {
    throw createBillingError(ERROR_CODE_BY_OUTCOME[outcome], `${operation} ended as ${outcome}.`);
  }
}

// `expiresAtMs` is not compared with the time: StoreKit keeps a subscription among the current
// entitlements during its billing grace period.
function buildEntitlement(transactions) {
  const transaction = transactions.find(
    ({ productId, isVerified, isRevoked }) =>
      isVerified && !isRevoked && PLAN_IDS.includes(productId),
  );
  return {
    active: transaction !== undefined,
    productId: transaction?.productId ?? null,
    expiresAt: transaction?.expiresAtMs ?? null,
    checkedAt: Date.now(),
  };
}
