import { getMatchDateMs } from '../match/details';
import { findPreset } from '../match/presets';
import { getResult } from '../match/result';
import { formatDate, formatScore, formatTemperature, joinParts } from './formatting';
import { i18n } from './i18n';

export function describeFixture({ homeName, awayName }) {
  return i18n.t('match.fixture', { homeName, awayName });
}

/** Returns "(3–1 shoot-out)", or an empty string unless a shoot-out has been decided. */
export function describeShootOutResult(match) {
  const { shootOutScore } = getResult(match);
  return shootOutScore ? i18n.t('shootOut.result', { score: formatScore(shootOutScore) }) : '';
}

/** Returns the teams and the score, such as "Riverside 2–2 Northgate (3–1 shoot-out)". */
export function describeResult(match) {
  const score = formatScore(getResult(match).score);
  return `${match.homeName} ${score} ${match.awayName} ${describeShootOutResult(match)}`.trim();
}

/** Returns the date, location, temperature and variant. */
export function describeConditions(match) {
  return joinParts([
    formatDate(getMatchDateMs(match)),
    match.location,
    match.temperature !== null && formatTemperature(match),
    i18n.t(`variants.${match.variant}`),
  ]);
}

/** Returns the country and level of the match's preset, or "Custom". */
export function describeRuleset({ presetId }) {
  const preset = findPreset(presetId);
  if (!preset) {
    return i18n.t('form.custom');
  }
  const level = preset.level && i18n.t(`levels.${preset.level}`);
  return joinParts([i18n.t(`countries.${preset.country}`), level]);
}
