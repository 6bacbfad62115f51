import { createBillingError } from './billingError';

async function rejectAsUnavailable() {
  throw createBillingError('unavailable', 'Billing is not implemented on Android.');
}

/**
 * Google Play has no billing API without a billing library, and the app takes none.
 *
 * @returns {import('./interfaces').Billing}
 */
export function createBilling() {
  return {
    getOffers: rejectAsUnavailable,
    purchase: rejectAsUnavailable,
    restore: rejectAsUnavailable,
    getEntitlement: rejectAsUnavailable,
    onEntitlementChange: () => () => {},
  };
}
