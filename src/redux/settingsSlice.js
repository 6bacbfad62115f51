import { createSlice } from '@reduxjs/toolkit';
import { getLocales } from 'expo-localization';
import { array, boolean, object, string } from 'yup';

import { LANGUAGE_NAMES } from '../i18n/languages';
import { getCountryForRegion } from '../match/countries';
import { PRESETS, rememberPreset, resolvePreset } from '../match/presets';
import { matchCreated } from './matchesSlice';

export const APPEARANCES = ['system', 'light', 'dark'];
export const ICON_NAMES = ['default', 'green', 'indoor', 'night'];
export const LANGUAGE_SETTINGS = ['system', ...Object.keys(LANGUAGE_NAMES)];

/** Validates stored settings. A missing field is valid and takes its default. */
export const settingsSchema = object({
  defaultPresetId: string().oneOf(PRESETS.map((preset) => preset.id)),
  recentPresetIds: array(string()),
  appearance: string().oneOf(APPEARANCES),
  iconName: string().oneOf(ICON_NAMES),
  language: string().oneOf(LANGUAGE_SETTINGS),
  sound: boolean(),
  vibration: boolean(),
  remindPaused: boolean(),
  remindOneMinuteLeft: boolean(),
  remindBreakOver: boolean(),
  hasSeenSwipeHint: boolean(),
}).required();

function getDefaultSettings() {
  const country = getCountryForRegion(getLocales()[0].regionCode);
  return {
    defaultPresetId: resolvePreset(country, 'outdoor').id,
    recentPresetIds: [],
    appearance: 'system',
    iconName: 'default',
    language: 'system',
    sound: true,
    vibration: true,
    remindPaused: true,
    remindOneMinuteLeft: false,
    remindBreakOver: true,
    hasSeenSwipeHint: false,
  };
}

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: getDefaultSettings,
  reducers: {
    settingsChanged(settings, { payload: changes }) {
      Object.assign(settings, changes);
    },
  },
  extraReducers(builder) {
    builder.addCase(matchCreated, (settings, { payload: { details } }) => {
      if (details.presetId !== null) {
        settings.recentPresetIds = rememberPreset(settings.recentPresetIds, details.presetId);
      }
    });
  },
});

export const { settingsChanged } = settingsSlice.actions;

export function selectSettings(state) {
  return state.settings;
}
