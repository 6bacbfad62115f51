import { formatNumber, getDefaultTemperatureUnit } from '../../i18n/formatting';
import { toFormValues, toLengthValues } from '../../match/matchForm';
import { findPreset, resolvePreset } from '../../match/presets';

/** Returns the form values that choosing `preset` sets. */
export function getPresetValues(preset) {
  return { presetId: preset.id, variant: preset.variant, ...toLengthValues(preset, formatNumber) };
}

/** Returns the values for editing `editedMatch`, for repeating `templateMatch`, or for a new match. */
export function getInitialValues({ editedMatch, templateMatch, settings }) {
  if (editedMatch) {
    return toFormValues(editedMatch, formatNumber);
  }
  const blankTeams = {
    homeName: '',
    awayName: '',
    homeColour: 'red',
    awayColour: 'white',
    notes: '',
  };
  if (templateMatch) {
    return { ...toFormValues(templateMatch, formatNumber), ...blankTeams };
  }
  const { country, variant } = findPreset(settings.defaultPresetId);
  return {
    ...blankTeams,
    ...getPresetValues(resolvePreset(country, variant, settings.recentPresetIds)),
    location: '',
    temperature: '',
    tempUnit: getDefaultTemperatureUnit(),
  };
}
