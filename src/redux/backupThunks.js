import { DateTime } from 'luxon';

import { assertBackupSize, parseBackup, serializeBackup } from '../match/backup';
import { selectMatches } from './matchesSlice';
import { selectStorageStatus } from './storageSlice';
import { withTimeout } from './withTimeout';

const READ_TIMEOUT_MS = 30_000;

export function exportBackup() {
  return (dispatch, getState, { sharing }) =>
    sharing.shareJson({
      json: serializeBackup(selectMatches(getState()), Date.now()),
      fileName: `pushback-backup-${DateTime.now().toISODate()}.json`,
    });
}

/** Returns the matches of a backup that can be added without overwriting or duplicating a row. */
function selectNewMatches(state, backupMatches) {
  const { unreadableMatches } = selectStorageStatus(state);
  const causesById = new Map(unreadableMatches.map(({ matchId, cause }) => [matchId, cause]));
  const existingIds = new Set(selectMatches(state).map((match) => match.id));

  // A corrupt row is never overwritten, so its backup is restored under a derived id.
  const getRestoredId = (id) => `${id.slice(0, 55)}-restored`;
  // The file can also hold an earlier restored copy under that id.
  const newMatchesById = new Map();
  for (const match of backupMatches) {
    const id = causesById.get(match.id) === 'corrupt' ? getRestoredId(match.id) : match.id;
    if (!existingIds.has(id) && !causesById.has(id) && !newMatchesById.has(id)) {
      newMatchesById.set(id, { ...match, id });
    }
  }
  return [...newMatchesById.values()];
}

/**
 * Lets the user pick a backup file and validates it, changing nothing. Resolves to
 * `{ newMatches, existingCount }`, or to null when the user cancels. Rejects with a BackupError
 * when the file is refused.
 */
export function readBackup() {
  return async (dispatch, getState, { filePicker }) => {
    const file = await filePicker.pickFile();
    if (file === null) {
      return null;
    }
    assertBackupSize(file.sizeBytes);
    const backupMatches = parseBackup(await withTimeout(file.readText(), READ_TIMEOUT_MS));
    const newMatches = selectNewMatches(getState(), backupMatches);
    return { newMatches, existingCount: backupMatches.length - newMatches.length };
  };
}
