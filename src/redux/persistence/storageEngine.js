import { diffMatches } from '../diffMatches';
import { readStoredState, SINGLE_ROW_SLICES } from './readStoredState';
import { getMatchKey, getSliceKey, serializeRow } from './rowFormat';
import { createWriteQueue } from './writeQueue';

const SLOW_READ_MS = 10_000;

/**
 * Returns a redux-persist storage engine that keeps one row per match. It writes only the values
 * whose reference changed and removes only rows that it loaded or wrote, so a failed read or an
 * unreadable row can never erase anything. `onStatusChange` receives changes to the storage slice.
 */
export function createStorageEngine(storage, onStatusChange) {
  const writeQueue = createWriteQueue(storage, (hasWriteFailed) =>
    onStatusChange({ hasWriteFailed }),
  );
  let storedState = null;
  let unreadableSliceTexts;
  let resolveItem;

  /** Starts one read. The first read to succeed is used, however late it answers. */
  async function attemptRead() {
    const reportFailure = () => onStatusChange({ hasReadFailed: storedState === null });
    const stallTimeoutId = setTimeout(reportFailure, SLOW_READ_MS);
    const result = await readStoredState(storage).catch(() => null);
    clearTimeout(stallTimeoutId);

    if (result === null) {
      reportFailure();
    } else if (storedState === null) {
      storedState = result.state;
      unreadableSliceTexts = result.unreadableSliceTexts;
      onStatusChange({
        hasReadFailed: false,
        unreadableMatches: result.unreadableMatches,
        hasUnreadableSettings: unreadableSliceTexts.has('settings'),
      });
      resolveItem(result.state);
    }
  }

  // redux-persist treats a rejection as an empty store, so this stays pending until a read succeeds.
  function getItem() {
    return new Promise((resolve) => {
      resolveItem = resolve;
      attemptRead();
    });
  }

  function enqueueSlice(sliceName, sliceState) {
    const unreadableText = unreadableSliceTexts.get(sliceName);
    if (unreadableText) {
      writeQueue.enqueueRow(`${getSliceKey(sliceName)}:unreadable`, unreadableText);
      unreadableSliceTexts.delete(sliceName);
    }
    writeQueue.enqueueRow(getSliceKey(sliceName), serializeRow(sliceState));
  }

  function setItem(_, state) {
    const { changedMatches, removedIds } = diffMatches(storedState.matches, state.matches);
    removedIds.forEach((matchId) => writeQueue.enqueueRow(getMatchKey(matchId), null));
    changedMatches.forEach((match) =>
      writeQueue.enqueueRow(getMatchKey(match.id), serializeRow(match)),
    );
    for (const { slice } of SINGLE_ROW_SLICES) {
      if (state[slice.name] !== storedState[slice.name]) {
        enqueueSlice(slice.name, state[slice.name]);
      }
    }
    // redux-persist mutates the object that it passes.
    storedState = { ...state };
    return writeQueue.flush();
  }

  return { getItem, setItem, attemptRead, flushWrites: writeQueue.flush, stop: writeQueue.stop };
}
