const RETRY_DELAY_MS = 2000;
const SLOW_WRITE_MS = 5000;

/**
 * Returns a serial queue that stores the latest text of each key and retries until it succeeds.
 * `onFailureChange(hasFailed)` is called when writes start to fail or stall, and when they recover.
 */
export function createWriteQueue(storage, onFailureChange) {
  // A null text removes the row.
  const pendingTexts = new Map();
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

  async function writeBatch(entries, write) {
    if (entries.length === 0) {
      return true;
    }
    // A stalled write is reported but still awaited: a second write could be overtaken by it.
    const stallTimeoutId = setTimeout(() => reportFailure(true), SLOW_WRITE_MS);
    try {
      await write();
    } catch {
      return false;
    } finally {
      clearTimeout(stallTimeoutId);
    }
    for (const [key, text] of entries) {
      if (pendingTexts.get(key) === text) {
        pendingTexts.delete(key);
      }
    }
    return true;
  }

  async function writePendingRows() {
    const removals = [...pendingTexts].filter(([, text]) => text === null);
    const updates = [...pendingTexts].filter(([, text]) => text !== null);
    // Removals go first because they free space on a full disk.
    const removedKeys = removals.map(([key]) => key);
    const areRemoved = await writeBatch(removals, () => storage.multiRemove(removedKeys));
    const areUpdated = await writeBatch(updates, () => storage.multiSet(updates));
    return areRemoved && areUpdated;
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
  }

  function stop() {
    isStopped = true;
    clearTimeout(retryTimeoutId);
  }

  return { enqueueRow, flush, stop };
}
