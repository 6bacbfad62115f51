import { createSlice } from '@reduxjs/toolkit';

/** The storage engine's status. It is not persisted. */
export const storageSlice = createSlice({
  name: 'storage',
  initialState: {
    hasReadFailed: false,
    hasWriteFailed: false,
    // Rows that were left untouched: `{ matchId, cause }`, where `cause` is 'corrupt', 'missing' or
    // 'newer_version'.
    unreadableMatches: [],
    hasUnreadableSettings: false,
  },
  reducers: {
    storageStatusChanged(storage, { payload: changes }) {
      Object.assign(storage, changes);
    },
    readRetried(storage) {
      storage.hasReadFailed = false;
    },
  },
});

export const { storageStatusChanged, readRetried } = storageSlice.actions;

export function selectStorageStatus(state) {
  return state.storage;
}

export function selectIsLoaded(state) {
  return state._persist?.rehydrated === true;
}
