import { Directory, Paths } from 'expo-file-system';

// On Android the share sheet resolves before the receiving app has read the file, and a mail draft
// or a queued upload can read it hours later.
const RETENTION_MS = 24 * 60 * 60 * 1000;

function deleteStaleExports(parentDirectory, nowMs) {
  parentDirectory
    .list()
    .filter((directory) => nowMs - Number(directory.name) > RETENTION_MS)
    .forEach((directory) => directory.delete());
}

/**
 * Creates an empty cache directory for one export and deletes the stale ones. A directory is named
 * after its creation time, so a repeated file name never overwrites a file that is still in use.
 */
export function createExportDirectory() {
  const nowMs = Date.now();
  const parentDirectory = new Directory(Paths.cache, 'exports');
  parentDirectory.create({ idempotent: true });
  deleteStaleExports(parentDirectory, nowMs);

  const directory = new Directory(parentDirectory, String(nowMs));
  directory.create();
  return directory;
}
