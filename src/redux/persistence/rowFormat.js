import { SCHEMA_VERSION } from '../../match/constants';

export const MATCH_KEY_PREFIX = 'pushback:match:';

export function getMatchKey(matchId) {
  return `${MATCH_KEY_PREFIX}${matchId}`;
}

export function getSliceKey(sliceName) {
  return `pushback:${sliceName}`;
}

export function serializeRow(data) {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, data });
}

/** Returns `{ data }` if the row passes `isValid`, and otherwise `{ cause }`. */
export function parseRow(text, isValid) {
  if (typeof text !== 'string') {
    return { cause: 'missing' };
  }
  let row;
  try {
    row = JSON.parse(text);
  } catch {
    return { cause: 'corrupt' };
  }
  if (row?.schemaVersion > SCHEMA_VERSION) {
    return { cause: 'newer_version' };
  }
  const isReadable = row?.schemaVersion === SCHEMA_VERSION && isValid(row.data);
  return isReadable ? { data: row.data } : { cause: 'corrupt' };
}
