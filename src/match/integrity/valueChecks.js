import { LIMITS } from '../constants';
import { isInRange } from '../numbers';
import { countCodePoints } from '../textInput';

const TIMESTAMP_RANGE = { min: 0, max: Date.UTC(9999, 0) };

export function isObject(value) {
  return typeof value === 'object' && value !== null;
}

export function isBoolean(value) {
  return typeof value === 'boolean';
}

export function isId(value) {
  return typeof value === 'string' && value !== '';
}

export function isInteger(value, range) {
  return Number.isInteger(value) && isInRange(value, range);
}

export function isTimestamp(value) {
  return isInteger(value, TIMESTAMP_RANGE);
}

export function isOptionalTimestamp(value) {
  return value === null || isTimestamp(value);
}

export function isPlayerNumber(value) {
  return value === null || isInteger(value, LIMITS.playerNumber);
}

/** Returns whether `seconds` is a whole number of half minutes within `minuteRange`. */
export function isDuration(seconds, minuteRange) {
  return Number.isInteger(seconds) && seconds % 30 === 0 && isInRange(seconds / 60, minuteRange);
}

export function isText(value, lengthRange) {
  return typeof value === 'string' && isInRange(countCodePoints(value), lengthRange);
}
