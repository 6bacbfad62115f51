import { getElapsedMs, getPeriodMs } from './clock';
import { MINUTE_MS } from './constants';
import { isInRange } from './numbers';

function getMinuteAt(match, period, elapsedMs) {
  return Math.ceil(((period - 1) * getPeriodMs(match) + elapsedMs) / MINUTE_MS);
}

export function getMatchMinute(match, nowMs) {
  return getMinuteAt(match, match.currentPeriod, getElapsedMs(match, nowMs));
}

/** Returns the minutes that the clock can read during `period`, its starting instant included. */
export function getPeriodMinuteRange(match, period) {
  return {
    min: getMinuteAt(match, period, 0),
    max: getMinuteAt(match, period, getPeriodMs(match)),
  };
}

/**
 * Returns the period in which `matchMinute` is played. A minute that spans two periods gives
 * `preferredPeriod` if that is one of them, and otherwise the earlier one.
 */
export function getPeriodOfMinute(match, matchMinute, preferredPeriod) {
  const periodMs = getPeriodMs(match);
  const min = Math.max(1, Math.floor(((matchMinute - 1) * MINUTE_MS) / periodMs) + 1);
  const max = Math.ceil((matchMinute * MINUTE_MS) / periodMs);
  return isInRange(preferredPeriod, { min, max }) ? preferredPeriod : min;
}
