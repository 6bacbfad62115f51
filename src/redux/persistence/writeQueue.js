const RETRY_DELAY_MS = 2000;
const SLOW_WRITE_MS = 5000;

/**
 * Returns a serial queue that stores the latest text of each key and retries until it succeeds.
 * `onFailureChange(hasFailed)` is called when writes start to fail or stall, and when they recover.
 */
export function createWriteQueue(storage, onFailureChange) {
  // A null text removes the row.
  const pendingTexts = new Map();
  // The pending keys whose current text has been rejected.
  const rejectedKeys = new Set();
  let activeFlush = null;
  let hasFailed = false;
  let retryTimeoutId;
  let isStopped = false;

  function reportFailure(isFailure) {
    if (hasFailed !== isFailure) {
      hasFailed = isFailure;
      onFailureChange(isFailure);
    }
  }

  function getUnchangedKeys(entries) {
    return entries.filter(([key, text]) => pendingTexts.get(key) === text).map(([key]) => key);
  }

  async function writeBatch(entries, write) {
    if (entries.length === 0) {
      return true;
    }
    // A stalled write is reported but still awaited: a second write could be overtaken by it.
    const stallTimeoutId = setTimeout(() => reportFailure(true), SLOW_WRITE_MS);
    try {
      await write();
    } catch {
      getUnchangedKeys(entries).forEach((key) => rejectedKeys.add(key));
      return false;
    } finally {
      clearTimeout(stallTimeoutId);
    }
    for (const key of getUnchangedKeys(entries)) {
      pendingTexts.delete(key);
      rejectedKeys.delete(key);
    }
    return true;
  }

  function writeUpdates(updates) {
    return writeBatch(updates, () => storage.multiSet(updates));
  }

  async function writePendingRows() {
    const removals = [...pendingTexts].filter(([, text]) => text === null);
    const updates = [...pendingTexts].filter(([, text]) => text !== null);
    const newUpdates = updates.filter(([key]) => !rejectedKeys.has(key));
    const retriedUpdates = updates.filter(([key]) => rejectedKeys.has(key));
    // Removals go first because they free space on a full disk.
    const removedKeys = removals.map(([key]) => key);
    const areRemoved = await writeBatch(removals, () => storage.multiRemove(removedKeys));
    // A batch fails as a whole, so an import that does not fit must not share one with a goal.
    const areUpdated = await writeUpdates(newUpdates);
    const areRetried = await writeUpdates(retriedUpdates);
    return areRemoved && areUpdated && areRetried;
  }

  async function drainQueue() {
    clearTimeout(retryTimeoutId);
    let isWritten;
    do {
      isWritten = await writePendingRows();
    } while (isWritten && pendingTexts.size > 0 && !isStopped);

    activeFlush = null;
    if (!isWritten && !isStopped) {
      retryTimeoutId = setTimeout(flush, RETRY_DELAY_MS);
    }
    reportFailure(!isWritten);
  }

  /** Resolves when every pending row is stored or an attempt has failed. */
  function flush() {
    activeFlush ??= drainQueue();
    return activeFlush;
  }

  function enqueueRow(key, text) {
    pendingTexts.set(key, text);
    rejectedKeys.delete(key);
  }

  function stop() {
    isStopped = true;
    clearTimeout(retryTimeoutId);
  }

  return { enqueueRow, flush, stop };
}
