import { SECOND_MS } from './constants';
import { isFinished } from './details';
import { clampToRange } from './numbers';
import { VARIANT_RULES } from './variants';

export const CORNER_WARNING_MS = 10 * SECOND_MS;

function getCornerMs(match) {
  return VARIANT_RULES[match.variant].cornerSeconds * SECOND_MS;
}

/** Returns the time left to set up the penalty corner, or 0 when its timer is not running. */
export function getCornerRemainingMs(match, nowMs) {
  if (match.cornerEndsAtMs === null) {
    return 0;
  }
  return clampToRange(match.cornerEndsAtMs - nowMs, 0, getCornerMs(match));
}

export function startCornerTimer(match, { nowMs }) {
  return isFinished(match) ? match : { ...match, cornerEndsAtMs: nowMs + getCornerMs(match) };
}

export function stopCornerTimer(match) {
  return match.cornerEndsAtMs === null ? match : { ...match, cornerEndsAtMs: null };
}
