import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { clockStarted, matchEnded, periodReopened } from './matchCommands';
import { matchDeleted } from './matchesSlice';

const REMINDER_TYPES = ['pause_reminder', 'one_minute_left', 'break_over'];

function isSuperseded(banner, newBanner) {
  const isSameMatch = banner.matchId === newBanner.matchId;
  return banner.id === newBanner.id || (isSameMatch && REMINDER_TYPES.includes(banner.alertType));
}

/** The alerts on screen, oldest first: `{ id, matchId, alertType, title, body }`. */
export const bannersSlice = createSlice({
  name: 'banners',
  initialState: [],
  reducers: {
    bannerRaised: (banners, { payload: newBanner }) => [
      ...banners.filter((banner) => !isSuperseded(banner, newBanner)),
      newBanner,
    ],
    bannersDismissed: () => [],
  },
  extraReducers(builder) {
    builder
      .addCase(matchDeleted, (banners, { payload }) =>
        banners.filter((banner) => banner.matchId !== payload.matchId),
      )
      // Acting on the clock answers the banners about the clock, but not one about a card.
      .addMatcher(isAnyOf(clockStarted, periodReopened, matchEnded), (banners, { payload }) =>
        banners.filter(
          (banner) => banner.matchId !== payload.matchId || banner.alertType === 'card_expiry',
        ),
      );
  },
});

export const { bannerRaised, bannersDismissed } = bannersSlice.actions;

export function selectBanners(state) {
  return state.banners;
}
