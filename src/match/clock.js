import { SECOND_MS } from './constants';
import { clampToRange, sumValues } from './numbers';

export function isRunning(match) {
  return match.state === 'running';
}

/** Returns whether a period has started and not yet ended. */
export function isPeriodInProgress(match) {
  return match.state === 'running' || match.state === 'paused';
}

export function getPeriodMs(match) {
  return match.periodSeconds * SECOND_MS;
}

/** Returns the time played in the current period, which in a break is the period just ended. */
export function getElapsedMs(match, nowMs) {
  if (!isRunning(match)) {
    return match.periodElapsedMs;
  }
  const elapsedMs = match.periodElapsedMs + nowMs - match.runningSince;
  return clampToRange(elapsedMs, match.periodElapsedMs, getPeriodMs(match));
}

export function getRemainingMs(match, nowMs) {
  return getPeriodMs(match) - getElapsedMs(match, nowMs);
}

export function getTotalPlayedMs(match, nowMs) {
  return sumValues(match.earlierPeriodsPlayedMs) + getElapsedMs(match, nowMs);
}

/** Returns the instant at which the period runs out, or null unless the clock is running. */
export function getPeriodEndsAtMs(match) {
  return isRunning(match) ? match.runningSince + getPeriodMs(match) - match.periodElapsedMs : null;
}

/** Returns whether a stopped clock's current period was played to its full length. */
export function hasPeriodRunOut(match) {
  return match.periodElapsedMs === getPeriodMs(match);
}

export function isLastPeriod(match) {
  return match.currentPeriod === match.periodCount;
}

/** Returns whether the break after the current period is half-time. */
export function isHalfTimeBreak(match) {
  return match.currentPeriod * 2 === match.periodCount;
}

/** Returns the length of the break after the current period. */
export function getBreakMs(match) {
  return (isHalfTimeBreak(match) ? match.halfTimeBreakSeconds : match.breakSeconds) * SECOND_MS;
}

export function getBreakEndsAtMs(match) {
  return match.state === 'break' ? match.stoppedAtMs + getBreakMs(match) : null;
}

/** Returns the time left in the break, which is negative once the break overruns. */
export function getBreakRemainingMs(match, nowMs) {
  return Math.min(getBreakEndsAtMs(match) - nowMs, getBreakMs(match));
}
