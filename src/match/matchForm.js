import { object, string } from 'yup';

import { LIMITS } from './constants';
import { createFieldSchema, createNumberSchema, createTextSchema } from './fieldSchemas';
import { isInRange } from './numbers';
import { findPreset } from './presets';
import { cleanText, getNameKey, parseDecimal, parseOptional, parseTemperature } from './textInput';
import { VARIANT_RULES } from './variants';

const HALF_MINUTE = 0.5;

/**
 * Returns which break fields a format has. Both are shown while `periodCountText` is invalid, so
 * that the form does not change shape between two keystrokes.
 */
export function getBreakFields(periodCountText = '') {
  const periodCount = parseDecimal(periodCountText);
  if (!Number.isInteger(periodCount) || !isInRange(periodCount, LIMITS.periodCount)) {
    return { hasBreak: true, hasHalfTime: true };
  }
  return { hasBreak: periodCount > 2, hasHalfTime: periodCount % 2 === 0 };
}

function createBreakSchema(key, isShown) {
  const schema = createNumberSchema(key, LIMITS.breakMinutes, { step: HALF_MINUTE });
  return string().when('periodCount', ([text]) =>
    isShown(getBreakFields(text)) ? schema : string(),
  );
}

function createTemperatureSchema(unit) {
  const range = LIMITS.temperature[unit];
  return createFieldSchema(
    { key: 'temperature', ...range, unit },
    (text) => text.trim() === '' || isInRange(parseTemperature(text, unit), range),
  );
}

const teamNameSchema = createTextSchema('teamName', LIMITS.teamNameLength);
const distinctNameSchema = createFieldSchema(
  { key: 'sameTeamName' },
  (text, { homeName = '' }) => text.trim() === '' || getNameKey(text) !== getNameKey(homeName),
);

export const matchFormSchema = object({
  homeName: teamNameSchema,
  awayName: teamNameSchema.concat(distinctNameSchema),
  periodCount: createNumberSchema('periodCount', LIMITS.periodCount),
  periodMinutes: createNumberSchema('periodMinutes', LIMITS.periodMinutes, { step: HALF_MINUTE }),
  breakMinutes: createBreakSchema('breakMinutes', (fields) => fields.hasBreak),
  halfTimeMinutes: createBreakSchema('halfTimeMinutes', (fields) => fields.hasHalfTime),
  location: createTextSchema('location', LIMITS.locationLength),
  temperature: string().when('tempUnit', ([unit]) => createTemperatureSchema(unit)),
  notes: createTextSchema('notes', LIMITS.notesLength),
});

/** Returns the form values for the lengths of a preset or a match. */
export function toLengthValues(source, formatNumber) {
  return {
    periodCount: formatNumber(source.periodCount),
    periodMinutes: formatNumber(source.periodSeconds / 60),
    breakMinutes: formatNumber(source.breakSeconds / 60),
    halfTimeMinutes: formatNumber(source.halfTimeBreakSeconds / 60),
  };
}

/** Returns the form values that show the details of `match`. */
export function toFormValues(match, formatNumber) {
  return {
    homeName: match.homeName,
    awayName: match.awayName,
    homeColour: match.homeColour,
    awayColour: match.awayColour,
    variant: match.variant,
    presetId: match.presetId,
    ...toLengthValues(match, formatNumber),
    location: match.location ?? '',
    temperature: match.temperature === null ? '' : formatNumber(match.temperature),
    tempUnit: match.tempUnit,
    notes: match.notes ?? '',
  };
}

/** Converts form values that passed `matchFormSchema` into the details of a match. */
export function toMatchDetails(values) {
  const { hasBreak, hasHalfTime } = getBreakFields(values.periodCount);
  const cardRules = findPreset(values.presetId) ?? VARIANT_RULES[values.variant];
  return {
    homeName: cleanText(values.homeName),
    awayName: cleanText(values.awayName),
    homeColour: values.homeColour,
    awayColour: values.awayColour,
    variant: values.variant,
    presetId: values.presetId,
    periodCount: parseDecimal(values.periodCount),
    periodSeconds: parseDecimal(values.periodMinutes) * 60,
    breakSeconds: hasBreak ? parseDecimal(values.breakMinutes) * 60 : 0,
    halfTimeBreakSeconds: hasHalfTime ? parseDecimal(values.halfTimeMinutes) * 60 : 0,
    greenSeconds: cardRules.greenSeconds,
    yellowSeconds: cardRules.yellowSeconds,
    location: parseOptional(values.location, cleanText),
    temperature: parseOptional(values.temperature, (text) =>
      parseTemperature(text, values.tempUnit),
    ),
    tempUnit: values.tempUnit,
    notes: parseOptional(values.notes, cleanText),
  };
}
