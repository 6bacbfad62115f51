import isEqual from 'react-fast-compare';

import { withTimeout } from '../withTimeout';

const CALL_TIMEOUT_MS = 5000;
const RETRY_DELAY_MS = 10_000;

/**
 * Returns a serial queue that makes the Alerts service hold exactly `getRequests(matchId)`, a list
 * of `schedule` argument lists. It reads that list when a match's turn comes, never earlier.
 */
export function createAlertQueue({ alerts, getRequests, onFailureChange }) {
  const queuedMatchIds = new Set();
  const failedMatchIds = new Set();
  // What the service holds, by match id: absent means nothing, and null means unknown.
  const scheduledRequests = new Map();
  let activeDrain = null;
  let isStopped = false;
  let retryTimeoutId;

  async function awaitCall(matchId, call) {
    try {
      await withTimeout(call, CALL_TIMEOUT_MS);
    } catch (error) {
      if (error?.code === 'timeout') {
        // The call may still take effect after later ones, which calls for another replacement.
        const replaceAgain = () => forceReplacement([matchId]);
        call.then(replaceAgain, replaceAgain);
      }
      throw error;
    }
  }

  async function replaceAlerts(matchId) {
    const requests = getRequests(matchId);
    const currentRequests = scheduledRequests.has(matchId) ? scheduledRequests.get(matchId) : [];
    if (isEqual(requests, currentRequests)) {
      return;
    }
    scheduledRequests.set(matchId, requests);
    await awaitCall(matchId, alerts.cancelAll(matchId));
    for (const request of requests) {
      await awaitCall(matchId, alerts.schedule(...request));
    }
  }

  async function drainQueue() {
    // A Set iterator also visits the ids that are added during the loop.
    for (const matchId of queuedMatchIds) {
      queuedMatchIds.delete(matchId);
      try {
        await replaceAlerts(matchId);
        failedMatchIds.delete(matchId);
      } catch {
        scheduledRequests.set(matchId, null);
        failedMatchIds.add(matchId);
      }
    }
    activeDrain = null;

    clearTimeout(retryTimeoutId);
    if (failedMatchIds.size > 0 && !isStopped) {
      retryTimeoutId = setTimeout(() => enqueueMatches([...failedMatchIds]), RETRY_DELAY_MS);
    }
    onFailureChange(failedMatchIds.size > 0);
  }

  /** Replaces the alerts of these matches where they differ from those last scheduled. */
  function enqueueMatches(matchIds) {
    if (isStopped || matchIds.length === 0) {
      return;
    }
    matchIds.forEach((matchId) => queuedMatchIds.add(matchId));
    activeDrain ??= drainQueue();
  }

  /** Replaces the alerts of these matches whatever was last scheduled. */
  function forceReplacement(matchIds) {
    matchIds.forEach((matchId) => scheduledRequests.set(matchId, null));
    enqueueMatches(matchIds);
  }

  /** Resolves when every queued match has had its turn. */
  async function flush() {
    await activeDrain;
  }

  function stop() {
    isStopped = true;
    queuedMatchIds.clear();
    clearTimeout(retryTimeoutId);
  }

  return { enqueueMatches, forceReplacement, flush, stop };
}
