import { isAnyOf } from '@reduxjs/toolkit';
import isEqual from 'react-fast-compare';

import { findFollowedMatch } from '../../match/followedMatch';
import { clocksSynchronized, selectMatches, selectUnfinishedMatches } from '../matchesSlice';
import { reportServiceHealth, selectIsSubscriber, subscriberStatusChanged } from '../sessionSlice';
import { settingsChanged } from '../settingsSlice';
import { withTimeout } from '../withTimeout';
import { buildCompanionState } from './buildCompanionState';

const PUBLISH_TIMEOUT_MS = 5000;

// clocksSynchronized also marks a card's expiry and the return to the foreground.
const affectsCompanion = isAnyOf(clocksSynchronized, subscriberStatusChanged, settingsChanged);

/** Publishes the followed match at launch and once per change. */
export function startCompanionPublishing({ store, services, startListening }) {
  let publishedState = null;

  async function publishState() {
    const state = store.getState();
    const companionState = buildCompanionState({
      match: findFollowedMatch(selectUnfinishedMatches(state)),
      isSubscriber: selectIsSubscriber(state),
      nowMs: Date.now(),
    });
    if (isEqual(companionState, publishedState)) {
      return;
    }
    publishedState = companionState;
    const isPublished = await withTimeout(
      services.companion.publish(companionState),
      PUBLISH_TIMEOUT_MS,
    ).then(
      () => true,
      () => false,
    );
    if (publishedState !== companionState) {
      return;
    }
    if (!isPublished) {
      publishedState = null;
    }
    store.dispatch(reportServiceHealth('companion', !isPublished && companionState.match !== null));
  }

  startListening({
    predicate: (action, state, previousState) =>
      affectsCompanion(action) || selectMatches(state) !== selectMatches(previousState),
    effect: publishState,
  });
  publishState();
}
