import { getRulesLink, INTERNATIONAL } from './countries';
import { VARIANT_RULES } from './variants';

// The first row of a country and variant is its default. docs/rulesets.md has the evidence.
const PRESET_ROWS = [
  // id, country, variant, level, periods, period minutes, break minutes, half-time minutes
  ['nl-outdoor', 'NL', 'outdoor', 'topLeague', 4, 15, 2, 10],
  ['nl-outdoor-club', 'NL', 'outdoor', 'club', 4, 17.5, 2, 5],
  ['nl-outdoor-u10', 'NL', 'outdoor', 'u10', 2, 30, 0, 5],
  ['nl-outdoor-u9', 'NL', 'outdoor', 'u9', 2, 25, 0, 5],
  ['nl-outdoor-u8', 'NL', 'outdoor', 'u8', 2, 15, 0, 5],
  ['nl-indoor', 'NL', 'indoor', null, 2, 20, 0, 5],
  ['be-outdoor', 'BE', 'outdoor', 'club', 4, 17.5, 2, 5],
  ['be-outdoor-u12', 'BE', 'outdoor', 'u12', 2, 25, 0, 5],
  ['be-outdoor-u8', 'BE', 'outdoor', 'u8', 2, 20, 0, 5],
  ['be-indoor', 'BE', 'indoor', null, 4, 10, 1, 3],
  ['eng-outdoor', 'GB-ENG', 'outdoor', 'club', 2, 35, 0, 5],
  ['eng-outdoor-national', 'GB-ENG', 'outdoor', 'nationalLeague', 4, 17.5, 2, 5],
  ['eng-indoor', 'GB-ENG', 'indoor', null, 2, 20, 0, 3],
  ['au-outdoor', 'AU', 'outdoor', null, 4, 15, 2, 10],
  ['au-indoor', 'AU', 'indoor', null, 4, 10, 1, 3],
  ['es-outdoor', 'ES', 'outdoor', null, 4, 15, 2, 10],
  ['es-indoor', 'ES', 'indoor', null, 4, 10, 1, 3],
  ['de-outdoor', 'DE', 'outdoor', null, 4, 15, 2, 10],
  ['de-indoor', 'DE', 'indoor', null, 4, 15, 2, 5],
  ['ar-outdoor', 'AR', 'outdoor', null, 4, 15, 2, 10],
  ['ar-indoor', 'AR', 'indoor', null, 4, 10, 1, 3],
  ['nz-outdoor', 'NZ', 'outdoor', null, 4, 15, 2, 10],
  ['nz-indoor', 'NZ', 'indoor', null, 4, 10, 1, 3],
  ['in-outdoor', 'IN', 'outdoor', null, 4, 15, 2, 10],
  ['in-indoor', 'IN', 'indoor', null, 4, 10, 1, 3],
  ['fr-outdoor', 'FR', 'outdoor', null, 4, 15, 2, 15],
  ['fr-indoor', 'FR', 'indoor', null, 4, 10, 1, 3],
  ['fih-outdoor', INTERNATIONAL, 'outdoor', null, 4, 15, 2, 10],
  ['fih-indoor', INTERNATIONAL, 'indoor', null, 4, 10, 1, 3],
];

export const PRESETS = PRESET_ROWS.map(
  ([id, country, variant, level, periodCount, periodMinutes, breakMinutes, halfTimeMinutes]) => ({
    id,
    country,
    variant,
    level,
    periodCount,
    periodSeconds: periodMinutes * 60,
    breakSeconds: breakMinutes * 60,
    halfTimeBreakSeconds: halfTimeMinutes * 60,
    greenSeconds: VARIANT_RULES[variant].greenSeconds,
    yellowSeconds: VARIANT_RULES[variant].yellowSeconds,
    rulesUrl: getRulesLink(country, variant).url,
  }),
);

export function findPreset(presetId) {
  return PRESETS.find((preset) => preset.id === presetId);
}

export function getLevelPresets(country, variant) {
  return PRESETS.filter((preset) => preset.country === country && preset.variant === variant);
}

/** Returns the level that `recentPresetIds` remembers for the pair, or else its default. */
export function resolvePreset(country, variant, recentPresetIds = []) {
  const levelPresets = getLevelPresets(country, variant);
  return levelPresets.find((preset) => recentPresetIds.includes(preset.id)) ?? levelPresets[0];
}

/** Returns `recentPresetIds` with `presetId` in place of the other levels of its pair. */
export function rememberPreset(recentPresetIds, presetId) {
  const { country, variant } = findPreset(presetId);
  const levelIds = getLevelPresets(country, variant).map((preset) => preset.id);
  return [...recentPresetIds.filter((id) => !levelIds.includes(id)), presetId];
}
