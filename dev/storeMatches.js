import { getMatchKey, serializeRow } from '../src/redux/persistence/rowFormat';

/** Writes `matches` as the app stores them, so that the next launch loads them. */
export function storeMatches(storage, matches) {
  return storage.multiSet(matches.map((match) => [getMatchKey(match.id), serializeRow(match)]));
}
