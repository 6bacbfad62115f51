import { findInvalidField } from '../../match/integrity/findInvalidField';
import { entitlementSchema, entitlementSlice } from '../entitlementSlice';
import { settingsSchema, settingsSlice } from '../settingsSlice';
import { getSliceKey, MATCH_KEY_PREFIX, parseRow } from './rowFormat';

/** The slices that are stored as one row each. */
export const SINGLE_ROW_SLICES = [
  { slice: settingsSlice, schema: settingsSchema },
  { slice: entitlementSlice, schema: entitlementSchema },
];

function parseMatches(matchKeys, textsByKey) {
  const matches = [];
  const unreadableMatches = [];
  for (const key of matchKeys) {
    const matchId = key.slice(MATCH_KEY_PREFIX.length);
    const isValid = (match) => findInvalidField(match) === null && match.id === matchId;
    const { data, cause } = parseRow(textsByKey.get(key), isValid);
    if (data) {
      matches.push(data);
    } else {
      unreadableMatches.push({ matchId, cause });
    }
  }
  // Lookups by id scan from the front, and the match in play is nearly always the newest.
  matches.sort((first, second) => second.createdAt - first.createdAt);
  return { matches, unreadableMatches };
}

/**
 * Reads every row. Resolves to `{ state, unreadableMatches, unreadableSliceTexts }`; a slice whose
 * row is absent or unreadable has its initial state, and the map holds the unreadable text by name.
 */
export async function readStoredState(storage) {
  const keys = await storage.getAllKeys();
  const matchKeys = keys.filter((key) => key.startsWith(MATCH_KEY_PREFIX));
  const sliceKeys = SINGLE_ROW_SLICES.map(({ slice }) => getSliceKey(slice.name));
  const textsByKey = new Map(await storage.multiGet([...sliceKeys, ...matchKeys]));

  const { matches, unreadableMatches } = parseMatches(matchKeys, textsByKey);
  const state = { matches };
  const unreadableSliceTexts = new Map();
  for (const { slice, schema } of SINGLE_ROW_SLICES) {
    const key = getSliceKey(slice.name);
    const text = textsByKey.get(key);
    const { data } = parseRow(text, (value) => schema.isValidSync(value, { strict: true }));
    state[slice.name] = { ...slice.getInitialState(), ...data };
    if (!data && keys.includes(key)) {
      unreadableSliceTexts.set(slice.name, text ?? null);
    }
  }
  return { state, unreadableMatches, unreadableSliceTexts };
}
