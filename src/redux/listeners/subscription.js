import { isAnyOf } from '@reduxjs/toolkit';

import { ENTITLEMENT_GRACE_MS, isEntitled } from '../../match/entitlement';
import { refreshEntitlement } from '../billingThunks';
import { entitlementReceived, selectEntitlement } from '../entitlementSlice';
import { appForegrounded, selectIsSubscriber, subscriberStatusChanged } from '../sessionSlice';

/** Sets `isSubscriber` from the cached entitlement and the current time. */
export function updateSubscriberStatus() {
  return (dispatch, getState) => {
    const isSubscriber = isEntitled(selectEntitlement(getState()), Date.now());
    if (isSubscriber !== selectIsSubscriber(getState())) {
      dispatch(subscriberStatusChanged(isSubscriber));
    }
  };
}

/** Asks the store at launch and on foreground, and ends an entitlement that it stops confirming. */
export function startSubscriptionUpdates({ store, services, startListening }) {
  let timeoutId;

  function applyEntitlement() {
    store.dispatch(updateSubscriberStatus());
    clearTimeout(timeoutId);
    if (selectIsSubscriber(store.getState())) {
      const ageMs = Math.max(Date.now() - selectEntitlement(store.getState()).checkedAt, 0);
      timeoutId = setTimeout(applyEntitlement, ENTITLEMENT_GRACE_MS - ageMs + 1);
    }
  }

  startListening({
    matcher: isAnyOf(entitlementReceived, appForegrounded),
    effect: applyEntitlement,
  });
  startListening({
    actionCreator: appForegrounded,
    effect: () => store.dispatch(refreshEntitlement()),
  });
  const unsubscribe = services.billing.onEntitlementChange((entitlement) =>
    store.dispatch(entitlementReceived(entitlement)),
  );

  applyEntitlement();
  store.dispatch(refreshEntitlement());
  return () => {
    unsubscribe();
    clearTimeout(timeoutId);
  };
}
