import { SCHEMA_VERSION } from './constants';
import { findInvalidField } from './integrity/findInvalidField';
import { isTimestamp } from './integrity/valueChecks';
import { pauseClock, synchronizeClock } from './transitions';

const BACKUP_FORMAT = 'pushback-backup';
export const MAX_BACKUP_MEGABYTES = 50;
const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;
// A match is one storage row, and Android cannot read a row above about 2 MB.
const MAX_MATCH_LENGTH = 600_000;

/**
 * A refused backup file. `code` is 'too_large', 'unrecognized', 'truncated', 'newer_version',
 * 'invalid_header' or 'inconsistent'. `details` holds the `field`, and the 1-based `matchNumber`.
 */
export class BackupError extends Error {
  constructor(code, details = {}) {
    super(`Backup refused: code=${code}, details=${JSON.stringify(details)}`);
    this.code = code;
    this.details = details;
  }
}

export function serializeBackup(matches, nowMs) {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    schemaVersion: SCHEMA_VERSION,
    exportedAtMs: nowMs,
    matches,
  });
}

export function assertBackupSize(sizeBytes) {
  if (sizeBytes > MAX_BACKUP_BYTES) {
    throw new BackupError('too_large');
  }
}

function parseJson(text) {
  try {
    // trim() also removes a byte-order mark.
    return JSON.parse(text.trim());
  } catch {
    throw new BackupError(text.includes(`"${BACKUP_FORMAT}"`) ? 'truncated' : 'unrecognized');
  }
}

function assertValidHeader(backup) {
  if (backup?.format !== BACKUP_FORMAT) {
    throw new BackupError('unrecognized');
  }
  if (Number.isInteger(backup.schemaVersion) && backup.schemaVersion > SCHEMA_VERSION) {
    throw new BackupError('newer_version');
  }
  if (backup.schemaVersion !== SCHEMA_VERSION) {
    throw new BackupError('invalid_header', { field: 'schemaVersion' });
  }
  if (!isTimestamp(backup.exportedAtMs)) {
    throw new BackupError('invalid_header', { field: 'exportedAtMs' });
  }
  if (!Array.isArray(backup.matches)) {
    throw new BackupError('invalid_header', { field: 'matches' });
  }
}

function findImportDefect(match, earlierIds) {
  const invalidField = findInvalidField(match);
  if (invalidField !== null) {
    return invalidField;
  }
  if (earlierIds.has(match.id)) {
    return 'id';
  }
  return JSON.stringify(match).length > MAX_MATCH_LENGTH ? 'events' : null;
}

/**
 * Returns the matches of a backup file, or throws a BackupError if any part of it is invalid. A
 * running match is returned paused at the reading that it had when the file was written.
 */
export function parseBackup(text) {
  const backup = parseJson(text);
  assertValidHeader(backup);

  const nowMs = backup.exportedAtMs;
  const earlierIds = new Set();
  return backup.matches.map((match, index) => {
    const field = findImportDefect(match, earlierIds);
    if (field !== null) {
      throw new BackupError('inconsistent', { matchNumber: index + 1, field });
    }
    earlierIds.add(match.id);
    return pauseClock(synchronizeClock(match, nowMs), { nowMs });
  });
}
