import { entitlementReceived, selectEntitlement } from './entitlementSlice';
import { withTimeout } from './withTimeout';

const STORE_TIMEOUT_MS = 15_000;

// The thunks that a screen awaits reject with a Billing error, or with the code 'timeout'.

export function refreshEntitlement() {
  return async (dispatch, getState, { billing }) => {
    const cachedEntitlement = selectEntitlement(getState());
    // While the store is unreachable, the cached entitlement stands.
    const entitlement = await billing.getEntitlement().catch(() => null);
    // A slow answer must not undo a purchase that completed in the meantime.
    if (entitlement !== null && selectEntitlement(getState()) === cachedEntitlement) {
      dispatch(entitlementReceived(entitlement));
    }
  };
}

export function loadOffers() {
  return (dispatch, getState, { billing }) => withTimeout(billing.getOffers(), STORE_TIMEOUT_MS);
}

/** Resolves to whether `request` gave an active entitlement, which applies even after a timeout. */
function awaitEntitlement(request, dispatch) {
  const isActive = request.then((entitlement) => {
    if (entitlement !== null) {
      dispatch(entitlementReceived(entitlement));
    }
    return entitlement?.active === true;
  });
  return withTimeout(isActive, STORE_TIMEOUT_MS);
}

export function purchasePlan(planId) {
  return (dispatch, getState, { billing }) => awaitEntitlement(billing.purchase(planId), dispatch);
}

export function restorePurchases() {
  return (dispatch, getState, { billing }) => awaitEntitlement(billing.restore(), dispatch);
}
