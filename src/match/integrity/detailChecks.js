import { LIMITS, SHIRT_COLOURS, TEMPERATURE_UNITS, VARIANTS } from '../constants';
import { isInRange } from '../numbers';
import { isBoolean, isDuration, isId, isInteger, isText } from './valueChecks';

// A match id is part of a storage key and of notification ids.
const MATCH_ID_PATTERN = /^[\w-]{1,64}$/;

function isTeamName(value) {
  return isText(value, LIMITS.teamNameLength) && value.trim() !== '';
}

function isOptionalText(value, lengthRange) {
  return value === null || isText(value, lengthRange);
}

function isTemperature(value, unit) {
  return value === null || (Number.isFinite(value) && isInRange(value, LIMITS.temperature[unit]));
}

export function findInvalidDetail(match) {
  if (!isId(match.id) || !MATCH_ID_PATTERN.test(match.id)) return 'id';
  if (!isTeamName(match.homeName)) return 'homeName';
  if (!isTeamName(match.awayName) || match.awayName === match.homeName) return 'awayName';
  if (!SHIRT_COLOURS.includes(match.homeColour)) return 'homeColour';
  if (!SHIRT_COLOURS.includes(match.awayColour)) return 'awayColour';
  if (!VARIANTS.includes(match.variant)) return 'variant';
  if (match.presetId !== null && !isId(match.presetId)) return 'presetId';
  if (!isInteger(match.periodCount, LIMITS.periodCount)) return 'periodCount';
  if (!isDuration(match.periodSeconds, LIMITS.periodMinutes)) return 'periodSeconds';
  if (!isDuration(match.breakSeconds, LIMITS.breakMinutes)) return 'breakSeconds';
  if (!isDuration(match.halfTimeBreakSeconds, LIMITS.breakMinutes)) return 'halfTimeBreakSeconds';
  if (!isDuration(match.greenSeconds, LIMITS.cardMinutes)) return 'greenSeconds';
  if (!isDuration(match.yellowSeconds, LIMITS.cardMinutes)) return 'yellowSeconds';
  if (!isOptionalText(match.location, LIMITS.locationLength)) return 'location';
  if (!isOptionalText(match.notes, LIMITS.notesLength)) return 'notes';
  if (!TEMPERATURE_UNITS.includes(match.tempUnit)) return 'tempUnit';
  if (!isTemperature(match.temperature, match.tempUnit)) return 'temperature';
  if (!isBoolean(match.areSidesSwapped)) return 'areSidesSwapped';
  return null;
}
